import type { Dose, Intake } from '../model';
import { isDue, listIntakeTimes } from '../plan/dose';
import { addDays } from '../time/day';
import { getEpochMs, getInstantDay, getInstantTime, type Instant } from '../time/instant';
import {
  type ClockContext,
  findEarlierDueTime,
  isBeforeMorningOf,
  isYesterdayPassedOver,
} from '../time/zoneChange';
import { ValidationError } from '../validation';
import { RECENT_DOSE_MS } from './confirming';

export type IntakeQuestion =
  /** The notification that was answered did not show the present amount. */
  | { kind: 'amount' }
  /** Yesterday's dose is unconfirmed, and may be the one that was taken. */
  | { kind: 'whichDay'; yesterdaysDose: Dose }
  /** `other` was answered with no time, and may be the dose that the patient has in mind. */
  | { kind: 'untimedDay'; other: Intake }
  /** The dose was due before the clock moved back. With 'futureDay', its date has not come here. */
  | { kind: 'alreadyDue' | 'futureDay'; dueAt: Instant }
  /** Another day's dose was recorded at `otherTime`, so this one may be a second or the same. */
  | { kind: 'recentDose' | 'futureDose' | 'nearbyDose' | 'nightDose'; otherTime: Instant };

export type IntakeFacts = ClockContext & {
  /** The saved intakes of the same date, of yesterday and today, and those nearest in time. */
  intakes: readonly Intake[];
  /** Read only if `isDayAmbiguous`. */
  yesterdaysDose?: Dose;
  isAmountUnseen?: boolean;
};

/** True while a dose taken now could be meant as yesterday's. */
export const isDayAmbiguous = (context: ClockContext): boolean =>
  isBeforeMorningOf(context.now.day, context.now) || isYesterdayPassedOver(context);

function listDayQuestions({ date, takenAt }: Intake, facts: IntakeFacts): IntakeQuestion[] {
  const { now, yesterdaysDose } = facts;
  const dueAt = findEarlierDueTime(date, facts);
  if (date > now.day && dueAt) return [{ kind: 'futureDay', dueAt }];
  if (takenAt !== now.instant) return [];

  const questions: IntakeQuestion[] = [];
  const mayMeanYesterday = date === now.day && isDayAmbiguous(facts);
  if (mayMeanYesterday && yesterdaysDose && isDue(yesterdaysDose)) {
    questions.push({ kind: 'whichDay', yesterdaysDose });
  }
  const other = facts.intakes.find(
    (intake) =>
      intake.takenAt === null &&
      (mayMeanYesterday
        ? intake.date === addDays(now.day, -1)
        : intake.date === now.day && intake.outcome === 'taken'),
  );
  if (other) questions.push({ kind: 'untimedDay', other });
  if (date === now.day && dueAt) questions.push({ kind: 'alreadyDue', dueAt });
  return questions;
}

function findOtherDoseQuestion(
  { date, takenAt }: Intake,
  { now, intakes }: IntakeFacts,
): IntakeQuestion | undefined {
  if (takenAt === null) {
    if (date !== addDays(now.day, -1)) return undefined;
    const otherTime = intakes
      .filter((intake) => intake.date === now.day)
      .flatMap(listIntakeTimes)
      .find((at) =>
        isBeforeMorningOf(now.day, { day: getInstantDay(at), time: getInstantTime(at) }),
      );
    return otherTime && { kind: 'nightDose', otherTime };
  }

  const getDistanceMs = (time: Instant) => Math.abs(getEpochMs(time) - getEpochMs(takenAt));
  const otherTimes = intakes
    .filter((intake) => intake.date !== date)
    .flatMap(listIntakeTimes)
    .sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
  if (takenAt !== now.instant) {
    const otherTime = otherTimes.find((time) => getDistanceMs(time) < RECENT_DOSE_MS);
    return otherTime && { kind: 'nearbyDose', otherTime };
  }
  // A time still to come was recorded under a wrong clock, possibly minutes ago.
  const otherTime = otherTimes.find((time) => now.epochMs - getEpochMs(time) < RECENT_DOSE_MS);
  if (!otherTime) return undefined;
  return { kind: getEpochMs(otherTime) > now.epochMs ? 'futureDose' : 'recentDose', otherTime };
}

/** The one rule for every route: returns what to ask, in order, before `intake` is saved. */
function listIntakeQuestions(intake: Intake, facts: IntakeFacts): IntakeQuestion[] {
  const saved = facts.intakes.find(({ date }) => date === intake.date);
  const wasTaken = saved?.outcome === 'taken';
  // The added time is not the latest if it was stated, or if the clock was set back.
  const savedTimes = saved ? listIntakeTimes(saved) : [];
  const takenAt =
    listIntakeTimes(intake).findLast((time) => !savedTimes.includes(time)) ?? intake.takenAt;
  if (intake.outcome !== 'taken' || (wasTaken && saved.takenAt === takenAt)) return [];

  const questions = wasTaken ? [] : listDayQuestions(intake, facts);
  if (facts.isAmountUnseen) questions.unshift({ kind: 'amount' });
  const otherDoseQuestion = findOtherDoseQuestion({ ...intake, takenAt }, facts);
  return otherDoseQuestion ? [...questions, otherDoseQuestion] : questions;
}

/** Refuses a save until it is repeated with `answerKey` among its `answerKeys`. */
export class IntakeQuestionError extends ValidationError {
  readonly intake: Intake;
  readonly question: IntakeQuestion;
  readonly answerKey: string;

  constructor(intake: Intake, question: IntakeQuestion, answerKey: string) {
    super('questionUnanswered');
    this.intake = intake;
    this.question = question;
    this.answerKey = answerKey;
  }
}

/** An answer holds only for the date, and the other dose, that its question named. */
export function assertQuestionsAnswered(
  intake: Intake,
  facts: IntakeFacts,
  answerKeys: readonly string[],
): void {
  for (const question of listIntakeQuestions(intake, facts)) {
    const otherTime = 'otherTime' in question ? question.otherTime : '';
    const answerKey = `${intake.date} ${question.kind} ${otherTime}`;
    if (!answerKeys.includes(answerKey)) throw new IntakeQuestionError(intake, question, answerKey);
  }
}
