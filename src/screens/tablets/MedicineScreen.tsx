import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';

import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Medicine } from '../../diary/model';
import { hasSeveralStrengths } from '../../diary/supply/strengths';
import { getDefaultUnit, isSameSubstance } from '../../diary/tablets/drugs';
import { getCorrectedMedicine, type MedicineSwitch } from '../../diary/tablets/medicineChange';
import { unwrapParsed } from '../../diary/validation';
import {
  changeSettings,
  previewMedicineSwitch,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../store/profile';
import type { AppStore } from '../../store/state';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useConfirmUnusualValues } from '../forms/useConfirmUnusualValues';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps, Routes } from '../routes';
import { useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { DrugPicker } from './DrugPicker';
import { parseStrength, StrengthField, UnitChoice } from './medicineFields';
import { ObsoleteDoses } from './ObsoleteDoses';
import { StrengthList } from './StrengthList';
import { useConfirmSupplyLosses } from './supplyLosses';
import { useAskKindOfChange } from './useAskKindOfChange';

type Step = 'drug' | { next: Medicine; preview: MedicineSwitch } | null;

export function MedicineScreen({ navigation }: RouteProps<'Medicine'>) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const { drug, unit, strength } = profile;
  const runAction = useAction();
  const askKindOfChange = useAskKindOfChange();
  const { confirmStrength } = useConfirmUnusualValues();
  const confirmSupplyLosses = useConfirmSupplyLosses();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [step, setStep] = useState<Step>(null);
  const saved = {
    drug,
    unit,
    strength: strength === null ? '' : f.formatNumber(strength / AMOUNT_SCALE),
  };
  // Only the edits are kept, because listing a strength changes the profile while this form is open.
  const [edits, setEdits] = useState<Partial<typeof saved>>({});
  const updateDraft = (fields: typeof edits) => setEdits((current) => ({ ...current, ...fields }));
  const draft = { ...saved, ...edits };
  const hasUnsavedChanges = JSON.stringify(draft) !== JSON.stringify(saved);
  const leaveScreen = useLeaveGuard(hasUnsavedChanges, step && (() => setStep(null)));

  async function submitForm(store: AppStore) {
    setIsSubmitted(true);
    const next = { ...draft, strength: unwrapParsed(parseStrength(draft.strength)) };
    if (next.strength !== strength && !(await confirmStrength(next.drug, next.strength)))
      return null;
    const preview = await previewMedicineSwitch(store, next);
    const kind = preview.hasDoses ? await askKindOfChange(next) : 'switch';
    if (kind === null) return null;
    const medicine = kind === 'correction' ? getCorrectedMedicine(next, profile) : next;
    if (kind !== 'unit' && !(await confirmSupplyLosses(medicine, kind))) return null;
    const obsoleteCount = preview.obsoleteSchedules.length + preview.obsoleteOverrides.length;
    if (kind === 'switch' && obsoleteCount > 0) return setStep({ next, preview });
    if (kind === 'unit') await changeSettings(store, { unit: next.unit });
    else if (kind === 'switch') await saveMedicineSwitch(store, next);
    else await saveMedicineCorrection(store, medicine);
    leaveScreen();
    return t.common.saved;
  }

  function selectDrug(picked: string) {
    // Another substance's strength is never carried over.
    const fields = isSameSubstance(picked, drug)
      ? saved
      : { unit: getDefaultUnit(picked), strength: '' };
    updateDraft({ ...fields, drug: picked });
    setStep(null);
  }

  function openStrength(params: Routes['Strength']) {
    setEdits({});
    navigation.navigate('Strength', params);
  }

  if (step === 'drug') return <DrugPicker onPick={selectDrug} />;
  if (step) {
    const submitSwitch = async (store: AppStore) => {
      await saveMedicineSwitch(store, step.next);
      leaveScreen(() => navigation.replace('ScheduleEditor'));
      return t.common.saved;
    };
    return <ObsoleteDoses preview={step.preview} onConfirm={() => runAction(submitSwitch)} />;
  }
  return (
    <Page title={t.medicine.title} onSave={() => runAction(submitForm)}>
      <ListBox>
        <LinkRow
          glyph={Pill}
          label={t.medicine.drug}
          detail={draft.drug}
          onPress={() => setStep('drug')}
        />
      </ListBox>
      {(!hasSeveralStrengths(profile) || draft.drug !== drug) && (
        <>
          <UnitChoice value={draft.unit} onChange={(unit) => updateDraft({ unit })} />
          <StrengthField
            value={draft.strength}
            onChange={(strength) => updateDraft({ strength })}
            isSubmitted={isSubmitted}
          />
        </>
      )}
      <StrengthList hasUnsavedEdits={hasUnsavedChanges} onOpen={openStrength} />
    </Page>
  );
}
