import { memo } from 'react';
import { View } from 'react-native';

import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { daysBetween, getWeekSpan, listDays } from '../../diary/time/day';
import type { MonthEntries } from '../../store/plan/doses';
import { createStylesHook, useEnvironment } from '../../ui/environment';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoutes } from '../routes';
import { CalendarCell, computeCellHeights, WEEK_PADDING } from './CalendarCell';
import { type DayRun, groupByPause, groupByWeek } from './dayRuns';
import type { DayView } from './dayViews';
import { computeLaneHeight, EventBar, listEventLanes, PauseBar } from './WeekBars';

const GRID_PADDING = SPACE.xs;
const DIGIT_WIDTH = 10;
const MIN_DIGIT_COUNT = 4;

const computeCellWidth = (screenWidth: number) => (screenWidth - 2 * GRID_PADDING) / DAYS_PER_WEEK;

export function useFitsGrid(days: readonly DayView[]): boolean {
  const { width, textScale } = useEnvironment();
  const digitCounts = days.map(({ state, figure }) => (state === 'skip' ? 0 : figure.length));
  return (
    Math.max(MIN_DIGIT_COUNT, ...digitCounts) * DIGIT_WIDTH * textScale <= computeCellWidth(width)
  );
}

type WeekProps = { week: DayRun<number>; entries: MonthEntries; cellWidth: number };

function Week({ week, entries, cellWidth }: WeekProps) {
  const styles = useStyles();
  const { localization, textScale } = useEnvironment();
  const { navigate } = useRoutes();
  const columns = { firstDay: getWeekSpan(week.from, localization.f.firstWeekday).from, cellWidth };
  const blankCellCount = daysBetween(columns.firstDay, week.from);
  const lanes = listEventLanes(week.days, entries, localization);
  const { dateHeight, tileHeight } = computeCellHeights(textScale);
  const getLaneTop = (laneIndex: number) =>
    dateHeight + tileHeight + laneIndex * computeLaneHeight(textScale);
  return (
    <View testID="calendar-week" style={[styles.row, styles.week]}>
      <View style={{ width: blankCellCount * cellWidth }} />
      {week.days.map((view, index) => (
        <CalendarCell
          // Keyed by column, so that a weekly plan's tiles stay in place when the month changes.
          key={blankCellCount + index}
          view={view}
          width={cellWidth}
          height={getLaneTop(lanes.length) + WEEK_PADDING}
          onOpen={(date) => navigate('DoseEditor', { date })}
        />
      ))}
      {groupByPause(week.days, entries.pauses).map(
        (run) =>
          run.key && <PauseBar key={run.from} pause={run.key} span={run} columns={columns} />,
      )}
      {lanes.flatMap((lane, laneIndex) =>
        lane.map((event) => (
          <EventBar
            key={`${event.mark} ${event.from}`}
            event={event}
            top={getLaneTop(laneIndex)}
            columns={columns}
          />
        )),
      )}
    </View>
  );
}

type Props = { days: DayView[]; entries: MonthEntries };

/** Runs from edge to edge, so that each day is as wide as it can be. */
export const MonthGrid = memo(function MonthGrid({ days, entries }: Props) {
  const styles = useStyles();
  const { localization, width } = useEnvironment();
  const { t, f } = localization;
  const cellWidth = computeCellWidth(width);
  const weeks = groupByWeek(days, entries.month, f.firstWeekday);
  return (
    <>
      <View testID="month-grid" style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {listDays(getWeekSpan(entries.month.from, f.firstWeekday)).map((day, columnIndex) => (
            <Text key={columnIndex} variant="caption" colour="soft" centred fills>
              {f.formatShortWeekday(day)}
            </Text>
          ))}
        </View>
        <View>
          {weeks.map((week) => (
            <Week key={week.key} week={week} entries={entries} cellWidth={cellWidth} />
          ))}
        </View>
      </View>
      {days.some(({ otherUnit }) => otherUnit === t.formerTablets.short) && (
        <Text variant="small" colour="soft">
          {t.common.labelled(t.formerTablets.short, t.formerTablets.explanation)}
        </Text>
      )}
    </>
  );
});

const useStyles = createStylesHook((colours) => ({
  grid: {
    gap: SPACE.xs,
    marginHorizontal: -SPACE.l,
    paddingHorizontal: GRID_PADDING,
    marginBottom: SPACE.s,
    paddingTop: SPACE.s,
    backgroundColor: colours.box,
  },
  row: { flexDirection: 'row' },
  week: { borderTopWidth: 1, borderTopColor: colours.line },
}));
