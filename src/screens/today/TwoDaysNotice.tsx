import { isDayAmbiguous } from '../../diary/intake/intakeQuestions';
import { addDays } from '../../diary/time/day';
import type { AppState } from '../../store/state';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useDayAmountFormats } from '../intake/useDayAmountFormats';
import { selectClockContext, useAppState, useToday } from '../state/store';

function selectUnconfirmedPair(state: AppState) {
  const { overview, now } = state;
  const yesterdaysDose = overview.missed.find(({ date }) => date === addDays(now.day, -1));
  const todaysDose = overview.doses.find(({ date }) => date === now.day);
  if (!yesterdaysDose || todaysDose?.source === 'intake') return null;
  return isDayAmbiguous(selectClockContext(state)) ? { yesterdaysDose, todaysDose } : null;
}

/** Names both days with their amounts, while tablets taken now could be meant for either. */
export function TwoDaysNotice() {
  const today = useToday();
  const pair = useAppState(selectUnconfirmedPair);
  const { formatDayAmount, formatWhichDayReason } = useDayAmountFormats();
  if (!pair) return null;
  return (
    <Notice attention message={formatWhichDayReason()}>
      <Text variant="strong">{formatDayAmount(pair.yesterdaysDose.date, pair.yesterdaysDose)}</Text>
      <Text variant="strong">{formatDayAmount(today, pair.todaysDose)}</Text>
    </Notice>
  );
}
