import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import type { Day } from '../../diary/time/day';
import { readMissed } from '../../store/intake/intakes';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { CheckRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useProfile, useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { MarkDaysFooter, type MarkedDays } from './MarkDaysFooter';

/** How many unconfirmed days are reviewed at once. Older ones follow when these are marked. */
const MAX_LISTED_COUNT = 120;
const RECENT_DAY_COUNT = 366;

/** The last year is read first, so that the list appears as quickly whatever the history's length. */
function useMissedDoses() {
  const recent = useQuery(readMissed, RECENT_DAY_COUNT);
  const { data, failure } = useQuery(readMissed, undefined);
  const hasRecentOnly = !data && !failure && !!recent.data?.length;
  return { missedDoses: hasRecentOnly ? recent.data : data, isComplete: !!data, failure };
}

export function UnconfirmedScreen() {
  const { t, f } = useLocalization();
  const messages = t.unconfirmed;
  const profile = useProfile();
  const today = useToday();
  const { missedDoses, isComplete, failure } = useMissedDoses();
  const [selectedDays, setSelectedDays] = useState<Day[]>([]);
  const [marked, setMarked] = useState<MarkedDays | null>(null);
  if (!missedDoses) return <Page title={messages.title}>{failure}</Page>;

  const listedDoses = missedDoses.slice(0, MAX_LISTED_COUNT);
  const olderCount = missedDoses.length - listedDoses.length;
  const footer = (listedDoses.length > 0 || marked) && (
    <MarkDaysFooter
      selectedDays={selectedDays}
      marked={marked}
      onChange={(markedDays) => {
        setSelectedDays([]);
        setMarked(markedDays);
      }}
    />
  );
  if (listedDoses.length === 0) {
    return (
      <Page title={messages.title} footer={footer} pinsFooter>
        <EmptyState glyph={CalendarCheck} title={messages.empty} />
      </Page>
    );
  }
  return (
    <Page title={messages.title} footer={footer} pinsFooter>
      <Hint>{messages.intro}</Hint>
      {isComplete && olderCount > 0 && <Hint>{t.intake.olderDays(t.intake.days(olderCount))}</Hint>}
      <ListBox>
        <CheckRow
          label={messages.all}
          value={selectedDays.length === listedDoses.length}
          onChange={(isOn) => setSelectedDays(isOn ? listedDoses.map(({ date }) => date) : [])}
        />
        {listedDoses.map((dose) => (
          <CheckRow
            key={dose.date}
            label={f.day(dose.date, 'full')}
            detail={f.doseAmount(dose, profile, today)}
            value={selectedDays.includes(dose.date)}
            onChange={(isOn) =>
              setSelectedDays(
                isOn
                  ? [...selectedDays, dose.date]
                  : selectedDays.filter((day) => day !== dose.date),
              )
            }
          />
        ))}
      </ListBox>
    </Page>
  );
}
