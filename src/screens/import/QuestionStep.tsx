import { useState } from 'react';

import type { Catalogue } from '../../i18n/en';
import type { ImportAnswers, ImportQuestion } from '../../transfer/csv/types';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { Heading, Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Page } from '../forms/Page';
import { readStrength } from '../tablets/medicineFields';

type Props = {
  question: Exclude<ImportQuestion, { kind: 'columns' }>;
  onAnswer: (answer: ImportAnswers) => unknown;
};

type Option = { label: string; detail?: string; answer: ImportAnswers };

function listOptions(question: Props['question'], t: Catalogue): Option[] {
  switch (question.kind) {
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
      return [{ label: t.csvImport.unknownStrength, answer: { strength: null } }];
  }
}

export function QuestionStep({ question, onAnswer }: Props) {
  const { t } = useLocalization();
  const [strengthText, setStrengthText] = useState('');
  const [strengthError, setStrengthError] = useState<string | null>(null);
  const asksStrength = question.kind === 'strength';

  function submitStrength() {
    const strength = readStrength(strengthText);
    if (typeof strength === 'number') onAnswer({ strength });
    else setStrengthError(t.validationErrors.strengthInvalid);
  }

  return (
    <Page
      title={t.csvImport.title}
      footer={
        asksStrength && <Button kind="main" label={t.common.continue} onPress={submitStrength} />
      }
    >
      <Heading>{t.csvImport.questions[question.kind]}</Heading>
      {'line' in question && <Hint>{t.csvImport.example(question.line, question.value)}</Hint>}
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
        items={listOptions(question, t)}
        row={({ answer, ...labels }, index) => (
          <LinkRow key={index} {...labels} onPress={() => onAnswer(answer)} />
        )}
      />
    </Page>
  );
}
