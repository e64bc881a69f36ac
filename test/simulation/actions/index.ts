import { deviceActions } from './device';
import { doseActions } from './doses';
import { notificationActions } from './notifications';
import { planActions } from './plans';
import { profileActions } from './profile';
import { readingActions } from './readings';
import { transferActions } from './transfer';
import { viewActions } from './views';

/**
 * Each kind of action has:
 * - `weight`: its relative frequency.
 * - `input`: an arbitrary per field. `dayOffset` sets `context.day`, which is otherwise today.
 * - `mayRemoveTaken`: set if it is meant to be able to remove a Taken dose.
 * - `runsBeforeSetup`: set if it needs no profile.
 * - `prepare(context, input)`: returns null if there is nothing to act on, or else
 *   - `run()`, which drives the store;
 *   - `updateModel(result)`, which throws `ModelRefusal` if the store has to refuse;
 *   - `keepsUndo`, set if it is not a change that ends the undo of an import or restore.
 */
export const ACTIONS = {
  ...doseActions,
  ...planActions,
  ...readingActions,
  ...profileActions,
  ...transferActions,
  ...viewActions,
  ...notificationActions,
  ...deviceActions,
};
