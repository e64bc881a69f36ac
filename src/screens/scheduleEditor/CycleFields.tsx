import { View } from 'react-native';

import { getMedicine } from '../../diary/amounts/amount';
import { getLimits } from '../../diary/amounts/limits';
import { MAX_CYCLE_LENGTH, WEEK } from '../../diary/plan/schedule';
import { AmountStepper } from '../../ui/AmountStepper';
import { useEnvironment } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { ListBox, Row } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile } from '../state/store';
import { sheetRows, withLength } from './formState';
import type { SheetProps } from './PeriodFields';

export function CycleFields({ sheet, onChange }: SheetProps) {
  const { localization, textScale, width } = useEnvironment();
  const { t, f } = localization;
  const messages = t.scheduleEditor;
  const limits = getLimits(sheet, useProfile());
  const { length, cells } = sheet;
  const byWeekday = length === WEEK;
  const roomy = width >= 375 || textScale > 1;

  return (
    <>
      <Field label={messages.cycleLength}>
        <Stepper
          label={messages.cycleLength}
          next={(step) =>
            length + step >= 1 && length + step <= MAX_CYCLE_LENGTH ? length + step : null
          }
          spoken={messages.days}
          onChange={(next) => onChange(withLength(sheet, next))}
        >
          <Text variant="heading" centred>
            {messages.days(length)}
          </Text>
        </Stepper>
      </Field>
      <Field label={f.medicine(sheet)} hint={messages.typeHint}>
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
                    medicine={getMedicine(sheet)}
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
        </ListBox>
      </Field>
    </>
  );
}
