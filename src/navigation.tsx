import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';

import * as screens from './screens/lazyScreens';
import { ReminderResponseListener } from './screens/reminders/ReminderResponseListener';
import type { Routes, Tabs } from './screens/routes';
import { StartFailureScreen } from './screens/StartFailureScreen';
import { useAppState } from './screens/state/store';
import { TabBar } from './screens/TabBar';
import { TodayScreen } from './screens/today/TodayScreen';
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
        <Tab.Screen name="Calendar" getComponent={screens.loadCalendarScreen} />
        <Tab.Screen name="Inr" getComponent={screens.loadInrScreen} />
        <Tab.Screen name="Chart" getComponent={screens.loadChartScreen} />
        <Tab.Screen name="More" getComponent={screens.loadMoreScreen} />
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
              getComponent={screens.loadDoseEditorScreen}
              getId={({ params }) => params?.date}
            />
            <Stack.Screen name="Unconfirmed" getComponent={screens.loadUnconfirmedScreen} />
            <Stack.Screen name="ScheduleEditor" getComponent={screens.loadScheduleEditorScreen} />
            <Stack.Screen name="Plan" getComponent={screens.loadPlanScreen} />
            <Stack.Screen name="InrEditor" getComponent={screens.loadInrEditorScreen} />
            <Stack.Screen name="NextCheck" getComponent={screens.loadNextCheckScreen} />
            <Stack.Screen name="Medicine" getComponent={screens.loadMedicineScreen} />
            <Stack.Screen name="Strength" getComponent={screens.loadStrengthScreen} />
            <Stack.Screen name="Supply" getComponent={screens.loadSupplyScreen} />
            <Stack.Screen name="Combination" getComponent={screens.loadCombinationScreen} />
            <Stack.Screen name="Stock" getComponent={screens.loadStockScreen} />
            <Stack.Screen name="PillBox" getComponent={screens.loadPillBoxScreen} />
            <Stack.Screen name="TargetRange" getComponent={screens.loadTargetRangeScreen} />
            <Stack.Screen name="HighestDose" getComponent={screens.loadHighestDoseScreen} />
            <Stack.Screen name="Reminders" getComponent={screens.loadRemindersScreen} />
            <Stack.Screen name="LockSettings" getComponent={screens.loadLockSettingsScreen} />
            <Stack.Screen name="Visit" getComponent={screens.loadVisitScreen} />
            <Stack.Screen name="Pause" getComponent={screens.loadPauseScreen} />
            <Stack.Screen name="PauseEditor" getComponent={screens.loadPauseEditorScreen} />
            <Stack.Screen name="TakenAmount" getComponent={screens.loadTakenAmountScreen} />
            <Stack.Screen name="SinceInr" getComponent={screens.loadSinceInrScreen} />
            <Stack.Screen name="Notes" getComponent={screens.loadNotesScreen} />
            <Stack.Screen name="NoteEditor" getComponent={screens.loadNoteEditorScreen} />
            <Stack.Screen name="AlertCardEditor" getComponent={screens.loadAlertCardEditorScreen} />
            <Stack.Screen name="AlertCard" getComponent={screens.loadAlertCardScreen} />
            <Stack.Screen name="DoseSheet" getComponent={screens.loadDoseSheetScreen} />
            <Stack.Screen name="Report" getComponent={screens.loadReportScreen} />
            <Stack.Screen name="Import" getComponent={screens.loadImportScreen} />
            <Stack.Screen name="Backup" getComponent={screens.loadBackupScreen} />
            <Stack.Screen name="CsvExport" getComponent={screens.loadCsvExportScreen} />
          </>
        )}
        {flow === 'setup' && (
          <>
            <Stack.Screen name="Welcome" getComponent={screens.loadWelcomeScreen} />
            <Stack.Screen name="SetupDrug" getComponent={screens.loadSetupDrugScreen} />
            <Stack.Screen name="SetupDetails" getComponent={screens.loadSetupDetailsScreen} />
          </>
        )}
        {flow === 'recovery' && (
          <Stack.Screen name="Recovery" getComponent={screens.loadRecoveryScreen} />
        )}
        <Stack.Screen name="Language" getComponent={screens.loadLanguageScreen} />
        <Stack.Screen name="Restore" getComponent={screens.loadRestoreScreen} />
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
