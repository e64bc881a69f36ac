import { listTimeCandidates, type StatedTime } from '../../diary/intake/intakeTimes';
import { mayBeJustTaken } from '../../diary/intake/takenAmount';
import type { Dose, Quantity } from '../../diary/model';
import { listIntakeTimes } from '../../diary/plan/dose';
import { addDays, type Day } from '../../diary/time/day';
import {
  createNow,
  getEpochMs,
  getInstantDay,
  getInstantTime,
  type Instant,
} from '../../diary/time/instant';
import { assertValid } from '../../diary/validation';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { usePicker } from '../../ui/inputs/usePicker';
import { getClockContext, useAppStore, useProfile } from '../state/store';

/** The dialogs that ask when a dose was taken. Each returns null if cancelled. */
export function useAskIntakeTime() {
  const store = useAppStore();
  const { reminderTime } = useProfile();
  const { t, f } = useLocalization();
  const messages = t.confirming;
  const { askChoice } = useDialogs();
  const { pickDay, pickTime } = usePicker();

  function formatCandidate(at: Instant) {
    const now = store.now();
    const isLocal = createNow(getEpochMs(at), now.zone).instant.startsWith(at.slice(0, 16));
    const details = [
      f.formatElapsedTime(now.epochMs - getEpochMs(at)),
      !isLocal && t.intake.previousZone,
    ];
    return `${f.formatInstant(at, 'long')} (${details.filter(Boolean).join(', ')})`;
  }

  async function askTime(date: Day, oldTime?: Instant): Promise<StatedTime | null> {
    const today = store.now().day;
    const askWallTime = () =>
      pickTime(messages.timeTaken, oldTime ? getInstantTime(oldTime) : reminderTime);
    if (date < addDays(today, -1)) {
      const initialDay = oldTime ? getInstantDay(oldTime) : date;
      const day = await pickDay(messages.dayTaken, initialDay, { from: date, to: today });
      const time = day && (await askWallTime());
      return day && time && { day, time };
    }

    // The time comes first, because at 00:30 a patient still calls the night "yesterday".
    const time = await askWallTime();
    if (!time) return null;
    const candidates = listTimeCandidates(date, time, getClockContext(store));
    assertValid(candidates[0], 'futureTime');
    if (candidates.length === 1) return candidates[0];
    return askChoice(
      { title: t.intake.whichMoment },
      candidates.map((value) => ({ label: formatCandidate(value), value })),
    );
  }

  /** A null `at` in the result removes `oldTime`, which only one of several times can be. */
  async function askTimeCorrection(dose: Dose) {
    const times = listIntakeTimes(dose);
    const createAnswers = (label: string, isRemoval: boolean) =>
      times.map((oldTime) => ({
        label: t.common.labelled(label, f.formatIntakeTime(oldTime, dose.date)),
        value: { oldTime, isRemoval },
      }));
    const choice =
      times.length > 1
        ? await askChoice({ title: messages.timeTaken }, [
            ...createAnswers(messages.editTime, false),
            ...createAnswers(t.common.delete, true),
          ])
        : { oldTime: times[0], isRemoval: false };
    if (!choice) return null;
    if (choice.isRemoval) return { oldTime: choice.oldTime, at: null };
    const at = await askTime(dose.date, choice.oldTime);
    return at && { oldTime: choice.oldTime, at };
  }

  async function askIfJustTaken(date: Day, dose: Dose | undefined, taken: Quantity) {
    const today = store.now().day;
    if (!mayBeJustTaken(date, dose, taken, today))
      return date >= today && dose?.outcome !== 'taken';
    return askChoice({ title: t.takenAmount.timeQuestion }, [
      { label: messages.justNow, value: true },
      { label: t.takenAmount.earlier, value: false },
    ]);
  }

  return { askTime, askTimeCorrection, askIfJustTaken };
}
