import { useState } from 'react';

import type { ScheduleAnswers, ScheduleReview } from '../../diary/plan/scheduleReview';
import { groupConsecutiveDays } from '../../diary/time/day';
import { toSpan } from '../../diary/time/period';
import { Button, ButtonRow } from '../../ui/Button';
import { Choice } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { PlanRows } from '../plan/PlanRows';
import { useProfile, useToday } from '../state/store';

type Props = {
  /** The review for "replace unconfirmed". */
  review: ScheduleReview;
  onAnswer: (answers: Omit<ScheduleAnswers, 'pastTaken'>) => unknown;
};

export function ScheduleReviewPage({ review, onAnswer }: Props) {
  const { t, f } = useLocalization();
  const messages = t.scheduleReview;
  const profile = useProfile();
  const today = useToday();
  const [keepsEditedDays, setKeepsEditedDays] = useState<boolean>();
  const { replacedSchedules, keptPauses, keptSkips, editedDays, end } = review;
  const skipSpans = [
    ...keptPauses.map(toSpan),
    ...groupConsecutiveDays(keptSkips.map(({ date }) => date)),
  ];
  const footer = (
    <ButtonRow>
      <Button
        grows
        label={messages.replace}
        onPress={() => onAnswer({ existing: 'replace', keepsEditedDays })}
      />
      <Button grows label={messages.keep} onPress={() => onAnswer({ existing: 'keep' })} />
    </ButtonRow>
  );
  return (
    <Page title={messages.title} footer={footer}>
      <Text>{messages.question}</Text>
      <Text>{messages.keepExplanation}</Text>
      {skipSpans.length > 0 && (
        <Notice attention message={messages.skipsStay(skipSpans.map(f.span).join('; '))} />
      )}
      {end && (
        <Notice
          attention={end.isFollowedByEmptyDay}
          message={
            end.nextDose
              ? messages.follows(
                  f.day(end.lastDay, 'date'),
                  f.datedDose(end.nextDose, profile, today),
                )
              : messages.nothingFollows(f.day(end.lastDay, 'date'))
          }
        />
      )}
      {editedDays.length > 0 && (
        <>
          <Notice
            attention
            message={editedDays.map((day) => f.describeOverride(day, profile)).join('\n')}
          />
          <Choice
            isVertical
            label={messages.editedDaysQuestion}
            options={[
              { value: true, label: messages.keepEditedDays },
              { value: false, label: messages.replaceEditedDays },
            ]}
            value={keepsEditedDays}
            onChange={setKeepsEditedDays}
          />
        </>
      )}
      {replacedSchedules.map((schedule) => (
        <Section key={schedule.id} title={t.scheduleEditor.before}>
          <Text>{messages.olderPlanEnds(f.day(schedule.startDate, 'date'))}</Text>
          <PlanRows plan={schedule} />
        </Section>
      ))}
    </Page>
  );
}
