import type { ComponentType } from 'react';

import type { NoticeKind } from '../../../diary/todayNotices';
import type { SupplyAlerts } from '../../../store/supply/summary';
import { Column } from '../../../ui/layout';
import { useDoubleTapGuard } from '../../../ui/useDoubleTapGuard';
import { ReminderBanner } from '../../reminders/ReminderBanner';
import { ReadFailure } from '../../state/useQuery';
import { PillBoxNotice } from '../../supply/PillBoxMismatches';
import { RecentDoseNotice } from '../LastDose';
import { AlreadyDueNotice } from './AlreadyDueNotice';
import { AwaitedAnswerNotice } from './AwaitedAnswerNotice';
import { BackupPrompt } from './BackupPrompt';
import { CurrentPauseRow } from './CurrentPauseRow';
import { FutureDoseNotice, ReachedDoseNotice } from './FutureDoseNotice';
import { FutureReadingNotice } from './FutureReadingNotice';
import { MissingCombination } from './MissingCombination';
import { MissingEntriesNotice } from './MissingEntriesNotice';
import { MissedYesterdayRow, UnconfirmedDaysRow } from './PastDays';
import { PlanEndNotice } from './PlanEndNotice';
import { RestoredPlanPrompt } from './RestoredPlanPrompt';
import { LowStockRows, UnknownStockRow } from './StockRows';
import { TwoDaysNotice } from './TwoDaysNotice';
import { WeeklyBackupFailure } from './WeeklyBackupFailure';
import { ZoneChangeNotice } from './ZoneChangeNotice';

const COMPONENTS: Record<NoticeKind, ComponentType<SupplyAlerts>> = {
  readFailure: ReadFailure,
  missingEntries: MissingEntriesNotice,
  futureDose: FutureDoseNotice,
  reachedDose: ReachedDoseNotice,
  recentDose: RecentDoseNotice,
  twoDays: TwoDaysNotice,
  alreadyDue: AlreadyDueNotice,
  awaitedAnswer: AwaitedAnswerNotice,
  restoredPlan: RestoredPlanPrompt,
  pillBoxMismatch: PillBoxNotice,
  currentPause: CurrentPauseRow,
  missingCombination: MissingCombination,
  planEnd: PlanEndNotice,
  zoneChange: ZoneChangeNotice,
  reminderProblem: ReminderBanner,
  missedYesterday: MissedYesterdayRow,
  lowStock: LowStockRows,
  backupFailure: WeeklyBackupFailure,
  futureReading: FutureReadingNotice,
  unknownStock: UnknownStockRow,
  unconfirmedDays: UnconfirmedDaysRow,
  backupOverdue: BackupPrompt,
};

export function TodayNotices({ kinds, supply }: { kinds: NoticeKind[]; supply: SupplyAlerts }) {
  // When a notice goes, the buttons of the next one move up to where its own were.
  const guardStyle = useDoubleTapGuard(kinds.join());
  return (
    <Column gap="m" collapsable={false} style={guardStyle}>
      {kinds.map((kind) => {
        const Component = COMPONENTS[kind];
        return <Component key={kind} {...supply} />;
      })}
    </Column>
  );
}
