import * as query from '../db/queries';
import type { Medicine, Settings } from '../diary/model';
import { newProfile, type SetupAnswers, validateProfile } from '../diary/profile';
import { correctMedicine, switchMedicine } from '../diary/tablets/medicineChange';
import { getSupportedSpan } from '../diary/time/day';
import { planFrom } from './planAhead';
import type { ActionContext, AppStore } from './state';

export const completeSetup = (store: AppStore, answers: SetupAnswers) =>
  store.write(({ now }) => ({ profile: newProfile(answers, now.zone) }));

export const changeSettings = (store: AppStore, settings: Partial<Settings>) =>
  store.write(({ profile }) => ({ profile: validateProfile({ ...profile, ...settings }) }));

const switchTo = async (context: ActionContext, next: Medicine) =>
  switchMedicine(next, await planFrom(context, context.now.day), context);

export const previewMedicineSwitch = (store: AppStore, next: Medicine) =>
  store.read(async (context) => ({
    removed: (await switchTo(context, next)).removed,
    hasDoses: await query.hasDoses(context.db),
  }));

export const saveMedicineSwitch = (store: AppStore, next: Medicine) =>
  store.write(async (context) => (await switchTo(context, next)).change);

export const saveMedicineCorrection = (store: AppStore, next: Medicine) =>
  store.write(async (context) =>
    correctMedicine(next, await planFrom(context, getSupportedSpan(context.now.day).from), context),
  );
