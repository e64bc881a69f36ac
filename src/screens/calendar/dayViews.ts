import { useMemo } from 'react';

import { showDose, type ShownAmount } from '../../diary/amounts/shownAmount';
import type { Dose, Note, Profile, Reading } from '../../diary/model';
import { type DoseState, getDoseState } from '../../diary/plan/dose';
import { type Day, indexByDate, listDays, type Span } from '../../diary/time/day';
import { coversDay } from '../../diary/time/period';
import type { Localization } from '../../i18n/localization';
import { useLocalization } from '../../ui/environment';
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
  /** The abbreviated unit of `figure`, if that is a number. */
  unit: string | null;
  /** Set when the figure is not in the unit or the tablets that the patient counts in. */
  otherUnit: string | null;
  events: DayEvent[];
  spoken: string;
};

type ViewContext = {
  profile: Profile;
  today: Day;
  appointmentDate: Day | undefined;
  localization: Localization;
};

function listEvents(day: Day, { notes, readings }: DayEntries, context: ViewContext): DayEvent[] {
  const { t, f } = context.localization;
  const events: DayEvent[] = [];
  const inrText = f.formatSameDayInrs(readings.filter(({ date }) => date === day));
  if (notes.some((note) => coversDay(note, day)))
    events.push({ mark: 'note', label: t.states.hasNote });
  if (inrText) events.push({ mark: 'reading', label: `${t.inr.name} ${inrText}` });
  if (day === context.appointmentDate) events.push({ mark: 'appointment', label: t.check.title });
  return events;
}

function formatCellFigure(shown: ShownAmount, { t, f }: Localization): string {
  if (shown.outdated) return '!';
  return shown.value > 0 ? f.formatFigure(shown) : t.states.skip;
}

function buildDayViews(span: Span, entries: DayEntries, context: ViewContext): DayView[] {
  const { profile, today } = context;
  const { t, f } = context.localization;
  const dosesByDate = indexByDate(entries.doses);
  const units = { mg: t.amounts.mg, tablet: t.amounts.tabletsShort };
  return listDays(span).map((day) => {
    const dose = dosesByDate.get(day);
    const shown = dose && showDose(dose, profile, today);
    const counted = shown && shown.value > 0 && !shown.outdated ? shown : null;
    const unit = counted && (counted.isFormerTablets ? t.formerTablets.short : units[counted.unit]);
    const events = listEvents(day, entries, context);
    return {
      day,
      dose,
      isToday: day === today,
      state: dose ? getDoseState(dose, today) : 'none',
      figure: shown ? formatCellFigure(shown, context.localization) : '',
      unit,
      otherUnit: unit === units[profile.unit] ? null : unit,
      events,
      spoken: [
        f.formatSpokenDay(day, dose, profile, today),
        ...events.map(({ label }) => label),
      ].join(', '),
    };
  });
}

export function useDayViews({ from, to }: Span, { doses, notes, readings }: DayEntries) {
  const localization = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const appointmentDate = useAppState(({ overview }) => overview.appointment?.date);
  return useMemo(
    () =>
      buildDayViews(
        { from, to },
        { doses, notes, readings },
        { profile, today, appointmentDate, localization },
      ),
    [from, to, doses, notes, readings, profile, today, appointmentDate, localization],
  );
}

/** Returns null for a day whose text already says that it has no dose. */
export function getDayMark({ state, dose }: DayView) {
  if (state === 'none' || state === 'skip') return null;
  return dose?.takenAmount ? 'differentAmount' : state;
}
