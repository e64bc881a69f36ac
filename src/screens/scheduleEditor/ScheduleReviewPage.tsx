import { useState } from 'react';

import type { Period } from '../../diary/model';
import {
  replacesDoses,
  type ScheduleAnswers,
  type ScheduleReview,
} from '../../diary/plan/scheduleReview';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { Column, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Heading, Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useProfile } from '../state/store';
import { ComparisonTable } from './ComparisonTable';
import { ReviewExceptions } from './ReviewExceptions';

/** The outcome of each answer. `keep` is null if "Keep existing" is not offered. */
export type Reviews = { replace: ScheduleReview; keep: ScheduleReview | null };

type Props = {
  reviews: Reviews;
  onAnswer: (answers: Omit<ScheduleAnswers, 'pastTaken'>) => unknown;
};

function KeepOutcome({ review }: { review: ScheduleReview }) {
  const { filledPeriods, unappliedPeriods, editedDays } = review;
  const { t, f } = useLocalization();
  const messages = t.scheduleChanges;
  const editedPeriods = editedDays.map(({ date }) => ({ startDate: date, endDate: date }));
  const unapplied = [...unappliedPeriods, ...editedPeriods];
  const formatPeriods = (title: string, periods: Period[]) =>
    [title, ...periods.map(f.formatPlanPeriod)].join('\n');
  return (
    <Section title={messages.ifKept}>
      {filledPeriods.length === 0 ? (
        <Notice attention message={messages.keepAppliesNothing} />
      ) : (
        <>
          <Notice message={formatPeriods(messages.keepFills, filledPeriods)} />
          <Notice attention message={formatPeriods(messages.keepLeavesOut, unapplied)} />
        </>
      )}
    </Section>
  );
}

export function ScheduleReviewPage({ reviews: { replace: review, keep }, onAnswer }: Props) {
  const { t, f } = useLocalization();
  const messages = t.scheduleReview;
  const profile = useProfile();
  const { askChoice } = useDialogs();
  const [keepsEditedDays, setKeepsEditedDays] = useState<boolean>();
  const { addedSchedules, editedDays } = review;
  const editedDaysText = editedDays.map((day) => f.describeOverride(day, profile)).join('\n');
  const editedDaysOptions = [
    { value: true, label: messages.keepEditedDays },
    { value: false, label: messages.replaceEditedDays },
  ];

  async function replaceDoses() {
    if (editedDays.length === 0) return onAnswer({ existing: 'replace' });
    // The question on the page may be scrolled out of view, so a dialog repeats it.
    const question = { title: messages.editedDaysQuestion, message: editedDaysText };
    const answer = keepsEditedDays ?? (await askChoice(question, editedDaysOptions));
    return answer !== null && onAnswer({ existing: 'replace', keepsEditedDays: answer });
  }

  return (
    <Page title={messages.title}>
      {keep && <Text>{messages.question}</Text>}
      {keep && <Heading>{messages.ifReplaced}</Heading>}
      {addedSchedules[0] && review.endsOlderPlan && (
        <Text>{messages.olderPlanEnds(f.formatDay(addedSchedules[0].startDate, 'date'))}</Text>
      )}
      <ComparisonTable comparison={review.comparison} />
      {editedDays.length > 0 && (
        <Notice attention message={`${messages.editedDaysQuestion}\n${editedDaysText}`}>
          <Choice
            bare
            isVertical
            label={messages.editedDaysQuestion}
            options={editedDaysOptions}
            value={keepsEditedDays}
            onChange={setKeepsEditedDays}
          />
        </Notice>
      )}
      <ReviewExceptions review={review} />
      {keep && <KeepOutcome review={keep} />}
      {/* Not a pinned footer, which could be pressed with a warning still out of view. */}
      <Column style={{ marginTop: 'auto' }}>
        <Button
          kind={keep ? 'tinted' : 'main'}
          label={replacesDoses(review) ? messages.replace : t.common.save}
          onPress={replaceDoses}
        />
        {keep && <Button label={messages.keep} onPress={() => onAnswer({ existing: 'keep' })} />}
      </Column>
    </Page>
  );
}
