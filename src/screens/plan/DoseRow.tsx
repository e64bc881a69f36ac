import { showDose } from '../../diary/amounts/shownAmount';
import type { Dose } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { FactRow } from '../../ui/rows';
import { useProfile, useToday } from '../state/store';

type Props = { day: Day; dose: Dose | undefined; remark?: string | null };

/** A date with its real amount. An answered day says so, so that it does not read as still due. */
export function DoseRow({ day, dose, remark }: Props) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const label = f.formatDay(day, 'short') + (remark ? ` (${remark})` : '');
  const shown = dose && showDose(dose, profile, today);
  if (!shown) return <FactRow label={label} value={t.states.none} />;
  const suffix = dose.outcome === 'unconfirmed' ? '' : `, ${t.states[dose.outcome]}`;
  return (
    <FactRow
      label={label}
      value={f.formatAmount(shown) + suffix}
      spoken={f.formatSpokenAmount(shown) + suffix}
    />
  );
}
