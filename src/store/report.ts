import * as query from '../db/queries';
import { addDays } from '../diary/day';
import { REPORT_SECTIONS } from '../diary/model';
import { listPauses } from '../diary/pause';
import { refuseUnless } from '../diary/refusal';
import {
  ALL_TIME_DAYS,
  getReportSpan,
  type ReportData,
  type ReportOptions,
} from '../diary/reportData';
import { currentPlan, listLaterPlans, WEEK } from '../diary/schedule';
import { queryPlannedDoses } from './planAhead';
import type { AppStore } from './state';
import { queryTrends } from './trends';

const DEFAULT_PERIOD_DAYS = 90;
const DOSE_SHEET_DAYS = 4 * WEEK;

/** Returns the last options used, or the defaults. */
export const readReportOptions = (store: AppStore): Promise<ReportOptions> =>
  store.read(async ({ db, profile }) => {
    const preset = (await query.selectReportPresets(db)).at(-1);
    const defaults = {
      periodDays: DEFAULT_PERIOD_DAYS,
      periodEnd: null,
      sections: [...REPORT_SECTIONS],
    };
    return preset ?? { ...defaults, headerName: profile.patientName };
  });

export const saveReportOptions = (store: AppStore, options: ReportOptions) =>
  store.write(async ({ db, newId }) => {
    const preset = (await query.selectReportPresets(db)).at(-1);
    return { presets: [{ ...options, id: preset?.id ?? newId() }] };
  });

export const readReportData = (store: AppStore, options: ReportOptions): Promise<ReportData> =>
  store.read(async (turn) => {
    const { db, now, profile } = turn;
    const { overview, wording } = store.state.getState();
    refuseUnless(options.periodDays > 0, 'endBeforeStart');
    const span = getReportSpan(options, now.day);
    if (options.periodDays === ALL_TIME_DAYS) span.from = (await query.firstDay(db)) ?? span.to;

    const trends = await queryTrends(turn, span, wording.f.firstWeekday);
    const doses = await query.dosesIn(db, { from: addDays(span.from, -WEEK), to: span.to });
    refuseUnless(
      trends.readings.length > 0 || doses.some(({ date }) => date >= span.from),
      'emptyPeriod',
    );
    return {
      sections: options.sections,
      headerName: options.headerName,
      profile,
      today: now.day,
      trends,
      doses,
      plan: currentPlan(overview.schedules, now.day),
      laterPlans: listLaterPlans(overview.schedules, now.day),
      pauses: listPauses(await query.dosesFrom(db, now.day)),
      check: overview.check,
    };
  });

export const readDoseSheetData = (store: AppStore) =>
  store.read(async (turn) => {
    const span = { from: turn.now.day, to: addDays(turn.now.day, DOSE_SHEET_DAYS - 1) };
    const { check } = store.state.getState().overview;
    return { span, doses: await queryPlannedDoses(turn, span), profile: turn.profile, check };
  });
