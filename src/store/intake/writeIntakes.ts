import { selectDoseByDate, selectNearbyIntakes } from '../../db/dayQueries';
import { assertQuestionsAnswered, isDayAmbiguous } from '../../diary/intake/intakeQuestions';
import type { Change } from '../../diary/model';
import { addDays } from '../../diary/time/day';
import type { Now } from '../../diary/time/instant';
import type { ActionContext, AppStore } from '../state';

export type IntakeAnswers = {
  /** The `answerKey` of each `IntakeQuestionError` that the patient has answered. */
  answerKeys?: readonly string[];
  isAmountUnseen?: boolean;
  /** The time of a tap that waited for the app lock. The rules then take it as the present. */
  tappedAt?: Now;
};

/**
 * `store.write` for a change that may confirm a dose. Rejects with an `IntakeQuestionError` for the
 * first question that `answerKeys` leaves open, so no route can save without asking.
 */
export const writeIntakes = (
  store: AppStore,
  { answerKeys = [], isAmountUnseen, tappedAt }: IntakeAnswers,
  decide: (context: ActionContext) => Promise<Change>,
) =>
  store.write(async (writeContext) => {
    const context = tappedAt ? { ...writeContext, now: tappedAt } : writeContext;
    const { db, now } = context;
    const change = await decide(context);
    const yesterday = addDays(now.day, -1);
    for (const intake of change.intakes ?? []) {
      // Marking many days together must not cost a query for each.
      if (intake.takenAt === null && intake.date < yesterday) continue;
      const intakes = (await selectNearbyIntakes(db, intake, now.day)).filter(
        ({ date }) => date === intake.date || !change.removedIntakes?.includes(date),
      );
      const yesterdaysDose = isDayAmbiguous(context)
        ? await selectDoseByDate(db, yesterday)
        : undefined;
      const facts = { ...context, intakes, yesterdaysDose, isAmountUnseen };
      assertQuestionsAnswered(intake, facts, answerKeys);
    }
    return change;
  });
