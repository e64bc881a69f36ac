import type { Day } from '../../diary/time/day';
import type { IntakeAnswers } from '../../store/intake/writeIntakes';
import { useToday } from '../state/store';
import { useAskIfTaken } from './useAskIfTaken';
import { useIntakeQuestions } from './useIntakeQuestions';

type Save = (answers: IntakeAnswers & { pastTaken: boolean }) => Promise<unknown>;

/**
 * For a save that gives `pastDays` a dose. The returned function asks whether those were taken, and
 * then calls `save`. It returns false if the patient cancels.
 */
export function useSaveWithPastDays() {
  const today = useToday();
  const askIfTaken = useAskIfTaken();
  const saveWithQuestions = useIntakeQuestions();
  return async (pastDays: Day[], save: Save): Promise<boolean> => {
    const pastTaken = await askIfTaken(pastDays);
    if (pastTaken === null) return false;
    return saveWithQuestions({ date: today }, ({ answerKeys }) => save({ pastTaken, answerKeys }));
  };
}
