import * as fc from 'fast-check';

import { SUBSTANCES } from '../model/amounts';
import { ONE } from '../model/state';

export const createRecord = (fields, constraints) =>
  fc.record(fields, { noNullPrototype: true, ...constraints });

/** Takes `[weight, arbitrary]` pairs. */
export const chooseWeighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

/** Null half of the time. */
export const makeOptional = (arbitrary) => fc.option(arbitrary, { freq: 2 });

/** Days from today. Most are near it, so that actions collide on the same days. */
export const dayOffset = chooseWeighted(
  [10, fc.constant(0)],
  [16, fc.integer({ min: -3, max: 3 })],
  [5, fc.integer({ min: -20, max: 35 })],
  [1, fc.integer({ min: 80, max: 150 })],
);

export const recentDayOffset = chooseWeighted(
  [2, fc.constant(0)],
  [3, fc.integer({ min: -4, max: 1 })],
);

/** Includes the times that daylight saving repeats or omits in the simulated zones. */
export const time = fc.constantFrom(
  '18:00',
  '00:00',
  '00:10',
  '01:30',
  '02:30',
  '09:00',
  '12:00',
  '23:45',
);

export const zone = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Sydney',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** 6 and above exceed the default limit in tablets, and 25 exceeds it in mg. */
export const amount = chooseWeighted(
  [12, fc.constantFrom(1, 0, 0.5, 0.75, 1.5, 2, 4)],
  [1, fc.constantFrom(0.125, 6, 8, 20, 25)],
).map((value) => value * ONE);

export const unit = fc.constantFrom('tablet', 'mg');
export const strength = fc.constantFrom(5 * ONE, ONE, 2 * ONE, null);
export const drug = chooseWeighted(
  [2, fc.constant('Warfarin')],
  [1, fc.constantFrom(...Object.keys(SUBSTANCES))],
);
export const medicine = createRecord({ drug, unit, strength });

export const note = makeOptional(fc.constantFrom('Dentist', 'Surgery', 'Fièvre, "39"'));

/** For `selectItem`. */
export const index = fc.nat(50);

/** Index 0 selects the last item. Undefined if `items` is empty. */
export const selectItem = (items, itemIndex) => items.at(-1 - (itemIndex % items.length));
