import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { compareByDate, groupConsecutiveDays } from '../../diary/time/day';
import type { AppStore } from '../../store/state';
import { type ImportRequest, previewImport, saveImport } from '../../store/transfer/importFile';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../../transfer/import/change/options';
import type { ImportEntries, Table } from '../../transfer/import/types';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { Choice } from '../../ui/inputs/chips';
import { ListBox, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useAction } from '../state/useAction';
import { useProgress } from '../state/useProgress';
import { useQuery } from '../state/useQuery';
import { Differences } from './Differences';
import { ImportSummary } from './ImportSummary';
import { LeftOutSections } from './LeftOutSections';
import { RecordList } from './RecordList';
import { joinFirstItems } from './tableTexts';

type Props = { table: Table; entries: ImportEntries; onImported: () => void; children: ReactNode };

export function ImportPreview({ table, entries, onImported, children }: Props) {
  const { t, f } = useLocalization();
  const messages = t.csvImport;
  const runAction = useAction();
  const { progress, trackProgress } = useProgress();
  const [request, setRequest] = useState({ entries, options: DEFAULT_IMPORT_OPTIONS });
  const [previewProgress, setPreviewProgress] = useState(0);
  const readPreview = useCallback(
    (store: AppStore, current: ImportRequest) => previewImport(store, current, setPreviewProgress),
    [],
  );
  const { data: preview, failure } = useQuery(readPreview, request);
  const { records, summedDoses } = useMemo(() => {
    const summedDates = new Set(entries.summedDates);
    return {
      records: preview
        ? [...preview.readings, ...preview.doses, ...preview.spanningNotes].sort(compareByDate)
        : [],
      summedDoses: preview?.doses.filter(({ date }) => summedDates.has(date)) ?? [],
    };
  }, [preview, entries]);
  if (!preview) {
    return (
      <Page title={messages.title}>
        {failure ?? <ProgressBar label={messages.comparing} fraction={previewProgress} />}
      </Page>
    );
  }

  const bindOption = <Name extends keyof ImportOptions>(name: Name) => ({
    value: request.options[name],
    onChange: (value: boolean) =>
      setRequest({ entries, options: { ...request.options, [name]: value } }),
  });

  const confirmImport = () =>
    runAction(async (store) => {
      await trackProgress((onProgress) => saveImport(store, preview, onProgress));
      onImported();
      return messages.complete;
    });

  const pauseSpans = groupConsecutiveDays(preview.upcomingPauseDates);
  const isPauseUnanswered = pauseSpans.length > 0 && request.options.includePauses === undefined;
  const footer =
    progress === null ? (
      <Button
        kind="main"
        label={messages.confirm}
        disabled={records.length === 0 || isPauseUnanswered || preview.request !== request}
        onPress={confirmImport}
      />
    ) : (
      <ProgressBar label={messages.inProgress} fraction={progress} />
    );
  const differenceCount =
    preview.duplicates.length + preview.answeredDays.length + preview.contradictions.length;
  return (
    <Page title={messages.title} footer={footer} pinsFooter>
      {pauseSpans.length > 0 && (
        <Choice
          label={messages.pauseQuestion(joinFirstItems(pauseSpans, f.formatSpan))}
          options={[
            { value: true, label: messages.yes },
            { value: false, label: messages.no },
          ]}
          {...bindOption('includePauses')}
        />
      )}
      {differenceCount > 0 && (
        <Notice attention message={messages.differenceCount(differenceCount)} />
      )}
      <ImportSummary sheetNames={table.sheetNames} entries={entries} review={preview} />
      <Differences review={preview} overwriteOption={bindOption('overwriteDuplicates')} />
      {preview.hasPastWithoutStatus && (
        <ListBox>
          <SwitchRow
            label={messages.markPastTaken}
            detail={messages.markPastTakenHint}
            {...bindOption('markPastTaken')}
          />
        </ListBox>
      )}
      <LeftOutSections table={table} entries={entries} />
      {children}
      {preview.upcomingDoses.length > 0 && (
        <Section title={messages.upcoming}>
          <ListBox>
            <SwitchRow label={messages.includeUpcoming} {...bindOption('includeUpcoming')} />
          </ListBox>
          <RecordList records={preview.upcomingDoses} />
        </Section>
      )}
      {summedDoses.length > 0 && (
        <Section title={messages.summed}>
          <RecordList records={summedDoses} />
        </Section>
      )}
      {records.length > 0 && (
        <Section title={messages.entries}>
          <RecordList records={records} />
        </Section>
      )}
    </Page>
  );
}
