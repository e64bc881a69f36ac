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

/** Rejected input, of which nothing was saved. `t.validationErrors[reason]` is its message. */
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

/** Returns `parsed`, or throws a `ValidationError` if it is a `ValidationReason`. */
export function unwrapParsed<Value extends number | object | null>(
  parsed: Value | ValidationReason,
): Value {
  if (typeof parsed === 'string') throw new ValidationError(parsed);
  return parsed;
}
