/**
 * Every notice of Today, most important first. A `warning` bears on whether today's tablets are the
 * right ones to take, a `fact` concerns the current doses, and a `task` can wait.
 */
const NOTICE_LEVELS = {
  readFailure: 'warning',
  missingEntries: 'warning',
  futureDose: 'warning',
  reachedDose: 'warning',
  recentDose: 'warning',
  twoDays: 'warning',
  alreadyDue: 'warning',
  awaitedAnswer: 'warning',
  restoredPlan: 'warning',
  pillBoxMismatch: 'warning',
  currentPause: 'fact',
  missingCombination: 'fact',
  planEnd: 'fact',
  zoneChange: 'fact',
  reminderProblem: 'fact',
  missedYesterday: 'fact',
  lowStock: 'task',
  backupFailure: 'task',
  futureReading: 'task',
  unknownStock: 'task',
  unconfirmedDays: 'task',
  backupOverdue: 'task',
} as const;

export type NoticeKind = keyof typeof NOTICE_LEVELS;

const NOTICE_KINDS = Object.keys(NOTICE_LEVELS) as NoticeKind[];

export const isWarning = (kind: NoticeKind): boolean => NOTICE_LEVELS[kind] === 'warning';

const isTask = (kind: NoticeKind) => NOTICE_LEVELS[kind] === 'task';

/**
 * Returns the notices to show, in order, of those that are true in `conditions`. While the dose is
 * due, only the most important task is shown, and never the request for a backup.
 */
export function listTodayNotices(
  conditions: Record<NoticeKind, boolean>,
  isDoseDue: boolean,
): NoticeKind[] {
  const kinds = NOTICE_KINDS.filter((kind) => conditions[kind]);
  if (!isDoseDue) return kinds;
  const firstTask = kinds.find((kind) => isTask(kind) && kind !== 'backupOverdue');
  return kinds.filter((kind) => !isTask(kind) || kind === firstTask);
}
