import { type Day, diaryYears } from '../../diary/day';
import { holdsDose } from '../../diary/dose';
import { limitsFor } from '../../diary/limits';
import type { Dose, Quantity } from '../../diary/model';
import { editedAs, showDose } from '../../diary/shownAmount';
import { textOrNull } from '../../diary/text';
import { AmountStepper } from '../../ui/AmountStepper';
import { Button } from '../../ui/Button';
import { useWording } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { DayField } from '../../ui/pickerFields';
import { TextField } from '../../ui/TextField';
import { Page } from '../shared/Page';
import { useProfile, useToday } from '../shared/store';
import { useDraft } from '../shared/useDraft';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { DoseStatus } from './DoseStatus';
import { useDoseSaving } from './useDoseSaving';

type Draft = { date: Day; note: string; /** Null until it is changed. */ planned: Quantity | null };

export function DoseForm({ day, dose }: { day: Day; dose: Dose | undefined }) {
  const { t, f } = useWording();
  const words = t.doseEditor;
  const profile = useProfile();
  const today = useToday();
  const { draft, edit, unsaved } = useDraft<Draft>({
    date: day,
    note: dose?.note ?? '',
    planned: null,
  });
  const { save, remove } = useDoseSaving(useLeaveGuard(unsaved));

  const { medicine, amount: stored } = editedAs(dose, profile, today);
  const outdated = dose && showDose(dose, profile, today)?.outdated;
  const from = dose?.date ?? null;

  return (
    <Page title={words.title} onSave={() => save({ ...draft, from, note: textOrNull(draft.note) })}>
      <DayField
        label={words.date}
        value={draft.date}
        within={diaryYears(today)}
        onChange={(date) => edit({ date })}
      />
      <Field
        label={t.amounts.amount}
        hint={outdated ? t.amounts.outdatedWhy : f.medicine(medicine)}
      >
        <AmountStepper
          label={t.amounts.amount}
          medicine={draft.planned ?? medicine}
          limits={limitsFor(medicine, profile)}
          amount={draft.planned?.amount ?? stored}
          onChange={(amount) =>
            edit({ planned: amount === stored ? null : { ...(draft.planned ?? medicine), amount } })
          }
        />
      </Field>
      {/* Its buttons act on the saved dose, so it hides while another amount or day is on screen. */}
      {dose && holdsDose(dose) && !outdated && draft.planned === null && draft.date === day && (
        <DoseStatus dose={dose} />
      )}
      <TextField
        kind="note"
        label={words.note}
        value={draft.note}
        onChange={(note) => edit({ note })}
      />
      {dose && <Button kind="danger" label={t.common.delete} onPress={() => remove(dose)} />}
    </Page>
  );
}
