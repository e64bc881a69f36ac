import {
  type CellId,
  getCellAmount,
  listDatedCells,
  listPatternCells,
  type ScheduleFormState,
} from './formState';

/** The cells that the selection advances through. The weekdays of a 'daily' form are optional. */
function listEntryOrder(form: ScheduleFormState, firstWeekday: number): CellId[] {
  const datedIds = listDatedCells(form).map(({ id }) => id);
  if (form.kind === 'daily') return [...datedIds, 'daily'];
  return [...datedIds, ...listPatternCells(form, firstWeekday).map(({ id }) => id)];
}

export const findEmptyCell = (form: ScheduleFormState, firstWeekday: number): CellId | null =>
  listEntryOrder(form, firstWeekday).find((id) => getCellAmount(form, id) === null) ?? null;

/** Returns the cell after `cellId`. At the end of its group of cells, returns the first empty one. */
export function findNextCell(form: ScheduleFormState, cellId: CellId, firstWeekday: number) {
  const cellIds = listEntryOrder(form, firstWeekday);
  const nextId = cellIds[cellIds.indexOf(cellId) + 1];
  const getGroup = (id: CellId) => id.split(' ')[0];
  return nextId && getGroup(nextId) === getGroup(cellId)
    ? nextId
    : findEmptyCell(form, firstWeekday);
}

/** Returns the cell that the erase key empties: `cellId` if it has an amount, else the one before. */
export function findCellToErase(form: ScheduleFormState, cellId: CellId, firstWeekday: number) {
  if (getCellAmount(form, cellId) !== null) return cellId;
  const cellIds = listEntryOrder(form, firstWeekday);
  return cellIds[cellIds.indexOf(cellId) - 1] ?? cellId;
}
