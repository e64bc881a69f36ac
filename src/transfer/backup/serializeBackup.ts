import { mapInBatches, type OnProgress } from '../../batches';
import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Format1Diary, Format1Schedule } from '../../diary/format1';
import {
  getLastReadingDate,
  getLatestCredibleDate,
  isAppointmentDone,
} from '../../diary/inr/appointment';
import { INR_SCALE } from '../../diary/inr/reading';
import type {
  DayOverride,
  Diary,
  Medicine,
  Profile,
  Reading,
  Schedule,
  SupplyRecords,
  TabletPart,
  TargetRange,
} from '../../diary/model';
import { type DoseFields, isDue } from '../../diary/plan/dose';
import { createDayResolver, listRecordDays } from '../../diary/plan/resolveDay';
import { type Day, MIN_DAY } from '../../diary/time/day';
import type { Now } from '../../diary/time/instant';
import { declareFileSize } from '../declaredSize';
import { MAX_FILE_BYTES } from '../inputFile';
import type {
  BackupDose,
  BackupOverride,
  BackupProfile,
  BackupReading,
  BackupSchedule,
} from './schema';
import { BACKUP_VERSION } from './version';

const encodeAmount = (amount: number | null) => (amount === null ? null : amount / AMOUNT_SCALE);

function encodeMedicine<Item extends Medicine>({ drug, strength, ...fields }: Item) {
  return { drugName: drug, tabletStrengthMg: encodeAmount(strength), ...fields };
}

const encodeRange = ({ targetLow, targetHigh }: TargetRange): TargetRange => ({
  targetLow: targetLow / INR_SCALE,
  targetHigh: targetHigh / INR_SCALE,
});

function encodeProfile(profile: Profile): BackupProfile {
  return {
    ...encodeMedicine(profile),
    ...encodeRange(profile),
    formerRanges: profile.formerRanges.map((range) => ({ ...range, ...encodeRange(range) })),
    strengths: profile.strengths.map(({ strength, colour }) => ({
      strengthMg: strength / AMOUNT_SCALE,
      colour,
    })),
    highestTablets: encodeAmount(profile.highestTablets),
    highestMg: encodeAmount(profile.highestMg),
  };
}

function encodeStatus(dose: DoseFields, today: Day): BackupDose['status'] {
  if (dose.outcome === 'taken') return 'taken';
  return dose.outcome === 'notTaken' || (isDue(dose) && dose.date < today) ? 'missed' : 'planned';
}

function encodeDose(dose: DoseFields, profile: Profile, today: Day): BackupDose {
  // A day with only a note has no medicine of its own.
  const { drug, unit, strength } = dose.drug === '' ? profile : dose;
  return {
    id: dose.id,
    date: dose.date,
    amount: encodeAmount(dose.amount),
    unit,
    scheduleId: dose.scheduleId,
    status: encodeStatus(dose, today),
    takenAt: dose.takenAt,
    note: dose.note,
    createdAt: dose.createdAt,
    updatedAt: dose.updatedAt,
    drugName: drug,
    tabletStrengthMg: encodeAmount(strength),
    // JSON.stringify omits undefined, which keeps these rare fields out of most records.
    takenAmount: encodeAmount(dose.takenAmount) ?? undefined,
    notTaken: dose.outcome === 'notTaken' || undefined,
    late: dose.late || undefined,
    earlierTimes: dose.earlierTimes ?? undefined,
  };
}

function encodeSchedule(schedule: Schedule | Format1Schedule): BackupSchedule {
  return {
    ...encodeMedicine(schedule),
    cycle: schedule.cycle.map((amount) => amount / AMOUNT_SCALE),
  };
}

function encodeOverride(override: DayOverride): BackupOverride {
  return { ...encodeMedicine(override), amount: encodeAmount(override.amount) };
}

function encodeReading({ date, measuredAt, value, ...reading }: Reading): BackupReading {
  return { ...reading, measuredAt: measuredAt ?? date, value: value / INR_SCALE };
}

const encodeTablets = (parts: TabletPart[]) =>
  parts.map(({ strength, count }) => ({
    strengthMg: encodeAmount(strength),
    count: encodeAmount(count),
  }));

function encodeSupply({ combinations, stockEntries, pillBoxDays }: SupplyRecords) {
  return {
    combinations: combinations.map(({ amount, parts, ...fields }) => ({
      ...fields,
      amountMg: encodeAmount(amount),
      tablets: encodeTablets(parts),
    })),
    stockEntries: stockEntries.map(({ strength, tabletCount, ...fields }) => ({
      ...fields,
      strengthMg: encodeAmount(strength),
      tabletCount: encodeAmount(tabletCount),
    })),
    pillBoxDays: pillBoxDays.map(({ amount, parts, ...fields }) => ({
      ...encodeMedicine(fields),
      amount: encodeAmount(amount),
      tablets: parts && encodeTablets(parts),
    })),
  };
}

async function encodeCommonFields(diary: Diary | Format1Diary, doses: BackupDose[], now: Now) {
  return {
    version: BACKUP_VERSION,
    exportedAt: now.instant,
    profile: encodeProfile(diary.profile),
    doses,
    schedules: diary.schedules.map(encodeSchedule),
    readings: await mapInBatches(diary.readings, encodeReading),
    reportPresets: diary.presets,
  };
}

/** Every day through `today`, and any later day that was answered while the clock was ahead. */
function encodeDays(diary: Diary, today: Day, onProgress?: OnProgress): Promise<BackupDose[]> {
  const futureDays = diary.intakes.filter(({ date }) => date > today).map(({ date }) => date);
  const days = listRecordDays(diary, { from: MIN_DAY, to: today }).concat(futureDays);
  const resolveDose = createDayResolver(diary);
  function encodeDay(day: Day) {
    const dose = resolveDose(day);
    return dose && encodeDose(dose, diary.profile, today);
  }
  return mapInBatches(days, encodeDay, onProgress);
}

/** A shorter text is within both limits: a character has up to 3 bytes, and a record over 70 characters. */
const MAX_UNDECLARED_LENGTH = MAX_FILE_BYTES / 3;

function stringifyBackup(fields: object): string {
  const text = JSON.stringify(fields);
  if (text.length <= MAX_UNDECLARED_LENGTH) return text;
  return declareFileSize((digits) => `{"fileSize":"${digits}",`, text.slice('{'.length));
}

export async function serializeBackup(
  diary: Diary,
  now: Now,
  onProgress?: OnProgress,
): Promise<string> {
  const lastReadingDate = getLastReadingDate(diary.readings, getLatestCredibleDate(now.day));
  return stringifyBackup({
    ...(await encodeCommonFields(diary, await encodeDays(diary, now.day, onProgress), now)),
    appointments: diary.appointments.map((appointment) => ({
      ...appointment,
      done: isAppointmentDone(appointment, lastReadingDate),
    })),
    dayOverrides: await mapInBatches(diary.overrides, encodeOverride),
    pauses: diary.pauses.map(encodeMedicine),
    notes: diary.notes,
    ...encodeSupply(diary),
  });
}

/** Writes a diary as the first release did, so that its safety copy does not depend on the conversion. */
export async function serializeFormat1Backup(diary: Format1Diary, now: Now): Promise<string> {
  const { profile, appointments } = diary;
  const doses = await mapInBatches(diary.doses, (dose) => encodeDose(dose, profile, now.day));
  return stringifyBackup({ ...(await encodeCommonFields(diary, doses, now)), appointments });
}
