import { findAmountWithoutCombination } from '../../diary/supply/dayTablets';
import { useAppState } from '../state/store';
import { AddCombinationButton } from '../supply/AddCombinationButton';

/** Offers a combination for today's amount, but only to a patient who has listed strengths. */
export function MissingCombination() {
  const amount = useAppState(({ profile, now, overview: { doses, combinations } }) => {
    const dose = doses.find(({ date }) => date === now.day);
    if (!dose || !profile || profile.strengths.length === 0) return null;
    return findAmountWithoutCombination(dose, { profile, combinations, today: now.day });
  });
  return amount === null ? null : <AddCombinationButton amount={amount} />;
}
