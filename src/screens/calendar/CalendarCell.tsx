import { memo } from 'react';
import { View } from 'react-native';

import type { DoseState } from '../../diary/plan/dose';
import { type Day, getDayOfMonth } from '../../diary/time/day';
import { createStylesHook, useEnvironment } from '../../ui/environment';
import { StateBadge } from '../../ui/indicators/StateMark';
import { getTextStyle, Text } from '../../ui/Text';
import type { ColourName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { type DayView, getDayMark } from './dayViews';

export const CELL_PADDING = 2;
export const TILE_RADIUS = 10;
export const WEEK_PADDING = 6;

const TILE_BORDER_WIDTH = 1.5;
const TILE_PADDING = 1.5;
const DATE_GAP = 2;
/** How far a state's badge rises above its tile. */
const BADGE_OVERHANG = 9;

/** A longer figure, such as "2.25", needs smaller type to fit its tile. */
const MAX_LARGE_FIGURE_LENGTH = 3;

const FIGURE_COLOURS: Partial<Record<DoseState, ColourName>> = {
  planned: 'text',
  taken: 'accent',
  skip: 'attention',
};

/** The heights are explicit, because `WeekBars` is positioned over the cells. */
export const computeCellHeights = (textScale: number) => ({
  dateHeight: getTextStyle('small', textScale).lineHeight + WEEK_PADDING,
  tileHeight:
    getTextStyle('heading', textScale).lineHeight +
    getTextStyle('unit', textScale).lineHeight +
    2 * (TILE_BORDER_WIDTH + TILE_PADDING),
});

type TileProps = Pick<DayView, 'figure' | 'unit'> & { state: DoseState; isToday?: boolean };

/** Takes only primitives, so that it does not render again for an unchanged amount. */
const AmountTile = memo(function AmountTile({ state, figure, unit, isToday }: TileProps) {
  const styles = useTileStyles();
  const { tileHeight } = computeCellHeights(useEnvironment().textScale);
  const figureVariant = figure.length > MAX_LARGE_FIGURE_LENGTH ? 'strong' : 'heading';
  return (
    <View
      style={[
        styles.tile,
        styles[state],
        unit !== null && styles.withUnit,
        isToday && styles.today,
        { height: tileHeight },
      ]}
    >
      <View style={styles.texts}>
        <Text
          variant={state === 'skip' ? 'tab' : figureVariant}
          colour={FIGURE_COLOURS[state] ?? 'soft'}
        >
          {figure}
        </Text>
        {unit ? (
          <Text variant="unit" colour={state === 'taken' ? 'accent' : 'soft'}>
            {unit}
          </Text>
        ) : null}
      </View>
    </View>
  );
});

type CellProps = { view: DayView; width: number; height: number; onOpen: (day: Day) => void };

export function CalendarCell({ view, width, height, onOpen }: CellProps) {
  const styles = useStyles();
  const { dateHeight } = computeCellHeights(useEnvironment().textScale);
  const { day, dose, state, figure, unit, isToday } = view;
  const mark = getDayMark(view);
  return (
    <Touchable
      label={view.spoken}
      testID="calendar-day"
      feedback="highlight"
      onPress={() => onOpen(day)}
      style={[styles.cell, { width, height }]}
    >
      <View style={[styles.date, isToday && styles.todayDate]}>
        <Text variant={isToday ? 'caption' : 'small'} colour={isToday ? 'onAccent' : 'soft'}>
          {String(getDayOfMonth(day))}
        </Text>
      </View>
      {state !== 'none' && dose?.source !== 'pause' && (
        <AmountTile state={state} figure={figure} unit={unit} isToday={isToday} />
      )}
      {mark && mark !== 'planned' && <StateBadge state={mark} top={dateHeight - BADGE_OVERHANG} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colours) => ({
  cell: { minWidth: 0, paddingHorizontal: CELL_PADDING, borderRadius: TILE_RADIUS },
  date: { alignSelf: 'center', marginTop: WEEK_PADDING - DATE_GAP, marginBottom: DATE_GAP },
  todayDate: {
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: TILE_RADIUS,
    backgroundColor: colours.accent,
  },
}));

export const useTileStyles = createStylesHook((colours) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: TILE_BORDER_WIDTH,
    borderRadius: TILE_RADIUS,
    borderColor: 'transparent',
  },
  // Keeps the units on one line, whatever the size of the figures above them.
  withUnit: { justifyContent: 'flex-end', paddingBottom: TILE_PADDING },
  // The text may use the whole cell, so that a number never wraps.
  texts: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: -(CELL_PADDING + TILE_BORDER_WIDTH),
  },
  planned: { backgroundColor: colours.inset },
  taken: { backgroundColor: colours.accentTint },
  missed: { borderStyle: 'dashed', borderColor: colours.outline },
  notTaken: { borderColor: colours.outline },
  skip: { backgroundColor: colours.attentionTint },
  none: {},
  today: {
    borderColor: colours.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.accent,
  },
}));
