import { useState } from 'react';

import { DEFAULT_SETTINGS, parseTargetRange } from '../../diary/profile';
import { proposedUnit } from '../../diary/tablets/drugs';
import { unwrapParsed } from '../../diary/validation';
import { completeSetup } from '../../store/profile';
import { requestReminderPermission } from '../../store/reminders/actions';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { TimeRow } from '../../ui/pickerFields';
import { SwitchRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useConfirmUnusualValues } from '../forms/useConfirmUnusualValues';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { RangeFields } from '../inr/RangeFields';
import type { RouteProps } from '../routes';
import { useAction } from '../state/useAction';
import { readStrength, StrengthField, UnitChoice } from '../tablets/medicineFields';

export function SetupDetailsScreen({ route }: RouteProps<'SetupDetails'>) {
  const { drug } = route.params;
  const { t, f } = useLocalization();
  const run = useAction();
  const { confirmStrength, confirmRange } = useConfirmUnusualValues();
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
      const strength = unwrapParsed(readStrength(draft.strength));
      const range = unwrapParsed(parseTargetRange(draft));
      if (!(await confirmStrength(drug, strength)) || !(await confirmRange(range))) return;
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
        {reminderEnabled && (
          <TimeRow
            label={t.setup.reminderTime}
            value={reminderTime}
            onChange={(reminderTime) => edit({ reminderTime })}
          />
        )}
      </ListBox>
    </Page>
  );
}
