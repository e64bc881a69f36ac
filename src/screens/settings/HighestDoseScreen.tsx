import { parseAmount, WHOLE } from '../../diary/amount';
import { limitsFor } from '../../diary/limits';
import type { Unit } from '../../diary/model';
import { accepted } from '../../diary/refusal';
import { useWording } from '../../ui/environment';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Page } from '../shared/Page';
import { useProfile } from '../shared/store';
import { useSettingsForm } from './useSettingsForm';

export function HighestDoseScreen() {
  const { t, f } = useWording();
  const profile = useProfile();
  const formatLimit = (unit: Unit) =>
    f.number(limitsFor({ ...profile, unit }, profile).highest / WHOLE);
  const savedTexts = { tablet: formatLimit('tablet'), mg: formatLimit('mg') };
  // An unedited limit is not saved, so that it keeps following the drug list.
  const { draft, edit, checked, save } = useSettingsForm(savedTexts, ({ tablet, mg }) => ({
    ...(tablet !== savedTexts.tablet && { highestTablets: accepted(parseAmount(tablet)) }),
    ...(mg !== savedTexts.mg && { highestMg: accepted(parseAmount(mg)) }),
  }));
  // The other unit's limit applies to imported doses and to those in former tablets.
  const units: Unit[] = profile.unit === 'mg' ? ['mg', 'tablet'] : ['tablet', 'mg'];
  return (
    <Page title={t.limit.title} onSave={save}>
      <Hint>{t.limit.hint}</Hint>
      {units.map((unit) => {
        const amount = parseAmount(draft[unit]);
        return (
          <TextField
            key={unit}
            kind="number"
            label={t.amounts.typeIn[unit]}
            error={checked && typeof amount === 'string' ? t.refusals[amount] : null}
            value={draft[unit]}
            onChange={(text) => edit({ [unit]: text })}
          />
        );
      })}
    </Page>
  );
}
