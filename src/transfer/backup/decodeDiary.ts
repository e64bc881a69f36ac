import * as z from 'zod/mini';

import { convertAppointments, convertFormat1 } from '../../diary/format1';
import { type Diary, NO_PATIENT_DETAILS } from '../../diary/model';
import { type DoseFields, hasDose, hasSameContent, toIntake } from '../../diary/plan/dose';
import { createDayResolver, getFirstRecordDate } from '../../diary/plan/resolveDay';
import { type Day, dayFromNumber, dayNumber } from '../../diary/time/day';
import { dayOfInstant } from '../../diary/time/instant';
import { compareByStartDate } from '../../diary/time/period';
import { FileError } from '../fileText';
import {
  decodeDose,
  decodeFormat1Schedules,
  decodeMedicine,
  decodeOverride,
  decodeProfile,
  decodeReading,
  decodeSchedule,
} from './decodeRecords';
import { decodeSupply } from './decodeSupply';
import {
  appointmentSchema,
  type BackupFile,
  doseSchema,
  noteSchema,
  overrideSchema,
  pauseSchema,
  presetSchema,
  readingSchema,
  scheduleSchema,
} from './schema';
import {
  sortDisjointPeriods,
  sortUniqueDates,
  validateList,
  validatePeriods,
  validateValue,
} from './validateRecords';

// Compiling pays off for the long lists.
const compiledDoseSchema = z.compile(doseSchema);
const compiledReadingSchema = z.compile(readingSchema);

/** Unanswered days and notes are in the file twice. If the two differ, neither can be trusted. */
function assertDosesMatchRecords(doses: readonly DoseFields[], diary: Diary): void {
  const resolve = createDayResolver(diary);
  const noteDates = new Set(diary.notes.map(({ startDate }) => startDate));
  for (const dose of doses) {
    if (dose.outcome !== 'unconfirmed' && dose.note === null && !noteDates.has(dose.date)) continue;
    const resolved = resolve(dose.date);
    const isMatch =
      resolved &&
      (hasDose(dose) || hasDose(resolved)
        ? hasSameContent(dose, resolved)
        : dose.note === resolved.note);
    if (!isMatch) throw new FileError('invalidField', dose.date);
  }
}

/** A day that was removed from `doses` alone would silently come back from the other records. */
function assertNoDayIsOmitted(doses: readonly DoseFields[], diary: Diary, exportDay: Day): void {
  const listedDayNumbers = new Set(doses.map(({ date }) => dayNumber(date)));
  const resolve = createDayResolver({ ...diary, intakes: [] });
  const lastNumber = dayNumber(exportDay);
  for (let number = dayNumber(getFirstRecordDate(diary)); number <= lastNumber; number++) {
    const omittedDose = listedDayNumbers.has(number) ? undefined : resolve(dayFromNumber(number));
    if (omittedDose) throw new FileError('invalidField', omittedDose.date);
  }
}

/** A file without `dayOverrides` is in format 1, where `doses` is the only record of each day. */
export function decodeDiary(file: BackupFile, today: Day): Diary {
  const profile = decodeProfile(file.profile);
  const doses = sortUniqueDates(
    file.doses.map((value, index) =>
      decodeDose(validateValue(compiledDoseSchema, value, 'doses', index), profile),
    ),
  );
  const scheduleRecords = validatePeriods(scheduleSchema, file.schedules, 'schedules');
  const readings = validateList(compiledReadingSchema, file.readings, 'readings').map(
    decodeReading,
  );
  const appointments = validateList(appointmentSchema, file.appointments, 'appointments').map(
    (appointment) => ({ sourceReadingId: null, ...appointment }),
  );
  const presets = validateList(presetSchema, file.reportPresets ?? [], 'reportPresets').map(
    (preset) => ({ periodEnd: null, ...NO_PATIENT_DETAILS, ...preset }),
  );
  if (!file.dayOverrides) {
    const schedules = decodeFormat1Schedules(scheduleRecords, doses, profile);
    return convertFormat1({ profile, doses, schedules, readings, appointments, presets }, today);
  }

  const diary: Diary = {
    profile,
    intakes: doses.filter(({ outcome }) => outcome !== 'unconfirmed').map(toIntake),
    pauses: sortDisjointPeriods(
      validatePeriods(pauseSchema, file.pauses ?? [], 'pauses').map(decodeMedicine),
    ),
    overrides: sortUniqueDates(
      file.dayOverrides.map((value, index) =>
        decodeOverride(validateValue(overrideSchema, value, 'dayOverrides', index)),
      ),
    ),
    schedules: sortDisjointPeriods(
      scheduleRecords.map((record) => decodeSchedule(record, profile)),
    ),
    notes: validatePeriods(noteSchema, file.notes ?? [], 'notes').sort(compareByStartDate),
    readings,
    appointments: convertAppointments(appointments, readings),
    presets,
    ...decodeSupply(file, profile),
  };
  assertDosesMatchRecords(doses, diary);
  if (file.exportedAt) assertNoDayIsOmitted(doses, diary, dayOfInstant(file.exportedAt));
  return diary;
}
