import * as fc from 'fast-check';

import { toStoredAmount } from '../support/patient';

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
  [1, fc.integer({ min: 80, max: 120 })],
);

export const recentDayOffset = chooseWeighted(
  [2, fc.constant(0)],
  [3, fc.integer({ min: -4, max: 1 })],
);

/** Days from the first day of a span to its last. -1 is invalid. */
export const duration = chooseWeighted(
  [12, fc.integer({ min: -1, max: 8 })],
  [1, fc.integer({ min: 25, max: 100 })],
);

/** Includes the times that daylight saving repeats or omits in the simulated zones. */
export const time = fc.constantFrom('18:00', '00:00', '00:10', '01:30', '02:30', '09:00', '23:45');

export const zone = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Sydney',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** A plain number. 6 and above exceed the default limit in tablets, and 25 exceeds it in mg. */
export const amount = chooseWeighted(
  [20, fc.constantFrom(1, 0, 0.5, 0.75, 1.5, 2, 4)],
  [1, fc.constantFrom(0.125, 6, 8, 20, 25)],
);

export const unit = fc.constantFrom('tablet', 'mg');
export const strength = fc.constantFrom(5, 1, 2, null).map(toStoredAmount);
export const medicine = createRecord({
  drug: fc.constantFrom('Warfarin', 'Warfarin', 'Warfarin', 'Coumadin', 'Sintrom'),
  unit,
  strength,
});

export const note = makeOptional(fc.constantFrom('Dentist', '=1+1', 'Fièvre, "39"'));

/** For `selectItem`. */
export const index = fc.nat(50);

/** Index 0 selects the last item. Returns undefined if `items` is empty. */
export const selectItem = (items, itemIndex) => items.at(-1 - (itemIndex % items.length));
