import { parseTargetRange } from '../../diary/profile';
import { unwrapParsed } from '../../diary/validation';
import { useLocalization } from '../../ui/environment';
import { Page } from '../forms/Page';
import { useSettingsForm } from '../settings/useSettingsForm';
import { useProfile } from '../state/store';
import { RangeFields } from './RangeFields';

export function TargetRangeScreen() {
  const { t, f } = useLocalization();
  const { targetLow, targetHigh } = useProfile();
  const { draft, edit, checked, save } = useSettingsForm(
    { low: f.inrValue(targetLow), high: f.inrValue(targetHigh) },
    (typed) => unwrapParsed(parseTargetRange(typed)),
  );
  return (
    <Page title={t.range.title} onSave={save}>
      <RangeFields value={draft} onChange={edit} checked={checked} />
    </Page>
  );
}
