import FileInput from 'lucide-react-native/icons/file-input';
import { useEffect, useEffectEvent, useState } from 'react';

import { type OnProgress, scaleProgress } from '../../batches';
import { pickInputFile, readImportEntries, readTableFile } from '../../store/transfer/importFile';
import { readBackupFile } from '../../store/transfer/restore';
import type { ReadResult } from '../../transfer/import/entries/readEntries';
import type { Columns, ImportAnswers, Table, Tables } from '../../transfer/import/types';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { Intro } from '../../ui/Intro';
import { Page } from '../forms/Page';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useAppStore } from '../state/store';
import { useAction } from '../state/useAction';
import { useProgress } from '../state/useProgress';
import { ColumnsStep } from './ColumnsStep';
import { ImportPreview } from './ImportPreview';
import { QuestionStep } from './QuestionStep';

/** The file is parsed once, into `tables`. Each answer reads `table` with one more of `answers`. */
type Step = { tables: Tables; table: Table; answers: ImportAnswers; result: ReadResult };

export function ImportScreen({ navigation, route }: RouteProps<'Import'>) {
  const { t } = useLocalization();
  const messages = t.csvImport;
  const store = useAppStore();
  const runAction = useAction(messages.unreadable);
  const { askChoice, askConfirmation } = useDialogs();
  const { progress, trackProgress } = useProgress();
  const [steps, setSteps] = useState<Step[]>([]);
  const step = steps.at(-1);
  const leaveScreen = useLeaveGuard(false, step && (() => setSteps(steps.slice(0, -1))));

  async function pushStep(next: Omit<Step, 'result'>, onProgress: OnProgress) {
    const result = await readImportEntries(store, next.table, next.answers, onProgress);
    setSteps([...steps, { ...next, result }]);
  }

  const readStep = (next: Omit<Step, 'result'>) =>
    runAction(() => trackProgress((onProgress) => pushStep(next, onProgress)));

  const passedTables = route.params?.tables;
  const openTables = useEffectEvent((tables: Tables) =>
    readStep({ tables, table: tables[0], answers: {} }),
  );
  useEffect(() => {
    if (passedTables) void openTables(passedTables);
  }, [passedTables]);

  const pickFile = () =>
    runAction(async () => {
      const file = await pickInputFile(store);
      if (!file) return;
      if (file.isJson) {
        const backup = await readBackupFile(store, file);
        const offer = { title: messages.isBackup, message: t.restore.intro };
        if (await askConfirmation(offer, t.restore.title, 'main'))
          navigation.replace('Restore', { backup });
        return;
      }
      await trackProgress(async (onProgress) => {
        const tables = await readTableFile(file, scaleProgress(onProgress, 0, 0.5));
        await pushStep(
          { tables, table: tables[0], answers: {} },
          scaleProgress(onProgress, 0.5, 1),
        );
      });
    });

  // A short file is read before any progress is reported.
  if (progress) {
    return (
      <Page title={messages.title}>
        <ProgressBar label={messages.reading} fraction={progress} />
      </Page>
    );
  }

  if (!step) {
    const footer = <Button kind="main" label={messages.chooseFile} onPress={pickFile} />;
    return (
      <Page title={messages.title} footer={footer} pinsFooter>
        <Intro glyph={FileInput} message={messages.intro} hint={messages.format} />
      </Page>
    );
  }

  const { tables, table, answers, result } = step;

  async function chooseSheet() {
    const options = tables.map((value) => ({ value, label: value.sheetNames.join(', ') }));
    const chosen = await askChoice(
      { title: messages.chooseSheet },
      options.filter(({ value }) => value !== table),
    );
    if (chosen) await readStep({ tables, table: chosen, answers: {} });
  }

  const chooseColumns = (detected: Columns) =>
    setSteps([
      ...steps,
      { tables, table, answers: {}, result: { question: { kind: 'columns', detected } } },
    ]);

  const sheetButton = tables.length > 1 && (
    <Button label={messages.chooseSheet} onPress={chooseSheet} />
  );

  if ('entries' in result) {
    const { columns } = result.entries;
    return (
      <ImportPreview
        key={steps.length}
        table={table}
        entries={result.entries}
        onImported={leaveScreen}
      >
        {columns && (
          <Button label={messages.chooseColumns} onPress={() => chooseColumns(columns)} />
        )}
        {sheetButton}
      </ImportPreview>
    );
  }

  const { question } = result;
  const submitAnswer = (answer: ImportAnswers) =>
    readStep({ tables, table, answers: { ...answers, ...answer } });
  return question.kind === 'columns' ? (
    <ColumnsStep
      key={steps.length}
      table={table}
      initialColumns={question.detected}
      onAnswer={submitAnswer}
    >
      {sheetButton}
    </ColumnsStep>
  ) : (
    <QuestionStep
      key={steps.length}
      table={table}
      question={question}
      answers={answers}
      onAnswer={submitAnswer}
    />
  );
}
