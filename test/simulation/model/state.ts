import { convertEpoch, parseDate } from './calendar';

// The model imports nothing from src/, so that a mistake there is not repeated here.

/** The model has no lazy generation: a plan with no end fills every day up to this one at once. */
export const HORIZON_DAY = parseDate('2031-01-01');

export const ONE = 10_000;

export const UNCONFIRMED = {
  outcome: 'unconfirmed',
  takenAt: null,
  takenAmount: null,
  late: false,
};
export const EMPTY_DAY = { ...UNCONFIRMED, amount: null, medicine: null, planId: null, note: null };

export class ModelRefusal extends Error {}

export function requireThat(condition, description) {
  if (!condition) throw new ModelRefusal(description);
}

export const createDiary = () => ({
  profile: null,
  doses: new Map(),
  /** Oldest first. */
  plans: [],
  /** In order of entry. */
  readings: [],
  checkDay: null,
  doneCheckDays: [],
  preset: null,
});

/** Only `doses` is ever mutated in place. */
export const copyDiary = (diary) => ({ ...diary, doses: new Map(diary.doses) });

export const createModel = (epochMs, zone) => ({
  epochMs,
  zone,
  get now() {
    return convertEpoch(this.epochMs, this.zone);
  },
  diary: createDiary(),
  /** The diary from before the last import or restore, until the next change. */
  undoDiary: null,
  backups: [],
  snoozes: [],
  testReminderMs: null,
  /** Delivered notifications that have confirmed a dose. */
  usedNotifications: new Set(),
});

export const getDose = ({ diary }, day) => diary.doses.get(day) ?? EMPTY_DAY;

export const hasAmount = (dose) => dose.amount !== null || dose.takenAmount !== null;
export const isUnconfirmed = (dose) => dose.outcome === 'unconfirmed';
export const isDue = (dose) => isUnconfirmed(dose) && dose.amount > 0;
export const isManualSkip = (dose) => isUnconfirmed(dose) && dose.amount === 0 && !dose.planId;

export function updateDose(model, day, fields) {
  const dose = { ...getDose(model, day), ...fields };
  if (hasAmount(dose) || dose.note) model.diary.doses.set(day, dose);
  else model.diary.doses.delete(day);
}

export function appendNote(note, addition) {
  if (!note || !addition) return note ?? addition;
  return note.includes(addition) ? note : `${note}; ${addition}`;
}
