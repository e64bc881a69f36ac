import { showDose, showQuantity } from '../diary/amounts/shownAmount';
import type { Appointment, DayOverride, Dose, Medicine, Period, Reading } from '../diary/model';
import { getDoseState, getPlannedQuantity, listIntakeTimes } from '../diary/plan/dose';
import { isGenericName } from '../diary/tablets/drugs';
import type { Day } from '../diary/time/day';
import { dayOfInstant, type Instant, MINUTE_MS, timeOfInstant } from '../diary/time/instant';
import type { AmountFormats } from './amountFormats';
import type { DateFormats, DayStyle } from './dateFormats';
import type { Catalogue } from './en';

export function doseFormats(t: Catalogue, f: DateFormats & AmountFormats) {
  const instant = (at: Instant, style: DayStyle) =>
    `${f.day(dayOfInstant(at), style)}, ${f.time(timeOfInstant(at))}`;

  /** The time of `at`, with its day unless that is `date`. */
  const intakeTime = (at: Instant, date: Day) =>
    dayOfInstant(at) === date ? f.time(timeOfInstant(at)) : instant(at, 'short');

  /** "Planned", "Taken at 18:04", "Missed" and so on. */
  function state(dose: Dose, today: Day): string {
    const [firstTime, ...laterTimes] = listIntakeTimes(dose);
    if (!firstTime) return t.states[getDoseState(dose, today)];
    const formatTaken = dayOfInstant(firstTime) === dose.date ? t.states.takenAt : t.states.takenOn;
    return laterTimes
      .map((at) => intakeTime(at, dose.date))
      .reduce(t.intake.bothTimes, formatTaken(intakeTime(firstTime, dose.date)));
  }

  /** "16 hours ago". Rounded down, so that a dose never seems longer ago than it was. */
  function elapsed(durationMs: number): string {
    const minutes = Math.floor(durationMs / MINUTE_MS);
    if (minutes < 2) return t.intake.momentAgo;
    return minutes < 120
      ? t.intake.minutesAgo(minutes)
      : t.intake.hoursAgo(Math.floor(minutes / 60));
  }

  function describePlannedAmount(dose: DayOverride | undefined, current: Medicine): string {
    const planned = dose && getPlannedQuantity(dose);
    return planned ? f.amount(showQuantity(planned, current)) : t.states.none;
  }

  /** The line beneath a state, if it needs one. */
  function stateDetail(dose: Dose, current: Medicine, today: Day): string | null {
    if (getDoseState(dose, today) === 'missed') return t.states.notConfirmed;
    const parts = dose.late ? [t.states.late] : [];
    if (dose.takenAmount !== null) {
      const plannedText = describePlannedAmount(dose, current);
      parts.push(t.states.differentAmount, t.common.labelled(t.states.planned, plannedText));
    }
    return parts.join('.\n') || null;
  }

  function doseAmount(dose: Dose | undefined, current: Medicine, today: Day): string {
    const shown = dose && showDose(dose, current, today);
    return shown ? f.amount(shown) : t.states.none;
  }

  /** A day as a screen reader says it: its date, amount and state. */
  function spokenDay(day: Day, dose: Dose | undefined, current: Medicine, today: Day): string {
    const shown = dose && showDose(dose, current, today);
    return [
      f.day(day, 'long'),
      shown?.value && f.spokenAmount(shown),
      dose ? state(dose, today) : t.states.none,
      dose && stateDetail(dose, current, today),
    ]
      .filter(Boolean)
      .join(', ');
  }

  const describeAppointment = ({ date, time, location }: Appointment, style: DayStyle) =>
    [f.day(date, style), time && f.time(time), location].filter(Boolean).join(', ');

  const measured = ({ date, measuredAt }: Reading) =>
    measuredAt ? instant(measuredAt, 'date') : f.day(date, 'date');

  const datedDose = (dose: Dose, current: Medicine, today: Day) =>
    t.common.labelled(f.day(dose.date, 'full'), doseAmount(dose, current, today));

  const describeOverride = (override: DayOverride, current: Medicine) =>
    t.common.labelled(f.day(override.date, 'full'), describePlannedAmount(override, current));

  const planPeriod = ({ startDate, endDate }: Period) =>
    endDate ? f.span({ from: startDate, to: endDate }) : t.plan.from(f.day(startDate, 'date'));

  const notePeriod = ({ startDate, endDate }: Period) =>
    endDate ? f.span({ from: startDate, to: endDate }) : t.notes.ongoing(f.day(startDate, 'date'));

  function describeDose(dose: Dose, current: Medicine, today: Day): string {
    const shown = showDose(dose, current, today);
    const parts = shown
      ? [shown.formerDrug, f.amount(shown), shown.value > 0 && state(dose, today)]
      : [];
    return [...parts, dose.note].filter(Boolean).join(', ');
  }

  const inrWithSource = (reading: Reading) =>
    reading.source
      ? `${f.inr(reading)} (${t.readingDetails.sources[reading.source]})`
      : f.inr(reading);

  const sameDayInrs = (readings: readonly Reading[]) => readings.map(inrWithSource).join(' · ');

  const describeSkipDay = (drug: string) =>
    t.today.skipDay(isGenericName(drug) ? t.today.genericName(drug) : drug);

  const describeReading = (reading: Reading) =>
    [
      `${t.inr.name} ${inrWithSource(reading)}`,
      reading.measuredAt && f.time(timeOfInstant(reading.measuredAt)),
      reading.comment,
    ]
      .filter(Boolean)
      .join(', ');

  return {
    describeAppointment,
    describeDose,
    describeOverride,
    describePlannedAmount,
    describeReading,
    describeSkipDay,
    inrWithSource,
    sameDayInrs,
    elapsed,
    instant,
    intakeTime,
    state,
    stateDetail,
    doseAmount,
    datedDose,
    planPeriod,
    notePeriod,
    spokenDay,
    measured,
  };
}
