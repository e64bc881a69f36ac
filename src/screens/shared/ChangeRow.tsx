import { useWording } from '../../ui/environment';
import { FactRow } from '../../ui/rows';

export function ChangeRow({ label, old, next }: { label: string; old: string; next: string }) {
  const { t } = useWording();
  return <FactRow label={label} value={`${old} → ${next}`} spoken={t.common.becomes(old, next)} />;
}
