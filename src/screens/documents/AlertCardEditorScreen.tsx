import { trimToNull } from '../../diary/text';
import { useLocalization } from '../../ui/environment';
import { TextField } from '../../ui/inputs/TextField';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useSettingsForm } from '../settings/useSettingsForm';
import { useProfile } from '../state/store';

const FIELDS = [
  { name: 'patientName', kind: 'name' },
  { name: 'treatmentReason', kind: 'name' },
  { name: 'emergencyName', kind: 'name' },
  { name: 'emergencyPhone', kind: 'phone' },
  { name: 'clinicPhone', kind: 'phone' },
] as const;

export function AlertCardEditorScreen() {
  const messages = useLocalization().t.alertCard;
  const { draft, updateDraft, submitForm } = useSettingsForm(useProfile(), (values) =>
    Object.fromEntries(FIELDS.map(({ name }) => [name, trimToNull(values[name])])),
  );
  return (
    <Page title={messages.title} onSave={submitForm}>
      <Hint>{messages.allOptional}</Hint>
      {FIELDS.map(({ name, kind }) => (
        <TextField
          key={name}
          kind={kind}
          label={messages.fields[name]}
          value={draft[name] ?? ''}
          onChange={(text) => updateDraft({ [name]: text })}
        />
      ))}
    </Page>
  );
}
