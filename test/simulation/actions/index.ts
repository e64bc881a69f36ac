import { deviceActions } from './device';
import { doseActions } from './doses';
import { maintenanceActions } from './maintenance';
import { noteActions } from './notes';
import { outcomeActions } from './outcomes';
import { pauseActions } from './pauses';
import { profileActions } from './profile';
import { readingActions } from './readings';
import { scheduleActions } from './schedules';
import { supplyActions } from './supply';
import { targetRangeActions } from './targetRanges';
import { transferActions } from './transfer';
import { travelActions } from './travel';
import { visitActions } from './visits';

/**
 * Each kind of action has:
 * - `weight`: its relative frequency.
 * - `input`: an arbitrary per field. `dayOffset` sets `day`, which is otherwise today.
 * - `prepare({ app, before, day, memory }, input)`, where `before` is a snapshot and `memory` is an
 *   object that lasts for the scenario. It returns null if there is nothing to act on, or else:
 *   - `run()`, which drives the store. A `ValidationError` rejects the action.
 *   - `namedDays`: the days that the patient is told will change, as `includesDay` takes them.
 *   - `mayChangeAnswered`: set if the patient asked to change a dose that has an outcome.
 *   - `keepsRecords`: set if no record at all may change.
 *   - `check(step)`: asserts that the diary shows what was entered. Not called after a rejection.
 */
export const ACTIONS = {
  ...deviceActions,
  ...doseActions,
  ...maintenanceActions,
  ...noteActions,
  ...outcomeActions,
  ...pauseActions,
  ...profileActions,
  ...readingActions,
  ...scheduleActions,
  ...supplyActions,
  ...targetRangeActions,
  ...transferActions,
  ...travelActions,
  ...visitActions,
};
