import { showQuantity } from '../../diary/amounts/shownAmount';
import type {
  ScheduleAnswers,
  ScheduleDraft,
  ScheduleOutcome,
} from '../../diary/plan/scheduleDraft';
import { groupConsecutiveDays } from '../../diary/time/day';
import { Button, ButtonRow } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { ChangeRow } from '../plan/ChangeRow';
import { useProfile, useToday } from '../state/store';

type Props = {
  draft: ScheduleDraft;
  /** What replacing would do. */
  outcome: ScheduleOutcome;
  onAnswer: (existing: ScheduleAnswers['existing']) => unknown;
};

export function ScheduleReview({ draft: { startDate, endDate }, outcome, onAnswer }: Props) {
  const { t, f } = useLocalization();
  const messages = t.scheduleReview;
  const profile = useProfile();
  const today = useToday();
  const { differences, keptSkips, endedPlans, follows } = outcome;
  const skips = groupConsecutiveDays(keptSkips.map(({ date }) => date)).map(f.span);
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
