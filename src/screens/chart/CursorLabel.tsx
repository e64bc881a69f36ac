import { View } from 'react-native';

import { getDoseState } from '../../diary/plan/dose';
import { measureText } from '../../graphics/textLayout';
import type { DayDetails } from '../../store/trends';
import { createStylesHook, useEnvironment, useLocalization } from '../../ui/environment';
import { getTextStyle, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile, useToday } from '../state/store';

const MARGIN = SPACE.xs;
const HORIZONTAL_PADDING = 10;
const VERTICAL_PADDING = 3;

/** Says as much about the day as fits on a line of `maxEms`. */
function DayText({ details, maxEms }: { details: DayDetails; maxEms: number }) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const { day, dose, readings } = details;

  function listDescriptions() {
    if (readings.length > 0) {
      const values = `${t.inr.name} ${readings.map(f.formatInr).join(' · ')}`;
      return [[values, ...readings.flatMap(({ comment }) => comment ?? [])].join(' · '), values];
    }
    const amount = f.formatDoseAmount(dose, profile, today);
    const state = dose ? getDoseState(dose, today) : 'none';
    if (state === 'none' || state === 'skip') return [amount];
    return [`${amount} · ${t.states[state]}`, state === 'taken' ? amount : t.states[state]];
  }

  const date = f.formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'date');
  const text = listDescriptions()
    .map((description) => t.common.labelled(date, description))
    .find((line) => !line.includes('\n') && measureText(line) <= maxEms);
  return <Text variant="caption">{text ?? date}</Text>;
}

type Props = { details: DayDetails | undefined; cursorX: number; chartWidth: number };

/** Answers a tap where the eye is, since the day's card may be scrolled out of view. */
export function CursorLabel({ details, cursorX, chartWidth }: Props) {
  const styles = useStyles();
  const { fontSize, lineHeight } = getTextStyle('caption', useEnvironment().textScale);
  const maxEms = (chartWidth - 2 * (MARGIN + HORIZONTAL_PADDING)) / fontSize;
  return (
    <View style={[styles.row, { minHeight: lineHeight + 2 * VERTICAL_PADDING }]}>
      {/* The spacers divide the free width as the cursor divides the chart. */}
      <View style={{ flexGrow: cursorX }} />
      {details && (
        <View style={styles.label}>
          <DayText details={details} maxEms={maxEms} />
        </View>
      )}
      <View style={{ flexGrow: chartWidth - cursorX }} />
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  row: {
    flexDirection: 'row',
    marginTop: 6,
    marginHorizontal: MARGIN,
    pointerEvents: 'none',
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: SPACE.s,
    backgroundColor: colours.pressed,
  },
}));
