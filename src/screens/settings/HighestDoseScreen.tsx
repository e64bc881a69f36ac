import Gauge from 'lucide-react-native/icons/gauge';

import { AMOUNT_SCALE, parseAmount } from '../../diary/amounts/amount';
import { createLimitSettings, getLimits } from '../../diary/amounts/limits';
import type { Unit } from '../../diary/model';
import { unwrapParsed } from '../../diary/validation';
import { useLocalization } from '../../ui/environment';
import { TextField } from '../../ui/inputs/TextField';
import { Intro } from '../../ui/Intro';
import { Page } from '../forms/Page';
import { useProfile } from '../state/store';
import { useSettingsForm } from './useSettingsForm';

export function HighestDoseScreen() {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const formatLimit = (unit: Unit) =>
    f.formatNumber(getLimits({ ...profile, unit }, profile).highest / AMOUNT_SCALE);
  const savedTexts = { tablet: formatLimit('tablet'), mg: formatLimit('mg') };
  // An unedited limit is not saved, so that it keeps following the drug list.
  const parseLimit = (unit: Unit, text: string) =>
    text === savedTexts[unit]
      ? {}
      : createLimitSettings({ ...profile, unit, amount: unwrapParsed(parseAmount(text)) }, profile);
  const { draft, updateDraft, isSubmitted, submitForm } = useSettingsForm(
    savedTexts,
    ({ tablet, mg }) => ({
      ...parseLimit('tablet', tablet),
      ...parseLimit('mg', mg),
    }),
  );
  // Without a strength, imported and earlier doses in the other unit need their own limit.
  const otherUnit = profile.unit === 'mg' ? 'tablet' : 'mg';
  const units: Unit[] = profile.strength === null ? [profile.unit, otherUnit] : [profile.unit];
  return (
    <Page title={t.limit.title} onSave={submitForm}>
      <Intro glyph={Gauge} message={t.limit.hint} />
      {units.map((unit) => {
        const amount = parseAmount(draft[unit]);
        return (
          <TextField
            key={unit}
            kind="number"
            label={t.amounts.typeIn[unit]}
            error={isSubmitted && typeof amount === 'string' ? t.validationErrors[amount] : null}
            value={draft[unit]}
            onChange={(text) => updateDraft({ [unit]: text })}
          />
        );
      })}
    </Page>
  );
}
