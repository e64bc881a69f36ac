import { selectDayRecordsFrom } from '../../db/dayQueries';
import { buildPlanOutlook } from '../../diary/plan/outlook';
import type { ActionContext, AppStore } from '../state';

export const queryPlanOutlook = async ({ db, now }: ActionContext) =>
  buildPlanOutlook(await selectDayRecordsFrom(db, now.day), now.day);

export const readPlanOutlook = (store: AppStore) => store.read(queryPlanOutlook);
