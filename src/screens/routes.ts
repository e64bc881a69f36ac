import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Day } from '../diary/day';
import type { Reading, Schedule } from '../diary/model';

export type Tabs = Record<'Today' | 'Calendar' | 'Inr' | 'Chart' | 'More', undefined>;

export type Routes = {
  Welcome: undefined;
  SetupDrug: undefined;
  SetupDetails: { drug: string };
  Tabs: NavigatorScreenParams<Tabs> | undefined;
  /** With no date, it adds a dose on a day yet to be chosen. */
  DoseEditor: { date: Day } | undefined;
  Unconfirmed: undefined;
  ScheduleEditor: { basedOn?: Schedule } | undefined;
  Plan: undefined;
  InrEditor: { reading: Reading } | undefined;
  NextCheck: { after: Reading } | undefined;
  Medicine: undefined;
  TargetRange: undefined;
  HighestDose: undefined;
  Reminders: undefined;
  Report: undefined;
  Import: undefined;
  Backup: undefined;
  CsvExport: undefined;
  Restore: undefined;
  Recovery: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();
