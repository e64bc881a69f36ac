import { type Day, diaryYears, isWithin } from './day';

export type RefusalReason =
  | 'amountUnreadable'
  | 'amountAmbiguous'
  | 'amountInexact'
  | 'amountOverLimit'
  | 'amountMissing'
  | 'strengthInvalid'
  | 'limitInvalid'
  | 'drugMissing'
  | 'medicineChanged'
  | 'inrUnreadable'
  | 'inrTooPrecise'
  | 'inrTooLow'
  | 'inrTooHigh'
  | 'rangeInverted'
  | 'dayOutOfReach'
  | 'futureDay'
  | 'futureTime'
  | 'timeBeforeDose'
  | 'noDose'
  | 'skipNotConfirmable'
  | 'takenCannotBeSkip'
  | 'dayAlreadyTaken'
  | 'cycleLength'
  | 'cycleIncomplete'
  | 'endBeforeStart'
  | 'planNotApplied'
  | 'noPlan'
  | 'noReading'
  | 'checkInPast'
  | 'checkNotAfterReading'
  | 'emptyPeriod'
  | 'undoExpired'
  | 'notSetUp';

/** A rule's "no". The reason is worded by the catalogue, and nothing was saved. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(reason);
    this.reason = reason;
  }
}

export function refuseUnless(condition: unknown, reason: RefusalReason): asserts condition {
  if (!condition) throw new Refusal(reason);
}

export function refuseProblem(problem: RefusalReason | null): void {
  if (problem) throw new Refusal(problem);
}

export function refuseFarDay(day: Day, today: Day): void {
  refuseUnless(isWithin(day, diaryYears(today)), 'dayOutOfReach');
}

/** What a parser read, or its problem as a refusal. */
export function accepted<Value extends number | object | null>(read: Value | RefusalReason): Value {
  if (typeof read === 'string') throw new Refusal(read);
  return read;
}
