import type { Dose, Reading } from '../../diary/model';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { FactRow } from '../../ui/rows';
import { useProfile, useToday } from '../state/store';

export function useDescribeRecord() {
  const { f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  return (record: Dose | Reading) =>
    'value' in record ? f.describeReading(record) : f.describeDose(record, profile, today);
}

export function RecordList({ records }: { records: readonly (Dose | Reading)[] }) {
  const { f } = useLocalization();
  const describeRecord = useDescribeRecord();
  return (
    <CappedList
      items={records}
      row={(record, index) => (
        <FactRow key={index} label={f.day(record.date, 'date')} value={describeRecord(record)} />
      )}
    />
  );
}
