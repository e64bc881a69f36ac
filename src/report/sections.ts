import { html, raw } from 'hono/html';

import { wrapText } from '../graphics/textLayout';
import { memoize } from '../memoize';
import type { Markup } from './document';

// All lengths are in points. The heights computed here must agree with `SECTION_CSS`.
const FONTS = {
  compact: { size: 9, lineHeight: 9.75, padding: 0.75 },
  small: { size: 9, lineHeight: 10.5, padding: 0.75 },
  medium: { size: 10.5, lineHeight: 12, padding: 1.5 },
  large: { size: 12, lineHeight: 14.25, padding: 2.25 },
};
const TITLE_FONT = { size: 11, lineHeight: 13.5, paddingTop: 8.25, paddingBottom: 2.25 };
const CELL_PADDING_X = 3;
const BORDER_WIDTH = 0.75;
const FOOTNOTE_PADDING = 2.25;

/** A longer cell continues in further rows, so that a page can break inside it. */
const MAX_LINES_PER_ROW = 8;

type Font = (typeof FONTS)['small'];

/** A larger font applies only to the bold first line of a cell. */
const getDetailFont = (font: Font): Font => (font.size > FONTS.small.size ? FONTS.small : font);

const createTableCss = ([name, font]: [string, Font]) => `
  .${name} tbody tr > * { padding: ${font.padding}pt ${CELL_PADDING_X}pt; line-height: ${getDetailFont(font).lineHeight}pt }
  .${name} td b { font-size: ${font.size}pt; line-height: ${font.lineHeight}pt }`;

export const SECTION_CSS = `
  body { font-size: ${FONTS.small.size}pt; line-height: ${FONTS.small.lineHeight}pt }
  h2 {
    font-size: ${TITLE_FONT.size}pt; line-height: ${TITLE_FONT.lineHeight}pt;
    padding: ${TITLE_FONT.paddingTop}pt 0 ${TITLE_FONT.paddingBottom}pt
  }
  th, td {
    padding: ${FONTS.small.padding}pt ${CELL_PADDING_X}pt; border-bottom: ${BORDER_WIDTH}pt solid #aaa;
    text-align: left; vertical-align: top; white-space: pre-line
  }
  th { background: #e8e8e8 }
  thead th { vertical-align: bottom }
  ${Object.entries(FONTS).map(createTableCss).join('')}
  .medium td b, .large td b { display: block }
  .medium tbody tr > * { vertical-align: baseline }
  .caption { padding-bottom: ${FOOTNOTE_PADDING}pt }
  .footnote { padding-top: ${FOOTNOTE_PADDING}pt; white-space: pre-line }`;

/** Rows that a page can break between. `render` repeats the title, header and footnote. */
export type Section = {
  frameHeight: number;
  rowHeights: number[];
  render: (startIndex: number, endIndex: number) => Markup;
};

/** `isBold` applies to the first line of each cell. */
export type Column = { label: string; weight: number; isBold?: boolean; isHeading?: boolean };

/** `caption` stands between the title and the content. */
export type Frame = { title?: string; caption?: string; footnote?: string; width: number };

export function measureParagraph(
  text: string,
  width: number,
  font: { size: number; lineHeight: number } = FONTS.small,
): number {
  return wrapText(text, width / font.size).length * font.lineHeight;
}

/** Splits `text` into parts that each fit one table row in a column of `width`. */
export function splitLongText(text: string, width: number): string[] {
  const lines = wrapText(text, (width - 2 * CELL_PADDING_X) / FONTS.small.size);
  const parts = [];
  for (let index = 0; index < lines.length; index += MAX_LINES_PER_ROW) {
    parts.push(
      lines
        .slice(index, index + MAX_LINES_PER_ROW)
        .join('')
        .trimEnd(),
    );
  }
  return parts;
}

export function measureFrame({ title, caption, footnote, width }: Frame): number {
  const titleHeight = title
    ? measureParagraph(title, width, TITLE_FONT) + TITLE_FONT.paddingTop + TITLE_FONT.paddingBottom
    : 0;
  const measureNote = (text?: string) =>
    text ? measureParagraph(text, width) + FOOTNOTE_PADDING : 0;
  return titleHeight + measureNote(caption) + measureNote(footnote);
}

/** Wraps `content` in the texts of `frame`. */
export function frameSection(frame: Frame, content: Section): Section {
  const { title, caption, footnote } = frame;
  return {
    frameHeight: measureFrame(frame) + content.frameHeight,
    rowHeights: content.rowHeights,
    render: (startIndex, endIndex) =>
      html`${title && html`<h2>${title}</h2>`} ${caption && html`<p class="caption">${caption}</p>`}
      ${content.render(startIndex, endIndex)}
      ${footnote && html`<p class="footnote">${footnote}</p>`}`,
  };
}

/** Cells preserve line breaks, so their markup is assembled without a formatted template. */
const renderElement = (tag: string, children: unknown) =>
  html`${[raw(`<${tag}>`), children, raw(`</${tag}>`)]}`;

/** Returns the first line of `text`, and the lines after it. */
function splitFirstLine(text: string): [string, string] {
  const [firstLine = ''] = text.split('\n', 1);
  return [firstLine, text.slice(firstLine.length + 1)];
}

function renderCell(text: string, { isBold, isHeading }: Column): Markup {
  if (!isBold) return renderElement(isHeading ? 'th' : 'td', text);
  const [firstLine, detail] = splitFirstLine(text);
  // In the long tables `b` is inline, because a block would add two layout boxes to every cell.
  const boldText = firstLine && detail ? `${firstLine}\n` : firstLine;
  return renderElement('td', [renderElement('b', boldText), detail]);
}

const hasSameStyle = (a: Column, b: Column) =>
  a.weight === b.weight && a.isBold === b.isBold && a.isHeading === b.isHeading;

type TableLayout = Frame & { columns: Column[]; fontName?: keyof typeof FONTS };

/** Takes one row at a time, so that a table that grows with the history can be built in batches. */
export function createTableBuilder({ columns, fontName = 'small', ...frame }: TableLayout) {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);

  function measureCell(text: string, { weight, isBold }: Column, font = FONTS[fontName]) {
    const textWidth = (frame.width * weight) / totalWeight - 2 * CELL_PADDING_X;
    const [boldLine, detail] = isBold ? splitFirstLine(text) : ['', text];
    const boldHeight = boldLine ? measureParagraph(boldLine, textWidth, font) : 0;
    const detailHeight = detail ? measureParagraph(detail, textWidth, getDetailFont(font)) : 0;
    return boldHeight + detailHeight + 2 * font.padding + BORDER_WIDTH;
  }

  const getCellFactory = memoize((column: Column) =>
    memoize((text: string) => ({
      height: measureCell(text, column),
      markup: renderCell(text, column),
    })),
  );
  // Columns of one style, such as the days of a week, share their measured cells.
  const cellFactories = columns.map((column) =>
    getCellFactory(columns.find((other) => hasSameStyle(other, column)) ?? column),
  );
  const widths = columns.map(
    ({ weight }) => html`<col style="width:${(100 * weight) / totalWeight}%" />`,
  );
  const hasHeader = columns.some(({ label }) => label !== '');
  const header = renderElement(
    'tr',
    columns.map(({ label }) => renderElement('th', label)),
  );

  const rowHeights: number[] = [];
  const rowMarkups: Markup[] = [];

  function addRow(texts: string[]) {
    const cells = cellFactories.map((createCell, index) => createCell(texts[index] ?? ''));
    rowHeights.push(Math.max(...cells.map(({ height }) => height)));
    rowMarkups.push(
      renderElement(
        'tr',
        cells.map(({ markup }) => markup),
      ),
    );
  }

  const buildSection = () =>
    frameSection(frame, {
      frameHeight: hasHeader
        ? Math.max(...columns.map((column) => measureCell(column.label, column, FONTS.small)))
        : 0,
      rowHeights,
      render(startIndex, endIndex) {
        const body = rowMarkups.slice(startIndex, endIndex);
        return html`<table class="${fontName}">
          ${[widths, hasHeader && renderElement('thead', header), body]}
        </table>`;
      },
    });

  return { addRow, buildSection };
}

export function createTableSection({
  rows,
  ...layout
}: TableLayout & { rows: string[][] }): Section {
  const table = createTableBuilder(layout);
  rows.forEach(table.addRow);
  return table.buildSection();
}
