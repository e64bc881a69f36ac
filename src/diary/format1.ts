// Format 1 stored a dose row for every day. Its databases, backups and safety copies all convert here.
import { getMedicine, isSameQuantity } from './amounts/amount';
import { deriveId } from './ids';
import { APPOINTMENT_DEFAULTS, getLastReadingDate } from './inr/appointment';
import type {
  Appointment,
  DayOverride,
  Diary,
  Note,
  Period,
  Profile,
  Reading,
  ReportPreset,
  Schedule,
} from './model';
import { EMPTY_SUPPLY } from './model';
import { type DoseFields, hasDose, hasImplicitOverride, toIntake, toOverride } from './plan/dose';
import { getCycleAmount, subtractFromSchedule } from './plan/schedule';
import { compareByDate, type Day, daysBetween, getEarlierDay, listDays, MIN_DAY } from './time/day';
import {
  addToUnion,
  compareByStartDate,
  coversDay,
  findCoveringPeriod,
  toSpan,
} from './time/period';

export type Format1Schedule = Omit<Schedule, 'planId'> & {
  /** A day up to this one that has no dose row was deleted. */
  generatedThrough: Day;
};

export type Format1Appointment = Pick<Appointment, 'id' | 'date' | 'sourceReadingId'> & {
  done: boolean;
};

export type Format1Diary = {
  profile: Profile;
  /** Sorted by date. */
  doses: DoseFields[];
  /** Oldest first: where two overlap, the older one applies. */
  schedules: Format1Schedule[];
  readings: Reading[];
  appointments: Format1Appointment[];
  presets: ReportPreset[];
};

function flattenSchedules(schedules: readonly Format1Schedule[]): Schedule[] {
  /** The union of the schedules so far, which keeps each step short however many overlap. */
  const coveredPeriods: Period[] = [];
  const segments = schedules.flatMap(({ generatedThrough: _, ...schedule }) =>
    subtractFromSchedule(
      { ...schedule, planId: schedule.id },
      addToUnion(coveredPeriods, schedule),
    ),
  );
  return segments.sort(compareByStartDate);
}

/** Answered before its plan was stopped or replaced. An undo must not bring that plan back. */
function isFromEndedSchedule(dose: DoseFields, schedule: Period | undefined, today: Day): boolean {
  if (dose.outcome === 'unconfirmed' || dose.scheduleId === null || dose.date < today) return false;
  return !schedule || !coversDay(schedule, dose.date);
}

function needsOverride(dose: DoseFields, segment: Schedule | undefined, today: Day): boolean {
  if (hasImplicitOverride(dose, today)) return false;
  if (dose.amount === null) return segment !== undefined;
  if (!segment || dose.scheduleId === null) return true;
  const scheduled = { ...getMedicine(segment), amount: getCycleAmount(segment, dose.date) };
  // An intake keeps its own medicine, so only the amount that an undo would reveal has to match.
  if (dose.outcome !== 'unconfirmed') {
    return !isSameQuantity({ ...getMedicine(dose), amount: dose.amount }, scheduled);
  }
  return (['amount', 'drug', 'unit', 'strength'] as const).some(
    (field) => dose[field] !== scheduled[field],
  );
}

/** `doseDates` are the sorted dates within `segment` that have a dose row. */
function listDeletedDays(
  segment: Schedule,
  generatedThrough: Day,
  doseDates: Day[],
): DayOverride[] {
  const to = getEarlierDay(toSpan(segment).to, generatedThrough);
  const generatedDayCount = daysBetween(segment.startDate, to) + 1;
  if (doseDates[generatedDayCount - 1] === to) return [];
  const presentDates = new Set(doseDates);
  const { id, createdAt } = segment;
  return listDays({ from: segment.startDate, to })
    .filter((date) => !presentDates.has(date))
    .map((date) => ({
      ...getMedicine(segment),
      id: deriveId(id, date),
      date,
      amount: null,
      createdAt,
      updatedAt: createdAt,
    }));
}

function createOverrides(diary: Format1Diary, segments: Schedule[], today: Day): DayOverride[] {
  const schedulesById = new Map<string | null, Format1Schedule>(
    diary.schedules.map((schedule) => [schedule.id, schedule]),
  );
  const editedDays: DayOverride[] = [];
  const doseDatesBySegment = new Map(segments.map((segment) => [segment, [] as Day[]]));
  for (const dose of diary.doses.filter(hasDose)) {
    const segment = findCoveringPeriod(segments, dose.date);
    if (segment) doseDatesBySegment.get(segment)?.push(dose.date);
    if (isFromEndedSchedule(dose, schedulesById.get(dose.scheduleId), today)) continue;
    if (needsOverride(dose, segment, today)) editedDays.push(toOverride(dose));
  }
  const deletedDays = [...doseDatesBySegment].flatMap(([segment, doseDates]) =>
    listDeletedDays(
      segment,
      schedulesById.get(segment.planId)?.generatedThrough ?? MIN_DAY,
      doseDates,
    ),
  );
  return [...editedDays, ...deletedDays].sort(compareByDate);
}

function createNotes(doses: readonly DoseFields[]): Note[] {
  return doses.flatMap(({ id, date, note, createdAt, updatedAt }) =>
    note === null
      ? []
      : {
          id: deriveId(id, date),
          startDate: date,
          endDate: date,
          text: note,
          createdAt,
          updatedAt,
        },
  );
}

/** An appointment that a reading explains is no longer stored as done, so that it can reopen. */
export function convertAppointments(
  appointments: readonly Format1Appointment[],
  readings: readonly Reading[],
): Appointment[] {
  const lastReadingDate = getLastReadingDate(readings);
  return appointments.map(({ done, ...appointment }) => ({
    ...APPOINTMENT_DEFAULTS,
    isClosed: done && appointment.date > lastReadingDate,
    ...appointment,
  }));
}

/** Every day keeps its amount, state, time and note. Pauses had no bounds, so they become Skips. */
export function convertFormat1(diary: Format1Diary, today: Day): Diary {
  const { profile, doses, readings, presets } = diary;
  const schedules = flattenSchedules(diary.schedules);
  return {
    profile,
    intakes: doses.filter(({ outcome }) => outcome !== 'unconfirmed').map(toIntake),
    pauses: [],
    overrides: createOverrides(diary, schedules, today),
    schedules,
    notes: createNotes(doses),
    readings,
    appointments: convertAppointments(diary.appointments, readings),
    presets,
    ...EMPTY_SUPPLY,
  };
}
