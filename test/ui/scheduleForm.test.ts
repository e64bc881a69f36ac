import { groupPlans } from '../../src/diary/plan/plan';
import { copyPlanToForm } from '../../src/screens/scheduleEditor/copyPlan';
import {
  createDraft,
  createEmptyForm,
  listPatternCells,
  setCellAmount,
  setCycleLength,
  setFirstDayCount,
  setStartDate,
} from '../../src/screens/scheduleEditor/formState';
import { toStoredAmount } from '../support/patient';

const THURSDAY = '2027-03-04';
const FRIDAY = '2027-03-05';
const SINTROM = { drug: 'Sintrom', unit: 'tablet', strength: toStoredAmount(4) };

/** Types `amounts` into the cells in display order, with weeks from Monday. */
const fillPattern = (form, amounts) =>
  listPatternCells(form, 1).reduce(
    (filled, { id }, index) => setCellAmount(filled, id, amounts[index]),
    form,
  );

const createCycleForm = (amounts) =>
  fillPattern(setCycleLength(createEmptyForm('cycle', SINTROM, THURSDAY), amounts.length), amounts);

function copySegments(segments, medicine = SINTROM) {
  const schedules = segments.map((segment, index) => ({
    ...SINTROM,
    id: String(index),
    planId: 'plan',
    endDate: null,
    ...segment,
    cycle: segment.cycle.map(toStoredAmount),
  }));
  return copyPlanToForm(groupPlans(schedules)[0], medicine, THURSDAY);
}

describe('typed amounts', () => {
  test.each([
    [THURSDAY, [4, 5, 6, 7, 1, 2, 3]],
    [FRIDAY, [5, 6, 7, 1, 2, 3, 4]],
  ])('keep their weekdays when a week starts on %s', (startDate, expected) => {
    const form = fillPattern(createEmptyForm('weekly', SINTROM, THURSDAY), [1, 2, 3, 4, 5, 6, 7]);
    expect(createDraft(setStartDate(form, startDate)).cycle).toEqual(expected);
  });

  test('keep their weekdays in a seven-day cycle whose start moves', () => {
    const form = setStartDate(createCycleForm([4, 5, 6, 7, 1, 2, 3]), FRIDAY);
    expect(createDraft(form).cycle).toEqual([5, 6, 7, 1, 2, 3, 4]);
  });

  test('keep their order in any other cycle whose start moves', () => {
    expect(createDraft(setStartDate(createCycleForm([1, 2, 3]), FRIDAY)).cycle).toEqual([1, 2, 3]);
  });

  test('survive a cycle that is shortened, taken past seven days and restored', () => {
    const form = [1, 7, 8, 3].reduce(setCycleLength, createCycleForm([1, 2, 3]));
    expect(createDraft(form).cycle).toEqual([1, 2, 3]);
  });

  test('keep their order after they replaced those of a copied cycle', () => {
    const form = fillPattern(copySegments([{ startDate: '2027-03-01', cycle: [1, 2] }]), [3, 4]);
    expect(createDraft(setStartDate(form, FRIDAY)).cycle).toEqual([3, 4]);
  });
});

describe('a copied plan', () => {
  const runningCycle = { startDate: '2027-03-02', cycle: [1, 2, 0.5] };

  test.each([
    [THURSDAY, [0.5, 1, 2]],
    [FRIDAY, [1, 2, 0.5]],
    ['2027-03-03', [2, 0.5, 1]],
  ])('keeps each amount on its dates when it starts on %s', (startDate, expected) => {
    const form = setStartDate(copySegments([runningCycle]), startDate);
    expect(createDraft(form).cycle).toEqual(expected.map(toStoredAmount));
  });

  test('keeps each amount on its dates after a different first day', () => {
    const form = setFirstDayCount(copySegments([runningCycle]), 1);
    expect(createDraft(form).cycle).toEqual([1, 2, 0.5].map(toStoredAmount));
  });

  test('keeps its remaining first days on their dates when the start moves', () => {
    const form = copySegments([
      { startDate: '2027-03-03', endDate: FRIDAY, cycle: [0, 0.25, 0.5] },
      { startDate: '2027-03-06', cycle: [1] },
    ]);
    expect(createDraft(setStartDate(form, FRIDAY))).toMatchObject({
      firstAmounts: [toStoredAmount(0.5)],
      cycle: [toStoredAmount(1)],
    });
  });

  test('does not repeat if it was entered day by day', () => {
    const form = copySegments([{ startDate: '2027-03-03', endDate: FRIDAY, cycle: [2, 1, 0.5] }]);
    expect(createDraft(form)).toMatchObject({
      firstAmounts: [1, 0.5].map(toStoredAmount),
      cycle: [],
    });
  });

  test('keeps the end date of a short course', () => {
    const form = copySegments([{ startDate: THURSDAY, endDate: FRIDAY, cycle: [2] }]);
    expect(createDraft(form).endDate).toBe(FRIDAY);
  });

  test('is converted to the current unit', () => {
    const form = copySegments([runningCycle], { ...SINTROM, unit: 'mg' });
    expect(createDraft(form)).toMatchObject({ unit: 'mg', cycle: [2, 4, 8].map(toStoredAmount) });
  });

  test('is not offered for other tablets', () => {
    expect(copySegments([runningCycle], { ...SINTROM, strength: toStoredAmount(1) })).toBeNull();
  });
});
