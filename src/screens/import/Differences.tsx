import type { Difference, ImportRecord } from '../../transfer/import/change/difference';
import type { ImportReview } from '../../transfer/import/change/reviewImport';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { Section } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { ChangeRow } from '../plan/ChangeRow';
import { useDescribeRecord } from './RecordList';
import { joinFirstItems } from './tableTexts';

type Props = {
  review: ImportReview;
  overwriteOption: { value: boolean; onChange: (value: boolean) => void };
};

export function Differences({ review, overwriteOption }: Props) {
  const { t, f } = useLocalization();
  const messages = t.csvImport;
  const describeRecord = useDescribeRecord();
  const describeAll = (records: ImportRecord[]) => joinFirstItems(records, describeRecord);

  const renderChange = ({ date, old, next }: Difference, index: number) => (
    <ChangeRow
      key={index}
      label={f.formatDay(date, 'date')}
      old={describeAll(old)}
      next={describeAll(next)}
    />
  );

  function renderContradiction({ date, old, next }: Difference) {
    const lines = [
      t.common.labelled(messages.inDiary, describeAll(old)),
      t.common.labelled(messages.inFile, describeAll(next)),
    ];
    return <DetailRow key={date} label={f.formatDay(date, 'date')} detail={lines.join('\n')} />;
  }

  return (
    <>
      {review.duplicates.length > 0 && (
        <Section title={messages.duplicates}>
          <Choice
            bare
            label={messages.duplicates}
            options={[
              { value: false, label: messages.skipDuplicates },
              { value: true, label: messages.overwriteDuplicates },
            ]}
            {...overwriteOption}
          />
          <Hint>{messages.overwriteHint}</Hint>
          <CappedList items={review.duplicates} row={renderChange} />
        </Section>
      )}
      {review.answeredDays.length > 0 && (
        <Section title={messages.answered}>
          <Hint>{messages.answeredHint}</Hint>
          <CappedList items={review.answeredDays} row={renderChange} />
        </Section>
      )}
      {review.contradictions.length > 0 && (
        <Section title={messages.contradictions}>
          <Hint>{messages.contradictionsHint}</Hint>
          <CappedList items={review.contradictions} row={renderContradiction} />
        </Section>
      )}
    </>
  );
}
