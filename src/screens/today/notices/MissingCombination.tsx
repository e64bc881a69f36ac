import { useAppState } from '../../state/store';
import { AddCombinationButton } from '../../supply/AddCombinationButton';
import { selectAmountWithoutCombination } from '../selectors';

export function MissingCombination() {
  const amount = useAppState(selectAmountWithoutCombination);
  return amount === null ? null : <AddCombinationButton amount={amount} />;
}
