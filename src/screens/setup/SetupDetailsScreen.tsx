import { useState } from 'react';

import { DEFAULT_SETTINGS, parseTargetRange } from '../../diary/profile';
import { getDefaultUnit } from '../../diary/tablets/drugs';
import { unwrapParsed } from '../../diary/validation';
import { completeSetup } from '../../store/profile';
import { requestReminderPermission } from '../../store/reminders/actions';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { TimeRow } from '../../ui/inputs/pickerFields';
import { ListBox, Section } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useConfirmUnusualValues } from '../forms/useConfirmUnusualValues';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { RangeFields } from '../inr/RangeFields';
import type { RouteProps } from '../routes';
import { useAction } from '../state/useAction';
import { parseStrength, StrengthField, UnitChoice } from '../tablets/medicineFields';

export function SetupDetailsScreen({ route }: RouteProps<'SetupDetails'>) {
  const { drug } = route.params;
  const { t, f } = useLocalization();
  const runAction = useAction();
  const { confirmStrength, confirmRange } = useConfirmUnusualValues();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, updateDraft, hasUnsavedChanges } = useDraft({
    unit: getDefaultUnit(drug),
    strength: '',
    low: f.formatInrValue(DEFAULT_SETTINGS.targetLow),
    high: f.formatInrValue(DEFAULT_SETTINGS.targetHigh),
    reminderEnabled: DEFAULT_SETTINGS.reminderEnabled,
    reminderTime: DEFAULT_SETTINGS.reminderTime,
  });
  const { unit, reminderEnabled, reminderTime } = draft;
  useLeaveGuard(hasUnsavedChanges);

  const finishSetup = () =>
    runAction(async (store) => {
      setIsSubmitted(true);
      const strength = unwrapParsed(parseStrength(draft.strength));
      const range = unwrapParsed(parseTargetRange(draft));
      if (!(await confirmStrength(drug, strength)) || !(await confirmRange(range))) return;
      await completeSetup(store, { drug, unit, strength, ...range, reminderEnabled, reminderTime });
      await requestReminderPermission(store);
    });

  return (
    <Page title={drug} footer={<Button kind="main" label={t.setup.finish} onPress={finishSetup} />}>
      <UnitChoice value={unit} onChange={(unit) => updateDraft({ unit })} />
      <StrengthField
        value={draft.strength}
        onChange={(strength) => updateDraft({ strength })}
        isSubmitted={isSubmitted}
      />
      <Section title={t.range.title}>
        <RangeFields value={draft} onChange={updateDraft} isSubmitted={isSubmitted} />
      </Section>
      <ListBox>
        <SwitchRow
          label={t.setup.reminder}
          value={reminderEnabled}
          onChange={(reminderEnabled) => updateDraft({ reminderEnabled })}
        />
        {reminderEnabled && (
          <TimeRow
            label={t.setup.reminderTime}
            value={reminderTime}
            onChange={(reminderTime) => updateDraft({ reminderTime })}
          />
        )}
      </ListBox>
    </Page>
  );
}
