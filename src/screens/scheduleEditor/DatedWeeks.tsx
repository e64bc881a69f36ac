import { getMedicine, sumQuantities } from '../../diary/amounts/amount';
import { daysBetween, getLaterDay, getWeekSpan, isWithin } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { Column, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { CellGroup, type SelectionProps } from './cells';
import { type Cell, listDatedCells, listPlannedDatedCells } from './formState';

function DatedWeek({ cells, ...selection }: SelectionProps & { cells: Cell[] }) {
  const { t, f } = useLocalization();
  const { form } = selection;
  const [firstDay, lastDay] = [cells[0]?.day, cells.at(-1)?.day];
  if (!firstDay || !lastDay) return null;
  const total = sumQuantities(
    cells
      .flatMap(({ id }) => form.amounts[id] ?? [])
      .map((amount) => ({ ...getMedicine(form), amount })),
  );
  return (
    <Column gap="xs">
      <Row wraps spread style={{ rowGap: 0 }}>
        <Text variant="strong" role="heading">
          {f.formatSpanInStyle({ from: firstDay, to: lastDay }, 'dayMonth')}
        </Text>
        {total && <Hint>{t.common.labelled(t.scheduleEditor.total, f.formatMeasure(total))}</Hint>}
      </Row>
      <CellGroup
        cells={cells}
        firstColumn={daysBetween(getWeekSpan(firstDay, f.firstWeekday).from, firstDay)}
        {...selection}
      />
    </Column>
  );
}

/** The calendar weeks of a 'dated' form, through the selected cell and the day after the plan. */
export function DatedWeeks(selection: SelectionProps) {
  const { f } = useLocalization();
  const { form, selectedId } = selection;
  const cells = listDatedCells(form);
  const plannedCount = listPlannedDatedCells(form).length;
  const lastShownDay = cells
    .filter(({ id }, index) => index <= plannedCount || id === selectedId)
    .map(({ day }) => day)
    .reduce(getLaterDay);
  const weeks = cells
    .filter(({ day }) => day <= lastShownDay)
    .map(({ day }) => getWeekSpan(day, f.firstWeekday))
    .filter((week, index, all) => week.from !== all[index - 1]?.from);
  return weeks.map((week) => (
    <DatedWeek
      key={week.from}
      cells={cells.filter(({ day }) => isWithin(day, week))}
      {...selection}
    />
  ));
}
