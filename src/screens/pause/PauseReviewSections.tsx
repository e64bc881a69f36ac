import type { PauseReview } from '../../diary/plan/pauseReview';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ChangeRow } from '../plan/ChangeRow';
import { DoseRow } from '../plan/DoseRow';
import { useProfile, useToday } from '../state/store';

export function PauseReviewSections({ review }: { review: PauseReview }) {
  const { changedDays, takenDoses, daysAfter, emptyRestartDay } = review;
  const { t, f } = useLocalization();
  const messages = t.pause;
  const profile = useProfile();
  const today = useToday();
  return (
    <>
      {emptyRestartDay && (
        <Notice
          attention
          message={messages.noDoseOnRestartDay(f.formatDay(emptyRestartDay, 'long'))}
        />
      )}
      {takenDoses.length > 0 && (
        <Section title={messages.takenDosesStay}>
          <CappedList
            items={takenDoses}
            row={(dose) => <DoseRow key={dose.date} day={dose.date} dose={dose} />}
          />
        </Section>
      )}
      {changedDays.length > 0 && (
        <Section title={messages.changedDays}>
          <CappedList
            items={changedDays}
            row={({ day, old, next }) => (
              <ChangeRow
                key={day}
                label={f.formatDay(day, 'short')}
                old={f.formatDoseAmount(old, profile, today)}
                next={f.formatDoseAmount(next, profile, today)}
              />
            )}
          />
        </Section>
      )}
      {daysAfter.length > 0 && (
        <Section title={messages.daysAfter}>
          <ListBox>
            {daysAfter.map(({ day, next }) => (
              <DoseRow key={day} day={day} dose={next} />
            ))}
          </ListBox>
        </Section>
      )}
    </>
  );
}
