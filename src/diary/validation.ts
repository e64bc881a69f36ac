import { type Day, getSupportedSpan, isWithin } from './time/day';

export type ValidationReason =
  | 'amountUnreadable'
  | 'amountAmbiguous'
  | 'amountInexact'
  | 'amountOverLimit'
  | 'amountMissing'
  | 'strengthInvalid'
  | 'strengthListInvalid'
  | 'currentStrengthMissing'
  | 'severalStrengthsNeedMg'
  | 'combinationMismatch'
  | 'tabletCountInvalid'
  | 'doseTimingUnanswered'
  | 'stockNotCounted'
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
  | 'questionUnanswered'
  | 'noDose'
  | 'skipNotConfirmable'
  | 'takenCannotBeSkip'
  | 'dayAlreadyTaken'
  | 'cycleLength'
  | 'cycleIncomplete'
  | 'endBeforeStart'
  | 'planNotApplied'
  | 'noPlan'
  | 'noteMissing'
  | 'noNote'
  | 'noReading'
  | 'checkInPast'
  | 'appointmentUnanswered'
  | 'checkNotAfterReading'
  | 'takenAmountMissing'
  | 'pauseTooLong'
  | 'pauseOverlaps'
  | 'noPause'
  | 'dayPaused'
  | 'editedDaysUnanswered'
  | 'emptyPeriod'
  | 'textTooLong'
  | 'undoExpired'
  | 'notSetUp';

/** A rule's "no". The reason is worded by the catalogue, and nothing was saved. */
export class ValidationError extends Error {
  readonly reason: ValidationReason;

  constructor(reason: ValidationReason) {
    super(reason);
    this.reason = reason;
  }
}

export function assertValid(condition: unknown, reason: ValidationReason): asserts condition {
  if (!condition) throw new ValidationError(reason);
}

export function assertNoProblem(problem: ValidationReason | null): void {
  if (problem) throw new ValidationError(problem);
}

export function assertSupportedDay(day: Day, today: Day): void {
  assertValid(isWithin(day, getSupportedSpan(today)), 'dayOutOfReach');
}

/** What a parser read, or its problem as a refusal. */
export function unwrapParsed<Value extends number | object | null>(
  read: Value | ValidationReason,
): Value {
  if (typeof read === 'string') throw new ValidationError(read);
  return read;
}
