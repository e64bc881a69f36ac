import { parseAmount, sumQuantities } from '../../src/diary/amounts/amount';
import { getLimits, stepped } from '../../src/diary/amounts/limits';
import { DEFAULT_SETTINGS } from '../../src/diary/profile';
import { listPlainPieces } from '../../src/graphics/tabletShapes';
import { stored } from '../support/patient';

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
  expect(parseAmount(text)).toBe(stored(value));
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
    highest: stored(highest),
    step: stored(step),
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
  expect(stepped(stored(from), direction, limits)).toBe(stored(to));
});

describe('a total', () => {
  const of = (amount, unit, strength = null, drug = 'Warfarin') => ({
    amount: stored(amount),
    unit,
    strength: stored(strength),
    drug,
  });

  test.each([
    ['is exact', [of(0.1, 'mg'), of(0.2, 'mg')], { value: 0.3, unit: 'mg' }],
    ['converts known tablets', [of(0.75, 'tablet', 3), of(1, 'mg')], { value: 3.25, unit: 'mg' }],
    [
      'adds brands of one substance',
      [of(1, 'mg'), of(2, 'mg', null, 'Coumadin')],
      { value: 3, unit: 'mg' },
    ],
    [
      'counts tablets of unknown strength',
      [of(1, 'tablet'), of(0, 'mg'), of(0.5, 'tablet')],
      { value: 1.5, unit: 'tablet' },
    ],
    ['never mixes those with mg', [of(1, 'tablet'), of(5, 'mg')], null],
    ['never mixes drugs', [of(5, 'mg'), of(3, 'mg', null, 'Marcumar')], null],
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
