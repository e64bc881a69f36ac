import { useEnvironment, useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { useAppState, useToday } from '../state/store';
import { ReadFailure } from '../state/useQuery';
import { AlreadyDueNotice } from './AlreadyDueNotice';
import { AwaitedAnswerNotice } from './AwaitedAnswerNotice';
import { BackupPrompt } from './BackupPrompt';
import { CheckAndInr } from './CheckAndInr';
import { CurrentPauseRow } from './CurrentPauseRow';
import { FutureDoseNotice } from './FutureDoseNotice';
import { FutureReadingNotice } from './FutureReadingNotice';
import { LastDose } from './LastDose';
import { MissingCombination } from './MissingCombination';
import { MissingEntriesNotice } from './MissingEntriesNotice';
import { PastDays } from './PastDays';
import { PlanEndNotice } from './PlanEndNotice';
import { RestoredPlanPrompt } from './RestoredPlanPrompt';
import { SupplyAlerts } from './SupplyAlerts';
import { TodaysDose } from './TodaysDose';
import { TodaysNotes } from './TodaysNotes';
import { TwoDaysNotice } from './TwoDaysNotice';
import { WeeklyBackupFailure } from './WeeklyBackupFailure';
import { WeekStrip } from './WeekStrip';
import { ZoneChangeNotice } from './ZoneChangeNotice';

export function TodayScreen() {
  const { t, f } = useLocalization();
  const { largeText } = useEnvironment();
  const today = useToday();
  const stale = useAppState((state) => state.stale);
  return (
    <Screen inTabs title={t.tabs.Today} subtitle={f.day(today, largeText ? 'short' : 'long')}>
      <Column gap="m">
        {/* Only what must be read before taking tablets goes above the dose, since it moves it. */}
        <MissingEntriesNotice />
        <FutureDoseNotice />
        <TwoDaysNotice />
        <AlreadyDueNotice />
        <TodaysDose />
        <AwaitedAnswerNotice />
        {stale && <ReadFailure />}
        <RestoredPlanPrompt />
        <LastDose />
        <MissingCombination />
        <SupplyAlerts />
        <ZoneChangeNotice />
        <ReminderBanner />
        <CurrentPauseRow />
        <PlanEndNotice />
        <FutureReadingNotice />
        <CheckAndInr />
        <WeeklyBackupFailure />
        <PastDays />
        <TodaysNotes />
        <BackupPrompt />
        <WeekStrip />
      </Column>
    </Screen>
  );
}
