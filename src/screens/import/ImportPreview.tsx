import { useMemo, useState } from 'react';

import { compareByDate } from '../../diary/time/day';
import { previewImport, saveImport } from '../../store/transfer/importCsv';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../../transfer/csv/planImport';
import type { ImportEntries } from '../../transfer/csv/types';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { Choice } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { SwitchRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useAction } from '../state/useAction';
import { useProgress } from '../state/useProgress';
import { useQuery } from '../state/useQuery';
import { ImportSummary } from './ImportSummary';
import { DuplicateRow, RecordRow, SkippedRowItem } from './previewRows';

type Props = {
  header: string[];
  entries: ImportEntries;
  onChooseColumns: () => void;
  onImported: () => void;
};

export function ImportPreview({ header, entries, onChooseColumns, onImported }: Props) {
  const messages = useLocalization().t.csvImport;
  const runAction = useAction();
  const { progress, trackProgress } = useProgress();
  const [request, setRequest] = useState({ entries, options: DEFAULT_IMPORT_OPTIONS });
  const { data: plan, failure } = useQuery(previewImport, request);
  const records = useMemo(
    () => (plan ? [...plan.readings, ...plan.doses].sort(compareByDate) : []),
    [plan],
  );
  if (!plan) return <Page title={messages.title}>{failure}</Page>;

  const bindOption = (name: keyof ImportOptions) => ({
    value: request.options[name],
    onChange: (value: boolean) =>
      setRequest({ entries, options: { ...request.options, [name]: value } }),
  });

  const confirmImport = () =>
    runAction(async (store) => {
      await trackProgress((onProgress) => saveImport(store, plan, onProgress));
      onImported();
      return messages.complete;
    });

  const footer =
    progress === null ? (
      <Button
        kind="main"
        label={messages.confirm}
        disabled={records.length === 0 || plan.request !== request}
        onPress={confirmImport}
      />
    ) : (
      <ProgressBar label={messages.inProgress} fraction={progress} />
    );
  return (
    <Page title={messages.title} footer={footer}>
      <ImportSummary header={header} entries={entries} unchangedCount={plan.unchangedCount} />
      {plan.pastWithoutStatusCount > 0 && (
        <ListBox>
          <SwitchRow
            label={messages.markPastTaken}
            detail={messages.markPastTakenHint}
            {...bindOption('markPastTaken')}
          />
        </ListBox>
      )}
      {entries.skippedRows.length > 0 && (
        <Section title={messages.skipped}>
          <CappedList
            items={entries.skippedRows}
            row={(row) => <SkippedRowItem key={row.line} row={row} />}
          />
        </Section>
      )}
      {plan.upcomingDoses.length > 0 && (
        <Section title={messages.upcoming}>
          <ListBox>
            <SwitchRow label={messages.includeUpcoming} {...bindOption('includeUpcoming')} />
          </ListBox>
          <CappedList
            items={plan.upcomingDoses}
            row={(dose) => <RecordRow key={dose.date} record={dose} />}
          />
        </Section>
      )}
      {plan.duplicates.length > 0 && (
        <Section title={messages.duplicates}>
          <Choice
            bare
            label={messages.duplicates}
            options={[
              { value: false, label: messages.skipDuplicates },
              { value: true, label: messages.overwriteDuplicates },
            ]}
            {...bindOption('overwriteDuplicates')}
          />
          <Hint>{messages.overwriteHint}</Hint>
          <CappedList
            items={plan.duplicates}
            row={(duplicate, index) => <DuplicateRow key={index} duplicate={duplicate} />}
          />
        </Section>
      )}
      {records.length > 0 && (
        <Section title={messages.entries}>
          <CappedList
            items={records}
            row={(record, index) => <RecordRow key={index} record={record} />}
          />
        </Section>
      )}
      <Button label={messages.chooseColumns} onPress={onChooseColumns} />
    </Page>
  );
}
