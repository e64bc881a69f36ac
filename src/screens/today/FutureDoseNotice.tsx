import Clock from 'lucide-react-native/icons/clock';

import { wasAheadOfClock } from '../../diary/intake/intakeTimes';
import type { Dose } from '../../diary/model';
import { Button, ButtonRow } from '../../ui/Button';
import { acknowledgeFutureIntake } from '../../store/intake/intakes';
import type { AppState } from '../../store/state';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useConfirming } from '../intake/useConfirming';
import { selectClockContext, useAppState, useToday } from '../state/store';
import { useAction } from '../state/useAction';

function FutureDoseActions({ dose }: { dose: Dose }) {
  const { t } = useLocalization();
  const today = useToday();
  const doses = useAppState(({ overview }) => overview.doses);
  const { listMoves, moveIntake, editTime, undo } = useConfirming();
  return (
    <ButtonRow>
      {listMoves(dose, doses).map(({ label, target }) => (
        <Button grows key={label} label={label} onPress={() => moveIntake(dose, target)} />
      ))}
      {dose.date <= today && (
        <Button grows label={t.confirming.editTime} onPress={() => editTime(dose)} />
      )}
      <Button grows label={t.common.undo} onPress={() => undo(dose)} />
    </ButtonRow>
  );
}

const selectReachedDose = (state: AppState) =>
  state.overview.doses.find(
    (dose) => dose.source === 'intake' && wasAheadOfClock(dose, selectClockContext(state)),
  );

/** Once the clock reaches such an answer, it would hide a dose that is still due. */
function ReachedDoseNotice() {
  const { t, f } = useLocalization();
  const runAction = useAction();
  const dose = useAppState(selectReachedDose);
  if (!dose) return null;
  const question = t.intake.didYouTake(f.day(dose.date, 'long'));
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
  if (!dose) return <ReachedDoseNotice />;
  const when = dose.takenAt ? f.instant(dose.takenAt, 'full') : f.day(dose.date, 'full');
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
