import { selectDoses, selectFirstDay } from '../db/dayQueries';
import { selectNotes } from '../db/noteQueries';
import * as query from '../db/queries';
import { NO_PATIENT_DETAILS, REPORT_SECTIONS } from '../diary/model';
import { mergeRepeatedNotes } from '../diary/notes/note';
import { DAYS_PER_WEEK } from '../diary/plan/schedule';
import { addDays, getEarlierDay } from '../diary/time/day';
import {
  ALL_TIME_DAYS,
  findNewerReadingDate,
  getReportSpan,
  refreshReportPeriod,
  type ReportData,
  type ReportOptions,
} from '../diary/trends/reportData';
import { assertValid } from '../diary/validation';
import { querySinceInr } from './inr/sinceInr';
import { queryPlanOutlook } from './plan/outlook';
import { queryEndedPauses } from './plan/pause';
import type { AppStore } from './state';
import { queryTrends } from './trends';

const DEFAULT_PERIOD_DAYS = 90;

/** Returns the last options used, or the defaults. */
export const readReportOptions = (store: AppStore): Promise<ReportOptions> =>
  store.read(async ({ db, now, profile }) => {
    const preset = (await query.selectReportPresets(db)).at(-1);
    if (preset) return { ...preset, ...refreshReportPeriod(preset, now.day) };
    return {
      ...NO_PATIENT_DETAILS,
      headerName: profile.patientName,
      treatmentReason: profile.treatmentReason,
      periodDays: DEFAULT_PERIOD_DAYS,
      periodEnd: null,
      sections: [...REPORT_SECTIONS],
    };
  });

export const saveReportOptions = (store: AppStore, options: ReportOptions) =>
  store.write(async ({ db, newId }) => {
    const preset = (await query.selectReportPresets(db)).at(-1);
    return { presets: [{ ...options, id: preset?.id ?? newId() }] };
  });

export const readReportData = (store: AppStore, options: ReportOptions): Promise<ReportData> =>
  store.read(async (context) => {
    const { db, now, profile } = context;
    const { overview, localization } = store.state.getState();
    assertValid(options.periodDays > 0, 'endBeforeStart');
    const span = getReportSpan(options, now.day);
    if (options.periodDays === ALL_TIME_DAYS) span.from = (await selectFirstDay(db)) ?? span.to;

    const trends = await queryTrends(context, span, localization.f.firstWeekday);
    const doses = await selectDoses(db, { from: addDays(span.from, -DAYS_PER_WEEK), to: span.to });
    assertValid(
      trends.readings.length > 0 ||
        trends.noteSpans.length > 0 ||
        doses.some(({ date }) => date >= span.from),
      'emptyPeriod',
    );
    const newerReadingDate = findNewerReadingDate(overview.lastReadings, span);
    return {
      sections: options.sections,
      patient: options,
      notes: mergeRepeatedNotes(await selectNotes(db, span)),
      sinceInr: newerReadingDate
        ? null
        : await querySinceInr(context, getEarlierDay(span.to, now.day)),
      newerReadingDate,
      profile,
      today: now.day,
      trends,
      doses,
      outlook: await queryPlanOutlook(context),
      endedPauses: await queryEndedPauses(context, span),
      check: overview.appointment,
    };
  });
