import { type Day, daysBetween } from '../../diary/day';
import type { Dose } from '../../diary/model';
import { refuseUnless } from '../../diary/refusal';
import { editedAs } from '../../diary/shownAmount';
import { getTakenAmountLimits } from '../../diary/takenAmount';
import { readDay, saveTakenAmount } from '../../store/doses';
import { AmountStepper } from '../../ui/AmountStepper';
import { useDialogs } from '../../ui/dialogs';
import { useWording } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { ListBox } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import type { RouteProps } from '../routes';
import { Page } from '../shared/Page';
import { useProfile, useToday } from '../shared/store';
import { useAction } from '../shared/useAction';
import { useDoubleDoseGuard } from '../shared/useDoubleDoseGuard';
import { useDraft } from '../shared/useDraft';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useQuery } from '../shared/useQuery';

function TakenAmountForm({ date, dose }: { date: Day; dose: Dose | undefined }) {
  const { t, f } = useWording();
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
      refuseUnless(draft.amount, 'takenAmountMissing');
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
  const { t } = useWording();
  const { date } = route.params;
  const { data, failure } = useQuery(readDay, date);
  return data ? (
    <TakenAmountForm date={date} dose={data.dose} />
  ) : (
    <Page title={t.takenAmount.title}>{failure}</Page>
  );
}
