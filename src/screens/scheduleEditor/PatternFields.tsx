import { MAX_CYCLE_LENGTH } from '../../diary/plan/schedule';
import { useLocalization } from '../../ui/environment';
import { Field } from '../../ui/inputs/Field';
import { Stepper } from '../../ui/inputs/Stepper';
import { Box, Column } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { CellGroup, CellRow, type SelectionProps } from './cells';
import {
  getPatternStart,
  listDatedCells,
  listPatternCells,
  type ScheduleFormState,
  setCycleLength,
} from './formState';
import { getCellLabel } from './useCellEntry';

function CycleLengthField(props: { length: number; onChange: (length: number) => void }) {
  const { length, onChange } = props;
  const messages = useLocalization().t.scheduleEditor;
  const stepLength = (step: number) =>
    length + step >= 1 && length + step <= MAX_CYCLE_LENGTH ? length + step : null;
  return (
    <Field label={messages.cycleLength}>
      <Box style={{ padding: SPACE.s }}>
        <Stepper
          label={messages.cycleLength}
          next={stepLength}
          spoken={messages.days}
          onChange={onChange}
        >
          <Text variant="heading" centred>
            {messages.days(length)}
          </Text>
        </Stepper>
      </Box>
    </Field>
  );
}

type Props = SelectionProps & { onChange: (form: ScheduleFormState) => void };

/** The cells of a repeating pattern, after those of any first days. */
export function PatternFields({ onChange, ...selection }: Props) {
  const localization = useLocalization();
  const { t, f } = localization;
  const messages = t.scheduleEntry;
  const { form } = selection;
  const hasFirstDays = form.firstDayCount > 0;
  return (
    <>
      {form.kind === 'cycle' && (
        <CycleLengthField
          length={form.cycleLength}
          onChange={(length) => onChange(setCycleLength(form, length))}
        />
      )}
      {hasFirstDays && (
        <Field label={messages.firstDays.title}>
          {listDatedCells(form).map(({ id, day }) => (
            <CellRow key={id} id={id} label={f.formatDay(day, 'short')} {...selection} />
          ))}
        </Field>
      )}
      <Column>
        {hasFirstDays && (
          <Text variant="strong">
            {messages.thenFrom(f.formatDay(getPatternStart(form), 'short'))}
          </Text>
        )}
        {form.kind === 'daily' && (
          <>
            <CellRow id="daily" label={getCellLabel(form, 'daily', localization)} {...selection} />
            <Hint>{messages.exceptionsHint}</Hint>
          </>
        )}
        <CellGroup cells={listPatternCells(form, f.firstWeekday)} {...selection} />
        {form.kind !== 'daily' && !selection.selectedId && <Hint>{messages.changeHint}</Hint>}
      </Column>
    </>
  );
}
