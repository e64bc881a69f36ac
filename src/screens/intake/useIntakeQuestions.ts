import { IntakeQuestionError } from '../../diary/intake/intakeQuestions';
import type { StatedTime } from '../../diary/intake/intakeTimes';
import type { Intake } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import { getEpochMs, getInstantTime, type Instant } from '../../diary/time/instant';
import type { IntakeAnswers } from '../../store/intake/writeIntakes';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppStore } from '../state/store';
import { useAskIntakeTime } from './useAskIntakeTime';
import { useDayAmountFormats } from './useDayAmountFormats';

/** An answer may change `date` or `at`. */
type IntakeRequest = IntakeAnswers & { date: Day; at?: StatedTime };

/** The fields that an answer changes, or null if the dialog was cancelled. */
type Answer = Partial<IntakeRequest> | null;

/**
 * The returned function calls `save`, asks each question that it rejects with, and calls it again
 * with the answer. It returns false if the patient cancels.
 */
export function useIntakeQuestions() {
  const store = useAppStore();
  const { t, f } = useLocalization();
  const messages = t.confirming;
  const { askChoice } = useDialogs();
  const { askTime } = useAskIntakeTime();
  const { formatDayAmount, formatWhichDayReason } = useDayAmountFormats();

  const formatElapsed = (at: Instant) => f.formatElapsedTime(store.now().epochMs - getEpochMs(at));
  const formatIntake = (intake: Intake) =>
    formatDayAmount(intake.date, { ...intake, source: 'intake', note: null });

  const askIfTaken = (intake: Intake, lines: string[]) =>
    askChoice(
      {
        title: t.intake.didYouTake(f.formatDay(intake.date, 'long')),
        message: [...lines, formatIntake(intake)].join('\n'),
      },
      [{ label: messages.pastYes, value: {} }],
    );

  const askIfTakenToo = (title: string, lines: string[]) =>
    askChoice({ title, message: lines.join('\n') }, [{ label: messages.recordAnyway, value: {} }]);

  async function askWhenTaken(date: Day, dueAt: Instant): Promise<Answer> {
    const ago = formatElapsed(dueAt);
    const answer = await askChoice(
      { title: t.intake.alreadyDue(ago), message: messages.lateQuestion },
      [
        { label: t.intake.whenDue(ago), value: 'whenDue' },
        { label: messages.justNow, value: 'now' },
        { label: messages.anotherTime, value: 'other' },
      ],
    );
    if (answer === 'now') return {};
    const at = answer && (answer === 'whenDue' ? dueAt : await askTime(date));
    return at && { at };
  }

  function askQuestion({ intake, question }: IntakeQuestionError): Promise<Answer> {
    const day = f.formatDay(intake.date, 'long');
    switch (question.kind) {
      case 'amount':
        return askIfTaken(intake, [t.intake.amountUnseen]);
      case 'whichDay': {
        const { date } = question.yesterdaysDose;
        return askChoice<Answer>(
          { title: messages.whichDayTitle, message: formatWhichDayReason() },
          [
            { label: formatDayAmount(date, question.yesterdaysDose), value: { date } },
            { label: formatIntake(intake), value: {} },
          ],
        );
      }
      case 'untimedDay':
        return askIfTaken(intake, [
          `${formatIntake(question.other)} (${t.states[question.other.outcome]})`,
        ]);
      case 'futureDay':
        return askIfTaken(intake, [t.intake.dayNotBegun]);
      case 'alreadyDue':
        return askWhenTaken(intake.date, question.dueAt);
      case 'futureDose':
        return askIfTakenToo(t.intake.futureRecord(f.formatInstant(question.otherTime, 'full')), [
          t.intake.futureDose,
          t.intake.recordToo(day),
        ]);
      default: {
        const { kind, otherTime } = question;
        return askIfTakenToo(
          messages.recordedAt(f.formatTime(getInstantTime(otherTime))),
          kind === 'recentDose'
            ? [
                `${f.formatInstant(otherTime, 'long')} (${formatElapsed(otherTime)})`,
                messages.recentMessage(day),
              ]
            : [f.formatInstant(otherTime, 'long'), t.intake[kind], t.intake.recordToo(day)],
        );
      }
    }
  }

  return async function saveWithQuestions(
    request: IntakeRequest,
    save: (request: IntakeRequest) => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await save(request);
      return true;
    } catch (error) {
      if (!(error instanceof IntakeQuestionError)) throw error;
      const answer = await askQuestion(error);
      const answerKeys = [...(request.answerKeys ?? []), error.answerKey];
      return answer !== null && saveWithQuestions({ ...request, ...answer, answerKeys }, save);
    }
  };
}
