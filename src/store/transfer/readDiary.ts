import { yieldToEventLoop } from '../../batches';
import { type RunQuery, selectIntakesInPages, selectPlanRecords } from '../../db/dayQueries';
import * as query from '../../db/queries';
import { selectSupplyRecords } from '../../db/supplyQueries';
import type { Diary, Profile } from '../../diary/model';
import { MAX_DAY, MIN_DAY } from '../../diary/time/day';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import type { ActionContext, AppStore } from '../state';

const ALL_DAYS = { from: MIN_DAY, to: MAX_DAY };

/** Every query goes through `runQuery`, which may yield to other work between them. */
async function readDiaryInPages(profile: Profile, runQuery: RunQuery): Promise<Diary> {
  return {
    profile,
    intakes: await selectIntakesInPages(runQuery, ALL_DAYS),
    ...(await runQuery((db) => selectPlanRecords(db, ALL_DAYS))),
    notes: await runQuery(query.selectAllNotes),
    readings: await runQuery(query.selectAllReadings),
    appointments: await runQuery(query.selectAllAppointments),
    ...(await runQuery(selectSupplyRecords)),
    presets: await runQuery(query.selectReportPresets),
  };
}

export const readDiary = ({ db, profile }: ActionContext): Promise<Diary> =>
  readDiaryInPages(profile, (select) => select(db));

/** Holds the store's queue for one query at a time. `text` is valid only while `isCurrent()` is true. */
export async function serializeDiaryWhileIdle(store: AppStore, profile: Profile) {
  const { revision } = store.state.getState();
  const diary = await readDiaryInPages(profile, async (select) => {
    await yieldToEventLoop();
    return store.read(({ db }) => select(db));
  });
  const isCurrent = () => {
    const state = store.state.getState();
    return state.revision === revision && state.profile === profile;
  };
  return { text: await serializeBackup(diary, store.now()), isCurrent };
}
