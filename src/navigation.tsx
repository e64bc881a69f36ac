import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';

import { RecoveryScreen } from './screens/backup/RecoveryScreen';
import { CalendarScreen } from './screens/calendar/CalendarScreen';
import { AlertCardEditorScreen } from './screens/documents/AlertCardEditorScreen';
import { DoseEditorScreen } from './screens/doseEditor/DoseEditorScreen';
import { InrEditorScreen } from './screens/inr/InrEditorScreen';
import { SinceInrScreen } from './screens/inr/SinceInrScreen';
import { TargetRangeScreen } from './screens/inr/TargetRangeScreen';
import { TakenAmountScreen } from './screens/intake/TakenAmountScreen';
import { UnconfirmedScreen } from './screens/intake/UnconfirmedScreen';
import {
  loadAlertCardScreen,
  loadBackupScreen,
  loadChartScreen,
  loadCsvExportScreen,
  loadDoseSheetScreen,
  loadImportScreen,
  loadInrScreen,
  loadReportScreen,
  loadRestoreScreen,
} from './screens/lazyScreens';
import { LockSettingsScreen } from './screens/lock/LockSettingsScreen';
import { MoreScreen } from './screens/more/MoreScreen';
import { NoteEditorScreen } from './screens/notes/NoteEditorScreen';
import { NotesScreen } from './screens/notes/NotesScreen';
import { PauseEditorScreen } from './screens/pause/PauseEditorScreen';
import { PauseScreen } from './screens/pause/PauseScreen';
import { PlanScreen } from './screens/plan/PlanScreen';
import { ReminderResponseListener } from './screens/reminders/ReminderResponseListener';
import { RemindersScreen } from './screens/reminders/RemindersScreen';
import type { Routes, Tabs } from './screens/routes';
import { ScheduleEditorScreen } from './screens/scheduleEditor/ScheduleEditorScreen';
import { HighestDoseScreen } from './screens/settings/HighestDoseScreen';
import { LanguageScreen } from './screens/settings/LanguageScreen';
import { SetupDetailsScreen } from './screens/setup/SetupDetailsScreen';
import { SetupDrugScreen } from './screens/setup/SetupDrugScreen';
import { WelcomeScreen } from './screens/setup/WelcomeScreen';
import { StartFailureScreen } from './screens/StartFailureScreen';
import { useAppState } from './screens/state/store';
import { CombinationScreen } from './screens/supply/CombinationScreen';
import { PillBoxScreen } from './screens/supply/PillBoxScreen';
import { StockScreen } from './screens/supply/StockScreen';
import { SupplyScreen } from './screens/supply/SupplyScreen';
import { TabBar } from './screens/TabBar';
import { MedicineScreen } from './screens/tablets/MedicineScreen';
import { StrengthScreen } from './screens/tablets/StrengthScreen';
import { TodayScreen } from './screens/today/TodayScreen';
import { NextCheckScreen } from './screens/visit/NextCheckScreen';
import { VisitScreen } from './screens/visit/VisitScreen';
import type { AppState } from './store/state';
import { DoubleTapGuard } from './ui/DoubleTapGuard';
import { useEnvironment } from './ui/environment';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<Tabs>();

/** A closing screen's Save button lies over the tab bar, or in large text over today's dose. */
const TabsGuard = ({ children }: { children: ReactNode }) => (
  <DoubleTapGuard contentKey={useIsFocused() ? 0 : 'covered'}>{children}</DoubleTapGuard>
);

function TabScreens() {
  return (
    <TabsGuard>
      <ReminderResponseListener />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}

        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Inr" getComponent={loadInrScreen} />
        <Tab.Screen name="Chart" getComponent={loadChartScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </TabsGuard>
  );
}

function selectFlow({ phase, profile }: AppState) {
  if (phase === 'failed' || phase === 'storageFull') return 'startFailure';
  if (phase !== 'open') return 'recovery';
  return profile ? 'diary' : 'setup';
}

function FlowNavigator({ flow }: { flow: ReturnType<typeof selectFlow> }) {
  const { colours, reducesMotion } = useEnvironment();
  const animation = reducesMotion ? 'none' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.ground } }),
    [colours],
  );
  if (flow === 'startFailure') return <StartFailureScreen />;
  return (
    // The key drops every screen at once when the diary is set up, restored or erased.
    <NavigationContainer key={flow} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {flow === 'diary' && (
          <>
            <Stack.Screen name="Tabs" component={TabScreens} />
            <Stack.Screen
              name="DoseEditor"
              component={DoseEditorScreen}
              getId={({ params }) => params?.date}
            />
            <Stack.Screen name="Unconfirmed" component={UnconfirmedScreen} />
            <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="InrEditor" component={InrEditorScreen} />
            <Stack.Screen name="NextCheck" component={NextCheckScreen} />
            <Stack.Screen name="Medicine" component={MedicineScreen} />
            <Stack.Screen name="Strength" component={StrengthScreen} />
            <Stack.Screen name="Supply" component={SupplyScreen} />
            <Stack.Screen name="Combination" component={CombinationScreen} />
            <Stack.Screen name="Stock" component={StockScreen} />
            <Stack.Screen name="PillBox" component={PillBoxScreen} />
            <Stack.Screen name="TargetRange" component={TargetRangeScreen} />
            <Stack.Screen name="HighestDose" component={HighestDoseScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
            <Stack.Screen name="Visit" component={VisitScreen} />
            <Stack.Screen name="Pause" component={PauseScreen} />
            <Stack.Screen name="PauseEditor" component={PauseEditorScreen} />
            <Stack.Screen name="TakenAmount" component={TakenAmountScreen} />
            <Stack.Screen name="SinceInr" component={SinceInrScreen} />
            <Stack.Screen name="Notes" component={NotesScreen} />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="AlertCardEditor" component={AlertCardEditorScreen} />
            <Stack.Screen name="AlertCard" getComponent={loadAlertCardScreen} />
            <Stack.Screen name="DoseSheet" getComponent={loadDoseSheetScreen} />
            <Stack.Screen name="Report" getComponent={loadReportScreen} />
            <Stack.Screen name="Import" getComponent={loadImportScreen} />
            <Stack.Screen name="Backup" getComponent={loadBackupScreen} />
            <Stack.Screen name="CsvExport" getComponent={loadCsvExportScreen} />
          </>
        )}
        {flow === 'setup' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SetupDrug" component={SetupDrugScreen} />
            <Stack.Screen name="SetupDetails" component={SetupDetailsScreen} />
          </>
        )}
        {flow === 'recovery' && <Stack.Screen name="Recovery" component={RecoveryScreen} />}
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Restore" getComponent={loadRestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation() {
  const flow = useAppState(selectFlow);
  const [initialFlow] = useState(flow);
  return (
    <DoubleTapGuard contentKey={flow === initialFlow ? 0 : flow}>
      <FlowNavigator flow={flow} />
    </DoubleTapGuard>
  );
}
