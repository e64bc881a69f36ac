import { agreementProperties } from './agreement';
import { amountTextProperties } from './amountTexts';
import { doubleDoseProperties } from './doubleDoses';
import { fileProperties } from './files';
import { noteProperties } from './notes';
import { planOutlookProperties } from './planOutlook';
import { recordProperties } from './records';
import { reminderProperties } from './reminders';
import { supplyProperties } from './supply';

/**
 * Each property has a `check(step)` that asserts a promise, and if it is slow an `interval` in steps.
 * `step` is `{ app, kind, action, result, refusal, before, after, changedDays, memory }`.
 */
export const PROPERTIES = {
  ...recordProperties,
  ...agreementProperties,
  ...fileProperties,
  ...noteProperties,
  ...amountTextProperties,
  ...planOutlookProperties,
  ...reminderProperties,
  ...supplyProperties,
  ...doubleDoseProperties,
};
