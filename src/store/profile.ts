import { yieldIfDue } from '../batches';
import { hasDoses, selectDayRecordsFrom } from '../db/dayQueries';
import { selectSupplyRecords } from '../db/supplyQueries';
import type { Language, Medicine, Settings } from '../diary/model';
import { createProfile, type SetupAnswers, validateProfile } from '../diary/profile';
import {
  correctMedicine,
  getCorrectionStart,
  switchMedicine,
} from '../diary/tablets/medicineChange';
import { type Day, MIN_DAY } from '../diary/time/day';
import type { ActionContext, AppStore } from './state';

export function completeSetup(store: AppStore, answers: SetupAnswers) {
  const language = store.state.getState().setupLanguage;
  return store.write(({ now, newId }) => ({
    profile: { ...createProfile({ language, ...answers }, now.zone), diaryId: newId() },
  }));
}

export const changeSettings = (store: AppStore, settings: Partial<Settings>) =>
  store.write(({ profile }) => ({ profile: validateProfile({ ...profile, ...settings }) }));

/** Also works before setup. Null follows the phone. */
export async function changeLanguage(store: AppStore, language: Language | null): Promise<void> {
  const isSetUp = store.state.getState().profile !== null;
  if (isSetUp) await changeSettings(store, { language });
  store.state.setState({ setupLanguage: language });
  if (!isSetUp) await store.refreshState();
}

export const selectMedicineRecords = async ({ db }: ActionContext, from: Day) => ({
  ...(await selectDayRecordsFrom(db, from)),
  ...(await selectSupplyRecords(db)),
});

const buildMedicineSwitch = async (context: ActionContext, next: Medicine) =>
  switchMedicine(next, await selectMedicineRecords(context, context.now.day), context);

export const previewMedicineSwitch = (store: AppStore, next: Medicine) =>
  store.read(async (context) => ({
    ...(await buildMedicineSwitch(context, next)),
    hasDoses: await hasDoses(context.db),
  }));

export const saveMedicineSwitch = (store: AppStore, next: Medicine) =>
  store.write(async (context) => (await buildMedicineSwitch(context, next)).change);

async function buildMedicineCorrection(context: ActionContext, next: Medicine) {
  const change = correctMedicine(next, await selectMedicineRecords(context, MIN_DAY), context);
  await yieldIfDue();
  return change;
}

export const readCorrectionStart = (store: AppStore, next: Medicine) =>
  store.read(async (context) =>
    getCorrectionStart(await buildMedicineCorrection(context, next), context.now.day),
  );

export const saveMedicineCorrection = (store: AppStore, next: Medicine) =>
  store.write((context) => buildMedicineCorrection(context, next));
