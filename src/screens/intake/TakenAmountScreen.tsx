import { getEditableAmount } from '../../diary/amounts/shownAmount';
import { getTakenAmountLimits } from '../../diary/intake/takenAmount';
import type { Dose } from '../../diary/model';
import { assertValid } from '../../diary/validation';
import { saveTakenAmount } from '../../store/intake/intakes';
import { readDay } from '../../store/plan/doses';
import { useLocalization } from '../../ui/environment';
import { AmountStepper } from '../../ui/inputs/AmountStepper';
import { Field } from '../../ui/inputs/Field';
import { ListBox } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps, Routes } from '../routes';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { useAskIntakeTime } from './useAskIntakeTime';
import { useIntakeQuestions } from './useIntakeQuestions';

function TakenAmountForm({ date, note, dose }: Routes['TakenAmount'] & { dose: Dose | undefined }) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const runAction = useAction();
  const { askIfJustTaken } = useAskIntakeTime();
  const saveWithQuestions = useIntakeQuestions();
  const { medicine, amount: plannedAmount } = getEditableAmount(dose, profile, today);
  const initialAmount = dose?.takenAmount ?? (plannedAmount || null);
  const { draft, updateDraft, hasUnsavedChanges } = useDraft({ amount: initialAmount });
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);

  const submitAmount = () =>
    runAction(async (store) => {
      assertValid(draft.amount, 'takenAmountMissing');
      const taken = { ...medicine, amount: draft.amount };
      const isJustTaken = await askIfJustTaken(date, dose, taken);
      if (isJustTaken === null) return null;
      const isSaved = await saveWithQuestions({ date }, (request) =>
        saveTakenAmount(store, request.date, taken, { ...request, isJustTaken, note }),
      );
      if (!isSaved) return null;
      leaveScreen();
      return t.common.saved;
    });

  return (
    <Page title={t.takenAmount.title} onSave={submitAmount}>
      <ListBox>
        <FactRow label={t.doseEditor.date} value={f.formatDay(date, 'full')} />
        <FactRow label={t.states.planned} value={f.describePlannedAmount(dose, profile)} />
      </ListBox>
      <Field label={t.takenAmount.total} hint={f.describeDoseMedicine(medicine, profile)}>
        <AmountStepper
          label={t.takenAmount.total}
          medicine={medicine}
          limits={getTakenAmountLimits(medicine, profile)}
          amount={draft.amount}
          onChange={(amount) => updateDraft({ amount: amount || null })}
        />
      </Field>
    </Page>
  );
}

export function TakenAmountScreen({ route }: RouteProps<'TakenAmount'>) {
  const { t } = useLocalization();
  const { date } = route.params;
  const { data, failure } = useQuery(readDay, date);
  return data ? (
    <TakenAmountForm {...route.params} dose={data.dose} />
  ) : (
    <Page title={t.takenAmount.title}>{failure}</Page>
  );
}
