import { isWarning } from '../../diary/todayNotices';
import { useEnvironment } from '../../ui/environment';
import { Column, ListBox } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useToday } from '../state/store';
import { NextCheckRow } from '../visit/NextCheckRow';
import { LastInr } from './LastInr';
import { TodayNotices } from './notices/TodayNotices';
import { useTodayNotices } from './notices/useTodayNotices';
import { TodaysDose } from './TodaysDose';
import { TodaysNotes } from './TodaysNotes';
import { WeekStrip } from './WeekStrip';

/** Nothing goes above the dose, so no notice can move it under a finger or out of view. */
function DoseAndNotices() {
  const { largeText } = useEnvironment();
  const { kinds, supply } = useTodayNotices();
  const hasWarning = kinds.some(isWarning);
  // With large text, the next check would put most of a screen between the dose and its warning.
  const showsCheckLast = largeText && hasWarning;
  return (
    <>
      <ListBox>
        <TodaysDose hasWarning={hasWarning} />
        {!showsCheckLast && <NextCheckRow />}
      </ListBox>
      {kinds.length > 0 && <TodayNotices kinds={kinds} supply={supply} />}
      {showsCheckLast && (
        <ListBox>
          <NextCheckRow />
        </ListBox>
      )}
    </>
  );
}

export function TodayScreen() {
  const { largeText, localization } = useEnvironment();
  const { t, f } = localization;
  const today = useToday();
  return (
    <Screen inTabs title={t.tabs.Today} subtitle={f.formatDay(today, largeText ? 'short' : 'long')}>
      <Column gap="m">
        <DoseAndNotices />
        <WeekStrip />
        <LastInr />
        <TodaysNotes />
      </Column>
    </Screen>
  );
}
