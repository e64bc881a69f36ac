import { memo, useState } from 'react';
import { View } from 'react-native';

import { isWithin } from '../../diary/time/day';
import type { MonthEntries } from '../../store/plan/doses';
import { Button } from '../../ui/Button';
import { createStylesHook, useLocalization } from '../../ui/environment';
import { StateMark } from '../../ui/indicators/StateMark';
import { Column, ListBox, Row } from '../../ui/layout';
import { ROW_PADDING } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useRoutes } from '../routes';
import { useProfile, useToday } from '../state/store';
import { groupByPause, groupByWeek } from './dayRuns';
import { type DayView, getDayMark } from './dayViews';

function DayRow({ view }: { view: DayView }) {
  const styles = useStyles();
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const profile = useProfile();
  const today = useToday();
  const { day, dose, state, isToday, events } = view;
  const mark = getDayMark(view);
  const details =
    mark && dose && day <= today
      ? [{ mark, label: f.formatDoseState(dose, today) } as const, ...events]
      : events;
  return (
    <Touchable
      label={view.spoken}
      testID="calendar-day"
      feedback="highlight"
      onPress={() => navigate('DoseEditor', { date: day })}
      style={[ROW_PADDING, state === 'taken' && styles.taken]}
    >
      <Text variant={isToday ? 'caption' : 'small'} colour={isToday ? 'accent' : 'soft'}>
        {isToday ? `${t.tabs.Today}, ${f.formatDay(day, 'dayMonth')}` : f.formatDay(day, 'short')}
      </Text>
      {dose?.source !== 'pause' && (
        <Text
          variant={state === 'none' ? 'small' : 'heading'}
          colour={state === 'none' ? 'soft' : 'text'}
        >
          {f.formatDoseAmount(dose, profile, today)}
        </Text>
      )}
      {details.map((detail) => (
        <Row key={detail.mark}>
          <StateMark state={detail.mark} />
          <Text variant="small" colour="soft" fills>
            {detail.label}
          </Text>
        </Row>
      ))}
    </Touchable>
  );
}

const renderDayRow = (view: DayView) => <DayRow key={view.day} view={view} />;

function PauseGroup({ reason, days }: { reason: string | null; days: DayView[] }) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View testID="pause-span" style={styles.pause}>
      <View accessible style={[ROW_PADDING, { paddingBottom: 0 }]}>
        <Text variant="heading" colour="attention">
          {t.pause.title}
        </Text>
        {reason ? (
          <Text variant="small" colour="attention">
            {reason}
          </Text>
        ) : null}
      </View>
      {days.map(renderDayRow)}
    </View>
  );
}

type Props = { days: DayView[]; entries: MonthEntries };

/** For when seven cells do not fit across. The current month starts at today. */
export const MonthList = memo(function MonthList({ days, entries }: Props) {
  const { t, f } = useLocalization();
  const today = useToday();
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const startsToday = !showsEarlierDays && isWithin(today, entries.month);
  const shownDays = startsToday ? days.filter(({ day }) => day >= today) : days;
  const weeks = groupByWeek(shownDays, entries.month, f.firstWeekday);
  return (
    <View>
      {shownDays.length < days.length && (
        <Button
          kind="plain"
          label={t.calendar.earlierDays}
          onPress={() => setShowsEarlierDays(true)}
        />
      )}
      <Column gap="l">
        {weeks.map((week) => (
          <ListBox key={week.key}>
            {groupByPause(week.days, entries.pauses).flatMap((run) =>
              run.key ? (
                <PauseGroup key={run.from} reason={run.key.reason} days={run.days} />
              ) : (
                run.days.map(renderDayRow)
              ),
            )}
          </ListBox>
        ))}
      </Column>
    </View>
  );
});

const useStyles = createStylesHook((colours) => ({
  taken: { backgroundColor: colours.accentTint },
  pause: { backgroundColor: colours.attentionTint },
}));
