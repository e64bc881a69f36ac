import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useDayAmountFormats } from '../../intake/useDayAmountFormats';
import { useAppState, useToday } from '../../state/store';
import { selectUnconfirmedPair } from '../selectors';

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
