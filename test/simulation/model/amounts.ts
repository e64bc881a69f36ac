import { getDose, isUnconfirmed, ONE } from './state';

export const SUBSTANCES = { Warfarin: 'warfarin', Coumadin: 'warfarin', Sintrom: 'acenocoumarol' };

export const getMedicine = ({ drug, unit, strength }) => ({ drug, unit, strength });

export const isSameDrug = (a, b) => SUBSTANCES[a.drug] === SUBSTANCES[b.drug];
export const isSameTablet = (a, b) => isSameDrug(a, b) && a.strength === b.strength;

export const getLimit = (profile, unit) =>
  unit === 'tablet' ? (profile.highestTablets ?? 4 * ONE) : (profile.highestMg ?? 20 * ONE);

/** Null for tablets of unknown strength. */
export function convertToMg(amount, { unit, strength }) {
  if (unit === 'mg') return amount;
  return strength && (amount * strength) / ONE;
}

/** Null unless `mg` is a whole number of quarter tablets. */
export const convertToTablets = (mg, strength) =>
  strength && (4 * mg) % strength === 0 ? (mg * ONE) / strength : null;

/** Null if the dose is still to be taken and no figure for it is safe to show. */
export function getShownAmount(dose, profile, isUpcoming) {
  const { medicine } = dose;
  const amount = dose.takenAmount ?? dose.amount;
  const mg = convertToMg(amount, medicine);
  const isCurrent = isSameTablet(medicine, profile);
  if (isUpcoming && !isCurrent && (mg === null || !isSameDrug(medicine, profile))) return null;
  const tablets = medicine.unit === 'tablet' ? amount : convertToTablets(mg, medicine.strength);
  const showsTablets = mg === null || (isCurrent && profile.unit === 'tablet' && tablets !== null);
  return showsTablets ? { value: tablets / ONE, unit: 'tablet' } : { value: mg / ONE, unit: 'mg' };
}

/** History is edited in its own drug and strength, and every other day in the profile's. */
export function getEditorMedicine(model, day) {
  const { profile } = model.diary;
  const dose = getDose(model, day);
  if (dose.takenAmount) return dose.medicine;
  const isUpcoming = isUnconfirmed(dose) && day >= model.now.day;
  const shown = dose.amount && getShownAmount(dose, profile, isUpcoming);
  if (!shown) return getMedicine(profile);
  return { ...getMedicine(isUpcoming ? profile : dose.medicine), unit: shown.unit };
}
