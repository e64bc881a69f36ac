import { showComing } from '../../diary/amounts/shownAmount';
import type { Medicine } from '../../diary/model';
import { useLocalization } from '../../ui/environment';
import { FactRow } from '../../ui/rows';
import { useProfile } from '../state/store';

type Props = { label: string; medicine: Medicine; amount: number | null };

export function AmountRow({ label, medicine, amount }: Props) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  if (amount === null) return <FactRow label={label} value={t.common.notSet} />;
  const shown = showComing({ ...medicine, amount }, profile);
  return <FactRow label={label} value={f.amount(shown)} spoken={f.spokenAmount(shown)} />;
}
