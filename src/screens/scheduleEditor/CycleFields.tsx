import { View } from 'react-native';

import { medicineOf } from '../../diary/amount';
import { limitsFor } from '../../diary/limits';
import { computeWeeklyTotal, LONGEST_CYCLE, WEEK } from '../../diary/schedule';
import { sheetRows, withLength } from '../../diary/sheet';
import { AmountStepper } from '../../ui/AmountStepper';
import { useEnvironment } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { ListBox, Row } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile } from '../shared/store';
import type { SheetProps } from './PeriodFields';

export function CycleFields({ sheet, onChange }: SheetProps) {
  const { wording, textScale, width } = useEnvironment();
  const { t, f } = wording;
  const words = t.scheduleEditor;
  const limits = limitsFor(sheet, useProfile());
  const { length, cells } = sheet;
  const byWeekday = length === WEEK;
  const cycle = cells.filter((cell) => cell !== null);
  const total = cycle.length === length && computeWeeklyTotal({ ...sheet, cycle });
  const roomy = width >= 375 || textScale > 1;

  return (
    <>
      <Field label={words.cycleLength}>
        <Stepper
          label={words.cycleLength}
          next={(step) =>
            length + step >= 1 && length + step <= LONGEST_CYCLE ? length + step : null
          }
          spoken={words.days}
          onChange={(next) => onChange(withLength(sheet, next))}
        >
          <Text variant="heading" centred>
            {words.days(length)}
          </Text>
        </Stepper>
      </Field>
      <Field label={f.medicine(sheet)} hint={words.typeHint}>
        <ListBox>
          {sheetRows(sheet, f.firstWeekday).map(({ day, cell }) => {
            const label = f.day(day, byWeekday ? 'weekday' : 'short');
            return (
              <Row key={cell} wraps gap="xs" style={{ padding: SPACE.s }}>
                <View
                  style={{ flexGrow: 1, flexShrink: 1, flexBasis: (roomy ? 110 : 64) * textScale }}
                >
                  <Text>{byWeekday && !roomy ? f.shortWeekday(day) : label}</Text>
                </View>
                <View style={{ flexGrow: 2, flexShrink: 1, flexBasis: 200 * textScale }}>
                  <AmountStepper
                    compact
                    label={label}
                    medicine={medicineOf(sheet)}
                    limits={limits}
                    amount={cells[cell] ?? null}
                    onChange={(amount) =>
                      onChange({ cells: cells.map((old, i) => (i === cell ? amount : old)) })
                    }
                  />
                </View>
              </Row>
            );
          })}
          {total && <FactRow label={words.total} value={f.describeWeeklyTotal(total)} />}
        </ListBox>
      </Field>
    </>
  );
}
