import { useState } from 'react';

import { WHOLE } from '../../diary/amount';
import { proposedUnit } from '../../diary/drugs';
import type { Dose, Medicine } from '../../diary/model';
import { accepted } from '../../diary/refusal';
import {
  changeSettings,
  previewMedicineSwitch,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../store/profile';
import type { AppStore } from '../../store/state';
import { useWording } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import type { RouteProps } from '../routes';
import { DrugPicker } from '../shared/DrugPicker';
import { readStrength, StrengthField, UnitChoice } from '../shared/medicineFields';
import { Page } from '../shared/Page';
import { useProfile } from '../shared/store';
import { useAction } from '../shared/useAction';
import { useDraft } from '../shared/useDraft';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { LapsingDoses } from './LapsingDoses';
import { useAskKindOfChange } from './useAskKindOfChange';

type Step = 'drug' | { next: Medicine; removed: Dose[] } | null;

export function MedicineScreen({ navigation }: RouteProps<'Medicine'>) {
  const { t, f } = useWording();
  const { drug, unit, strength } = useProfile();
  const run = useAction();
  const askKindOfChange = useAskKindOfChange();
  const [checked, setChecked] = useState(false);
  const [step, setStep] = useState<Step>(null);
  const saved = { drug, unit, strength: strength === null ? '' : f.number(strength / WHOLE) };
  const { draft, edit, unsaved } = useDraft(saved);
  const leave = useLeaveGuard(unsaved, step && (() => setStep(null)));

  async function save(store: AppStore) {
    setChecked(true);
    const next = { ...draft, strength: accepted(readStrength(draft.strength)) };
    const { removed, hasDoses } = await previewMedicineSwitch(store, next);
    const kind = hasDoses ? await askKindOfChange(next) : 'switch';
    if (kind === null) return null;
    if (kind === 'switch' && removed.length > 0) return setStep({ next, removed });
    if (kind === 'unit') await changeSettings(store, { unit: next.unit });
    else await (kind === 'switch' ? saveMedicineSwitch : saveMedicineCorrection)(store, next);
    leave();
    return t.common.saved;
  }

  function pick(picked: string) {
    // Another drug's strength is never carried over.
    edit(picked === drug ? saved : { drug: picked, unit: proposedUnit(picked), strength: '' });
    setStep(null);
  }

  if (step === 'drug') return <DrugPicker onPick={pick} />;
  if (step) {
    const proceed = async (store: AppStore) => {
      await saveMedicineSwitch(store, step.next);
      leave(() => navigation.replace('ScheduleEditor'));
      return t.common.saved;
    };
    return <LapsingDoses doses={step.removed} onConfirm={() => run(proceed)} />;
  }
  return (
    <Page title={t.medicine.title} onSave={() => run(save)}>
      <ListBox>
        <LinkRow label={t.medicine.drug} detail={draft.drug} onPress={() => setStep('drug')} />
      </ListBox>
      <UnitChoice value={draft.unit} onChange={(unit) => edit({ unit })} />
      <StrengthField
        value={draft.strength}
        onChange={(strength) => edit({ strength })}
        checked={checked}
      />
    </Page>
  );
}
