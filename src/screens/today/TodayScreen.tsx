import { useEnvironment, useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { useAppState, useToday } from '../state/store';
import { ReadFailure } from '../state/useQuery';
import { CheckAndInr } from './CheckAndInr';
import { CurrentPauseRow } from './CurrentPauseRow';
import { LastDose } from './LastDose';
import { PastDays } from './PastDays';
import { PlanEndNotice } from './PlanEndNotice';
import { RestoredPlanPrompt } from './RestoredPlanPrompt';
import { TodaysDose } from './TodaysDose';
import { TodaysNotes } from './TodaysNotes';
import { WeekStrip } from './WeekStrip';

export function TodayScreen() {
  const { t, f } = useLocalization();
  const { largeText } = useEnvironment();
  const today = useToday();
  const stale = useAppState((state) => state.stale);
  return (
    <Screen inTabs title={t.tabs.Today} subtitle={f.day(today, largeText ? 'short' : 'long')}>
      <Column gap="m">
        {/* Nothing that can disappear goes above the dose, which would move it under a finger. */}
        <TodaysDose />
        {stale && <ReadFailure />}
        <RestoredPlanPrompt />
        <LastDose />
        <ReminderBanner />
        <CurrentPauseRow />
        <PlanEndNotice />
        <CheckAndInr />
        <PastDays />
        <TodaysNotes />
        <WeekStrip />
      </Column>
    </Screen>
  );
}
