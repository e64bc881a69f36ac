import type { Dose } from '../../diary/model';
import { addDays, type Day, daysBetween } from '../../diary/time/day';
import { isBeforeMorningOf } from '../../diary/time/zoneChange';
import { useLocalization } from '../../ui/environment';
import { useAppStore, useProfile } from '../state/store';

/** The texts that tell yesterday's dose from today's, on Today and in the questions. */
export function useDayAmountFormats() {
  const store = useAppStore();
  const profile = useProfile();
  const { t, f } = useLocalization();

  /** "Yesterday, Thursday 4 March: 1 tablet". */
  function formatDayAmount(date: Day, dose: Dose | undefined) {
    const relativeDay = [t.tabs.Today, t.today.yesterday][daysBetween(date, store.now().day)];
    const day = [relativeDay, f.formatDay(date, 'long')].filter(Boolean).join(', ');
    // Formatted as on its own day, so that a dose still to take is never in former tablets.
    return t.common.labelled(day, f.formatDoseAmount(dose, profile, date));
  }

  function formatWhichDayReason() {
    const now = store.now();
    return isBeforeMorningOf(now.day, now)
      ? t.confirming.whichDayMessage
      : t.intake.passedOver(f.formatDay(addDays(now.day, -1), 'long'));
  }

  return { formatDayAmount, formatWhichDayReason };
}
