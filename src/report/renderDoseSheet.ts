import { html } from 'hono/html';

import type { Printable } from '../device';
import type { Appointment, Dose, Note, Pause } from '../diary/model';
import { mergeRepeatedNotes, type NoteContent } from '../diary/notes/note';
import { DAYS_PER_WEEK } from '../diary/plan/schedule';
import type { TabletContext } from '../diary/supply/dayTablets';
import { indexByDate, listDays, type Span } from '../diary/time/day';
import { compareByStartDate, coversDay } from '../diary/time/period';
import { wrapText } from '../graphics/textLayout';
import type { Localization } from '../i18n/localization';
import { createPrintable, getContentWidth, selectPaper } from './document';
import { type Block, DOSE_CSS, renderDose } from './doseSheetDay';
import { paginateSections } from './paginate';
import type { Section } from './sections';

/** `notes` and `pauses` are those that cover a day of `span`. */
export type DoseSheetData = TabletContext & {
  span: Span;
  doses: Dose[];
  notes: Note[];
  pauses: Pause[];
  check: Appointment | undefined;
};

// All lengths are in points.
const FONTS = {
  name: { size: 26, lineHeight: 29 },
  heading: { size: 15, lineHeight: 18 },
  note: { size: 13, lineHeight: 16 },
  small: { size: 10, lineHeight: 12 },
};
const DATE_LINE_HEIGHT = 15;
const BORDER_WIDTH = 1.5;
const CELL_PADDING = 3;
const CELL_FRAME_HEIGHT = 2 * DATE_LINE_HEIGHT + 2 * CELL_PADDING + BORDER_WIDTH;
const MIN_WEEK_HEIGHT = 128;
const BLOCK_GAP = 4;
/** Left free on each page, for the printing engine's rounding. */
const SPARE_HEIGHT = 6;

const NOTE_MARK = '*';

const FONT_CSS = Object.entries(FONTS).map(
  ([name, { size, lineHeight }]) =>
    `.${name} { font-size: ${size}pt; line-height: ${lineHeight}pt }`,
);

const CSS = `
  ${FONT_CSS.join('\n')}
  .name, .heading { font-weight: bold }
  .note { white-space: pre }
  .page + .page { break-before: page }
  .weeks, .notes, footer { margin-top: ${BLOCK_GAP}pt }
  .weeks { border: solid; border-width: ${BORDER_WIDTH}pt 0 0 0.75pt }
  .week { display: grid; grid-template-columns: repeat(7, minmax(0, 1fr)) }
  .day {
    display: flex; flex-direction: column; align-items: center; padding: ${CELL_PADDING}pt 0;
    border: solid; border-width: 0 0.75pt ${BORDER_WIDTH}pt 0; text-align: center
  }
  .date { font-size: 14pt; line-height: ${DATE_LINE_HEIGHT}pt; white-space: nowrap }
  ${DOSE_CSS}`;

type Paragraph = [font: keyof typeof FONTS, text: string];

function renderParagraphs(paragraphs: Paragraph[], width: number): Block {
  const heights = paragraphs.map(
    ([font, text]) => wrapText(text, width / FONTS[font].size).length * FONTS[font].lineHeight,
  );
  return {
    markup: html`${paragraphs.map(([font, text]) => html`<p class="${font}">${text}</p>`)}`,
    height: heights.reduce((sum, height) => sum + height, 0),
  };
}

function listHeaderParagraphs({ profile, check }: DoseSheetData, { t, f }: Localization) {
  const paragraphs: Paragraph[] = [
    ['heading', t.common.labelled(t.doseSheet.heading, f.formatMedicine(profile))],
    [
      'heading',
      t.common.labelled(
        t.check.title,
        check ? f.describeAppointment(check, 'full') : t.common.notSet,
      ),
    ],
  ];
  if (profile.patientName) paragraphs.unshift(['name', profile.patientName]);
  return paragraphs;
}

/** The reason of a pause is printed like a note. */
function listSheetNotes({ notes, pauses }: DoseSheetData, { f }: Localization): NoteContent[] {
  const pauseNotes = pauses
    .filter(({ reason }) => reason !== null)
    .map((pause) => ({ ...pause, text: f.describePause(pause.reason) }));
  return mergeRepeatedNotes([...notes, ...pauseNotes].sort(compareByStartDate));
}

function createWeekSection(
  data: DoseSheetData,
  notes: NoteContent[],
  localization: Localization,
): Section {
  const { f } = localization;
  const dosesByDate = indexByDate(data.doses);
  const cells = listDays(data.span).map((day) => {
    const { markup, height } = renderDose(dosesByDate.get(day), data, localization);
    const hasNote = notes.some((note) => coversDay(note, day));
    return {
      markup: html`<div class="day">
        <b class="date">${f.formatShortWeekday(day)}${hasNote && NOTE_MARK}</b>
        <p class="date">${f.formatDay(day, 'dayMonth')}</p>
        ${markup}
      </div>`,
      height: CELL_FRAME_HEIGHT + height,
    };
  });
  const weeks = Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, index): Block => {
    const weekCells = cells.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK);
    const height = Math.max(MIN_WEEK_HEIGHT, ...weekCells.map((cell) => cell.height));
    const days = weekCells.map((cell) => cell.markup);
    return {
      markup: html`<div class="week" style="min-height: ${height}pt">${days}</div>`,
      height,
    };
  });
  return {
    frameHeight: BLOCK_GAP + BORDER_WIDTH,
    rowHeights: weeks.map(({ height }) => height),
    render: (startIndex, endIndex) =>
      html`<div class="weeks">
        ${weeks.slice(startIndex, endIndex).map(({ markup }) => markup)}
      </div>`,
  };
}

function createNoteSection(notes: NoteContent[], width: number, { t, f }: Localization): Section {
  const { size, lineHeight } = FONTS.note;
  const lines = notes
    .flatMap((note) =>
      wrapText(
        `${NOTE_MARK} ${t.common.labelled(f.formatNotePeriod(note), note.text)}`,
        width / size,
      ),
    )
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => html`<p class="note">${line}</p>`);
  return {
    frameHeight: BLOCK_GAP,
    rowHeights: lines.map(() => lineHeight),
    render: (startIndex, endIndex) =>
      html`<div class="notes">${lines.slice(startIndex, endIndex)}</div>`,
  };
}

/** One page, unless large combinations or many notes need more. Each page has the name and the drug. */
export function renderDoseSheet(data: DoseSheetData, localization: Localization): Printable {
  const { t, f } = localization;
  const paper = selectPaper(localization);
  const width = getContentWidth(paper);
  const header = renderParagraphs(listHeaderParagraphs(data, localization), width);
  const printedOn = t.report.printedOn(f.formatDay(data.today, 'date'));
  const footerText = `${printedOn} ${t.doseSheet.replaceHint} ${t.common.disclaimer}`;
  const footer = renderParagraphs([['small', footerText]], width);
  const reservedHeight =
    2 * paper.margin + header.height + BLOCK_GAP + footer.height + SPARE_HEIGHT;

  const notes = listSheetNotes(data, localization);
  const sections = [
    createWeekSection(data, notes, localization),
    createNoteSection(notes, width, localization),
  ];
  const body = paginateSections(sections, paper.height - reservedHeight).map(
    (contents) =>
      html`<div class="page">
        <header>${header.markup}</header>
        ${contents}
        <footer>${footer.markup}</footer>
      </div>`,
  );
  return createPrintable(
    {
      name: `${t.doseSheet.fileName}_${data.span.from}`,
      title: t.doseSheet.heading,
      css: CSS,
      body,
    },
    localization,
  );
}
