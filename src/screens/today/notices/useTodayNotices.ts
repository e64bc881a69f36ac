import { listTodayNotices } from '../../../diary/todayNotices';
import { readIsBackupOverdue } from '../../../store/maintenance';
import type { AppState, AppStore } from '../../../store/state';
import { readSupplyAlerts } from '../../../store/supply/summary';
import { selectEarlierDueTime } from '../../intake/useAlreadyDueText';
import { useAppState } from '../../state/store';
import { useQuery } from '../../state/useQuery';
import {
  selectAmountWithoutCombination,
  selectIsDoseDue,
  selectLastDosePlacement,
  selectMissedYesterday,
  selectReachedDose,
  selectTodaysDose,
  selectUnconfirmedPair,
  selectZoneChange,
} from '../selectors';

function selectConditions(state: AppState) {
  const { overview, deviceState } = state;
  const missedYesterday = selectMissedYesterday(state);
  return {
    readFailure: state.stale,
    missingEntries: !!deviceState.missingEntriesSince,
    futureDose: !!overview.futureDose,
    reachedDose: !!selectReachedDose(state),
    recentDose: selectLastDosePlacement(state) === 'warning',
    twoDays: !!selectUnconfirmedPair(state),
    alreadyDue: !!selectEarlierDueTime(state, selectTodaysDose(state)),
    awaitedAnswer: !!overview.awaitedReading,
    restoredPlan: deviceState.askIfPlanCurrent,
    currentPause: !!overview.currentPause,
    missingCombination: selectAmountWithoutCombination(state) !== null,
    planEnd: !!overview.planEnd,
    zoneChange: !!selectZoneChange(state),
    reminderProblem: !!state.reminderProblem,
    missedYesterday: !!missedYesterday,
    backupFailure: !!state.directoryBackupFailedOn && !!deviceState.backupDirectory,
    futureReading: !!overview.futureReading,
    unconfirmedDays: overview.missed.some((dose) => dose !== missedYesterday),
  };
}

/** Read after a save rather than within it, so that confirming a dose does not wait for it. */
const readNoticeData = async (store: AppStore) => ({
  supply: await readSupplyAlerts(store),
  isBackupOverdue: !selectIsDoseDue(store.state.getState()) && (await readIsBackupOverdue(store)),
});

export function useTodayNotices() {
  const conditions = useAppState(selectConditions);
  const isDoseDue = useAppState(selectIsDoseDue);
  const { data, failure } = useQuery(readNoticeData, undefined);
  const supply = data?.supply ?? { mismatches: [], lowStocks: [], unknownStock: undefined };
  const allConditions = {
    ...conditions,
    readFailure: conditions.readFailure || !!failure,
    pillBoxMismatch: supply.mismatches.length > 0,
    lowStock: supply.lowStocks.length > 0,
    unknownStock: !!supply.unknownStock,
    backupOverdue: !!data?.isBackupOverdue,
  };
  return { kinds: listTodayNotices(allConditions, isDoseDue), supply };
}
