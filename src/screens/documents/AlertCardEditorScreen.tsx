import { textOrNull } from '../../diary/text';
import { useLocalization } from '../../ui/environment';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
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
  const { draft, edit, save } = useSettingsForm(useProfile(), (values) =>
    Object.fromEntries(FIELDS.map(({ name }) => [name, textOrNull(values[name])])),
  );
  return (
    <Page title={messages.title} onSave={save}>
      <Hint>{messages.allOptional}</Hint>
      {FIELDS.map(({ name, kind }) => (
        <TextField
          key={name}
          kind={kind}
          label={messages.fields[name]}
          value={draft[name] ?? ''}
          onChange={(text) => edit({ [name]: text })}
        />
      ))}
    </Page>
  );
}
