import { dayOfInstant } from '../../diary/time';
import { useWording } from '../../ui/environment';
import { useAppState } from './store';

export function useLastBackupText(): string {
  const { t, f } = useWording();
  const lastBackupAt = useAppState(({ housekeeping }) => housekeeping.lastBackupAt);
  return lastBackupAt ? f.day(dayOfInstant(lastBackupAt), 'date') : t.backup.never;
}
