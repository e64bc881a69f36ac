import { mayBeEarlyResult, replacesLaterAppointment } from '../../diary/inr/appointment';
import { type Day, MIN_DAY } from '../../diary/time/day';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppState, useToday } from '../state/store';

/** The questions about the open appointment that a new reading raises. Each resolves to null if cancelled. */
export function useAppointmentQuestions() {
  const { t, f } = useLocalization();
  const messages = t.appointment;
  const { askChoice } = useDialogs();
  const today = useToday();
  const { appointment, lastReadings } = useAppState((state) => state.overview);

  async function askIfEarlyResult(readingDate: Day) {
    const lastReadingDate = lastReadings[0]?.date ?? MIN_DAY;
    if (!appointment || !mayBeEarlyResult(readingDate, lastReadingDate, appointment)) return false;
    return askChoice({ title: messages.wasThatCheck(f.formatDay(appointment.date, 'long')) }, [
      { label: messages.yesThatCheck, value: true },
      { label: messages.noOtherCheck, value: false },
    ]);
  }

  /** Resolves to true if `nextCheck` is to be saved. */
  async function askToReplace(readingDate: Day, nextCheck: Day | null) {
    if (!appointment || !nextCheck) return true;
    if (!replacesLaterAppointment(readingDate, nextCheck, appointment, today)) return true;
    return askChoice({ title: messages.whichDate }, [
      { label: messages.keepDate(f.formatDay(appointment.date, 'short')), value: false },
      { label: messages.changeDate(f.formatDay(nextCheck, 'short')), value: true },
    ]);
  }

  return { askIfEarlyResult, askToReplace };
}
