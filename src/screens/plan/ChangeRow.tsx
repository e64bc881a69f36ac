import { useLocalization } from '../../ui/environment';
import { FactRow } from '../../ui/rows';

export function ChangeRow({ label, old, next }: { label: string; old: string; next: string }) {
  const { t } = useLocalization();
  return <FactRow label={label} value={`${old} → ${next}`} spoken={t.common.becomes(old, next)} />;
}
