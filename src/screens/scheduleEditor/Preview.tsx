import { listPreviewDays } from '../../diary/plan/schedulePreview';
import type { ScheduleReview } from '../../diary/plan/scheduleReview';
import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { DoseRow } from '../plan/DoseRow';

/** `review` is absent until the draft is valid. */
type Props = { startDate: Day; review: ScheduleReview | null | undefined };

export function Preview({ startDate, review }: Props) {
  const { t } = useLocalization();
  if (!review) {
    return (
      <Section title={t.scheduleEditor.preview}>
        <Hint>{t.scheduleEntry.previewHint}</Hint>
      </Section>
    );
  }
  const exceptionNames = {
    pause: t.scheduleEntry.pausedDay,
    override: t.scheduleEntry.editedDay,
  };
  return (
    <Section title={t.scheduleEditor.preview}>
      <ListBox>
        {listPreviewDays(review.nextRecords, startDate).map(({ day, dose, exception }) => (
          <DoseRow
            key={day}
            day={day}
            dose={dose}
            remark={exception && exceptionNames[exception]}
          />
        ))}
      </ListBox>
    </Section>
  );
}
