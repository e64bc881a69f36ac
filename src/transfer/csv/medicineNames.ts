import { parseAmount } from '../../diary/amounts/amount';
import type { Medicine } from '../../diary/model';
import { strengthProblem } from '../../diary/profile';
import { findDrug, normalizeSearchText } from '../../diary/tablets/drugs';
import { splitWords, UNITS } from './vocabulary';

export type NamedMedicine = Pick<Medicine, 'drug' | 'strength'>;

const STRENGTH = /([\d.,]{1,10})\s?mg\b/i;

/** Splits a name such as "Warfarin 5 mg tablets". `drug` is null if it names no anticoagulant. */
function parseMedicineName(name: string, profileDrug: string) {
  const amount = parseAmount(STRENGTH.exec(name)?.[1] ?? '');
  const strength = typeof amount === 'number' && !strengthProblem(amount) ? amount : null;
  const bareName = name.replace(STRENGTH, '');
  const words = splitWords(bareName).filter((word) => !UNITS.has(word));
  const isProfileDrug = [name, bareName].some(
    (text) => normalizeSearchText(text) === normalizeSearchText(profileDrug),
  );
  const exactDrug = isProfileDrug
    ? profileDrug
    : (findDrug(bareName) ?? findDrug(words.join(' ')))?.name;
  // Only the first word counts, so that "Heparin (warfarin stopped)" is not read as warfarin.
  const drug = exactDrug ?? findDrug(words[0] ?? '')?.name ?? null;
  return { name, drug, strength, isExact: exactDrug !== undefined };
}

/**
 * Maps each of `names` that is an anticoagulant to its drug and strength. Returns null if the
 * patient must choose: no name is known, or names such as "Warfarin blue" and "Warfarin pink"
 * may stand for different strengths.
 */
export function selectAnticoagulants(
  names: readonly string[],
  profileDrug: string,
  selectedName: string | undefined,
): Map<string, NamedMedicine> | null {
  const matches = names
    .map((name) => parseMedicineName(name, profileDrug))
    .filter(({ name, drug }) =>
      selectedName === undefined ? drug !== null : name === selectedName,
    );
  const isAmbiguous = matches.length > 1 && matches.some(({ isExact }) => !isExact);
  const isUnknown = matches.length === 0 && names.length > 0;
  if (selectedName === undefined && (isAmbiguous || isUnknown)) return null;
  return new Map(
    matches.map(({ name, drug, strength }) => [name, { drug: drug ?? profileDrug, strength }]),
  );
}
