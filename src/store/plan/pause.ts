import {
  selectAllPauses,
  selectDayRecords,
  selectPauses,
  selectSkipOverrides,
} from '../../db/dayQueries';
import { setDoseOutcomes } from '../../diary/intake/confirming';
import {
  editPause,
  findOverlappingPause,
  listPauses,
  MAX_PAUSE_DAYS,
  type PauseEdit,
  type PauseEntry,
  removePause,
  toPauseEntry,
} from '../../diary/plan/pause';
import {
  type PauseChange,
  type PauseReview,
  reviewPauseChange,
} from '../../diary/plan/pauseReview';
import { addDays, type Day, getEarlierDay, getLaterDay, type Span } from '../../diary/time/day';
import { findCoveringPeriod, hasOverlap, toPeriod, toSpan } from '../../diary/time/period';
import { type IntakeAnswers, writeIntakes } from '../intake/writeIntakes';
import type { ActionContext, AppStore } from '../state';

export const readPauses = (store: AppStore) =>
  store.read(async ({ db }) =>
    listPauses({ pauses: await selectAllPauses(db), overrides: await selectSkipOverrides(db) }),
  );

export const readPauseByDate = (store: AppStore, day: Day) =>
  store.read(async ({ db }) => {
    const pauses = await selectPauses(db, { from: day, to: day });
    const pause = findCoveringPeriod(pauses, day);
    return pause && toPauseEntry(pause);
  });

export async function queryEndedPauses({ db, now }: ActionContext, span: Span) {
  const pauses = await selectAllPauses(db);
  return pauses.filter((pause) => pause.endDate < now.day && hasOverlap(pause, toPeriod(span)));
}

async function queryPauseReview({ db, now }: ActionContext, pauseChange: PauseChange) {
  const spans = [pauseChange.oldSpan, pauseChange.nextSpan].filter((span) => span !== null);
  const records = await selectDayRecords(db, {
    from: spans.map(({ from }) => from).reduce(getEarlierDay),
    // Another pause may follow at once, and the review looks beyond it.
    to: addDays(spans.map(({ to }) => to).reduce(getLaterDay), MAX_PAUSE_DAYS + 1),
  });
  return reviewPauseChange(pauseChange, records, now.day);
}

async function buildEditChange(context: ActionContext, edit: PauseEdit): Promise<PauseChange> {
  const pauses = await selectAllPauses(context.db);
  const original = pauses.find(({ id }) => id === edit.id);
  return {
    change: editPause(edit, pauses, context),
    oldSpan: original ? toSpan(original) : null,
    nextSpan: edit,
  };
}

async function buildRemovalChange({ db }: ActionContext, entry: PauseEntry): Promise<PauseChange> {
  const change = removePause(entry, await selectDayRecords(db, entry));
  return { change, oldSpan: entry, nextSpan: null };
}

export type PausePreview = PauseReview | { overlappingPause: PauseEntry };

export const previewPause = (
  store: AppStore,
  edit: Omit<PauseEdit, 'reason'>,
): Promise<PausePreview> =>
  store.read(async (context) => {
    const overlappingPause = findOverlappingPause(edit, await selectAllPauses(context.db));
    if (overlappingPause) return { overlappingPause: toPauseEntry(overlappingPause) };
    return queryPauseReview(context, await buildEditChange(context, { ...edit, reason: null }));
  });

export const previewPauseRemoval = (store: AppStore, entry: PauseEntry) =>
  store.read(async (context) =>
    queryPauseReview(context, await buildRemovalChange(context, entry)),
  );

/** `pastTaken` marks the review's `pastDoses` as taken. */
type PauseAnswers = IntakeAnswers & { pastTaken?: boolean };

const writePauseChange = (
  store: AppStore,
  answers: PauseAnswers,
  buildChange: (context: ActionContext) => Promise<PauseChange>,
) =>
  writeIntakes(store, answers, async (context) => {
    const pauseChange = await buildChange(context);
    if (!answers.pastTaken) return pauseChange.change;
    const { pastDoses } = await queryPauseReview(context, pauseChange);
    return { ...pauseChange.change, ...setDoseOutcomes(pastDoses, 'taken', context.now) };
  });

export const savePause = (store: AppStore, edit: PauseEdit, answers: PauseAnswers = {}) =>
  writePauseChange(store, answers, (context) => buildEditChange(context, edit));

export const deletePause = (store: AppStore, entry: PauseEntry, answers: PauseAnswers = {}) =>
  writePauseChange(store, answers, (context) => buildRemovalChange(context, entry));
