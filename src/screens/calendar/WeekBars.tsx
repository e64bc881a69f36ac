import { View } from 'react-native';

import type { Note, Pause, Reading } from '../../diary/model';
import { type Day, daysBetween, isWithin, type Span } from '../../diary/time/day';
import { coversDay } from '../../diary/time/period';
import { measureText } from '../../graphics/textLayout';
import type { Localization } from '../../i18n/localization';
import { createStylesHook, useEnvironment } from '../../ui/environment';
import { StateMark } from '../../ui/indicators/StateMark';
import { getTextStyle, Text, type Variant } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { CELL_PADDING, computeCellHeights, TILE_RADIUS } from './CalendarCell';
import { groupDayRuns } from './dayRuns';
import type { DayEntries, DayView } from './dayViews';

const MARK_SIZE = 14;
const MARK_GAP = 1;
const LANE_GAP = 3;

/** Where the first column of a week lies in time, and how wide each column is. */
export type WeekColumns = { firstDay: Day; cellWidth: number };

const getHorizontalFrame = ({ from, to }: Span, { firstDay, cellWidth }: WeekColumns) => ({
  left: daysBetween(firstDay, from) * cellWidth + CELL_PADDING,
  width: (daysBetween(from, to) + 1) * cellWidth - 2 * CELL_PADDING,
});

export const computeLaneHeight = (textScale: number) =>
  getTextStyle('small', textScale).lineHeight + LANE_GAP;

const fitsOnLine = (text: string, variant: Variant, width: number, textScale: number) =>
  !text.includes('\n') && measureText(text) * getTextStyle(variant, textScale).fontSize <= width;

type PauseBarProps = { pause: Pause; span: Span; columns: WeekColumns };

/** Lies in place of the tiles of `span`. An end where `pause` continues is square. */
export function PauseBar({ pause, span, columns }: PauseBarProps) {
  const styles = useStyles();
  const { localization, textScale } = useEnvironment();
  const { dateHeight, tileHeight } = computeCellHeights(textScale);
  const frame = getHorizontalFrame(span, columns);
  const { t } = localization;
  const { reason } = pause;
  const variant = span.from === span.to ? 'tab' : 'strong';
  return (
    <View
      aria-hidden
      testID="pause-span"
      style={[
        styles.bar,
        styles.pause,
        pause.startDate < span.from && styles.openStart,
        pause.endDate > span.to && styles.openEnd,
        { ...frame, top: dateHeight, height: tileHeight },
      ]}
    >
      <Text variant={variant} colour="attention">
        {fitsOnLine(t.pause.title, variant, frame.width, textScale) ? t.pause.title : t.states.skip}
      </Text>
      {reason && fitsOnLine(reason, 'unit', frame.width, textScale) ? (
        <Text variant="unit" colour="attention">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

export type WeekEvent = Span & { mark: 'note' | 'reading' | 'appointment'; text: string };

function listCheckEvents(days: DayView[], readings: Reading[], { t, f }: Localization) {
  return days.flatMap(({ day, events }): WeekEvent[] => {
    const mark = events.find((event) => event.mark !== 'note')?.mark;
    if (!mark) return [];
    // One of a day's several results could be mistaken for the only one.
    const [reading, ...otherReadings] = readings.filter(({ date }) => date === day);
    const text = reading && otherReadings.length === 0 ? f.formatInr(reading) : t.inr.name;
    return [{ from: day, to: day, mark, text }];
  });
}

function listNoteEvents(days: DayView[], notes: Note[]): WeekEvent[] {
  const joinTexts = ({ day }: DayView) =>
    notes.flatMap((note) => (coversDay(note, day) ? note.text : [])).join(' · ');
  return groupDayRuns(days, joinTexts)
    .filter(({ key }) => key !== '')
    .map(({ from, to, key }) => ({ from, to, mark: 'note', text: key }));
}

/** Returns the rows beneath a week's tiles. Notes get their own only if one covers a check. */
export function listEventLanes(
  days: DayView[],
  { notes, readings }: DayEntries,
  localization: Localization,
): WeekEvent[][] {
  const checkEvents = listCheckEvents(days, readings, localization);
  const noteEvents = listNoteEvents(days, notes);
  if (checkEvents.some(({ from }) => noteEvents.some((note) => isWithin(from, note))))
    return [checkEvents, noteEvents];
  const events = [...checkEvents, ...noteEvents];
  return events.length > 0 ? [events] : [];
}

type EventBarProps = { event: WeekEvent; top: number; columns: WeekColumns };

/** Shows only its mark if the text does not fit. */
export function EventBar({ event, top, columns }: EventBarProps) {
  const styles = useStyles();
  const { textScale } = useEnvironment();
  const frame = getHorizontalFrame(event, columns);
  const height = computeLaneHeight(textScale) - LANE_GAP;
  const { mark, text } = event;
  const isNote = mark === 'note';
  const variant = isNote ? 'small' : 'caption';
  const textWidth = frame.width - MARK_SIZE * textScale - (isNote ? SPACE.s : MARK_GAP);
  return (
    <View
      aria-hidden
      testID={`${mark}-span`}
      style={[
        styles.bar,
        styles.event,
        isNote && styles.note,
        { ...frame, top: top + LANE_GAP, height },
      ]}
    >
      <StateMark state={mark} size={MARK_SIZE} />
      {fitsOnLine(text, variant, textWidth, textScale) && (
        <Text variant={variant} colour={isNote ? 'soft' : 'accent'}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  bar: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    pointerEvents: 'none',
  },
  pause: { backgroundColor: colours.attentionTint },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  event: { flexDirection: 'row', gap: MARK_GAP },
  note: { gap: SPACE.xs, backgroundColor: colours.inset },
}));
