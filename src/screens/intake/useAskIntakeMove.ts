import { isSameQuantity } from '../../diary/amounts/amount';
import { showQuantity } from '../../diary/amounts/shownAmount';
import { listMovedTimes } from '../../diary/intake/moveIntake';
import type { Dose, Quantity } from '../../diary/model';
import { getActualQuantity, getPlannedQuantity } from '../../diary/plan/dose';
import type { Day } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { getClockContext, useAppStore, useProfile } from '../state/store';

/** The returned function confirms moving an intake to `to`. It gives the amount taken, or null. */
export function useAskIntakeMove() {
  const store = useAppStore();
  const profile = useProfile();
  const { t, f } = useLocalization();
  const { askChoice } = useDialogs();

  return (source: Dose, to: Day, target: Dose | undefined, entered?: Quantity | null) => {
    const recorded = entered ?? getActualQuantity(source);
    assertValid(recorded, 'noDose');
    const planned = target && getPlannedQuantity(target);
    const isDifferent = !entered && planned?.amount && !isSameQuantity(planned, recorded);
    const lines = [
      t.common.labelled(t.states.planned, f.describePlannedAmount(target, profile)),
      ...listMovedTimes(source, to, getClockContext(store)).map((at) =>
        t.states.takenOn(f.formatInstant(at, 'short')),
      ),
      ...(source.amount ? [t.confirming.undoMessage(f.formatDay(source.date, 'long'))] : []),
    ];
    return askChoice(
      { title: t.intake.moveTitle(f.formatDay(to, 'long')), message: lines.join('\n') },
      (isDifferent ? [planned, recorded] : [recorded]).map((value) => ({
        label: t.intake.tookAmount(f.formatAmount(showQuantity(value, profile))),
        value,
      })),
    );
  };
}
