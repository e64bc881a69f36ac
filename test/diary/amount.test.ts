import { parseAmount, sumQuantities } from '../../src/diary/amounts/amount';
import { getLimits, stepAmount } from '../../src/diary/amounts/limits';
import { DEFAULT_SETTINGS } from '../../src/diary/profile';
import { listPlainPieces } from '../../src/graphics/tabletShapes';
import { toStoredAmount } from '../support/patient';

test.each([
  ['5', 5],
  ['0,75', 0.75],
  ['.5', 0.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1 ¼', 1.25],
  ['⅛', 0.125],
  ['1.25', 1.25],
  ['1,125', 1.125],
  ['0.500', 0.5],
  ['5.00', 5],
  [' 0 ', 0],
  ['0.0001', 0.0001],
])('"%s" is read exactly as %s', (text, value) => {
  expect(parseAmount(text)).toBe(toStoredAmount(value));
});

test.each([
  ['', 'amountUnreadable'],
  ['7.5/8', 'amountUnreadable'],
  ['5/4', 'amountUnreadable'],
  ['11/2', 'amountUnreadable'],
  ['1/3', 'amountUnreadable'],
  ['-1', 'amountUnreadable'],
  ['1e1', 'amountUnreadable'],
  ['01. Feb', 'amountUnreadable'],
  ['1,000', 'amountAmbiguous'],
  ['1.200', 'amountAmbiguous'],
  ['0.33333', 'amountInexact'],
])('"%s" is refused as %s', (text, problem) => {
  expect(parseAmount(text)).toBe(problem);
});

test.each([
  ['Warfarin', 'tablet', 4, 0.25],
  ['Warfarin', 'mg', 20, 0.5],
  ['An unlisted drug', 'mg', 20, 0.5],
  ['Dindevan', 'mg', 300, 5],
])('%s in %s goes up to %s by %s', (drug, unit, highest, step) => {
  expect(getLimits({ drug, unit }, DEFAULT_SETTINGS)).toEqual({
    highest: toStoredAmount(highest),
    step: toStoredAmount(step),
  });
});

test.each([
  [null, 1, 0.5],
  [null, -1, 0],
  [1.25, 1, 1.5],
  [1.25, -1, 1],
  [0, -1, null],
  [20, 1, null],
])('from %s mg, a step of %s gives %s', (from, direction, to) => {
  const limits = getLimits({ drug: 'Warfarin', unit: 'mg' }, DEFAULT_SETTINGS);
  expect(stepAmount(toStoredAmount(from), direction, limits)).toBe(toStoredAmount(to));
});

describe('a total', () => {
  const createQuantity = (amount, unit, strength = null, drug = 'Warfarin') => ({
    amount: toStoredAmount(amount),
    unit,
    strength: toStoredAmount(strength),
    drug,
  });

  test.each([
    [
      'is exact',
      [createQuantity(0.1, 'mg'), createQuantity(0.2, 'mg')],
      { value: 0.3, unit: 'mg' },
    ],
    [
      'converts known tablets',
      [createQuantity(0.75, 'tablet', 3), createQuantity(1, 'mg')],
      { value: 3.25, unit: 'mg' },
    ],
    [
      'adds brands of one substance',
      [createQuantity(1, 'mg'), createQuantity(2, 'mg', null, 'Coumadin')],
      { value: 3, unit: 'mg' },
    ],
    [
      'counts tablets of unknown strength',
      [createQuantity(1, 'tablet'), createQuantity(0, 'mg'), createQuantity(0.5, 'tablet')],
      { value: 1.5, unit: 'tablet' },
    ],
    ['never mixes those with mg', [createQuantity(1, 'tablet'), createQuantity(5, 'mg')], null],
    [
      'never mixes drugs',
      [createQuantity(5, 'mg'), createQuantity(3, 'mg', null, 'Marcumar')],
      null,
    ],
  ])('%s', (_name, quantities, total) => {
    expect(sumQuantities(quantities)).toEqual(total);
  });
});

test.each([
  [1.75, 3],
  [0.5, 1],
  [4, 4],
  [0.125, 0],
  [12, 0],
])('%s tablets are drawn as %s pieces', (count, pieces) => {
  expect(listPlainPieces(count)).toHaveLength(pieces);
});
