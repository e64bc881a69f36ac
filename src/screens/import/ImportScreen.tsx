import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';

import { readCsvFile } from '../../store/transfer/importCsv';
import { readEntries, type ReadResult } from '../../transfer/csv/readEntries';
import type { CsvTable, ImportAnswers } from '../../transfer/csv/types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { Page } from '../forms/Page';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useAppStore, useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { ColumnsStep } from './ColumnsStep';
import { ImportPreview } from './ImportPreview';
import { QuestionStep } from './QuestionStep';

type Step = { table: CsvTable; answers: ImportAnswers; result: ReadResult };

export function ImportScreen() {
  const { t } = useLocalization();
  const store = useAppStore();
  const profile = useProfile();
  const runAction = useAction();
  const [steps, setSteps] = useState<Step[]>([]);
  const step = steps.at(-1);
  const leaveScreen = useLeaveGuard(false, step && (() => setSteps(steps.slice(0, -1))));

  function pushStep(table: CsvTable, answers: ImportAnswers) {
    const result = readEntries(table, answers, profile, store.now());
    setSteps([...steps, { table, answers, result }]);
  }

  const pickFile = () =>
    runAction(async () => {
      const file = await store.device.files.pick();
      if (file) pushStep(await readCsvFile(file, store.now().zone), {});
    });

  if (!step) {
    return (
      <Page
        title={t.csvImport.title}
        footer={<Button kind="main" label={t.csvImport.chooseFile} onPress={pickFile} />}
      >
        <EmptyState glyph={FileInput} hint={t.csvImport.intro} />
        <Notice message={t.csvImport.format} />
      </Page>
    );
  }

  const { table, answers, result } = step;
  if ('entries' in result) {
    const question = { kind: 'columns', detected: result.entries.columns } as const;
    return (
      <ImportPreview
        header={table.header}
        entries={result.entries}
        onChooseColumns={() => setSteps([...steps, { table, answers: {}, result: { question } }])}
        onImported={leaveScreen}
      />
    );
  }

  const { question } = result;
  const submitAnswer = (answer: ImportAnswers) =>
    runAction(() => pushStep(table, { ...answers, ...answer }));
  return question.kind === 'columns' ? (
    <ColumnsStep table={table} initialColumns={question.detected} onAnswer={submitAnswer} />
  ) : (
    <QuestionStep key={question.kind} question={question} onAnswer={submitAnswer} />
  );
}
