import { html } from 'hono/html';

import { type OnProgress, yieldIfDue } from '../batches';
import type { Printable } from '../device';
import type { ReportSection } from '../diary/model';
import type { ReportData } from '../diary/trends/reportData';
import type { Localization } from '../i18n/localization';
import { CHART_CSS, createChartSection } from './chartSection';
import { createPrintable, getContentWidth, selectPaper } from './document';
import { measureSections, paginateSections } from './paginate';
import { measureParagraph, type Section, SECTION_CSS } from './sections';
import { createDoseTable } from './tables/doseTable';
import { createNoteTable } from './tables/noteTable';
import { createPauseTable } from './tables/pauseTable';
import { createPlanSummaries } from './tables/planTables';
import { createReadingTable } from './tables/readingTables';
import { createSinceInrTables } from './tables/sinceInrTables';
import { createReadingSummaries, createTreatmentSummary } from './tables/summaryTables';

// All lengths are in points.
const NAME_FONT = { size: 14, lineHeight: 18 };
const PAGE_LABEL_WIDTH = 85;
const HEADER_GAP = 9;
const FOOTER_GAP = 6;

/** Absorbs the rounding differences between print engines. */
const SPARE_HEIGHT = 15;

type SectionFactory<Result> = (
  data: ReportData,
  localization: Localization,
  width: number,
) => Result;

async function createSections(
  data: ReportData,
  localization: Localization,
  { width, height }: { width: number; height: number },
  onProgress?: OnProgress,
): Promise<Section[]> {
  const createIfIncluded = <Result>(name: ReportSection, createSection: SectionFactory<Result>) =>
    data.sections.includes(name) ? createSection(data, localization, width) : [];
  const treatment = createTreatmentSummary(data, localization, width);
  const sinceInr = createSinceInrTables(data, localization, width);
  const results = [createIfIncluded('readings', createReadingSummaries)].flat();
  const plans = [createIfIncluded('doses', createPlanSummaries)].flat();
  // A long list of notes continues on page 2, and must not take the latest results with it.
  const latestResults = results.slice(0, 1);
  const summaries =
    measureSections([treatment, ...sinceInr, ...latestResults]) <= height
      ? [treatment, ...sinceInr, ...results, ...plans]
      : [treatment, ...latestResults, ...sinceInr, ...results.slice(1), ...plans];
  const freeHeight = height - measureSections(summaries);
  const chart = [
    createIfIncluded('chart', () => createChartSection(data, localization, width, freeHeight)),
  ].flat();
  const lists = [
    await createIfIncluded('comments', createNoteTable),
    createIfIncluded('doses', createPauseTable),
    await createIfIncluded('readings', createReadingTable),
  ].flat();
  // If the chart does not fit on page 1, the lists use the rest of that page.
  const chartAndLists =
    measureSections(chart) <= freeHeight ? [...chart, ...lists] : [...lists, ...chart];
  const doseTable = await createIfIncluded('doses', () =>
    createDoseTable(data, localization, width, onProgress),
  );
  return [summaries, chartAndLists, doseTable].flat();
}

function formatSubheading({ patient, trends }: ReportData, { t, f }: Localization): string {
  const messages = t.reportDetails;
  return [
    patient.birthDate &&
      t.common.labelled(messages.birthDate, f.formatDay(patient.birthDate, 'date')),
    patient.patientNumber && t.common.labelled(messages.patientNumber, patient.patientNumber),
    t.common.labelled(t.common.period, f.formatSpan(trends.span)),
  ]
    .filter(Boolean)
    .join(' · ');
}

export async function renderReport(
  data: ReportData,
  localization: Localization,
  onProgress?: OnProgress,
): Promise<Printable> {
  const { t, f } = localization;
  const { span } = data.trends;
  const paper = selectPaper(localization);
  const width = getContentWidth(paper);
  const pageHeight = paper.height - 2 * paper.margin - SPARE_HEIGHT;

  const heading = data.patient.headerName
    ? t.common.labelled(t.report.title, data.patient.headerName)
    : t.report.title;
  const subheading = formatSubheading(data, localization);
  const warning =
    data.newerReadingDate &&
    t.reportDetails.newerReadings(f.formatDay(data.newerReadingDate, 'date'));
  const footer = `${t.report.source} ${t.common.disclaimer} ${t.report.printedOn(f.formatDay(data.today, 'date'))}`;
  const headerHeight =
    measureParagraph(heading, width, NAME_FONT) +
    measureParagraph(subheading, width - PAGE_LABEL_WIDTH) +
    (warning ? measureParagraph(warning, width) : 0) +
    HEADER_GAP;
  const footerHeight = measureParagraph(footer, width) + FOOTER_GAP;
  const contentHeight = pageHeight - headerHeight - footerHeight;
  const contentSize = { width, height: contentHeight };
  const sections = await createSections(data, localization, contentSize, onProgress);
  const pages = paginateSections(sections, contentHeight);
  await yieldIfDue();

  // A web view lays the document out for the screen before and after it prints.
  // `content-visibility` limits those passes to the first pages.
  const css = `${SECTION_CSS}${CHART_CSS}
    @media screen {
      section + section { content-visibility: auto; contain-intrinsic-height: ${pageHeight}pt }
    }
    section + section { break-before: page }
    h1 { font-size: ${NAME_FONT.size}pt; line-height: ${NAME_FONT.lineHeight}pt }
    header { min-height: ${headerHeight}pt }
    header p { display: flex; justify-content: space-between }
    .page-label { flex: 0 0 ${PAGE_LABEL_WIDTH}pt; text-align: right }
    .content { min-height: ${contentHeight}pt }
    footer { padding-top: ${FOOTER_GAP}pt }`;
  const body = pages.map(
    (content, index) =>
      html`<section>
        <header>
          <h1>${heading}</h1>
          <p>
            <span>${subheading}</span>
            <span class="page-label">${t.report.page(index + 1, pages.length)}</span>
          </p>
          ${warning && html`<p><b>${warning}</b></p>`}
        </header>
        <div class="content">${content}</div>
        <footer>${footer}</footer>
      </section>`,
  );
  const name = `${t.report.fileName}_${span.from}_${span.to}`;
  return createPrintable({ name, title: t.report.title, css, body }, localization);
}
