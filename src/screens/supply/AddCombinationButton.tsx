import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { useRoutes } from '../routes';
import { useProfile } from '../state/store';

/** Without a strength to combine, it leads to the list of strengths first. */
export function AddCombinationButton({ amount }: { amount: number }) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const hasKnownStrength = useProfile().strength !== null;
  return (
    <Button
      glyph={Plus}
      label={t.combinations.add(f.formatStoredMg(amount))}
      onPress={() =>
        hasKnownStrength ? navigate('Combination', { amount }) : navigate('Medicine')
      }
    />
  );
}
