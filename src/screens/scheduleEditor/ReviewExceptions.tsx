import { groupPlans } from '../../diary/plan/plan';
import type { ScheduleReview } from '../../diary/plan/scheduleReview';
import { groupConsecutiveDays } from '../../diary/time/day';
import { toSpan } from '../../diary/time/period';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useProfile } from '../state/store';
import { PlanEndWarning } from './PlanEndWarning';

/** More answered days than this, as under a back-dated plan, are named by their spans. */
const MAX_LISTED_INTAKE_COUNT = 7;

/** Renders nothing without `lines`. */
function ListNotice({ title, lines }: { title: string; lines: string[] }) {
  return lines.length > 0 && <Notice attention message={[title, ...lines].join('\n')} />;
}

/** Names all that the comparison of the two patterns does not show. */
export function ReviewExceptions({ review }: { review: ScheduleReview }) {
  const { t, f } = useLocalization();
  const messages = t.scheduleChanges;
  const profile = useProfile();
  const { keptIntakes, keptPauses, keptSkips, emptiedPeriods, end } = review;
  const skipSpans = [
    ...keptPauses.map(toSpan),
    ...groupConsecutiveDays(keptSkips.map(({ date }) => date)),
  ];
  const intakeLines =
    keptIntakes.length > MAX_LISTED_INTAKE_COUNT
      ? groupConsecutiveDays(keptIntakes.map(({ date }) => date)).map(f.formatSpan)
      : keptIntakes.map((intake) => f.describeOverride(intake, profile));
  // `PlanEndWarning` covers the days after the new plan.
  const earlierEmptiedPeriods = emptiedPeriods.filter(
    ({ startDate }) => !end || startDate < end.lastDay,
  );
  return (
    <>
      <ListNotice title={messages.answeredDaysStay} lines={intakeLines} />
      {skipSpans.length > 0 && (
        <Notice
          attention
          message={t.scheduleReview.skipsStay(skipSpans.map(f.formatSpan).join('; '))}
        />
      )}
      {groupPlans(review.replacedLaterSchedules).map((plan) => (
        <ListNotice
          key={plan.startDate}
          title={messages.laterPlanRemoved}
          lines={[f.formatPlanPeriod(plan), ...f.describePlan(plan, profile)]}
        />
      ))}
      <ListNotice
        title={messages.filledDays}
        lines={review.filledPeriods.map(f.formatPlanPeriod)}
      />
      <ListNotice
        title={messages.emptiedDays}
        lines={earlierEmptiedPeriods.map(f.formatPlanPeriod)}
      />
      <PlanEndWarning end={end} />
    </>
  );
}
