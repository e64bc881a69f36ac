import type { Catalogue } from '../../i18n/en';
import { listColumnValues } from '../../transfer/import/layouts/columnCells';
import type { RowLocation, Table } from '../../transfer/import/types';

const SAMPLE_COUNT = 3;
const MAX_ITEM_LENGTH = 80;
const MAX_ITEM_COUNT = 30;

export const getColumnName = ({ header }: Table, columnIndex: number, t: Catalogue): string =>
  header[columnIndex]?.trim().slice(0, MAX_ITEM_LENGTH) || t.csvImport.column(columnIndex + 1);

export const formatColumnSamples = ({ rows }: Table, columnIndex: number): string =>
  listColumnValues(rows, columnIndex, SAMPLE_COUNT).join(' · ').slice(0, MAX_ITEM_LENGTH);

/** Puts the sheet's name, if the file has several, before `text` about one of its lines. */
export const prefixSheet = ({ sheet }: RowLocation, text: string, t: Catalogue): string =>
  sheet ? t.common.labelled(sheet, text) : text;

/** A file may hold thousands of `items`, which one text view could not lay out. */
export function joinFirstItems<Item>(
  items: readonly Item[],
  format: (item: Item) => string = String,
): string {
  const texts = items.slice(0, MAX_ITEM_COUNT).map((item) => format(item));
  return [...texts, ...(items.length > texts.length ? ['…'] : [])].join('; ');
}
