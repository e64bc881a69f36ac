import { html } from 'hono/html';

import type { Printable } from '../device';
import type { Day } from '../diary/time/day';
import { type AlertCardData, type AlertCardItem, formatAlertCard } from '../i18n/alertCardFormats';
import type { Localization } from '../i18n/localization';
import { createPrintable } from './document';

// Each side has the size of a bank card.
const CSS = `
  body { font-size: 10pt; line-height: 1.15 }
  .card { display: flex; margin: 12pt 0 }
  .side { flex: none; width: 85.6mm; min-height: 54mm; padding: 2.5mm 3mm; border: 1pt solid }
  .side:first-child { border-right: 0 }
  .side:last-child { border-left-style: dashed }
  h1 { margin: -2.5mm -3mm 1.5mm; padding: 2mm 3mm; font-size: 13pt; color: #fff; background: #000 }
  .side p { margin-bottom: 3pt; font-size: 9pt }
  b { font-size: 11pt }`;

const renderItems = (items: AlertCardItem[]) =>
  items.map(({ label, value }) => html`<p>${label}<br /><b>${value}</b></p>`);

export function renderAlertCard(
  data: AlertCardData,
  today: Day,
  localization: Localization,
): Printable {
  const { t, f } = localization;
  const { front, back } = formatAlertCard(data, localization);
  const body = html`<p>${t.alertCard.printHint} ${t.report.printedOn(f.day(today, 'date'))}</p>
    <div class="card">
      <div class="side">
        <h1>${t.alertCard.heading}</h1>
        ${renderItems(front)}
      </div>
      <div class="side">${renderItems(back)}</div>
    </div>`;
  return createPrintable(
    { name: `${t.alertCard.fileName}_${today}`, title: t.alertCard.title, css: CSS, body },
    localization,
  );
}
