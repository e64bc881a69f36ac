import type { Dose, Reading } from '../../diary/model';
import type { Duplicate } from '../../transfer/csv/planImport';
import type { SkippedRow } from '../../transfer/csv/types';
import { useLocalization } from '../../ui/environment';
import { DetailRow, FactRow } from '../../ui/rows';
import { ChangeRow } from '../plan/ChangeRow';
import { useProfile, useToday } from '../state/store';

function useDescribeRecord() {
  const { f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  return (record: Dose | Reading) =>
    'value' in record ? f.describeReading(record) : f.describeDose(record, profile, today);
}

export function RecordRow({ record }: { record: Dose | Reading }) {
  const { f } = useLocalization();
  const describeRecord = useDescribeRecord();
  return <FactRow label={f.day(record.date, 'date')} value={describeRecord(record)} />;
}

export function DuplicateRow({ duplicate: { date, old, next } }: { duplicate: Duplicate }) {
  const { f } = useLocalization();
  const describeRecord = useDescribeRecord();
  const describeAll = (records: Dose | Reading[]) =>
    [records].flat().map(describeRecord).join('; ');
  return <ChangeRow label={f.day(date, 'date')} old={describeAll(old)} next={describeAll(next)} />;
}

export function SkippedRowItem({ row: { line, reason, value } }: { row: SkippedRow }) {
  const { t } = useLocalization();
  const causes = { ...t.validationErrors, ...t.rowProblems };
  return <DetailRow label={t.csvImport.line(line, value)} detail={causes[reason]} />;
}
