import { useState } from 'react';

import type { Catalogue } from '../../i18n/en';
import {
  DOSE_MEANINGS,
  type ImportAnswers,
  type ImportQuestion,
  type Table,
} from '../../transfer/import/types';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { TextField } from '../../ui/inputs/TextField';
import { LinkRow } from '../../ui/rows';
import { Heading, Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { parseStrength } from '../tablets/medicineFields';
import { formatColumnSamples, getColumnName, prefixSheet } from './tableTexts';

type Props = {
  table: Table;
  answers: ImportAnswers;
  question: Exclude<ImportQuestion, { kind: 'columns' }>;
  onAnswer: (answer: ImportAnswers) => unknown;
};

type Option = { label: string; detail?: string; answer: ImportAnswers };

const addStrength = (
  { strengthsByName }: ImportAnswers,
  medicineName: string,
  strength: number | null,
): ImportAnswers => ({
  strengthsByName: new Map(strengthsByName).set(medicineName, strength),
});

function listOptions({ question, answers }: Props, t: Catalogue): Option[] {
  const listYesNo = (createAnswer: (isYes: boolean) => ImportAnswers) => [
    { label: t.csvImport.yes, answer: createAnswer(true) },
    { label: t.csvImport.no, answer: createAnswer(false) },
  ];
  switch (question.kind) {
    case 'amountColumn':
      return listYesNo((isAmountDose) => ({ isAmountDose }));
    case 'medicineColumn':
      return listYesNo((isYes) => ({
        medicineColumns: { ...answers.medicineColumns, [question.columnIndex]: isYes },
      }));
    case 'doseMeaning':
      return DOSE_MEANINGS.map((doseMeaning) => ({
        ...t.csvImport.doseMeanings[doseMeaning],
        answer: { doseMeaning },
      }));
    case 'medicine':
      return [
        ...question.names.map((name) => ({ label: name, answer: { medicineName: name } })),
        { label: t.csvImport.noMedicine, answer: { medicineName: '' } },
      ];
    case 'dateOrder':
      return [
        { label: t.csvImport.dateOrders.dmy, detail: '31/12', answer: { dateOrder: 'dmy' } },
        { label: t.csvImport.dateOrders.mdy, detail: '12/31', answer: { dateOrder: 'mdy' } },
      ];
    case 'unit':
      return [
        { label: t.medicine.units.tablet, answer: { unit: 'tablet' } },
        { label: t.medicine.units.mg, answer: { unit: 'mg' } },
      ];
    case 'strength':
      return [
        {
          label: t.csvImport.unknownStrength,
          answer: addStrength(answers, question.medicineName, null),
        },
      ];
  }
}

/** Quotes the part of the file that the question is about. */
function describeSubject({ table, question }: Props, t: Catalogue): string | null {
  if (question.kind === 'medicine') return null;
  if ('columnIndex' in question) {
    const { columnIndex } = question;
    return t.common.labelled(
      getColumnName(table, columnIndex, t),
      formatColumnSamples(table, columnIndex),
    );
  }
  const value = [question.kind === 'strength' && question.medicineName, question.value]
    .filter(Boolean)
    .join(', ');
  return prefixSheet(question, t.csvImport.example(question.line, value), t);
}

export function QuestionStep(props: Props) {
  const { question, answers, onAnswer } = props;
  const { t } = useLocalization();
  const [strengthText, setStrengthText] = useState('');
  const [strengthError, setStrengthError] = useState<string | null>(null);
  const asksStrength = question.kind === 'strength';

  const subject = describeSubject(props, t);

  function submitStrength(medicineName: string) {
    const strength = parseStrength(strengthText);
    if (typeof strength === 'number') onAnswer(addStrength(answers, medicineName, strength));
    else setStrengthError(t.validationErrors.strengthInvalid);
  }

  return (
    <Page
      title={t.csvImport.title}
      footer={
        asksStrength && (
          <Button
            kind="main"
            label={t.common.continue}
            onPress={() => submitStrength(question.medicineName)}
          />
        )
      }
    >
      <Heading>{t.csvImport.questions[question.kind]}</Heading>
      {subject !== null && <Hint>{subject}</Hint>}
      {asksStrength && (
        <TextField
          kind="number"
          label={t.csvImport.strengthInMg}
          error={strengthError}
          value={strengthText}
          onChange={setStrengthText}
        />
      )}
      <CappedList
        items={listOptions(props, t)}
        row={({ answer, ...labels }, index) => (
          <LinkRow key={index} {...labels} onPress={() => onAnswer(answer)} />
        )}
      />
    </Page>
  );
}
