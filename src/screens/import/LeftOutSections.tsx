import type { CellExcerpt, ImportEntries, Table } from '../../transfer/import/types';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { getColumnName, joinFirstItems, prefixSheet } from './tableTexts';

/** Names everything in the file that is not imported. */
export function LeftOutSections({ table, entries }: { table: Table; entries: ImportEntries }) {
  const { t } = useLocalization();
  const messages = t.csvImport;
  const { skippedRows, skippedWeekdays, leftOut } = entries;
  const causes = { ...t.validationErrors, ...t.rowProblems };
  const describeCell = (cell: CellExcerpt) =>
    prefixSheet(cell, messages.line(cell.line, cell.value), t);
  const groups = [
    { label: messages.leftOutKinds.sheets, detail: joinFirstItems(table.leftOutSheetNames) },
    {
      label: messages.leftOutKinds.columns,
      detail: joinFirstItems(leftOut.columnIndexes, (index) => getColumnName(table, index, t)),
    },
    { label: messages.leftOutKinds.names, detail: joinFirstItems(leftOut.names) },
  ].filter(({ detail }) => detail !== '');
  const weekdayItems = skippedWeekdays.map((row) => ({
    label: describeCell(row),
    detail: causes[row.reason],
  }));
  const leftOutItems = [...weekdayItems, ...groups, ...leftOut.cells];

  return (
    <>
      {skippedRows.length > 0 && (
        <Section title={messages.skipped}>
          <CappedList
            items={skippedRows}
            row={(row, index) => (
              <DetailRow key={index} label={describeCell(row)} detail={causes[row.reason]} />
            )}
          />
        </Section>
      )}
      {leftOutItems.length > 0 && (
        <Section title={messages.leftOut}>
          <CappedList
            items={leftOutItems}
            row={(item, index) =>
              'line' in item ? (
                <DetailRow
                  key={index}
                  label={prefixSheet(item, messages.lineNumber(item.line), t)}
                  detail={item.value}
                />
              ) : (
                <DetailRow key={index} {...item} />
              )
            }
          />
        </Section>
      )}
    </>
  );
}
