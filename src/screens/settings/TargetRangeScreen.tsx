import { parseTargetRange } from '../../diary/profile';
import { accepted } from '../../diary/refusal';
import { useWording } from '../../ui/environment';
import { Page } from '../shared/Page';
import { RangeFields } from '../shared/RangeFields';
import { useProfile } from '../shared/store';
import { useSettingsForm } from './useSettingsForm';

export function TargetRangeScreen() {
  const { t, f } = useWording();
  const { targetLow, targetHigh } = useProfile();
  const { draft, edit, checked, save } = useSettingsForm(
    { low: f.inrValue(targetLow), high: f.inrValue(targetHigh) },
    (typed) => accepted(parseTargetRange(typed)),
  );
  return (
    <Page title={t.range.title} onSave={save}>
      <RangeFields value={draft} onChange={edit} checked={checked} />
    </Page>
  );
}
