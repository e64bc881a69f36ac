import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ListedStrength, Note, Period, Reading, Schedule } from '../diary/model';
import type { PauseEntry } from '../diary/plan/pause';
import type { Day } from '../diary/time/day';
import type { NoteDraft } from '../store/intake/intakes';
import type { Backup } from '../transfer/backup/parseBackup';
import type { Tables } from '../transfer/import/types';

export type Tabs = Record<'Today' | 'Calendar' | 'Inr' | 'Chart' | 'More', undefined>;

/** A reading that was just saved, and whether the next check was entered with it. */
export type Visit = { reading: Reading; hasNextCheck: boolean };

export type Routes = {
  Welcome: undefined;
  SetupDrug: undefined;
  SetupDetails: { drug: string };
  Tabs: NavigatorScreenParams<Tabs> | undefined;
  /** With no date, it adds a dose on a day yet to be chosen. */
  DoseEditor: { date: Day } | undefined;
  Unconfirmed: undefined;
  ScheduleEditor: { basedOn?: Schedule; visit?: Visit } | undefined;
  Plan: undefined;
  InrEditor: { reading: Reading } | undefined;
  /** With `keepsPlan`, it offers to continue a plan that ends before the check. */
  NextCheck: { after: Reading; keepsPlan?: boolean } | undefined;
  Medicine: undefined;
  Strength: ListedStrength | undefined;
  Supply: undefined;
  Combination: { amount: number };
  Stock: { strength: number | null };
  PillBox: undefined;
  TargetRange: undefined;
  HighestDose: undefined;
  Reminders: undefined;
  Language: undefined;
  LockSettings: undefined;
  Visit: Visit;
  Pause: undefined;
  PauseEditor: { entry: PauseEntry } | undefined;
  TakenAmount: { date: Day; note?: NoteDraft };
  /** With `visitDate`, it starts at the reading before that date. */
  SinceInr: { visitDate?: Day };
  Notes: undefined;
  /** Edits `note`, or adds a note whose dates start out as `period`. */
  NoteEditor: { note: Note } | { period: Period };
  DoseSheet: undefined;
  AlertCard: undefined;
  AlertCardEditor: undefined;
  Report: undefined;
  /** With `tables`, it starts from a file that was picked under Restore. */
  Import: { tables: Tables } | undefined;
  Backup: undefined;
  CsvExport: undefined;
  /** With `backup`, it starts from a file that was picked under Import. */
  Restore: { backup: Backup } | undefined;
  Recovery: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();
