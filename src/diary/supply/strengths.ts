import type { ListedStrength, Profile, TabletColour } from '../model';

export const MAX_STRENGTH_COUNT = 12;

/** The known strengths that the patient has, in ascending order. */
export function listStrengths({ strength, strengths }: Profile): ListedStrength[] {
  return strengths.length > 0 || strength === null ? strengths : [{ strength, colour: null }];
}

export const hasSeveralStrengths = ({ strengths }: Profile): boolean => strengths.length > 1;

/** A null `strength` stands for tablets of unknown strength. */
export const hasStrength = (profile: Profile, strength: number | null): boolean =>
  strength === profile.strength || profile.strengths.some((listed) => listed.strength === strength);

export const getTabletColour = (profile: Profile, strength: number | null): TabletColour | null =>
  profile.strengths.find((listed) => listed.strength === strength)?.colour ?? null;

/** Tablets of unknown strength can be counted only if doses are given in tablets. */
export function listCountableStrengths(profile: Profile): (number | null)[] {
  if (profile.strength === null) return profile.unit === 'tablet' ? [null] : [];
  return listStrengths(profile).map(({ strength }) => strength);
}
