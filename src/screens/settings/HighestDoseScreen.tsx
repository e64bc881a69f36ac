import { AMOUNT_SCALE, parseAmount } from '../../diary/amounts/amount';
import { getLimits } from '../../diary/amounts/limits';
import type { Unit } from '../../diary/model';
import { unwrapParsed } from '../../diary/validation';
import { useLocalization } from '../../ui/environment';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Page } from '../forms/Page';
import { useProfile } from '../state/store';
import { useSettingsForm } from './useSettingsForm';

export function HighestDoseScreen() {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const formatLimit = (unit: Unit) =>
    f.number(getLimits({ ...profile, unit }, profile).highest / AMOUNT_SCALE);
  const savedTexts = { tablet: formatLimit('tablet'), mg: formatLimit('mg') };
  // An unedited limit is not saved, so that it keeps following the drug list.
  const { draft, edit, checked, save } = useSettingsForm(savedTexts, ({ tablet, mg }) => ({
    ...(tablet !== savedTexts.tablet && { highestTablets: unwrapParsed(parseAmount(tablet)) }),
    ...(mg !== savedTexts.mg && { highestMg: unwrapParsed(parseAmount(mg)) }),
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
            error={checked && typeof amount === 'string' ? t.validationErrors[amount] : null}
            value={draft[unit]}
            onChange={(text) => edit({ [unit]: text })}
          />
        );
      })}
    </Page>
  );
}
