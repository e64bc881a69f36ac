import EqualNot from 'lucide-react-native/icons/equal-not';

import { getLimits } from '../../diary/amounts/limits';
import { getEditableAmount, showDose } from '../../diary/amounts/shownAmount';
import type { Dose, Quantity } from '../../diary/model';
import { hasDose } from '../../diary/plan/dose';
import { trimToNull } from '../../diary/text';
import { type Day, getSupportedSpan } from '../../diary/time/day';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { AmountStepper } from '../../ui/inputs/AmountStepper';
import { Suggestions } from '../../ui/inputs/chips';
import { Field } from '../../ui/inputs/Field';
import { DayField } from '../../ui/inputs/pickerFields';
import { TextField } from '../../ui/inputs/TextField';
import { Column, ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { SpanningNotes } from '../notes/SpanningNotes';
import { PausedDayNotice } from '../pause/PausedDayNotice';
import { useRoutes } from '../routes';
import { useRaiseLimit } from '../settings/useRaiseLimit';
import { useProfile, useToday } from '../state/store';
import { DoseStatus } from './DoseStatus';
import { useDoseSaving } from './useDoseSaving';

type Draft = { date: Day; note: string; /** Null until it is changed. */ planned: Quantity | null };

/** With `isNewEntry`, `day` is only the initial date and its saved dose is not being edited. */
type Props = { day: Day; dose: Dose | undefined; isNewEntry?: boolean };

export function DoseForm({ day, dose, isNewEntry }: Props) {
  const { navigate } = useRoutes();
  const { t, f } = useLocalization();
  const messages = t.doseEditor;
  const profile = useProfile();
  const today = useToday();
  const { draft, updateDraft } = useDraft<Draft>({
    date: day,
    note: dose?.note ?? '',
    planned: null,
  });
  // Compared with the saved note, because "I took a different amount" saves it too.
  const note = trimToNull(draft.note);
  const unsavedNote =
    note === trimToNull(dose?.note ?? null) ? undefined : { date: day, text: note };
  const isDoseEdited = draft.planned !== null || draft.date !== day;
  const { submitForm, confirmDeletion } = useDoseSaving(
    useLeaveGuard(isDoseEdited || !!unsavedNote),
  );

  const { medicine, amount: savedAmount } = getEditableAmount(dose, profile, today);
  const raiseLimit = useRaiseLimit(medicine);
  const shown = dose && showDose(dose, profile, today);
  const outdated = shown?.outdated;
  const medicineHint = shown?.isFormerTablets
    ? t.common.labelled(medicine.drug, t.formerTablets.explanation)
    : f.describeDoseMedicine(medicine, profile);
  // The pause decides this day, so its amount can be neither changed, moved nor deleted here.
  const isPaused = dose?.source === 'pause';
  const from = dose?.date ?? null;
  // The status buttons act on the saved dose, so they are hidden while the form differs from it.
  const showsSavedDose = !isNewEntry && !outdated && !isDoseEdited;
  const setNote = (note: string) => updateDraft({ note });

  return (
    <Page title={messages.title} onSave={() => submitForm({ ...draft, from, note })}>
      {isPaused ? (
        <Text variant="heading">{f.formatDay(day, 'full')}</Text>
      ) : (
        <DayField
          label={messages.date}
          value={draft.date}
          within={getSupportedSpan(today)}
          onChange={(date) => updateDraft({ date })}
        />
      )}
      <PausedDayNotice day={draft.date} />
      {!isPaused && (
        <Field
          label={dose?.takenAmount ? t.report.legend.planned : t.amounts.amount}
          hint={outdated ? t.amounts.outdatedWhy : medicineHint}
        >
          <AmountStepper
            label={t.amounts.amount}
            medicine={draft.planned ?? medicine}
            limits={getLimits(medicine, profile)}
            onRaiseLimit={raiseLimit}
            amount={draft.planned?.amount ?? savedAmount}
            onChange={(amount) =>
              updateDraft({
                planned: amount === savedAmount ? null : { ...(draft.planned ?? medicine), amount },
              })
            }
          />
        </Field>
      )}
      {showsSavedDose && dose && hasDose(dose) && <DoseStatus dose={dose} />}
      {showsSavedDose && day <= today && (
        <ListBox>
          <LinkRow
            glyph={EqualNot}
            label={t.takenAmount.title}
            onPress={() => navigate('TakenAmount', { date: day, note: unsavedNote })}
          />
        </ListBox>
      )}
      <Column>
        <TextField kind="note" label={messages.note} value={draft.note} onChange={setNote} />
        <Suggestions phrases={messages.suggestions} text={draft.note} onChange={setNote} />
      </Column>
      <SpanningNotes day={draft.date} />
      {dose && !isPaused && (
        <Button kind="danger" label={t.common.delete} onPress={() => confirmDeletion(dose)} />
      )}
    </Page>
  );
}
