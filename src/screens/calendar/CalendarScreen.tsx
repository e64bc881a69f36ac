import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';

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
import { Legend } from './Legend';
import { MonthDays } from './MonthDays';

function Month() {
  const { t, f } = useLocalization();
  const { device } = useEnvironment();
  const today = useToday();
  // Null follows today, also over the turn of a month.
  const [chosen, setChosen] = useState<Day | null>(null);
  const { data, failure } = useQuery(readMonth, chosen ?? today);

  function changeMonth(monthOffset: number) {
    const day = addMonths(chosen ?? today, monthOffset);
    if (!isWithin(day, getSupportedSpan(today))) return;
    setChosen(day);
    device.announce(f.day(day, 'month'));
  }

  return (
    <Column gap="xs">
      <Row gap="xs">
        <IconButton
          glyph={ChevronLeft}
          label={t.calendar.previous}
          onPress={() => changeMonth(-1)}
        />
        <Text variant="heading" role="heading" centred fills>
          {f.day(data?.month.from ?? today, 'month')}
        </Text>
        <IconButton glyph={ChevronRight} label={t.calendar.next} onPress={() => changeMonth(1)} />
      </Row>
      {failure}
      {data && <MonthDays {...data} />}
      {data && !isWithin(today, data.month) && (
        <Button kind="plain" label={t.calendar.thisMonth} onPress={() => setChosen(null)} />
      )}
    </Column>
  );
}

export function CalendarScreen() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <Screen inTabs title={t.tabs.Calendar}>
      <Month />
      <Legend />
      <ButtonRow>
        <Button
          grows
          kind="main"
          label={t.calendar.addSchedule}
          onPress={() => navigate('ScheduleEditor')}
        />
        <Button grows label={t.calendar.addSingle} onPress={() => navigate('DoseEditor')} />
      </ButtonRow>
      <ListBox>
        <NextCheckRow />
        <AddNoteRow day={useToday()} />
        <LinkRow glyph={StickyNote} label={t.notes.title} onPress={() => navigate('Notes')} />
        <LinkRow glyph={ClipboardList} label={t.plan.title} onPress={() => navigate('Plan')} />
        <LinkRow glyph={CirclePause} label={t.pause.title} onPress={() => navigate('Pause')} />
      </ListBox>
    </Screen>
  );
}
