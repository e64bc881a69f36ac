import { IntakeQuestionError } from '../../src/diary/intake/intakeQuestions';
import { confirmDose } from '../../src/store/intake/intakes';

/** Calls `save(answers)` until it has no question left. Returns the kinds of those it asked. */
export async function answerQuestions(save, answerKeys = []) {
  try {
    await save({ answerKeys });
    return [];
  } catch (error) {
    if (!(error instanceof IntakeQuestionError)) throw error;
    const laterKinds = await answerQuestions(save, [...answerKeys, error.answerKey]);
    return [error.question.kind, ...laterKinds];
  }
}

/** Confirms the dose of `day` and says yes to every question. Returns their kinds. */
export const confirmWithAnswers = (app, day, at) =>
  answerQuestions((answers) => confirmDose(app.store, day, at, answers));
