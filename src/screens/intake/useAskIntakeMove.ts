import { isSameQuantity } from '../../diary/amounts/amount';
import { showQuantity } from '../../diary/amounts/shownAmount';
import { listMovedTimes } from '../../diary/intake/moveIntake';
import type { Dose, Quantity } from '../../diary/model';
import { getActualQuantity, getPlannedQuantity } from '../../diary/plan/dose';
import type { Day } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { getClockContext, useAppStore, useProfile } from '../state/store';

/** The returned function confirms moving an intake to `to`. It gives the amount taken, or null. */
export function useAskIntakeMove() {
  const store = useAppStore();
  const profile = useProfile();
  const { t, f } = useLocalization();
  const { ask } = useDialogs();

  return (source: Dose, to: Day, target: Dose | undefined, entered?: Quantity | null) => {
    const recorded = entered ?? getActualQuantity(source);
    assertValid(recorded, 'noDose');
    const planned = target && getPlannedQuantity(target);
    const isDifferent = !entered && planned?.amount && !isSameQuantity(planned, recorded);
    const lines = [
      t.common.labelled(t.states.planned, f.describePlannedAmount(target, profile)),
      ...listMovedTimes(source, to, getClockContext(store)).map((at) =>
        t.states.takenOn(f.instant(at, 'short')),
      ),
      ...(source.amount ? [t.confirming.undoMessage(f.day(source.date, 'long'))] : []),
    ];
    return ask(
      { title: t.intake.moveTitle(f.day(to, 'long')), message: lines.join('\n') },
      (isDifferent ? [planned, recorded] : [recorded]).map((value) => ({
        label: t.intake.tookAmount(f.amount(showQuantity(value, profile))),
        value,
      })),
    );
  };
}
