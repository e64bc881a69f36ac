import { html } from 'hono/html';

import type { Printable } from '../device';
import type { ReportSection } from '../diary/model';
import type { ReportData } from '../diary/trends/reportData';
import type { Localization } from '../i18n/localization';
import { CHART_CSS, createChartSection } from './chartSection';
import { createPrintable, getContentWidth, selectPaper } from './document';
import { createDoseTable } from './doseTable';
import { paginateSections } from './paginate';
import { createPauseTable } from './pauseTable';
import { createPlanSummaries } from './planTables';
import { createNoteTable, createReadingTable } from './readingTables';
import { measureParagraph, type Section, SECTION_CSS } from './sections';
import { createReadingSummaries, createTreatmentSummary } from './summaryTables';

// All lengths are in points.
const NAME_FONT = { size: 14, lineHeight: 18 };
const HEADER_GAP = 9;
const FOOTER_GAP = 6;

/** Absorbs the rounding differences between print engines. */
const SPARE_HEIGHT = 15;

function createSections(data: ReportData, localization: Localization, width: number): Section[] {
  const optionalSections: [
    ReportSection,
    (data: ReportData, localization: Localization, width: number) => Section | Section[],
  ][] = [
    ['readings', createReadingSummaries],
    ['doses', createPlanSummaries],
    ['chart', createChartSection],
    ['comments', createNoteTable],
    ['doses', createPauseTable],
    ['readings', createReadingTable],
    ['doses', createDoseTable],
  ];
  return [
    createTreatmentSummary(data, localization, width),
    ...optionalSections.flatMap(([name, createSection]) =>
      data.sections.includes(name) ? createSection(data, localization, width) : [],
    ),
  ];
}

export function renderReport(data: ReportData, localization: Localization): Printable {
  const { t, f } = localization;
  const { span } = data.trends;
  const paper = selectPaper(localization);
  const width = getContentWidth(paper);
  const pageHeight = paper.height - 2 * paper.margin - SPARE_HEIGHT;

  const heading = data.headerName
    ? t.common.labelled(t.report.title, data.headerName)
    : t.report.title;
  const period = t.common.labelled(t.common.period, f.span(span));
  const footer = `${t.report.source} ${t.common.disclaimer} ${t.report.printedOn(f.day(data.today, 'date'))}`;
  const headerHeight =
    measureParagraph(heading, width, NAME_FONT) + measureParagraph(period, width) + HEADER_GAP;
  const footerHeight = measureParagraph(footer, width) + FOOTER_GAP;
  const pages = paginateSections(
    createSections(data, localization, width),
    pageHeight - headerHeight - footerHeight,
  );

  const css = `${SECTION_CSS}${CHART_CSS}
    section + section { break-before: page }
    h1 { font-size: ${NAME_FONT.size}pt; line-height: ${NAME_FONT.lineHeight}pt }
    header { min-height: ${headerHeight}pt }
    header p { display: flex; justify-content: space-between }
    .content { min-height: ${pageHeight - headerHeight - footerHeight}pt }
    footer { padding-top: ${FOOTER_GAP}pt }`;
  const body = pages.map(
    (content, index) =>
      html`<section>
        <header>
          <h1>${heading}</h1>
          <p><span>${period}</span> <span>${t.report.page(index + 1, pages.length)}</span></p>
        </header>
        <div class="content">${content}</div>
        <footer>${footer}</footer>
      </section>`,
  );
  const name = `${t.report.fileName}_${span.from}_${span.to}`;
  return createPrintable({ name, title: t.report.title, css, body }, localization);
}
