import { memo } from 'react';
import { View } from 'react-native';

import { dayOfMonth, daysBetween, listDays, type Span, weekOf } from '../../diary/time/day';
import { themed, useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoutes } from '../routes';
import { DayCell, type DayEntries, DayLine, useDayStyles, useDayViews } from './days';

type Props = DayEntries & { month: Span };

/** A grid from edge to edge, or a list once the cells no longer fit. */
export const MonthDays = memo(function MonthDays({ month, ...entries }: Props) {
  const styles = useStyles();
  const dayStyles = useDayStyles();
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const { days, fitsCells } = useDayViews(month, entries, 0);
  const firstWeek = weekOf(month.from, f.firstWeekday);
  const blankCellCount = daysBetween(firstWeek.from, month.from);
  const items = days.map((view, index) => (
    <Touchable
      // Keyed by grid index, so that a weekly plan's amounts stay in place when the month changes.
      key={blankCellCount + index}
      label={view.spoken}
      testID="calendar-day"
      onPress={() => navigate('DoseEditor', { date: view.day })}
      style={[fitsCells ? dayStyles.cell : dayStyles.line, view.isToday && dayStyles.today]}
    >
      {fitsCells ? (
        <DayCell view={view} heading={String(dayOfMonth(view.day))} />
      ) : (
        <DayLine view={view} />
      )}
    </Touchable>
  ));
  if (!fitsCells) return <ListBox>{items}</ListBox>;

  return (
    <>
      <View testID="month-grid" style={styles.grid}>
        {listDays(firstWeek).map((day, column) => (
          <View key={column} aria-hidden style={dayStyles.cell}>
            <Text variant="small" colour="soft">
              {f.shortWeekday(day)}
            </Text>
          </View>
        ))}
        {Array.from({ length: blankCellCount }, (_, column) => (
          <View key={column} style={dayStyles.cell} />
        ))}
        {items}
      </View>
      {days.some(({ otherUnit }) => otherUnit === t.formerTablets.short) && (
        <Text variant="small" colour="soft">
          {t.common.labelled(t.formerTablets.short, t.formerTablets.explanation)}
        </Text>
      )}
    </>
  );
});

const useStyles = themed((colours) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.xs,
    marginHorizontal: -SPACE.l,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.box,
  },
}));
