import { selectPlanRecords } from '../../db/dayQueries';
import * as query from '../../db/queries';
import type { Db } from '../../db/schema';
import { selectSupplyRecords } from '../../db/supplyQueries';
import type { Diary, Intake, Profile } from '../../diary/model';
import { MAX_DAY, MIN_DAY } from '../../diary/time/day';
import type { ActionContext, AppStore } from '../state';

const INTAKE_PAGE_SIZE = 1000;

type RunQuery = <Result>(select: (db: Db) => Promise<Result>) => Promise<Result>;

/** Every query goes through `runQuery`, which may yield to other work between them. */
async function readDiaryInPages(profile: Profile, runQuery: RunQuery): Promise<Diary> {
  const intakes: Intake[] = [];
  let page;
  do {
    const afterDate = intakes.at(-1)?.date ?? MIN_DAY;
    page = await runQuery((db) => query.selectIntakePage(db, afterDate, INTAKE_PAGE_SIZE));
    intakes.push(...page);
  } while (page.length === INTAKE_PAGE_SIZE);
  return {
    profile,
    intakes,
    ...(await runQuery((db) => selectPlanRecords(db, { from: MIN_DAY, to: MAX_DAY }))),
    notes: await runQuery(query.selectAllNotes),
    readings: await runQuery(query.selectAllReadings),
    appointments: await runQuery(query.selectAllAppointments),
    ...(await runQuery(selectSupplyRecords)),
    presets: await runQuery(query.selectReportPresets),
  };
}

export const readDiary = ({ db, profile }: ActionContext): Promise<Diary> =>
  readDiaryInPages(profile, (select) => select(db));

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Lets taps run between its queries. `diary` is consistent only while `isCurrent()` is true. */
export async function readDiaryWhileIdle(store: AppStore, profile: Profile) {
  const { revision } = store.state.getState();
  const diary = await readDiaryInPages(profile, async (select) => {
    await yieldToEventLoop();
    return store.read(({ db }) => select(db));
  });
  const isCurrent = () => {
    const state = store.state.getState();
    return state.revision === revision && state.profile === profile;
  };
  return { diary, isCurrent };
}
