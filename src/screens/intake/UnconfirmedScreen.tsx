import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type Dispatch, memo, type SetStateAction, useState } from 'react';

import type { Dose } from '../../diary/model';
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

/** The latest are read first, so that the list appears as quickly whatever the history's length. */
function useMissedDoses() {
  const recent = useQuery(readMissed, 1);
  const { data, failure } = useQuery(readMissed, MAX_LISTED_COUNT + 1);
  const hasRecentOnly = !data && !failure && !!recent.data?.length;
  return { missedDoses: hasRecentOnly ? recent.data : data, failure };
}

type DayRowProps = {
  dose: Dose;
  isSelected: boolean;
  setSelectedDays: Dispatch<SetStateAction<Day[]>>;
};

/** Memoized, so that selecting a day does not render the whole list again. */
const DayRow = memo(function DayRow({ dose, isSelected, setSelectedDays }: DayRowProps) {
  const { f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const { date } = dose;
  return (
    <CheckRow
      label={f.formatDay(date, 'full')}
      detail={f.formatDoseAmount(dose, profile, today)}
      value={isSelected}
      onChange={(isOn) =>
        setSelectedDays((days) => days.filter((day) => day !== date).concat(isOn ? date : []))
      }
    />
  );
});

export function UnconfirmedScreen() {
  const { t } = useLocalization();
  const messages = t.unconfirmed;
  const { missedDoses, failure } = useMissedDoses();
  const [selectedDays, setSelectedDays] = useState<Day[]>([]);
  const [marked, setMarked] = useState<MarkedDays | null>(null);
  if (!missedDoses) return <Page title={messages.title}>{failure}</Page>;

  const listedDoses = missedDoses.slice(0, MAX_LISTED_COUNT);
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
      {missedDoses.length > MAX_LISTED_COUNT && <Hint>{t.intake.olderDays}</Hint>}
      <ListBox>
        <CheckRow
          label={messages.all}
          value={selectedDays.length === listedDoses.length}
          onChange={(isOn) => setSelectedDays(isOn ? listedDoses.map(({ date }) => date) : [])}
        />
        {listedDoses.map((dose) => (
          <DayRow
            key={dose.date}
            dose={dose}
            isSelected={selectedDays.includes(dose.date)}
            setSelectedDays={setSelectedDays}
          />
        ))}
      </ListBox>
    </Page>
  );
}
