import { getInstantDay } from '../../diary/time/instant';
import { useLocalization } from '../../ui/environment';
import { useAppState } from '../state/store';

export function useLastBackupText(): string {
  const { t, f } = useLocalization();
  const lastBackupAt = useAppState(({ deviceState }) => deviceState.lastBackupAt);
  return lastBackupAt ? f.formatDay(getInstantDay(lastBackupAt), 'date') : t.backup.never;
}
