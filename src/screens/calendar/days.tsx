import { memo } from 'react';
import { View } from 'react-native';

import { showDose } from '../../diary/amounts/shownAmount';
import type { Dose, Note, Reading } from '../../diary/model';
import { type DoseState, getDoseState } from '../../diary/plan/dose';
import { type Day, indexByDate, listDays, type Span } from '../../diary/time/day';
import { coversDay } from '../../diary/time/period';
import { themed, useEnvironment, useLocalization } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { StateMark } from '../../ui/StateMark';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAppState, useProfile, useToday } from '../state/store';

/** Something on a day besides its dose. */
type DayEvent = { mark: 'note' | 'reading' | 'appointment'; label: string };

export type DayEntries = { doses: Dose[]; notes: Note[]; readings: Reading[] };

export type DayView = {
  day: Day;
  dose: Dose | undefined;
  isToday: boolean;
  state: DoseState;
  /** The bare amount, for a cell. */
  figure: string;
  /** Set when the figure is not in the unit or the tablets that the patient counts in. */
  otherUnit: string | null;
  events: DayEvent[];
  spoken: string;
};

const CELL_DIGIT_WIDTH = 10;

/** Each day of a span, and whether seven of them fit across the screen, less its margins. */
export function useDayViews(span: Span, { doses, notes, readings }: DayEntries, margins: number) {
  const { localization, textScale, width } = useEnvironment();
  const { t, f } = localization;
  const profile = useProfile();
  const today = useToday();
  const appointmentDate = useAppState(({ overview }) => overview.appointment?.date);
  const records = indexByDate(doses);

  function listEvents(day: Day): DayEvent[] {
    const events: DayEvent[] = [];
    const inrText = f.sameDayInrs(readings.filter(({ date }) => date === day));
    if (notes.some((note) => coversDay(note, day)))
      events.push({ mark: 'note', label: t.states.hasNote });
    if (inrText) events.push({ mark: 'reading', label: `${t.inr.name} ${inrText}` });
    if (day === appointmentDate) events.push({ mark: 'appointment', label: t.check.title });
    return events;
  }

  const days = listDays(span).map((day): DayView => {
    const dose = records.get(day);
    const shown = dose && showDose(dose, profile, today);
    const counted = shown && shown.value > 0 && !shown.outdated ? shown : null;
    const units = { mg: t.amounts.mg, tablet: t.amounts.tabletsShort };
    const otherUnit = counted && counted.unit !== profile.unit ? units[counted.unit] : null;
    const events = listEvents(day);
    return {
      day,
      dose,
      isToday: day === today,
      state: dose ? getDoseState(dose, today) : 'none',
      figure: counted ? f.figure(counted) : !shown ? '' : shown.outdated ? '!' : t.states.skip,
      otherUnit: counted?.isFormerTablets ? t.formerTablets.short : otherUnit,
      events,
      spoken: [f.spokenDay(day, dose, profile, today), ...events.map(({ label }) => label)].join(
        ', ',
      ),
    };
  });
  const digits = Math.max(4, ...days.map((day) => (day.state === 'skip' ? 0 : day.figure.length)));
  return { days, fitsCells: digits * CELL_DIGIT_WIDTH * textScale <= (width - margins) / 7 };
}

type CellAmountProps = Pick<DayView, 'state' | 'figure' | 'otherUnit'> & {
  hasDifferentAmount: boolean;
  hasNote: boolean;
  hasReading: boolean;
  hasAppointment: boolean;
};

/** Takes only primitives, so that it does not render again for an unchanged day. */
const CellAmount = memo(function CellAmount({
  state,
  figure,
  otherUnit,
  hasDifferentAmount,
  hasNote,
  hasReading,
  hasAppointment,
}: CellAmountProps) {
  const styles = useDayStyles();
  return (
    <>
      <View style={styles.figure}>
        <Text variant={state === 'skip' ? 'tab' : 'strong'}>{figure}</Text>
        {otherUnit ? <Text variant="small">{otherUnit}</Text> : null}
      </View>
      <View style={styles.marks}>
        {state !== 'none' && <StateMark state={hasDifferentAmount ? 'differentAmount' : state} />}
        {hasNote && <StateMark state="note" />}
        {hasReading && <StateMark state="reading" />}
        {hasAppointment && <StateMark state="appointment" />}
      </View>
    </>
  );
});

/** The content of a cell in the calendar or the week strip. */
export function DayCell({ view, heading }: { view: DayView; heading: string }) {
  const { state, figure, otherUnit, isToday, dose, events } = view;
  const marks = events.map(({ mark }) => mark);
  return (
    <>
      <Text variant="small" colour={isToday ? 'accent' : 'soft'}>
        {heading}
      </Text>
      <CellAmount
        state={state}
        figure={figure}
        otherUnit={otherUnit}
        hasDifferentAmount={!!dose?.takenAmount}
        hasNote={marks.includes('note')}
        hasReading={marks.includes('reading')}
        hasAppointment={marks.includes('appointment')}
      />
    </>
  );
}

/** The inside of a row, for when cells do not fit. */
export function DayLine({ view: { day, dose, state, events } }: { view: DayView }) {
  const { f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  return (
    <>
      <Hint>{f.day(day, 'short')}</Hint>
      <Text variant="strong">{f.doseAmount(dose, profile, today)}</Text>
      {dose && state !== 'none' && state !== 'skip' && (
        <Row>
          <StateMark state={state} />
          <Text>{f.state(dose, today)}</Text>
        </Row>
      )}
      {events.map(({ mark, label }) => (
        <Hint key={mark}>{label}</Hint>
      ))}
    </>
  );
}

export const useDayStyles = themed((colours) => ({
  cell: {
    // Just under a seventh, so that rounding never wraps the last cell.
    width: '14.28%',
    minWidth: 0,
    alignItems: 'center',
    // Not `flexGrow` on the figure: Yoga's errata can stretch that to all the available height.
    justifyContent: 'space-between',
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: 10,
    borderColor: 'transparent',
  },
  line: { padding: SPACE.m },
  today: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  figure: { minHeight: 26, alignItems: 'center', justifyContent: 'center' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', minHeight: 18 },
}));
