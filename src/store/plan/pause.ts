import { selectAllPauses, selectDayRecords, selectDayRecordsFrom } from '../../db/dayQueries';
import { applyChange } from '../../diary/change';
import type { Change } from '../../diary/model';
import {
  editPause,
  listUpcomingPauses,
  type PauseEdit,
  type PauseEntry,
  removePause,
} from '../../diary/plan/pause';
import { createDayResolver } from '../../diary/plan/resolveDay';
import { WEEK } from '../../diary/plan/schedule';
import { addDays, listDays, type Span } from '../../diary/time/day';
import type { ActionContext, AppStore } from '../state';

/** Returns each day of `span` as it is now, and as it would be after `change`. */
async function compareDays({ db }: ActionContext, span: Span, change: Change) {
  const records = await selectDayRecords(db, span);
  const resolveOld = createDayResolver(records);
  const resolveNext = createDayResolver(applyChange(records, change));
  return listDays(span).map((day) => ({ day, old: resolveOld(day), next: resolveNext(day) }));
}

const buildPauseChange = async (context: ActionContext, edit: PauseEdit) =>
  editPause(edit, await selectAllPauses(context.db), context);

/** Compares the days of the pause, and the week that follows. */
export const previewPause = (store: AppStore, edit: Omit<PauseEdit, 'reason'>) =>
  store.read(async (context) => {
    const change = await buildPauseChange(context, { ...edit, reason: null });
    const days = await compareDays(
      context,
      { from: edit.from, to: addDays(edit.to, WEEK) },
      change,
    );
    return { days: days.slice(0, -WEEK), daysAfter: days.slice(-WEEK) };
  });

export const savePause = (store: AppStore, edit: PauseEdit) =>
  store.write((context) => buildPauseChange(context, edit));

export const readUpcomingPauses = (store: AppStore) =>
  store.read(async ({ db, now }) =>
    listUpcomingPauses(await selectDayRecordsFrom(db, now.day), now.day),
  );

const buildRemovalChange = async ({ db }: ActionContext, entry: PauseEntry) =>
  removePause(entry, await selectDayRecords(db, entry));

export const previewPauseRemoval = (store: AppStore, entry: PauseEntry) =>
  store.read(async (context) =>
    compareDays(context, entry, await buildRemovalChange(context, entry)),
  );

export const deletePause = (store: AppStore, entry: PauseEntry) =>
  store.write((context) => buildRemovalChange(context, entry));
