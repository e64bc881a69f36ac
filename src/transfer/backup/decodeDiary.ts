import * as z from 'zod/mini';

import { filterInBatches, mapInBatches, type OnProgress, visitInBatches } from '../../batches';
import { convertAppointments, convertFormat1 } from '../../diary/format1';
import { type Diary, NO_PATIENT_DETAILS } from '../../diary/model';
import { type DoseFields, hasDose, hasSameContent, toIntake } from '../../diary/plan/dose';
import { createDayResolver, listRecordDays } from '../../diary/plan/resolveDay';
import { type Day, MIN_DAY } from '../../diary/time/day';
import { getInstantDay } from '../../diary/time/instant';
import { compareByStartDate } from '../../diary/time/period';
import { FileError } from '../inputFile';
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
const compiledAppointmentSchema = z.compile(appointmentSchema);

const listIntakes = (doses: readonly DoseFields[]) =>
  mapInBatches(doses, (dose) => (dose.outcome === 'unconfirmed' ? undefined : toIntake(dose)));

/** Unanswered days and notes are in the file twice. If the two differ, neither can be trusted. */
async function assertDosesMatchRecords(doses: readonly DoseFields[], diary: Diary): Promise<void> {
  const noteDates = new Set(diary.notes.map(({ startDate }) => startDate));
  const repeatedDoses = await filterInBatches(
    doses,
    ({ outcome, note, date }) => outcome === 'unconfirmed' || note !== null || noteDates.has(date),
  );
  const resolveDose = createDayResolver({ ...diary, intakes: await listIntakes(repeatedDoses) });
  await visitInBatches(repeatedDoses, (dose) => {
    const resolved = resolveDose(dose.date);
    const isMatch =
      resolved &&
      (hasDose(dose) || hasDose(resolved)
        ? hasSameContent(dose, resolved)
        : dose.note === resolved.note);
    if (!isMatch) throw new FileError('invalidField', dose.date);
  });
}

/** A day that was removed from `doses` alone would silently come back from the other records. */
async function assertNoDayIsOmitted(
  doses: readonly DoseFields[],
  diary: Diary,
  exportDay: Day,
): Promise<void> {
  const resolveDose = createDayResolver({ ...diary, intakes: [] });
  const doseDates = new Set<Day>();
  await visitInBatches(doses, ({ date }) => void doseDates.add(date));
  await visitInBatches(listRecordDays(diary, { from: MIN_DAY, to: exportDay }), (day) => {
    if (!doseDates.has(day) && resolveDose(day)) throw new FileError('invalidField', day);
  });
}

/** A file without `dayOverrides` is in format 1, where `doses` is the only record of each day. */
export async function decodeDiary(
  file: BackupFile,
  today: Day,
  onProgress?: OnProgress,
): Promise<Diary> {
  const profile = decodeProfile(file.profile);
  const doses = sortUniqueDates(
    await mapInBatches(
      file.doses,
      (value, index) =>
        decodeDose(validateValue(compiledDoseSchema, value, 'doses', index), profile),
      onProgress,
    ),
  );
  const scheduleRecords = await validatePeriods(scheduleSchema, file.schedules, 'schedules');
  const readings = (await validateList(compiledReadingSchema, file.readings, 'readings')).map(
    decodeReading,
  );
  const appointments = (
    await validateList(compiledAppointmentSchema, file.appointments, 'appointments')
  ).map((appointment) => ({ sourceReadingId: null, ...appointment }));
  const presets = (await validateList(presetSchema, file.reportPresets ?? [], 'reportPresets')).map(
    (preset) => ({ periodEnd: null, ...NO_PATIENT_DETAILS, ...preset }),
  );
  if (!file.dayOverrides) {
    const schedules = decodeFormat1Schedules(scheduleRecords, doses, profile);
    return convertFormat1({ profile, doses, schedules, readings, appointments, presets }, today);
  }

  const diary: Diary = {
    profile,
    intakes: await listIntakes(doses),
    pauses: sortDisjointPeriods(
      (await validatePeriods(pauseSchema, file.pauses ?? [], 'pauses')).map(decodeMedicine),
    ),
    overrides: sortUniqueDates(
      await mapInBatches(file.dayOverrides, (value, index) =>
        decodeOverride(validateValue(overrideSchema, value, 'dayOverrides', index)),
      ),
    ),
    schedules: sortDisjointPeriods(
      scheduleRecords.map((record) => decodeSchedule(record, profile)),
    ),
    notes: (await validatePeriods(noteSchema, file.notes ?? [], 'notes')).sort(compareByStartDate),
    readings,
    appointments: convertAppointments(appointments, readings),
    presets,
    ...(await decodeSupply(file, profile)),
  };
  await assertDosesMatchRecords(doses, diary);
  if (file.exportedAt) await assertNoDayIsOmitted(doses, diary, getInstantDay(file.exportedAt));
  return diary;
}
