import { type ReactNode, useMemo, useState } from 'react';

import { hasRequiredColumns, REPEATABLE_FIELDS } from '../../transfer/import/layouts/detectColumns';
import { findWeekdayColumns } from '../../transfer/import/layouts/weekdayColumns';
import type { Columns, Field, ImportAnswers, Table } from '../../transfer/import/types';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { Heading } from '../../ui/Text';
import { Page } from '../forms/Page';
import { formatColumnSamples, getColumnName } from './tableTexts';

const SELECTABLE_FIELDS: Field[] = [
  'date',
  'dose',
  'inr',
  'comment',
  'unit',
  'time',
  'scheduledTime',
  'takenAt',
  'status',
  'drug',
  'strength',
  'plannedDose',
  'weeklyTotal',
  'source',
];

type Props = {
  table: Table;
  initialColumns: Columns;
  onAnswer: (answer: ImportAnswers) => unknown;
  children: ReactNode;
};

export function ColumnsStep({ table, initialColumns, onAnswer, children }: Props) {
  const { t } = useLocalization();
  const messages = t.csvImport;
  const { askChoice } = useDialogs();
  const [columns, setColumns] = useState(initialColumns);
  const filledColumns = useMemo(
    () =>
      table.header
        .map((_, index) => ({
          index,
          name: getColumnName(table, index, t),
          samples: formatColumnSamples(table, index),
        }))
        .filter(({ samples }) => samples !== ''),
    [table, t],
  );

  async function chooseField({ index, name, samples }: (typeof filledColumns)[number]) {
    const isWeekday = findWeekdayColumns(table.header)?.includes(index);
    const fields: Field[] = isWeekday ? ['weekdayDose'] : SELECTABLE_FIELDS;
    const choice = await askChoice<Field | 'none'>({ title: name, message: samples }, [
      ...fields.map((value) => ({ value, label: messages.fields[value] })),
      { value: 'none', label: messages.leftOut },
    ]);
    if (!choice) return;
    const nextColumns = columns.map((field) =>
      field === choice && !REPEATABLE_FIELDS.includes(field) ? null : field,
    );
    nextColumns[index] = choice === 'none' ? null : choice;
    setColumns(nextColumns);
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
    <Page title={messages.chooseColumns} footer={footer} pinsFooter>
      <Heading>{messages.questions.columns}</Heading>
      <CappedList
        items={filledColumns}
        row={(column) => {
          const field = columns[column.index];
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
      {children}
    </Page>
  );
}
