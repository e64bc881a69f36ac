import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, useState } from 'react';

import { addMonths, type Day, getSupportedSpan, isWithin } from '../../diary/time/day';
import { readMonth } from '../../store/plan/doses';
import { Button, ButtonRow, IconButton } from '../../ui/Button';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { Column, ListBox, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AddNoteRow } from '../notes/AddNoteRow';
import { useRoutes } from '../routes';
import { useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { NextCheckRow } from '../visit/NextCheckRow';
import { type DayEntries, useDayViews } from './dayViews';
import { LegendButton } from './Legend';
import { MonthGrid, useFitsGrid } from './MonthGrid';
import { MonthList } from './MonthList';

const NO_ENTRIES: DayEntries = { doses: [], notes: [], readings: [] };

function MonthHeader({ day, onMove }: { day: Day; onMove: (monthOffset: number) => void }) {
  const { localization, largeText } = useEnvironment();
  const { t, f } = localization;
  return (
    <Row gap="xs">
      <IconButton
        kind="tinted"
        glyph={ChevronLeft}
        label={t.calendar.previous}
        onPress={() => onMove(-1)}
      />
      <Text variant="heading" role="heading" centred fills>
        {f.formatDay(day, largeText ? 'shortMonth' : 'month')}
      </Text>
      <IconButton
        kind="tinted"
        glyph={ChevronRight}
        label={t.calendar.next}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const AddButtons = memo(function AddButtons() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <ButtonRow>
      <Button
        grows
        kind="main"
        label={t.calendar.addSchedule}
        onPress={() => navigate('ScheduleEditor')}
      />
      <Button grows label={t.calendar.addSingle} onPress={() => navigate('DoseEditor')} />
    </ButtonRow>
  );
});

const CalendarLinks = memo(function CalendarLinks() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <>
      <ListBox hasIcons>
        <NextCheckRow />
        <LinkRow glyph={ClipboardList} label={t.plan.title} onPress={() => navigate('Plan')} />
        <LinkRow glyph={CirclePause} label={t.pause.title} onPress={() => navigate('Pause')} />
      </ListBox>
      <ListBox hasIcons>
        <AddNoteRow day={useToday()} />
        <LinkRow glyph={StickyNote} label={t.notes.title} onPress={() => navigate('Notes')} />
      </ListBox>
    </>
  );
});

export function CalendarScreen() {
  const { device, localization } = useEnvironment();
  const { t, f } = localization;
  const today = useToday();
  // Null follows today, also over the turn of a month.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const { data: entries, failure } = useQuery(readMonth, chosenDay ?? today);
  const span = entries?.month ?? { from: today, to: today };
  const days = useDayViews(span, entries ?? NO_ENTRIES);
  const fitsGrid = useFitsGrid(days);

  function changeMonth(monthOffset: number) {
    const day = addMonths(chosenDay ?? today, monthOffset);
    if (!isWithin(day, getSupportedSpan(today))) return;
    setChosenDay(day);
    device.announce(f.formatDay(day, 'month'));
  }

  return (
    <Screen
      inTabs
      pinsFooter
      title={t.tabs.Calendar}
      titleAction={<LegendButton />}
      footer={!fitsGrid && <AddButtons />}
    >
      <Column gap={fitsGrid ? 's' : 'xs'}>
        <MonthHeader day={span.from} onMove={changeMonth} />
        {failure}
        {entries && fitsGrid && <MonthGrid days={days} entries={entries} />}
        {!isWithin(today, span) && (
          <Button kind="plain" label={t.calendar.thisMonth} onPress={() => setChosenDay(null)} />
        )}
        {entries &&
          (fitsGrid ? <AddButtons /> : <MonthList key={span.from} days={days} entries={entries} />)}
      </Column>
      <CalendarLinks />
    </Screen>
  );
}
