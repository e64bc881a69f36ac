import { runsOf } from '../../diary/day';
import type { ScheduleAnswers, ScheduleDraft, ScheduleOutcome } from '../../diary/newSchedule';
import { showQuantity } from '../../diary/shownAmount';
import { Button, ButtonRow } from '../../ui/Button';
import { useWording } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { CappedList } from '../shared/CappedList';
import { ChangeRow } from '../shared/ChangeRow';
import { Page } from '../shared/Page';
import { useProfile, useToday } from '../shared/store';

type Props = {
  draft: ScheduleDraft;
  /** What replacing would do. */
  outcome: ScheduleOutcome;
  onAnswer: (existing: ScheduleAnswers['existing']) => unknown;
};

export function ScheduleReview({ draft: { startDate, endDate }, outcome, onAnswer }: Props) {
  const { t, f } = useWording();
  const messages = t.scheduleReview;
  const profile = useProfile();
  const today = useToday();
  const { differences, keptSkips, endedPlans, follows } = outcome;
  const skips = runsOf(keptSkips.map(({ date }) => date)).map(f.span);
  const lastDay = endDate && f.day(endDate, 'date');
  const footer = (
    <ButtonRow>
      <Button grows label={messages.replace} onPress={() => onAnswer('replace')} />
      <Button grows label={messages.keep} onPress={() => onAnswer('keep')} />
    </ButtonRow>
  );
  return (
    <Page title={messages.title} footer={footer}>
      <Text>{messages.question}</Text>
      <Text>{messages.keepExplanation}</Text>
      {skips.length > 0 && <Notice attention message={messages.skipsStay(skips.join('; '))} />}
      <Section title={messages.ifReplaced}>
        {endedPlans.length > 0 && <Text>{messages.olderPlanEnds(f.day(startDate, 'date'))}</Text>}
        {lastDay ? (
          <Notice
            attention={!follows}
            message={
              follows
                ? messages.follows(lastDay, f.datedDose(follows, profile, today))
                : messages.nothingFollows(lastDay)
            }
          />
        ) : null}
        <Text variant="strong">{messages.differences(differences.length)}</Text>
        {differences.length > 0 && (
          <CappedList
            items={differences}
            row={({ old, next }) => (
              <ChangeRow
                key={old.date}
                label={f.day(old.date, 'short')}
                old={f.doseAmount(old, profile, today)}
                next={next ? f.amount(showQuantity(next, profile)) : t.states.none}
              />
            )}
          />
        )}
      </Section>
    </Page>
  );
}
