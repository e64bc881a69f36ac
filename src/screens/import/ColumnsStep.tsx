import { useMemo, useState } from 'react';

import { hasRequiredColumns, sampleColumn } from '../../transfer/csv/columns';
import type { ColumnIndexes, CsvField, CsvTable, ImportAnswers } from '../../transfer/csv/types';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { Heading } from '../../ui/Text';
import { Page } from '../forms/Page';

const SELECTABLE_FIELDS = [
  'date',
  'dose',
  'inr',
  'comment',
  'unit',
  'time',
  'status',
  'drug',
] as const;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;

type Props = {
  table: CsvTable;
  initialColumns: ColumnIndexes;
  onAnswer: (answer: ImportAnswers) => unknown;
};

export function ColumnsStep({ table, initialColumns, onAnswer }: Props) {
  const { t } = useLocalization();
  const messages = t.csvImport;
  const { ask } = useDialogs();
  const [columns, setColumns] = useState(initialColumns);
  const mappings = Object.entries(columns) as [CsvField, number][];
  const filledColumns = useMemo(
    () =>
      table.header
        .map((header, index) => ({
          index,
          name: header.trim() || messages.column(index + 1),
          samples: sampleColumn(table, index, SAMPLE_COUNT).join(' · ').slice(0, MAX_SAMPLE_LENGTH),
        }))
        .filter(({ samples }) => samples !== ''),
    [table, messages],
  );

  async function chooseField({ index, name, samples }: (typeof filledColumns)[number]) {
    const field = await ask<CsvField | 'none'>({ title: name, message: samples }, [
      ...SELECTABLE_FIELDS.map((value) => ({ value, label: messages.fields[value] })),
      { value: 'none', label: messages.leftOut },
    ]);
    if (!field) return;
    const otherColumns = Object.fromEntries(
      mappings.filter(([, mappedIndex]) => mappedIndex !== index),
    );
    setColumns(field === 'none' ? otherColumns : { ...otherColumns, [field]: index });
  }

  const footer = (
    <Button
      kind="main"
      label={t.common.continue}
      disabled={!hasRequiredColumns(columns)}
      onPress={() => onAnswer({ columns })}
    />
  );
  return (
    <Page title={messages.chooseColumns} footer={footer}>
      <Heading>{messages.questions.columns}</Heading>
      <CappedList
        items={filledColumns}
        row={(column) => {
          const field = mappings.find(([, mappedIndex]) => mappedIndex === column.index)?.[0];
          return (
            <LinkRow
              key={column.index}
              label={t.common.labelled(
                column.name,
                field ? messages.fields[field] : messages.leftOut,
              )}
              detail={column.samples}
              onPress={() => chooseField(column)}
            />
          );
        }}
      />
    </Page>
  );
}
