import * as query from '../db/queries';
import { diaryYears } from '../diary/day';
import { correctMedicine, switchMedicine } from '../diary/medicineChange';
import type { Medicine, Settings } from '../diary/model';
import { newProfile, type SetupAnswers, validateProfile } from '../diary/profile';
import { planFrom } from './planAhead';
import type { AppStore, Turn } from './state';

export const completeSetup = (store: AppStore, answers: SetupAnswers) =>
  store.write(({ now }) => ({ profile: newProfile(answers, now.zone) }));

export const changeSettings = (store: AppStore, settings: Partial<Settings>) =>
  store.write(({ profile }) => ({ profile: validateProfile({ ...profile, ...settings }) }));

const switchTo = async (turn: Turn, next: Medicine) =>
  switchMedicine(next, await planFrom(turn, turn.now.day), turn);

export const previewMedicineSwitch = (store: AppStore, next: Medicine) =>
  store.read(async (turn) => ({
    removed: (await switchTo(turn, next)).removed,
    hasDoses: await query.hasDoses(turn.db),
  }));

export const saveMedicineSwitch = (store: AppStore, next: Medicine) =>
  store.write(async (turn) => (await switchTo(turn, next)).change);

export const saveMedicineCorrection = (store: AppStore, next: Medicine) =>
  store.write(async (turn) =>
    correctMedicine(next, await planFrom(turn, diaryYears(turn.now.day).from), turn),
  );
