/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` must be synchronous. */

// Start-up evaluates no screen but Today. `require` defers each of the others until its first use,
// and unlike React.lazy it renders no blank Suspense frame.

export const loadAlertCardEditorScreen = () =>
  (
    require('./documents/AlertCardEditorScreen') as typeof import('./documents/AlertCardEditorScreen')
  ).AlertCardEditorScreen;

export const loadAlertCardScreen = () =>
  (require('./documents/AlertCardScreen') as typeof import('./documents/AlertCardScreen'))
    .AlertCardScreen;

export const loadBackupScreen = () =>
  (require('./backup/ExportScreens') as typeof import('./backup/ExportScreens')).BackupScreen;

export const loadCalendarScreen = () =>
  (require('./calendar/CalendarScreen') as typeof import('./calendar/CalendarScreen'))
    .CalendarScreen;

export const loadChartScreen = () =>
  (require('./chart/ChartScreen') as typeof import('./chart/ChartScreen')).ChartScreen;

export const loadCombinationScreen = () =>
  (require('./supply/CombinationScreen') as typeof import('./supply/CombinationScreen'))
    .CombinationScreen;

export const loadCsvExportScreen = () =>
  (require('./backup/ExportScreens') as typeof import('./backup/ExportScreens')).CsvExportScreen;

export const loadDoseEditorScreen = () =>
  (require('./doseEditor/DoseEditorScreen') as typeof import('./doseEditor/DoseEditorScreen'))
    .DoseEditorScreen;

export const loadDoseSheetScreen = () =>
  (require('./documents/DoseSheetScreen') as typeof import('./documents/DoseSheetScreen'))
    .DoseSheetScreen;

export const loadHighestDoseScreen = () =>
  (require('./settings/HighestDoseScreen') as typeof import('./settings/HighestDoseScreen'))
    .HighestDoseScreen;

export const loadImportScreen = () =>
  (require('./import/ImportScreen') as typeof import('./import/ImportScreen')).ImportScreen;

export const loadInrEditorScreen = () =>
  (require('./inr/InrEditorScreen') as typeof import('./inr/InrEditorScreen')).InrEditorScreen;

export const loadInrScreen = () =>
  (require('./inr/InrScreen') as typeof import('./inr/InrScreen')).InrScreen;

export const loadLanguageScreen = () =>
  (require('./settings/LanguageScreen') as typeof import('./settings/LanguageScreen'))
    .LanguageScreen;

export const loadLockSettingsScreen = () =>
  (require('./lock/LockSettingsScreen') as typeof import('./lock/LockSettingsScreen'))
    .LockSettingsScreen;

export const loadMedicineScreen = () =>
  (require('./tablets/MedicineScreen') as typeof import('./tablets/MedicineScreen')).MedicineScreen;

export const loadMoreScreen = () =>
  (require('./more/MoreScreen') as typeof import('./more/MoreScreen')).MoreScreen;

export const loadNextCheckScreen = () =>
  (require('./visit/NextCheckScreen') as typeof import('./visit/NextCheckScreen')).NextCheckScreen;

export const loadNoteEditorScreen = () =>
  (require('./notes/NoteEditorScreen') as typeof import('./notes/NoteEditorScreen'))
    .NoteEditorScreen;

export const loadNotesScreen = () =>
  (require('./notes/NotesScreen') as typeof import('./notes/NotesScreen')).NotesScreen;

export const loadPauseEditorScreen = () =>
  (require('./pause/PauseEditorScreen') as typeof import('./pause/PauseEditorScreen'))
    .PauseEditorScreen;

export const loadPauseScreen = () =>
  (require('./pause/PauseScreen') as typeof import('./pause/PauseScreen')).PauseScreen;

export const loadPillBoxScreen = () =>
  (require('./supply/PillBoxScreen') as typeof import('./supply/PillBoxScreen')).PillBoxScreen;

export const loadPlanScreen = () =>
  (require('./plan/PlanScreen') as typeof import('./plan/PlanScreen')).PlanScreen;

export const loadRecoveryScreen = () =>
  (require('./backup/RecoveryScreen') as typeof import('./backup/RecoveryScreen')).RecoveryScreen;

export const loadRemindersScreen = () =>
  (require('./reminders/RemindersScreen') as typeof import('./reminders/RemindersScreen'))
    .RemindersScreen;

export const loadReportScreen = () =>
  (require('./report/ReportScreen') as typeof import('./report/ReportScreen')).ReportScreen;

export const loadRestoreScreen = () =>
  (require('./backup/RestoreScreen') as typeof import('./backup/RestoreScreen')).RestoreScreen;

export const loadScheduleEditorScreen = () =>
  (
    require('./scheduleEditor/ScheduleEditorScreen') as typeof import('./scheduleEditor/ScheduleEditorScreen')
  ).ScheduleEditorScreen;

export const loadSetupDetailsScreen = () =>
  (require('./setup/SetupDetailsScreen') as typeof import('./setup/SetupDetailsScreen'))
    .SetupDetailsScreen;

export const loadSetupDrugScreen = () =>
  (require('./setup/SetupDrugScreen') as typeof import('./setup/SetupDrugScreen')).SetupDrugScreen;

export const loadSinceInrScreen = () =>
  (require('./inr/SinceInrScreen') as typeof import('./inr/SinceInrScreen')).SinceInrScreen;

export const loadStockScreen = () =>
  (require('./supply/StockScreen') as typeof import('./supply/StockScreen')).StockScreen;

export const loadStrengthScreen = () =>
  (require('./tablets/StrengthScreen') as typeof import('./tablets/StrengthScreen')).StrengthScreen;

export const loadSupplyScreen = () =>
  (require('./supply/SupplyScreen') as typeof import('./supply/SupplyScreen')).SupplyScreen;

export const loadTakenAmountScreen = () =>
  (require('./intake/TakenAmountScreen') as typeof import('./intake/TakenAmountScreen'))
    .TakenAmountScreen;

export const loadTargetRangeScreen = () =>
  (require('./inr/TargetRangeScreen') as typeof import('./inr/TargetRangeScreen'))
    .TargetRangeScreen;

export const loadUnconfirmedScreen = () =>
  (require('./intake/UnconfirmedScreen') as typeof import('./intake/UnconfirmedScreen'))
    .UnconfirmedScreen;

export const loadVisitScreen = () =>
  (require('./visit/VisitScreen') as typeof import('./visit/VisitScreen')).VisitScreen;

export const loadWelcomeScreen = () =>
  (require('./setup/WelcomeScreen') as typeof import('./setup/WelcomeScreen')).WelcomeScreen;
