import { type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { AMOUNT_SCALE, type Measure } from '../../diary/amounts/amount';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { getDayOfMonth } from '../../diary/time/day';
import { createStylesHook, useEnvironment, useLocalization } from '../../ui/environment';
import { FocusedInputContext } from '../../ui/inputs/FormScrollView';
import { Column } from '../../ui/layout';
import { getTextStyle, Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { estimateMaxWidthEm } from './AmountKeys';
import {
  type Cell,
  type CellId,
  getCellAmount,
  isWeekdayException,
  type ScheduleFormState,
} from './formState';

/** Below this width the grid extends into the page's margins, to keep its touch targets large. */
const FULL_MARGIN_WIDTH = 375;

export type SelectionProps = {
  form: ScheduleFormState;
  selectedId: CellId | null;
  onSelect: (cellId: CellId) => void;
};

function getCellMeasure(form: ScheduleFormState, cellId: CellId): Measure | null {
  const amount = getCellAmount(form, cellId);
  return amount === null ? null : { value: amount / AMOUNT_SCALE, unit: form.unit };
}

type CellProps = SelectionProps & { id: CellId; label: string };

function CellControl(props: CellProps & { style: ViewProps['style']; children: ReactNode }) {
  const { form, id, label, selectedId, onSelect, ...rest } = props;
  const { t, f } = useLocalization();
  const revealCell = use(FocusedInputContext);
  const measure = getCellMeasure(form, id);
  return (
    <View ref={id === selectedId ? revealCell : null}>
      <Touchable
        testID="amount-value"
        role="radio"
        hasHaptic
        aria-checked={id === selectedId}
        label={t.common.labelled(label, measure ? f.formatSpokenAmount(measure) : t.common.notSet)}
        onPress={() => onSelect(id)}
        {...rest}
      />
    </View>
  );
}

export function CellRow(props: CellProps) {
  const { form, id, label, selectedId } = props;
  const styles = useStyles();
  const { t, f } = useLocalization();
  const measure = getCellMeasure(form, id);
  const isSelected = id === selectedId;
  const colour = isSelected ? 'onAccent' : 'text';
  return (
    <CellControl
      {...props}
      style={[
        styles.box,
        styles.row,
        isWeekdayException(form, id) && styles.exception,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="strong" colour={colour}>
        {label}
      </Text>
      <Text variant={measure ? 'title' : 'body'} colour={colour}>
        {measure
          ? f.formatAmount(measure)
          : `? ${form.unit === 'mg' ? t.amounts.mg : t.amounts.tabletsShort}`}
      </Text>
    </CellControl>
  );
}

function GridCell({ day, ...props }: CellProps & Cell) {
  const { form, id, selectedId } = props;
  const styles = useStyles();
  const { t, f } = useLocalization();
  const measure = getCellMeasure(form, id);
  const isSelected = id === selectedId;
  const isSkip = measure?.value === 0;
  const emptyText = isSelected ? '?' : '';
  const heading = f.formatShortWeekday(day);
  return (
    <CellControl {...props} style={styles.gridControl}>
      <Text variant="small" colour="soft" centred>
        {id.startsWith('weekly') ? heading : `${heading}\n${getDayOfMonth(day)}`}
      </Text>
      <View
        style={[
          styles.box,
          isWeekdayException(form, id) && styles.exception,
          isSelected && styles.selected,
        ]}
      >
        <Text variant={isSkip ? 'tab' : 'heading'} colour={isSelected ? 'onAccent' : 'text'}>
          {isSkip ? t.states.skip : measure ? f.formatFigure(measure) : emptyText}
        </Text>
      </View>
    </CellControl>
  );
}

type CellGroupProps = SelectionProps & { cells: readonly Cell[]; firstColumn?: number };

/** Seven cells to a row, as on a clinic's card, or a list if their text does not fit. */
export function CellGroup({ cells, firstColumn = 0, ...selection }: CellGroupProps) {
  const styles = useStyles();
  const { localization, largeText, textScale, width } = useEnvironment();
  const { f } = localization;
  const { amounts, unit } = selection.form;
  const figures = Object.values(amounts).map((amount = 0) =>
    f.formatFigure({ value: amount / AMOUNT_SCALE, unit }),
  );
  const { fontSize } = getTextStyle('heading', textScale);
  // A common figure is always counted, so that the layout does not change as it is entered.
  const minCellWidth = estimateMaxWidthEm(['1½', ...figures]) * fontSize + SPACE.s;
  const getLabel = ({ id, day }: Cell) =>
    f.formatDay(day, id.startsWith('weekly') ? 'weekday' : 'short');

  if (largeText || minCellWidth * DAYS_PER_WEEK > width - 2 * SPACE.xs) {
    return (
      <Column gap="xs">
        {cells.map((cell) => (
          <CellRow key={cell.id} id={cell.id} label={getLabel(cell)} {...selection} />
        ))}
      </Column>
    );
  }
  return (
    <View style={[styles.grid, width < FULL_MARGIN_WIDTH && styles.wideGrid]}>
      {Array.from({ length: firstColumn }, (_, column) => (
        <View key={column} style={styles.column} />
      ))}
      {cells.map((cell) => (
        <View key={cell.id} style={styles.column}>
          <GridCell label={getLabel(cell)} {...cell} {...selection} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.s, marginHorizontal: -2 },
  wideGrid: { marginHorizontal: -SPACE.m },
  // Just under a seventh, so that rounding never wraps the last cell.
  column: { width: '14.28%' },
  gridControl: { minWidth: 0, gap: 2, paddingHorizontal: 2 },
  box: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SPACE.m,
    borderColor: colours.outline,
    backgroundColor: colours.box,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.l - 1,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  exception: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  selected: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
