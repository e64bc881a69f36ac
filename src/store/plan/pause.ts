import {
  selectAllPauses,
  selectDayRecords,
  selectPlanRecords,
  selectSkipOverrides,
} from '../../db/dayQueries';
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
import { addDays, type Day, earlier, later, type Span } from '../../diary/time/day';
import { findCoveringPeriod, hasOverlap, toPeriod, toSpan } from '../../diary/time/period';
import type { ActionContext, AppStore } from '../state';

export const readPauses = (store: AppStore) =>
  store.read(async ({ db }) =>
    listPauses({ pauses: await selectAllPauses(db), overrides: await selectSkipOverrides(db) }),
  );

export const readPauseByDate = (store: AppStore, day: Day) =>
  store.read(async ({ db }) => {
    const { pauses } = await selectPlanRecords(db, { from: day, to: day });
    const pause = findCoveringPeriod(pauses, day);
    return pause && toPauseEntry(pause);
  });

export async function queryEndedPauses({ db, now }: ActionContext, span: Span) {
  const pauses = await selectAllPauses(db);
  return pauses.filter((pause) => pause.endDate < now.day && hasOverlap(pause, toPeriod(span)));
}

async function queryPauseReview({ db }: ActionContext, pauseChange: PauseChange) {
  const spans = [pauseChange.oldSpan, pauseChange.nextSpan].filter((span) => span !== null);
  const records = await selectDayRecords(db, {
    from: spans.map(({ from }) => from).reduce(earlier),
    // Another pause may follow at once, and the review looks beyond it.
    to: addDays(spans.map(({ to }) => to).reduce(later), MAX_PAUSE_DAYS + 1),
  });
  return reviewPauseChange(pauseChange, records);
}

export type PausePreview = PauseReview | { overlappingPause: PauseEntry };

export const previewPause = (
  store: AppStore,
  edit: Omit<PauseEdit, 'reason'>,
): Promise<PausePreview> =>
  store.read(async (context) => {
    const pauses = await selectAllPauses(context.db);
    const overlappingPause = findOverlappingPause(edit, pauses);
    if (overlappingPause) return { overlappingPause: toPauseEntry(overlappingPause) };
    const original = pauses.find(({ id }) => id === edit.id);
    return queryPauseReview(context, {
      change: editPause({ ...edit, reason: null }, pauses, context),
      oldSpan: original ? toSpan(original) : null,
      nextSpan: edit,
    });
  });

export const savePause = (store: AppStore, edit: PauseEdit) =>
  store.write(async (context) => editPause(edit, await selectAllPauses(context.db), context));

const buildRemovalChange = async ({ db }: ActionContext, entry: PauseEntry) =>
  removePause(entry, await selectDayRecords(db, entry));

export const previewPauseRemoval = (store: AppStore, entry: PauseEntry) =>
  store.read(async (context) =>
    queryPauseReview(context, {
      change: await buildRemovalChange(context, entry),
      oldSpan: entry,
      nextSpan: null,
    }),
  );

export const deletePause = (store: AppStore, entry: PauseEntry) =>
  store.write((context) => buildRemovalChange(context, entry));
