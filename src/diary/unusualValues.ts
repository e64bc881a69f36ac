import { AMOUNT_SCALE } from './amounts/amount';
import { INR_SCALE } from './inr/reading';
import type { TargetRange } from './model';
import { findDrug } from './tablets/drugs';

// These bounds only catch typing slips. A value beyond them is saved after a question.
const MIN_USUAL_STRENGTH_MG = 0.5;
const UNLISTED_DRUG_MAX_MG = 50;
const MIN_USUAL_TARGET = 1.5 * INR_SCALE;
const MAX_USUAL_TARGET = 4.5 * INR_SCALE;
const MAX_USUAL_TARGET_WIDTH = 1.5 * INR_SCALE;

/** True for a very small `strength`, or one above the drug list's limit for a whole day. */
export function isUnusualStrength(drug: string, strength: number): boolean {
  const mg = strength / AMOUNT_SCALE;
  return (
    mg < MIN_USUAL_STRENGTH_MG || mg > (findDrug(drug)?.substance.highestMg ?? UNLISTED_DRUG_MAX_MG)
  );
}

export const isUnusualRange = ({ targetLow, targetHigh }: TargetRange): boolean =>
  targetLow < MIN_USUAL_TARGET ||
  targetHigh > MAX_USUAL_TARGET ||
  targetHigh - targetLow > MAX_USUAL_TARGET_WIDTH;
