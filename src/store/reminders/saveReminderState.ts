import { saveChange } from '../../db/saveChange';
import type { Db } from '../../db/schema';
import type { DeviceState } from '../../diary/deviceState';
import type { Change } from '../../diary/model';
import { updateReminderState } from '../../diary/reminders/reminderState';
import type { Now } from '../../diary/time/instant';
import type { AppState } from '../state';

type DiaryView = Pick<AppState, 'profile' | 'overview'>;

/** Runs in the transaction of every save, after `change`. Returns the resulting device state. */
export async function saveReminderState(
  db: Db,
  before: AppState,
  { change, ...after }: DiaryView & { change: Change },
  now: Now,
): Promise<DeviceState> {
  const toDiaryState = ({ profile, overview }: DiaryView) => ({
    settings: profile,
    dose: overview.doses.find(({ date }) => date === now.day),
  });
  const deviceState = { ...before.deviceState, ...change.deviceState };
  const isUndo = before.deviceState.undo !== null && deviceState.undo === null;
  const replacementKind = isUndo ? 'undoTransfer' : 'restore';
  const save = {
    kind: change.removeAll ? replacementKind : 'edit',
    before: toDiaryState(before),
    after: toDiaryState(after),
  } as const;
  const update = updateReminderState(deviceState, save, now);
  if (Object.keys(update).length > 0) await saveChange(db, { deviceState: update });
  return { ...deviceState, ...update };
}
