import type { Day } from '../../diary/day';
import type { Dose } from '../../diary/model';
import { editedAs } from '../../diary/shownAmount';
import { getTakenAmountLimits } from '../../diary/takenAmount';
import { readDay, saveTakenAmount } from '../../store/doses';
import { AmountStepper } from '../../ui/AmountStepper';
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
  const { draft, edit, unsaved } = useDraft({
    amount: dose?.takenAmount ?? (plannedAmount || null),
  });
  const leaveScreen = useLeaveGuard(unsaved);

  const submitAmount = () =>
    runAction(async (store) => {
      const confirmsToday = date === today && dose?.outcome !== 'taken';
      if (confirmsToday && !(await confirmIfRecentDose(date))) return null;
      await saveTakenAmount(store, date, { ...medicine, amount: draft.amount ?? 0 });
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
