import Clock from 'lucide-react-native/icons/clock';

import type { Dose } from '../../../diary/model';
import { acknowledgeFutureIntake } from '../../../store/intake/intakes';
import { Button, ButtonRow } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useConfirming } from '../../intake/useConfirming';
import { useAppState, useToday } from '../../state/store';
import { useAction } from '../../state/useAction';
import { selectReachedDose } from '../selectors';

function FutureDoseActions({ dose }: { dose: Dose }) {
  const { t } = useLocalization();
  const today = useToday();
  const doses = useAppState(({ overview }) => overview.doses);
  const { listMoves, moveIntake, editTime, undoIntake } = useConfirming();
  return (
    <ButtonRow>
      {listMoves(dose, doses).map(({ label, target }) => (
        <Button grows key={label} label={label} onPress={() => moveIntake(dose, target)} />
      ))}
      {dose.date <= today && (
        <Button grows label={t.confirming.editTime} onPress={() => editTime(dose)} />
      )}
      <Button grows label={t.common.undo} onPress={() => undoIntake(dose)} />
    </ButtonRow>
  );
}

/** A day that was answered while the clock was ahead may still have its dose to take when it comes. */
export function ReachedDoseNotice() {
  const { t, f } = useLocalization();
  const runAction = useAction();
  const dose = useAppState(selectReachedDose);
  if (!dose) return null;
  const question = t.intake.didYouTake(f.formatDay(dose.date, 'long'));
  return (
    <Notice attention glyph={Clock} message={`${t.intake.futureNotificationBody} ${question}`}>
      <Button
        label={dose.outcome === 'taken' ? t.confirming.pastYes : t.states.notTaken}
        onPress={() =>
          runAction(async (store) => void (await acknowledgeFutureIntake(store, dose)))
        }
      />
      <FutureDoseActions dose={dose} />
    </Notice>
  );
}

/** Points out a day that was answered while the clock was ahead. */
export function FutureDoseNotice() {
  const { t, f } = useLocalization();
  const dose = useAppState(({ overview }) => overview.futureDose);
  if (!dose) return null;
  const when = dose.takenAt
    ? f.formatInstant(dose.takenAt, 'full')
    : f.formatDay(dose.date, 'full');
  return (
    <Notice
      attention
      glyph={Clock}
      message={`${t.intake.futureRecord(when)} ${t.intake.futureDose}`}
    >
      <FutureDoseActions dose={dose} />
    </Notice>
  );
}
