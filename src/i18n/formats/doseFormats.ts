import { showDose, showQuantity } from '../../diary/amounts/shownAmount';
import type { Appointment, DayOverride, Dose, Medicine, Period, Reading } from '../../diary/model';
import { getDoseState, getPlannedQuantity, listIntakeTimes } from '../../diary/plan/dose';
import { isGenericName } from '../../diary/tablets/drugs';
import type { Day } from '../../diary/time/day';
import { getInstantDay, getInstantTime, type Instant, MINUTE_MS } from '../../diary/time/instant';
import type { Catalogue } from '../en';
import type { AmountFormats } from './amountFormats';
import type { DateFormats, DayStyle } from './dateFormats';

export function createDoseFormats(t: Catalogue, f: DateFormats & AmountFormats) {
  const formatInstant = (at: Instant, style: DayStyle) =>
    `${f.formatDay(getInstantDay(at), style)}, ${f.formatTime(getInstantTime(at))}`;

  /** The time of `at`, with its day unless that is `date`. */
  const formatIntakeTime = (at: Instant, date: Day) =>
    getInstantDay(at) === date ? f.formatTime(getInstantTime(at)) : formatInstant(at, 'short');

  /** "Planned", "Taken at 18:04", "Missed" and so on. */
  function formatDoseState(dose: Dose, today: Day): string {
    const [firstTime, ...laterTimes] = listIntakeTimes(dose);
    if (!firstTime) return t.states[getDoseState(dose, today)];
    const formatTaken =
      getInstantDay(firstTime) === dose.date ? t.states.takenAt : t.states.takenOn;
    return laterTimes
      .map((at) => formatIntakeTime(at, dose.date))
      .reduce(t.intake.bothTimes, formatTaken(formatIntakeTime(firstTime, dose.date)));
  }

  /** "16 hours ago". Rounded down, so that a dose never seems longer ago than it was. */
  function formatElapsedTime(durationMs: number): string {
    const minutes = Math.floor(durationMs / MINUTE_MS);
    if (minutes < 2) return t.intake.momentAgo;
    return minutes < 120
      ? t.intake.minutesAgo(minutes)
      : t.intake.hoursAgo(Math.floor(minutes / 60));
  }

  function describePlannedAmount(dose: DayOverride | undefined, current: Medicine): string {
    const planned = dose && getPlannedQuantity(dose);
    return planned ? f.formatAmount(showQuantity(planned, current)) : t.states.none;
  }

  /** The line beneath a state, if it needs one. */
  function formatStateDetail(dose: Dose, current: Medicine, today: Day): string | null {
    if (getDoseState(dose, today) === 'missed') return t.states.notConfirmed;
    const parts = dose.late ? [t.states.late] : [];
    if (dose.takenAmount !== null) {
      const plannedText = describePlannedAmount(dose, current);
      parts.push(t.states.differentAmount, t.common.labelled(t.states.planned, plannedText));
    }
    return parts.join('.\n') || null;
  }

  function formatDoseAmount(dose: Dose | undefined, current: Medicine, today: Day): string {
    const shown = dose && showDose(dose, current, today);
    return shown ? f.formatAmount(shown) : t.states.none;
  }

  /** A day as a screen reader says it: its date, amount and state. */
  function formatSpokenDay(
    day: Day,
    dose: Dose | undefined,
    current: Medicine,
    today: Day,
  ): string {
    const shown = dose && showDose(dose, current, today);
    return [
      f.formatDay(day, 'long'),
      shown?.value && f.formatSpokenAmount(shown),
      dose ? formatDoseState(dose, today) : t.states.none,
      dose && formatStateDetail(dose, current, today),
    ]
      .filter(Boolean)
      .join(', ');
  }

  const describeAppointment = ({ date, time, location }: Appointment, style: DayStyle) =>
    [f.formatDay(date, style), time && f.formatTime(time), location].filter(Boolean).join(', ');

  const formatReadingTime = ({ date, measuredAt }: Reading) =>
    measuredAt ? formatInstant(measuredAt, 'date') : f.formatDay(date, 'date');

  const formatDatedDose = (dose: Dose, current: Medicine, today: Day) =>
    t.common.labelled(f.formatDay(dose.date, 'full'), formatDoseAmount(dose, current, today));

  const describeOverride = (override: DayOverride, current: Medicine) =>
    t.common.labelled(f.formatDay(override.date, 'full'), describePlannedAmount(override, current));

  const formatPlanPeriod = ({ startDate, endDate }: Period) =>
    endDate
      ? f.formatSpan({ from: startDate, to: endDate })
      : t.plan.from(f.formatDay(startDate, 'date'));

  const formatNotePeriod = ({ startDate, endDate }: Period) =>
    endDate
      ? f.formatSpan({ from: startDate, to: endDate })
      : t.notes.ongoing(f.formatDay(startDate, 'date'));

  function describeDose(dose: Dose, current: Medicine, today: Day): string {
    const shown = showDose(dose, current, today);
    const parts = shown
      ? [shown.formerDrug, f.formatAmount(shown), shown.value > 0 && formatDoseState(dose, today)]
      : [];
    return [...parts, dose.note].filter(Boolean).join(', ');
  }

  const formatInrWithSource = (reading: Reading) =>
    reading.source
      ? `${f.formatInr(reading)} (${t.readingDetails.sources[reading.source]})`
      : f.formatInr(reading);

  const formatSameDayInrs = (readings: readonly Reading[]) =>
    readings.map(formatInrWithSource).join(' · ');

  const describeSkipDay = (drug: string) =>
    t.today.skipDay(isGenericName(drug) ? t.today.genericName(drug) : drug);

  const describeReading = (reading: Reading) =>
    [
      `${t.inr.name} ${formatInrWithSource(reading)}`,
      reading.measuredAt && f.formatTime(getInstantTime(reading.measuredAt)),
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
    formatInrWithSource,
    formatSameDayInrs,
    formatElapsedTime,
    formatInstant,
    formatIntakeTime,
    formatDoseState,
    formatStateDetail,
    formatDoseAmount,
    formatDatedDose,
    formatPlanPeriod,
    formatNotePeriod,
    formatSpokenDay,
    formatReadingTime,
  };
}
