import { hasSameTablets } from '../../diary/amounts/amount';
import { showDose } from '../../diary/amounts/shownAmount';
import type { Dose, Profile } from '../../diary/model';
import type { DayComparison } from '../../transfer/backup/compareDiaries';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { ChangeRow } from '../plan/ChangeRow';
import { useAppState, useToday } from '../state/store';

type Props = { days: DayComparison[]; restoredProfile: Profile };

export function ComingWeek({ days, restoredProfile }: Props) {
  const { t, f } = useLocalization();
  const messages = t.restoreCheck;
  const today = useToday();
  const profile = useAppState((state) => state.profile);
  if (profile && !days.some(({ isChanged }) => isChanged)) {
    return <Text>{messages.weekUnchanged}</Text>;
  }

  // "1 tablet → 1 tablet" would hide a change of strength.
  const namesTablets = profile !== null && !hasSameTablets(profile, restoredProfile);
  function describeDay(dose: Dose | undefined, owner: Profile) {
    const shown = dose && showDose(dose, owner, today);
    if (!dose || !shown) return t.states.none;
    const details = [
      namesTablets && shown.value > 0 && f.formatMedicine(dose),
      dose.outcome !== 'unconfirmed' && t.states[dose.outcome],
    ].filter(Boolean);
    return f.formatAmount(shown) + (details.length > 0 ? ` (${details.join(', ')})` : '');
  }

  return (
    <Section title={profile ? messages.weekChanges : messages.week}>
      <ListBox>
        {days.map(({ date, old, next, isChanged }) => {
          const label = f.formatDay(date, 'short');
          const nextText = describeDay(next, restoredProfile);
          return profile && isChanged ? (
            <ChangeRow key={date} label={label} old={describeDay(old, profile)} next={nextText} />
          ) : (
            <FactRow key={date} label={label} value={nextText} />
          );
        })}
      </ListBox>
    </Section>
  );
}
