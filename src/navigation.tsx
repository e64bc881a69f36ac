import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, lazy, type ReactElement, Suspense, useMemo } from 'react';

import { CalendarScreen } from './screens/calendar/CalendarScreen';
import { NextCheckScreen } from './screens/check/NextCheckScreen';
import { DoseEditorScreen } from './screens/doseEditor/DoseEditorScreen';
import { InrEditorScreen } from './screens/inrEditor/InrEditorScreen';
import { MoreScreen } from './screens/more/MoreScreen';
import { PlanScreen } from './screens/plan/PlanScreen';
import { ReminderResponseListener } from './screens/ReminderResponseListener';
import type { Routes, Tabs } from './screens/routes';
import { ScheduleEditorScreen } from './screens/scheduleEditor/ScheduleEditorScreen';
import { HighestDoseScreen } from './screens/settings/HighestDoseScreen';
import { MedicineScreen } from './screens/settings/MedicineScreen';
import { RemindersScreen } from './screens/settings/RemindersScreen';
import { TargetRangeScreen } from './screens/settings/TargetRangeScreen';
import { SetupDetailsScreen } from './screens/setup/SetupDetailsScreen';
import { SetupDrugScreen } from './screens/setup/SetupDrugScreen';
import { WelcomeScreen } from './screens/setup/WelcomeScreen';
import { useAppState } from './screens/shared/store';
import { TabBar } from './screens/TabBar';
import { TodayScreen } from './screens/today/TodayScreen';
import { UnconfirmedScreen } from './screens/unconfirmed/UnconfirmedScreen';
import { useEnvironment } from './ui/environment';
import { useReducedMotion } from './ui/useReducedMotion';

/** For screens whose libraries would otherwise be evaluated before Today is drawn. */
const onFirstUse = <Name extends string, Props>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
) => lazy(async () => ({ default: (await load())[name] }));

const InrScreen = onFirstUse('InrScreen', () => import('./screens/inr/InrScreen'));
const ChartScreen = onFirstUse('ChartScreen', () => import('./screens/chart/ChartScreen'));

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<Tabs>();

const suspended = ({ children }: { children: ReactElement }) => <Suspense>{children}</Suspense>;

function TabScreens() {
  return (
    <>
      <ReminderResponseListener />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={suspended}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Inr" component={InrScreen} />
        <Tab.Screen name="Chart" component={ChartScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </>
  );
}

export function Navigation() {
  const { colours } = useEnvironment();
  const animation = useReducedMotion() ? 'none' : 'default';
  const isSetUp = useAppState(({ profile }) => profile !== null);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.ground } }),
    [colours],
  );
  return (
    // The key drops every screen at once when the diary is set up, restored or erased.
    <NavigationContainer key={String(isSetUp)} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={suspended} screenOptions={{ headerShown: false, animation }}>
        {isSetUp ? (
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
            <Stack.Screen name="TargetRange" component={TargetRangeScreen} />
            <Stack.Screen name="HighestDose" component={HighestDoseScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SetupDrug" component={SetupDrugScreen} />
            <Stack.Screen name="SetupDetails" component={SetupDetailsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
