import { editedAs } from '../../diary/amounts/shownAmount';
import { getTakenAmountLimits } from '../../diary/intake/takenAmount';
import type { Dose } from '../../diary/model';
import { type Day, daysBetween } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { saveTakenAmount } from '../../store/intake/intakes';
import { readDay } from '../../store/plan/doses';
import { AmountStepper } from '../../ui/AmountStepper';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { ListBox } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { useDoubleDoseGuard } from './useDoubleDoseGuard';

function TakenAmountForm({ date, dose }: { date: Day; dose: Dose | undefined }) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const runAction = useAction();
  const confirmIfRecentDose = useDoubleDoseGuard();
  const { medicine, amount: plannedAmount } = editedAs(dose, profile, today);
  const { ask } = useDialogs();
  const isTaken = dose?.outcome === 'taken';
  const initialAmount = dose?.takenAmount ?? (plannedAmount || null);
  const { draft, edit, unsaved } = useDraft({ amount: initialAmount });
  const leaveScreen = useLeaveGuard(unsaved);

  /** The double-dose warnings need the time of a recent intake. Returns null if cancelled. */
  async function askIfJustTaken() {
    const isNewIntake = isTaken ? (draft.amount ?? 0) > (initialAmount ?? 0) : date < today;
    if (!isNewIntake || daysBetween(date, today) > 1) return false;
    return ask({ title: t.takenAmount.timeQuestion }, [
      { label: t.confirming.justNow, value: true },
      { label: t.takenAmount.earlier, value: false },
    ]);
  }

  const submitAmount = () =>
    runAction(async (store) => {
      assertValid(draft.amount, 'takenAmountMissing');
      const isJustTaken = await askIfJustTaken();
      if (isJustTaken === null) return null;
      const confirmsNow = !isTaken && (isJustTaken || date === today);
      if (confirmsNow && !(await confirmIfRecentDose(date))) return null;
      await saveTakenAmount(store, date, { ...medicine, amount: draft.amount }, { isJustTaken });
      leaveScreen();
      return t.common.saved;
    });

  return (
    <Page title={t.takenAmount.title} onSave={submitAmount}>
      <ListBox>
        <FactRow label={t.doseEditor.date} value={f.day(date, 'full')} />
        <FactRow label={t.states.planned} value={f.describePlannedAmount(dose, profile)} />
      </ListBox>
      <Field label={t.takenAmount.total} hint={f.medicine(medicine)}>
        <AmountStepper
          label={t.takenAmount.total}
          medicine={medicine}
          limits={getTakenAmountLimits(medicine, profile)}
          amount={draft.amount}
          onChange={(amount) => edit({ amount: amount || null })}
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
    <TakenAmountForm date={date} dose={data.dose} />
  ) : (
    <Page title={t.takenAmount.title}>{failure}</Page>
  );
}
