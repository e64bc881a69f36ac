import type { ImportRecord } from '../../transfer/import/change/difference';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { FactRow } from '../../ui/rows';
import { useProfile, useToday } from '../state/store';

export function useDescribeRecord() {
  const { f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  return (record: ImportRecord) => {
    if ('text' in record) return `${record.text} (${f.formatNotePeriod(record)})`;
    return 'value' in record ? f.describeReading(record) : f.describeDose(record, profile, today);
  };
}

export function RecordList({ records }: { records: readonly ImportRecord[] }) {
  const { f } = useLocalization();
  const describeRecord = useDescribeRecord();
  return (
    <CappedList
      items={records}
      row={(record, index) => (
        <FactRow
          key={index}
          label={f.formatDay(record.date, 'date')}
          value={describeRecord(record)}
        />
      )}
    />
  );
}
