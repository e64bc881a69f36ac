import { isUnusualRange, isUnusualStrength } from '../../src/diary/unusualValues';

test.each([
  ['Warfarin', 300, true],
  ['Warfarin', 30, true],
  ['Warfarin', 0.05, true],
  ['Warfarin', 0.5, false],
  ['Warfarin', 10, false],
  ['Phenindione', 50, false],
])('%s in tablets of %s mg is unusual: %s', (drug, mg, expected) => {
  expect(isUnusualStrength(drug, mg * 10_000)).toBe(expected);
});

test.each([
  [50, 1000, true],
  [200, 400, true],
  [150, 200, false],
  [200, 350, false],
  [300, 450, false],
])('a target range of %i to %i hundredths is unusual: %s', (targetLow, targetHigh, expected) => {
  expect(isUnusualRange({ targetLow, targetHigh })).toBe(expected);
});
