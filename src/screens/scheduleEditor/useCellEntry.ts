import { useState } from 'react';

import { getMedicine, isUsableWith } from '../../diary/amounts/amount';
import { convertAmount, showQuantity } from '../../diary/amounts/shownAmount';
import type { Medicine } from '../../diary/model';
import { listCycleQuantities } from '../../diary/plan/schedule';
import type { Localization } from '../../i18n/localization';
import type { Overview } from '../../store/overview';
import { useEnvironment } from '../../ui/environment';
import { useAppState } from '../state/store';
import { findCellToErase, findEmptyCell, findNextCell } from './cellSelection';
import {
  type CellId,
  isWeekdayException,
  listDatedCells,
  listPatternCells,
  type ScheduleFormState,
  setCellAmount,
} from './formState';
import { useChooseAmount } from './useChooseAmount';

/** Returns the amounts of the current, later and last plans that read exactly in `medicine`. */
function listPlannedAmounts({ schedules, lastEnded }: Overview, medicine: Medicine): number[] {
  return [...schedules, ...(lastEnded ? [lastEnded] : [])]
    .filter((schedule) => isUsableWith(schedule, medicine))
    .flatMap(listCycleQuantities)
    .flatMap((quantity) => convertAmount(quantity, medicine) ?? []);
}

const listEnteredAmounts = ({ amounts }: ScheduleFormState) =>
  Object.values(amounts).filter((amount) => amount !== undefined);

export function getCellLabel(form: ScheduleFormState, cellId: CellId, { t, f }: Localization) {
  const patternCells = listPatternCells(form);
  const cell = [...listDatedCells(form), ...patternCells].find(({ id }) => id === cellId);
  if (cell) return f.formatDay(cell.day, cellId.startsWith('weekly') ? 'weekday' : 'short');
  const hasExceptions = patternCells.some(({ id }) => isWeekdayException(form, id));
  return hasExceptions ? t.scheduleEntry.otherDays : t.scheduleEntry.everyDay;
}

/** Holds the selected cell of `form`, and applies the keypad's keys to it. */
export function useCellEntry(form: ScheduleFormState, onChange: (form: ScheduleFormState) => void) {
  const { localization, device } = useEnvironment();
  const { t, f } = localization;
  const overview = useAppState((state) => state.overview);
  const [selectedId, selectCell] = useState(() => findEmptyCell(form, f.firstWeekday));
  // Updated only after a dialog, so that no key moves while the patient is tapping.
  const [usedAmounts, setUsedAmounts] = useState(() => [
    ...listEnteredAmounts(form),
    ...listPlannedAmounts(overview, form),
  ]);
  const chooseAmount = useChooseAmount(form, usedAmounts);

  function enterAmount(amount: number) {
    if (!selectedId) return;
    const nextForm = setCellAmount(form, selectedId, amount);
    const nextId = findNextCell(nextForm, selectedId, f.firstWeekday);
    onChange(nextForm);
    selectCell(nextId);
    const entryText = t.common.labelled(
      getCellLabel(nextForm, selectedId, localization),
      f.formatSpokenAmount(showQuantity({ ...getMedicine(form), amount }, form)),
    );
    device.announce(
      nextId ? `${entryText}. ${getCellLabel(nextForm, nextId, localization)}` : entryText,
    );
  }

  async function enterOtherAmount() {
    const amount = await chooseAmount();
    if (amount === null) return;
    enterAmount(amount);
    setUsedAmounts([amount, ...listEnteredAmounts(form), ...usedAmounts]);
  }

  function eraseAmount() {
    if (!selectedId) return;
    const cellId = findCellToErase(form, selectedId, f.firstWeekday);
    onChange(setCellAmount(form, cellId, undefined));
    selectCell(cellId);
    device.announce(t.common.clear(getCellLabel(form, cellId, localization)));
  }

  /** For a change that can add or hide cells. It selects the first empty one. */
  function changeCells(nextForm: ScheduleFormState) {
    onChange(nextForm);
    selectCell(findEmptyCell(nextForm, f.firstWeekday));
  }

  return {
    selectedId,
    usedAmounts,
    selectCell,
    enterAmount,
    enterOtherAmount,
    eraseAmount,
    changeCells,
  };
}
