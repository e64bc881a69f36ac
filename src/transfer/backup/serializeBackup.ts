import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import { INR_SCALE } from '../../diary/inr/reading';
import type { Diary, Dose, Profile, Reading, Schedule } from '../../diary/model';
import { isDue } from '../../diary/plan/dose';
import type { Day } from '../../diary/time/day';
import type { Now } from '../../diary/time/instant';
import type { BackupDose, BackupProfile, BackupReading, BackupSchedule } from './schema';
import { BACKUP_VERSION } from './version';

const encodeAmount = (amount: number | null) => (amount === null ? null : amount / AMOUNT_SCALE);

function encodeProfile({ drug, strength, ...settings }: Profile): BackupProfile {
  return {
    drugName: drug,
    tabletStrengthMg: encodeAmount(strength),
    ...settings,
    targetLow: settings.targetLow / INR_SCALE,
    targetHigh: settings.targetHigh / INR_SCALE,
    highestTablets: encodeAmount(settings.highestTablets),
    highestMg: encodeAmount(settings.highestMg),
  };
}

function encodeStatus(dose: Dose, today: Day): BackupDose['status'] {
  if (dose.outcome === 'taken') return 'taken';
  return dose.outcome === 'notTaken' || (isDue(dose) && dose.date < today) ? 'missed' : 'planned';
}

function encodeDose(dose: Dose, today: Day): BackupDose {
  return {
    id: dose.id,
    date: dose.date,
    amount: encodeAmount(dose.amount),
    unit: dose.unit,
    scheduleId: dose.scheduleId,
    status: encodeStatus(dose, today),
    takenAt: dose.takenAt,
    note: dose.note,
    createdAt: dose.createdAt,
    updatedAt: dose.updatedAt,
    drugName: dose.drug,
    tabletStrengthMg: encodeAmount(dose.strength),
    // JSON.stringify omits undefined, which keeps these rare fields out of most records.
    takenAmount: encodeAmount(dose.takenAmount) ?? undefined,
    notTaken: dose.outcome === 'notTaken' || undefined,
    late: dose.late || undefined,
  };
}

function encodeSchedule({ drug, strength, cycle, ...schedule }: Schedule): BackupSchedule {
  return {
    ...schedule,
    cycle: cycle.map((amount) => amount / AMOUNT_SCALE),
    drugName: drug,
    tabletStrengthMg: encodeAmount(strength),
  };
}

function encodeReading({ date, measuredAt, value, ...reading }: Reading): BackupReading {
  return { ...reading, measuredAt: measuredAt ?? date, value: value / INR_SCALE };
}

export function serializeBackup(diary: Diary, now: Now): string {
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: now.instant,
    profile: encodeProfile(diary.profile),
    doses: diary.doses.map((dose) => encodeDose(dose, now.day)),
    schedules: diary.schedules.map(encodeSchedule),
    readings: diary.readings.map(encodeReading),
    appointments: diary.appointments,
    reportPresets: diary.presets,
  });
}
