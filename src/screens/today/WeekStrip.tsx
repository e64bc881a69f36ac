import { memo } from 'react';
import { View } from 'react-native';

import { addDays, daysBetween } from '../../diary/time/day';
import { createStylesHook, useEnvironment, useLocalization } from '../../ui/environment';
import { StateMark } from '../../ui/indicators/StateMark';
import { ListBox } from '../../ui/layout';
import { ROW_PADDING } from '../../ui/rows';
import { Hint, Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { type DayView, useDayViews } from '../calendar/dayViews';
import { useRoutes } from '../routes';
import { useAppState, useToday } from '../state/store';
import { selectLastDoseText } from './LastDose';
import { selectLastDosePlacement } from './selectors';

const MAX_DAYS_EACH_SIDE = 3;
const DIGIT_WIDTH = 10;

type CellProps = Pick<DayView, 'day' | 'isToday' | 'state' | 'figure' | 'otherUnit' | 'spoken'> & {
  hasDifferentAmount: boolean;
};

/** Takes only primitives, so that it does not render again for an unchanged day. */
const DayCell = memo(function DayCell(props: CellProps) {
  const { day, isToday, state, figure, otherUnit, spoken, hasDifferentAmount } = props;
  const styles = useStyles();
  const { f } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <Touchable
      testID="week-day"
      label={spoken}
      feedback="highlight"
      onPress={() => navigate('DoseEditor', { date: day })}
      style={styles.cell}
    >
      <View style={[styles.weekday, isToday && styles.today]}>
        <Text variant={isToday ? 'caption' : 'small'} colour={isToday ? 'onAccent' : 'soft'}>
          {f.formatShortWeekday(day)}
        </Text>
      </View>
      <View
        style={[styles.dose, state !== 'none' && styles.planned, state === 'taken' && styles.taken]}
      >
        <View style={styles.figure}>
          <Text variant={state === 'skip' ? 'small' : 'strong'}>{figure}</Text>
          {otherUnit ? <Text variant="small">{otherUnit}</Text> : null}
        </View>
        <StateMark state={hasDifferentAmount ? 'differentAmount' : state} />
      </View>
    </Touchable>
  );
});

/** The days around today, as many as fit across the screen. An odd one out is a past day. */
function useVisibleDays(): DayView[] {
  const { width, textScale } = useEnvironment();
  const today = useToday();
  const entries = useAppState(({ overview: { doses, notes, readings } }) => ({
    doses,
    notes,
    readings,
  }));
  const span = {
    from: addDays(today, -MAX_DAYS_EACH_SIDE),
    to: addDays(today, MAX_DAYS_EACH_SIDE),
  };
  const days = useDayViews(span, entries);
  const figureWidths = days.map(({ state, figure }) =>
    state === 'skip' ? 0 : figure.length * DIGIT_WIDTH + SPACE.s,
  );
  const cellWidth =
    Math.max(MIN_TARGET_SIZE, ...figureWidths) * Math.min(Math.max(textScale, 1), 2);
  const otherDayCount = Math.max(Math.floor((width - 2 * SPACE.l) / cellWidth) - 1, 0);
  return days.filter(({ day }) => {
    const offset = daysBetween(today, day);
    return offset >= -Math.ceil(otherDayCount / 2) && offset <= Math.floor(otherDayCount / 2);
  });
}

export function WeekStrip() {
  const styles = useStyles();
  const days = useVisibleDays();
  const lastDoseText = useAppState(
    (state) => selectLastDosePlacement(state) === 'week' && selectLastDoseText(state),
  );
  const hasDoses = days.some(({ dose }) => dose);
  if (!hasDoses && !lastDoseText) return null;
  return (
    <ListBox>
      {hasDoses && (
        <View style={styles.strip}>
          {days.map(({ day, isToday, state, figure, otherUnit, spoken, dose }) => (
            <DayCell
              key={day}
              {...{ day, isToday, state, figure, otherUnit, spoken }}
              hasDifferentAmount={!!dose?.takenAmount}
            />
          ))}
        </View>
      )}
      {lastDoseText ? (
        <View style={ROW_PADDING}>
          <Hint>{lastDoseText}</Hint>
        </View>
      ) : null}
    </ListBox>
  );
}

const useStyles = createStylesHook((colours) => ({
  strip: { flexDirection: 'row', justifyContent: 'center', padding: SPACE.s },
  cell: { flex: 1, gap: SPACE.xs, padding: 2, borderRadius: RADIUS },
  weekday: { alignItems: 'center', paddingVertical: 2, borderRadius: RADIUS },
  today: { backgroundColor: colours.accent },
  dose: { alignItems: 'center', paddingTop: 2, paddingBottom: 6, borderRadius: SPACE.m },
  planned: { backgroundColor: colours.inset },
  taken: { backgroundColor: colours.accentTint },
  figure: { minHeight: 28, alignItems: 'center', justifyContent: 'center' },
}));
