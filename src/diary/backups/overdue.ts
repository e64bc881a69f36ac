import type { DeviceState } from '../deviceState';
import { addDays, type Day, isWithin } from '../time/day';
import { getInstantDay } from '../time/instant';

const BACKUP_INTERVAL_DAYS = 30;

/** `firstDay` is that of the diary's first entry. A backup dated in the future does not count. */
export function isBackupOverdue(
  { lastBackupAt, backupPostponedOn }: DeviceState,
  firstDay: Day | null,
  today: Day,
): boolean {
  // Tomorrow is included, because the date goes back on a flight west.
  const recentDays = { from: addDays(today, 1 - BACKUP_INTERVAL_DAYS), to: addDays(today, 1) };
  if (firstDay === null || firstDay >= recentDays.from) return false;
  return ![lastBackupAt && getInstantDay(lastBackupAt), backupPostponedOn].some(
    (day) => day && isWithin(day, recentDays),
  );
}
