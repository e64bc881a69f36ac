import { View } from 'react-native';

import { isSameQuantity } from '../../diary/amounts/amount';
import { type ShownMeasure, showQuantity } from '../../diary/amounts/shownAmount';
import type { Medicine, Quantity } from '../../diary/model';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import type { ComparedDay, Comparison } from '../../diary/plan/scheduleComparison';
import type { ScheduleReview } from '../../diary/plan/scheduleReview';
import { getWeekday } from '../../diary/time/day';
import type { Localization } from '../../i18n/localization';
import { createStylesHook, useEnvironment } from '../../ui/environment';
import { ListBox, Spoken } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile } from '../state/store';

type TableAmount = (ShownMeasure & { formerDrug?: string | null }) | null;

type TableRow = {
  label: string;
  previous: TableAmount;
  next: TableAmount;
  isChanged?: boolean;
  isTotal?: boolean;
};

function listDayRows({ kind, days }: Comparison, medicine: Medicine, { t, f }: Localization) {
  const toMeasure = (quantity: Quantity | null) => quantity && showQuantity(quantity, medicine);
  const createRow = ({ previous, next }: ComparedDay, label: string): TableRow => ({
    label,
    previous: toMeasure(previous),
    next: toMeasure(next),
    isChanged: !previous || !next || !isSameQuantity(previous, next),
  });
  if (kind === 'dated') return days.map((row) => createRow(row, f.formatDay(row.day, 'short')));
  if (kind === 'daily') {
    return days.slice(0, 1).map((row) => createRow(row, t.scheduleEntry.everyDay));
  }
  const getColumn = ({ day }: ComparedDay) =>
    (getWeekday(day) - f.firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return [...days]
    .sort((a, b) => getColumn(a) - getColumn(b))
    .map((row) => createRow(row, f.formatDay(row.day, 'weekday')));
}

function createTotalRow(comparison: Comparison, { t, f }: Localization): TableRow {
  const { kind, span, previousTotal, nextTotal } = comparison;
  const dates = `${f.formatDay(span.from, 'dayMonth')} – ${f.formatDay(span.to, 'dayMonth')}`;
  const label =
    kind === 'dated' ? `${t.scheduleEditor.total}\n${dates}` : t.scheduleChanges.weekTotal;
  return { label, previous: previousTotal, next: nextTotal, isTotal: true };
}

/** The first dated week is listed by day, and later ones by their totals. */
function listRows(
  { datedWeeks, pattern }: ScheduleReview['comparison'],
  medicine: Medicine,
  localization: Localization,
): TableRow[] {
  const rows = datedWeeks.slice(0, 1).flatMap((week) => listDayRows(week, medicine, localization));
  if (!pattern || datedWeeks.length > 1) {
    rows.push(...datedWeeks.map((week) => createTotalRow(week, localization)));
  }
  if (pattern) {
    rows.push(...listDayRows(pattern, medicine, localization));
    rows.push(createTotalRow(pattern, localization));
  }
  return rows;
}

function ComparisonRow({ label, previous, next, isChanged, isTotal }: TableRow) {
  const styles = useStyles();
  const { localization, largeText } = useEnvironment();
  const { t, f } = localization;
  function formatAmount(amount: TableAmount) {
    if (!amount) return isTotal ? '–' : t.states.none;
    if (isTotal) return f.formatMeasure(amount);
    return amount.formerDrug
      ? `${f.formatAmount(amount)} (${amount.formerDrug})`
      : f.formatAmount(amount);
  }
  const formatShortAmount = (amount: TableAmount) =>
    amount?.unit === 'tablet' && amount.value > 0 && !amount.isFormerTablets
      ? `${f.formatFigure(amount)} ${t.amounts.tabletsShort}`
      : formatAmount(amount);
  const [previousText, nextText] = [formatAmount(previous), formatAmount(next)];
  const isDifferent = isChanged ?? previousText !== nextText;
  const nextVariant = isDifferent ? 'strong' : 'body';
  return (
    <Spoken
      label={t.common.labelled(
        label,
        isDifferent ? t.common.becomes(previousText, nextText) : nextText,
      )}
      style={[styles.row, !largeText && styles.columns, isChanged && styles.changed]}
    >
      <View style={!largeText && styles.labelColumn}>
        <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
      </View>
      {largeText ? (
        <>
          {isDifferent && <Hint>{t.common.labelled(t.scheduleEditor.before, previousText)}</Hint>}
          <Text variant={nextVariant}>
            {isDifferent ? t.common.labelled(t.scheduleChanges.next, nextText) : nextText}
          </Text>
        </>
      ) : (
        <>
          <Text fills colour="soft">
            {formatShortAmount(previous)}
          </Text>
          <Text fills variant={nextVariant}>
            {formatShortAmount(next)}
          </Text>
        </>
      )}
    </Spoken>
  );
}

/** The previous amounts beside the new ones, with both totals. Changed days are tinted. */
export function ComparisonTable({ comparison }: Pick<ScheduleReview, 'comparison'>) {
  const styles = useStyles();
  const { localization, largeText } = useEnvironment();
  const { t } = localization;
  const rows = listRows(comparison, useProfile(), localization);
  return (
    <ListBox>
      {!largeText && (
        <View aria-hidden style={[styles.row, styles.columns]}>
          <View style={styles.labelColumn} />
          <Text fills colour="soft">
            {t.scheduleEditor.before}
          </Text>
          <Text fills variant="strong">
            {t.scheduleChanges.next}
          </Text>
        </View>
      )}
      {rows.map((row) => (
        <ComparisonRow key={row.label} {...row} />
      ))}
    </ListBox>
  );
}

const useStyles = createStylesHook((colours) => ({
  row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  labelColumn: { width: '38%' },
  changed: { backgroundColor: colours.accentTint },
}));
