import { html } from 'hono/html';

import type { Printable } from '../device';
import { showComing } from '../diary/amounts/shownAmount';
import type { Appointment, Dose, Profile } from '../diary/model';
import { getActualQuantity } from '../diary/plan/dose';
import { type Day, indexByDate, listDays, type Span } from '../diary/time/day';
import { getDrawnTabletCount, PIECE_SIZE, tabletPieces } from '../graphics/tabletShapes';
import type { Localization } from '../i18n/localization';
import { createPrintable, type Markup } from './document';

/** `span` starts today. */
export type DoseSheetData = {
  span: Span;
  doses: Dose[];
  profile: Profile;
  check: Appointment | undefined;
};

const CSS = `
  body { font-size: 14pt; line-height: 1.15 }
  h1 { font-size: 20pt }
  header p { padding: 4pt 0 8pt; font-size: 16pt }
  footer { padding-top: 8pt; font-size: 11pt }
  .days { display: grid; grid-template-columns: repeat(7, minmax(0, 1fr)); border: solid; border-width: 2pt 0 0 0.75pt }
  .day {
    display: flex; flex-direction: column; align-items: center; min-height: 142pt; padding: 4pt 0 6pt;
    border: solid; border-width: 0 0.75pt 2pt 0; text-align: center
  }
  .figure { padding-top: 3pt; font-size: 28pt; line-height: 1 }
  .long { font-size: 19pt }
  .unit { font-size: 12pt }
  .text { margin: auto 3pt; font-size: 12pt; font-weight: bold }
  .tablets { padding: 2pt; line-height: 0 }
  .box { width: 22pt; height: 22pt; margin-top: auto; border: 1.5pt solid }`;

const MAX_LARGE_FIGURE_LENGTH = 4;

function renderTablets(count: number): Markup[] {
  const pieces = tabletPieces(count);
  const scale = pieces.length > 3 ? 0.36 : 0.66;
  return pieces.map(
    ({ width, outline }) =>
      html`<svg
        width="${width * scale}"
        height="${PIECE_SIZE * scale}"
        viewBox="0 0 ${width} ${PIECE_SIZE}"
      >
        <path d="${outline}" fill="#ddd" stroke="#000" stroke-width="2" />
      </svg>`,
  );
}

const CHECK_MARK = html`<path d="M4 13l5.5 5.5L20 6" fill="none" stroke="#000" stroke-width="4" />`;

function renderDose(dose: Dose | undefined, profile: Profile, { t, f }: Localization): Markup {
  const quantity = dose && getActualQuantity(dose);
  if (!quantity) return html`<p class="text">${t.report.legend.noEntry}</p>`;
  if (dose.outcome === 'notTaken') return html`<p class="text">${t.states.notTaken}</p>`;
  const shown = showComing(quantity, profile);
  const isTaken = dose.outcome === 'taken';
  if (shown.value === 0 || shown.outdated) {
    return html`<p class="text">${isTaken ? t.states.taken : f.amount(shown)}</p>`;
  }
  const figure = f.figure(shown);
  // A taken dose is printed ticked, so that the sheet never asks for it again.
  return html`<b class="figure ${figure.length > MAX_LARGE_FIGURE_LENGTH && 'long'}">${figure}</b>
    <p class="unit">${f.unitWord(shown)}</p>
    <p class="tablets">${renderTablets(getDrawnTabletCount(dose, shown))}</p>
    <svg class="box" viewBox="0 0 24 24">${isTaken && CHECK_MARK}</svg>`;
}

export function renderDoseSheet(
  { span, doses, profile, check }: DoseSheetData,
  localization: Localization,
): Printable {
  const { t, f } = localization;
  const dosesByDate = indexByDate(doses);
  const renderDay = (day: Day) =>
    html`<div class="day">
      <b>${f.shortWeekday(day)}</b>
      <p>${f.day(day, 'dayMonth')}</p>
      ${renderDose(dosesByDate.get(day), profile, localization)}
    </div>`;
  const body = html`<header>
      <h1>${t.common.labelled(t.doseSheet.heading, f.medicine(profile))}</h1>
      <p>
        ${t.common.labelled(t.check.title, check ? f.describeAppointment(check, 'full') : t.common.notSet)}
      </p>
    </header>
    <div class="days">${listDays(span).map(renderDay)}</div>
    <footer>
      <b>${profile.patientName}</b> ${t.report.printedOn(f.day(span.from, 'date'))}
      ${t.doseSheet.replaceHint} ${t.common.disclaimer}
    </footer>`;
  return createPrintable(
    { name: `${t.doseSheet.fileName}_${span.from}`, title: t.doseSheet.heading, css: CSS, body },
    localization,
  );
}
