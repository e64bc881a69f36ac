import type { ScheduleReview } from '../../diary/plan/scheduleReview';
import { toSpan } from '../../diary/time/period';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useProfile, useToday } from '../state/store';

/** Says what follows the draft's last day. Renders nothing for a draft with no end. */
export function PlanEndWarning({ end }: Pick<ScheduleReview, 'end'>) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  if (!end) return null;
  const { nextDose, followingPause, isFollowedByEmptyDay } = end;
  const lastDay = f.formatDay(end.lastDay, 'date');
  const lines = [
    nextDose
      ? t.scheduleReview.follows(lastDay, f.formatDatedDose(nextDose, profile, today))
      : t.scheduleReview.nothingFollows(lastDay),
  ];
  if (followingPause && isFollowedByEmptyDay) {
    lines.push(t.scheduleChanges.noDoseAfterPause(f.formatSpan(toSpan(followingPause))));
  }
  return <Notice attention={isFollowedByEmptyDay} message={lines.join('\n')} />;
}
