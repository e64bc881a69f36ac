import { useState } from 'react';

import { proposedUnit } from '../../diary/drugs';
import { DEFAULT_SETTINGS, parseTargetRange } from '../../diary/profile';
import { accepted } from '../../diary/refusal';
import { completeSetup } from '../../store/profile';
import { requestReminderPermission } from '../../store/reminders/actions';
import { Button } from '../../ui/Button';
import { useWording } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { TimeField } from '../../ui/pickerFields';
import { SwitchRow } from '../../ui/rows';
import type { RouteProps } from '../routes';
import { readStrength, StrengthField, UnitChoice } from '../shared/medicineFields';
import { Page } from '../shared/Page';
import { RangeFields } from '../shared/RangeFields';
import { useAction } from '../shared/useAction';
import { useDraft } from '../shared/useDraft';
import { useLeaveGuard } from '../shared/useLeaveGuard';

export function SetupDetailsScreen({ route }: RouteProps<'SetupDetails'>) {
  const { drug } = route.params;
  const { t, f } = useWording();
  const run = useAction();
  const [checked, setChecked] = useState(false);
  const { draft, edit, unsaved } = useDraft({
    unit: proposedUnit(drug),
    strength: '',
    low: f.inrValue(DEFAULT_SETTINGS.targetLow),
    high: f.inrValue(DEFAULT_SETTINGS.targetHigh),
    reminderEnabled: DEFAULT_SETTINGS.reminderEnabled,
    reminderTime: DEFAULT_SETTINGS.reminderTime,
  });
  const { unit, reminderEnabled, reminderTime } = draft;
  useLeaveGuard(unsaved);

  const finish = () =>
    run(async (store) => {
      setChecked(true);
      const strength = accepted(readStrength(draft.strength));
      const range = accepted(parseTargetRange(draft));
      await completeSetup(store, { drug, unit, strength, ...range, reminderEnabled, reminderTime });
      await requestReminderPermission(store);
    });

  return (
    <Page title={drug} footer={<Button kind="main" label={t.setup.finish} onPress={finish} />}>
      <UnitChoice value={unit} onChange={(unit) => edit({ unit })} />
      <StrengthField
        value={draft.strength}
        onChange={(strength) => edit({ strength })}
        checked={checked}
      />
      <Section title={t.range.title}>
        <RangeFields value={draft} onChange={edit} checked={checked} />
      </Section>
      <ListBox>
        <SwitchRow
          label={t.setup.reminder}
          value={reminderEnabled}
          onChange={(reminderEnabled) => edit({ reminderEnabled })}
        />
      </ListBox>
      {reminderEnabled && (
        <TimeField
          label={t.setup.reminderTime}
          value={reminderTime}
          onChange={(reminderTime) => edit({ reminderTime })}
        />
      )}
    </Page>
  );
}
