import { NO_PATIENT_DETAILS, REPORT_SECTIONS } from '../../src/diary/model';
import { renderReport } from '../../src/report/renderReport';
import { readReportData } from '../../src/store/report';

export async function createReport(app, options = {}) {
  const defaults = {
    periodDays: 30,
    periodEnd: null,
    sections: REPORT_SECTIONS,
    ...NO_PATIENT_DETAILS,
  };
  return renderReport(
    await readReportData(app.store, { ...defaults, ...options }),
    app.state.localization,
  );
}

/** Returns the body's text with single spaces, and " | " after each table cell. */
export const extractText = (html) =>
  html
    .slice(html.indexOf('<body'))
    .replace(/<\/t[dh]>/g, ' | ')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
