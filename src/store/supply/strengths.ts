import { selectDayRecordsFrom } from '../../db/dayQueries';
import { selectSupplyRecords } from '../../db/supplyQueries';
import type { ListedStrength, Medicine } from '../../diary/model';
import {
  addStrength,
  correctSupply,
  hasTabletsOfUnknownStrength,
  listSupplyLosses,
  removeStrength,
  setTabletColour,
  switchSupply,
} from '../../diary/supply/strengthChange';
import { MIN_DAY } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { selectMedicineRecords } from '../profile';
import type { ActionContext, AppStore } from '../state';
import { queryFirstUntakenDay } from './combinations';

export const saveNewStrength = (store: AppStore, added: ListedStrength) =>
  store.write(async (context) => {
    // Only the medicine form asks whether a first strength holds for the recorded tablets.
    if (context.profile.strength === null) {
      const records = await selectMedicineRecords(context, MIN_DAY);
      assertValid(!hasTabletsOfUnknownStrength(records), 'currentStrengthMissing');
    }
    return addStrength(added, await selectDayRecordsFrom(context.db, context.now.day), context);
  });

export const saveTabletColour = (store: AppStore, edited: ListedStrength) =>
  store.write(({ profile }) => setTabletColour(edited, profile));

async function buildStrengthRemoval(context: ActionContext, strength: number) {
  const supply = await selectSupplyRecords(context.db);
  const firstDay = await queryFirstUntakenDay(context);
  const change = removeStrength(strength, { ...supply, firstDay }, context);
  return { change, losses: listSupplyLosses(change, supply) };
}

export const previewStrengthRemoval = (store: AppStore, strength: number) =>
  store.read(async (context) => (await buildStrengthRemoval(context, strength)).losses);

export const deleteStrength = (store: AppStore, strength: number) =>
  store.write(async (context) => (await buildStrengthRemoval(context, strength)).change);

/** Returns what a switch or a correction to `next` would remove. */
export const previewSupplyLosses = (
  store: AppStore,
  next: Medicine,
  kind: 'switch' | 'correction',
) =>
  store.read(async ({ db, profile }) => {
    const supply = await selectSupplyRecords(db);
    const updateSupply = kind === 'switch' ? switchSupply : correctSupply;
    const { change, strengths } = updateSupply(next, supply, profile);
    const removesStrengths = strengths.length < profile.strengths.length;
    return { ...listSupplyLosses(change, supply), removesStrengths };
  });
