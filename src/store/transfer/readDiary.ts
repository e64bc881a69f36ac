import * as query from '../../db/queries';
import type { Db } from '../../db/schema';
import type { Diary, Dose, Profile } from '../../diary/model';
import type { ActionContext } from '../state';

const DOSE_PAGE_SIZE = 1000;

type RunQuery = <Result>(select: (db: Db) => Promise<Result>) => Promise<Result>;

/** Every query goes through `runQuery`, which may yield to other work between them. */
export async function readDiaryInPages(profile: Profile, runQuery: RunQuery): Promise<Diary> {
  // Schedules are read first, so that `generatedThrough` is never ahead of the doses read.
  const schedules = await runQuery(query.selectAllSchedules);
  const doses: Dose[] = [];
  let page;
  do {
    page = await runQuery((db) => query.selectDosePage(db, doses.at(-1)?.date, DOSE_PAGE_SIZE));
    doses.push(...page);
  } while (page.length === DOSE_PAGE_SIZE);
  return {
    profile,
    doses,
    schedules,
    readings: await runQuery(query.selectAllReadings),
    appointments: await runQuery(query.selectAllAppointments),
    presets: await runQuery(query.selectReportPresets),
  };
}

export const readDiary = ({ db, profile }: ActionContext): Promise<Diary> =>
  readDiaryInPages(profile, (select) => select(db));
