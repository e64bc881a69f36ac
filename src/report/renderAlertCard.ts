import { html } from 'hono/html';

import type { Printable } from '../device';
import type { Day } from '../diary/time/day';
import { measureText } from '../graphics/textLayout';
import {
  type AlertCardData,
  type AlertCardItem,
  formatAlertCard,
} from '../i18n/formats/alertCardFormats';
import type { Localization } from '../i18n/localization';
import {
  ITEM_GAP,
  LABEL_FONT_SIZE,
  layOutCardSide,
  LINE_HEIGHT_RATIO,
  type TextBlock,
} from './cardLayout';
import { createPrintable } from './document';

// All lengths are in points. Each side has the size of a bank card.
const POINTS_PER_MM = 72 / 25.4;
const SIDE_WIDTH = 85.6 * POINTS_PER_MM;
const SIDE_HEIGHT = 54 * POINTS_PER_MM;
const BORDER_WIDTH = 0.75;
const PADDING_X = 8;
const PADDING_Y = 5;
const HEADING_HEIGHT = 25;
const MAX_HEADING_FONT_SIZE = 14;
const TEXT_WIDTH = SIDE_WIDTH - 2 * (PADDING_X + BORDER_WIDTH);
const TEXT_HEIGHT = SIDE_HEIGHT - 2 * (PADDING_Y + BORDER_WIDTH) + ITEM_GAP;

// The cutting line is one uniform border: with mixed styles, an edge of it can vanish in print.
const CSS = `
  body { font-size: 10pt; line-height: ${LINE_HEIGHT_RATIO} }
  .card {
    display: flex; width: ${2 * SIDE_WIDTH}pt; height: ${SIDE_HEIGHT}pt;
    margin: 12pt 0 12pt 3pt; border: ${BORDER_WIDTH}pt solid
  }
  .side { width: 50%; overflow: hidden; white-space: nowrap }
  .side + .side { border-left: ${BORDER_WIDTH}pt dashed }
  h1 { padding: 0 ${PADDING_X}pt; line-height: ${HEADING_HEIGHT}pt; color: #fff; background: #000 }
  dl { padding: ${PADDING_Y - ITEM_GAP}pt ${PADDING_X}pt 0 }
  dt { padding-top: ${ITEM_GAP}pt; font-size: ${LABEL_FONT_SIZE}pt }
  dd { font-weight: bold }`;

const renderBlock = ({ lines, fontSize }: TextBlock) =>
  html`<dd style="font-size: ${fontSize}pt">${lines.map((line) => html`<p>${line}</p>`)}</dd>`;

const renderItems = (items: AlertCardItem[], height: number) =>
  html`<dl>
    ${layOutCardSide(items, TEXT_WIDTH, height).map(
      ({ label, blocks }) =>
        html`<dt>${label}</dt>
          ${blocks.map(renderBlock)}`,
    )}
  </dl>`;

export function renderAlertCard(
  data: AlertCardData,
  today: Day,
  localization: Localization,
): Printable {
  const { t, f } = localization;
  const { heading } = t.alertCard;
  const { front, back } = formatAlertCard(data, localization);
  const headingFontSize = Math.min(MAX_HEADING_FONT_SIZE, TEXT_WIDTH / measureText(heading));
  const body = html`<p>
      ${t.alertCard.printHint} ${t.report.printedOn(f.formatDay(today, 'date'))}
    </p>
    <div class="card">
      <div class="side">
        <h1 style="font-size: ${headingFontSize}pt">${heading}</h1>
        ${renderItems(front, TEXT_HEIGHT - HEADING_HEIGHT)}
      </div>
      <div class="side">${renderItems(back, TEXT_HEIGHT)}</div>
    </div>`;
  return createPrintable(
    { name: `${t.alertCard.fileName}_${today}`, title: t.alertCard.title, css: CSS, body },
    localization,
  );
}
