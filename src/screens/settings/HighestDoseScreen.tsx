import { parseAmount, WHOLE } from '../../diary/amount';
import { limitsFor } from '../../diary/limits';
import { accepted } from '../../diary/refusal';
import { useWording } from '../../ui/environment';
import { TextField } from '../../ui/TextField';
import { Page } from '../shared/Page';
import { useProfile } from '../shared/store';
import { useSettingsForm } from './useSettingsForm';

export function HighestDoseScreen() {
  const { t, f } = useWording();
  const profile = useProfile();
  const setting = profile.unit === 'mg' ? 'highestMg' : 'highestTablets';
  const { draft, edit, checked, save } = useSettingsForm(
    { typed: f.number(limitsFor(profile, profile).highest / WHOLE) },
    ({ typed }) => ({ [setting]: accepted(parseAmount(typed)) }),
  );
  const amount = parseAmount(draft.typed);
  return (
    <Page title={t.limit.title} onSave={save}>
      <TextField
        kind="number"
        label={t.amounts.typeIn[profile.unit]}
        hint={t.limit.hint}
        error={checked && typeof amount === 'string' ? t.refusals[amount] : null}
        value={draft.typed}
        onChange={(typed) => edit({ typed })}
      />
    </Page>
  );
}
