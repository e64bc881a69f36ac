import Clock from 'lucide-react-native/icons/clock';

import { daysBetween } from '../../diary/time/day';
import { getInstantDay, getInstantTime } from '../../diary/time/instant';
import type { AppState } from '../../store/state';
import { Notice } from '../../ui/Notice';
import { useAppState } from '../state/store';
import { selectElapsedText } from './selectors';

/** "Last dose taken: yesterday at 18:05 (16 hours ago)". Empty if no dose was ever taken. */
export function selectLastDoseText(state: AppState): string {
  const { t, f } = state.localization;
  const dose = state.overview.lastTaken;
  if (!dose) return '';
  if (!dose.takenAt) return t.common.labelled(t.today.lastDose, f.formatDay(dose.date, 'full'));
  const daysAgo = daysBetween(getInstantDay(dose.takenAt), state.now.day);
  const formatNearDay = [t.today.todayAt, t.today.yesterdayAt][daysAgo];
  const time =
    formatNearDay?.(f.formatTime(getInstantTime(dose.takenAt))) ??
    f.formatInstant(dose.takenAt, 'full');
  const elapsedText = selectElapsedText(state)?.replaceAll(' ', '\u00a0');
  return t.common.labelled(t.today.lastDose, elapsedText ? `${time} (${elapsedText})` : time);
}

export function RecentDoseNotice() {
  return <Notice attention glyph={Clock} message={useAppState(selectLastDoseText)} />;
}
