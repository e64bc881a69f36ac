import { parseAmount, toExactAmount } from '../../../diary/amounts/amount';
import type { Medicine } from '../../../diary/model';
import { findStrengthProblem } from '../../../diary/profile';
import { findDrug } from '../../../diary/tablets/drugs';
import { normalizeTerm, splitTerms, splitWords, UNITS } from './vocabulary';

export type NamedMedicine = Pick<Medicine, 'drug' | 'strength'>;

const STRENGTH = /([\d.,]{1,10})\s?(?:mg\b|мг|(mcg|[µμ]g|micrograms?)\b)/i;
const MAX_NAME_LENGTH = 200;

/** A reminder such as "Warfarin blood test" or "Marcumar Rezept" is not for a dose. */
const ERRAND_WORDS = new Set(
  splitTerms(`inr test check clinic appointment refill order prescription control receta analisis
    controllo ricetta prelievo kontrolle rezept messen messung bestellen controle ordonnance receita
    analise recept prikken`),
);

/** Finds a strength such as "5 mg" or "500 mcg" in `text`. `rest` is the text without it. */
export function extractStrength(text: string): { strength: number | null; rest: string } {
  const [, figure = '', microgramUnit] = STRENGTH.exec(text) ?? [];
  const amount = microgramUnit ? toExactAmount(Number(figure) / 1000) : parseAmount(figure);
  const strength = typeof amount === 'number' && !findStrengthProblem(amount) ? amount : null;
  return { strength, rest: text.replace(STRENGTH, '') };
}

/** Splits a name such as "Warfarin 5 mg tablets". `drug` is null if it names no anticoagulant. */
export function parseMedicineName(cell: string, profileDrug: string) {
  const name = cell.slice(0, MAX_NAME_LENGTH);
  const { strength, rest: bareName } = extractStrength(name);
  const words = splitWords(bareName).filter((word) => !UNITS.has(word));
  const term = words.join('');
  const isProfileDrug = [normalizeTerm(name), term].includes(normalizeTerm(profileDrug));
  const exactDrug = isProfileDrug
    ? profileDrug
    : (findDrug(bareName) ?? findDrug(words.join(' ')))?.name;
  const isErrand = words.some((word) => ERRAND_WORDS.has(word));
  // Only the first word counts, so that "Heparin (warfarin stopped)" is not read as warfarin.
  const drug = exactDrug ?? (isErrand ? undefined : findDrug(words[0] ?? '')?.name) ?? null;
  return { term, drug, strength, isExact: exactDrug !== undefined };
}

/** The endings of common generic drug names, in the app's languages. */
const GENERIC_NAME =
  /(olol|pril|sartan|statin|prazol|formin|dipin|semid|parin|[cx]ill?in|xaban|gatran|grel|oxin|aspirin|vitamin|cetamol|profen)[aeo]?$/;

/** True for a title such as "Bisoprolol 2026", but not for "Warfarin and vitamin K" or "INR on heparin". */
export function namesOtherMedicine(title: string): boolean {
  const words = splitWords(title);
  return (
    words.some((word) => GENERIC_NAME.test(word)) &&
    !words.some((word) => word === 'inr' || findDrug(word))
  );
}

/** True if `cell` reads as the name of a medicine, whether an anticoagulant or not. */
export function isMedicineName(cell: string, profileDrug: string): boolean {
  const [firstWord = ''] = splitWords(cell);
  const { isExact, strength, term } = parseMedicineName(cell, profileDrug);
  return isExact || GENERIC_NAME.test(firstWord) || (strength !== null && term === firstWord);
}

/**
 * Maps each of `names` that is an anticoagulant to its drug and strength. `selectedName` also
 * selects the other strengths of that name. Returns null if the patient must choose one.
 */
export function selectAnticoagulants(
  names: readonly string[],
  profileDrug: string,
  selectedName: string | undefined,
): Map<string, NamedMedicine> | null {
  const selectedTerm = selectedName ? parseMedicineName(selectedName, profileDrug).term : null;
  const anticoagulants = new Map<string, NamedMedicine>();
  for (const name of names) {
    const { term, drug, strength } = parseMedicineName(name, profileDrug);
    if (drug !== null || term === selectedTerm)
      anticoagulants.set(name, { drug: drug ?? profileDrug, strength });
  }
  const isUnknown = anticoagulants.size === 0 && names.length > 0;
  return isUnknown && selectedName === undefined ? null : anticoagulants;
}
