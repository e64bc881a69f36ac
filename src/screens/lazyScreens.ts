/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` must be synchronous. */

// These screens import large libraries. `require` defers their evaluation until first use, and
// unlike React.lazy it renders no blank Suspense frame.

export const loadInrScreen = () =>
  (require('./inr/InrScreen') as typeof import('./inr/InrScreen')).InrScreen;

export const loadChartScreen = () =>
  (require('./chart/ChartScreen') as typeof import('./chart/ChartScreen')).ChartScreen;

export const loadImportScreen = () =>
  (require('./import/ImportScreen') as typeof import('./import/ImportScreen')).ImportScreen;

export const loadRestoreScreen = () =>
  (require('./backup/RestoreScreen') as typeof import('./backup/RestoreScreen')).RestoreScreen;

export const loadBackupScreen = () =>
  (require('./backup/ExportScreens') as typeof import('./backup/ExportScreens')).BackupScreen;

export const loadCsvExportScreen = () =>
  (require('./backup/ExportScreens') as typeof import('./backup/ExportScreens')).CsvExportScreen;

export const loadReportScreen = () =>
  (require('./report/ReportScreen') as typeof import('./report/ReportScreen')).ReportScreen;
