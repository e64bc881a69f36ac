import { html } from 'hono/html';

import { type ShownAmount, showUpcomingQuantity } from '../diary/amounts/shownAmount';
import type { CombinationPart, Dose, Profile } from '../diary/model';
import { getActualQuantity } from '../diary/plan/dose';
import { findShownCombination, type TabletContext } from '../diary/supply/dayTablets';
import { getTabletColour } from '../diary/supply/strengths';
import {
  type LabelledPiece,
  listLabelledPieces,
  TABLET_PAINTS,
  UNIT_LABEL,
} from '../graphics/labelledTablets';
import { getDrawnTabletCount, listPlainPieces, PIECE_SIZE } from '../graphics/tabletShapes';
import { measureText } from '../graphics/textLayout';
import type { Localization } from '../i18n/localization';
import type { Markup } from './document';

// All lengths are in points.
const CONTENT_WIDTH = 70;
const FIGURE_SIZE = 28;
const UNIT_SIZE = 12;
const LINE_HEIGHT = 13;
const LABELLED_PIECE_SIZE = 33;
const TICK_BOX_SIZE = 20;

export const DOSE_CSS = `
  .line { white-space: nowrap }
  .figure { font-size: ${FIGURE_SIZE}pt; line-height: ${FIGURE_SIZE}pt; height: ${FIGURE_SIZE + 2}pt; font-weight: bold }
  .unit, .part { font-size: ${UNIT_SIZE}pt; line-height: ${LINE_HEIGHT}pt; font-weight: normal }
  .part { font-weight: bold }
  .text { margin: auto 3pt; font-size: 12pt; font-weight: bold }
  .tablets { display: flex; flex-wrap: wrap; justify-content: center; width: ${CONTENT_WIDTH}pt }
  .labelled { width: ${LABELLED_PIECE_SIZE}pt; height: ${LABELLED_PIECE_SIZE}pt; margin: 0 0.5pt }
  .box { width: ${TICK_BOX_SIZE}pt; height: ${TICK_BOX_SIZE}pt; margin-top: auto; border: 1.5pt solid }`;

/** `height` is an upper bound for the markup, from which the sheet sizes its weeks. */
export type Block = { markup: Markup; height: number };

/** Condenses a line of `width` points to fit the cell, so that it keeps its height. */
function renderLine(className: string, width: number, content: Markup | string): Markup {
  const scale = Math.min(1, CONTENT_WIDTH / width).toFixed(2);
  return html`<p class="line ${className}" style="transform: scaleX(${scale})">${content}</p>`;
}

function renderFigure(figure: string, unit = ''): Markup {
  const width = measureText(figure) * FIGURE_SIZE + measureText(unit) * UNIT_SIZE;
  return renderLine('figure', width, html`${figure}<span class="unit">${unit}</span>`);
}

function renderLabelledPiece(
  { outline, showsUnit, fill, ink, label }: LabelledPiece,
  unit: string,
) {
  const renderText = ({ x, y, fontSize }: typeof UNIT_LABEL, text: string) =>
    html`<text x="${x}" y="${y}" font-size="${fontSize}">${text}</text>`;
  return html`<svg class="labelled" viewBox="0 0 ${PIECE_SIZE} ${PIECE_SIZE}">
    <path d="${outline}" fill="${fill}" stroke="#000" stroke-width="1.4" />
    <g fill="${ink}" font-weight="bold" text-anchor="middle">
      ${renderText(label, label.text)} ${showsUnit && renderText(UNIT_LABEL, unit)}
    </g>
  </svg>`;
}

function renderCombination(
  parts: CombinationPart[],
  profile: Profile,
  { t, f }: Localization,
): Block {
  const pieces = listLabelledPieces(parts, profile, f.formatNumber);
  const lines = f.formatTablets(parts).split(' ');
  return {
    markup: html`<div class="tablets">
        ${pieces.map((piece) => renderLabelledPiece(piece, t.amounts.mg))}
      </div>
      ${lines.map((line) => renderLine('part', measureText(line) * UNIT_SIZE, line))}`,
    height: Math.ceil(pieces.length / 2) * LABELLED_PIECE_SIZE + lines.length * LINE_HEIGHT,
  };
}

function renderTabletCount(
  dose: Dose,
  shown: ShownAmount,
  profile: Profile,
  { f }: Localization,
): Block {
  const pieces = listPlainPieces(getDrawnTabletCount(dose, shown));
  const { fill } = TABLET_PAINTS[getTabletColour(profile, dose.strength) ?? 'none'];
  // Up to three large pieces fit in one row, and ten small ones in two.
  const pieceHeight = pieces.length > 3 ? 11 : 20;
  const drawings = pieces.map(
    ({ width, outline, score }) =>
      html`<svg
        width="${(width * pieceHeight) / PIECE_SIZE}pt"
        height="${pieceHeight}pt"
        viewBox="0 0 ${width} ${PIECE_SIZE}"
      >
        <path d="${outline + score}" fill="${fill}" stroke="#000" stroke-width="2" />
      </svg>`,
  );
  return {
    markup: html`<p class="unit">${f.formatUnit(shown)}</p>
      <div class="tablets">${drawings}</div>`,
    height: LINE_HEIGHT + 24,
  };
}

const CHECK_MARK = html`<path d="M4 13l5.5 5.5L20 6" fill="none" stroke="#000" stroke-width="4" />`;

const renderMessage = (text: string): Block => ({
  markup: html`<p class="text">${text}</p>`,
  height: 4 * LINE_HEIGHT,
});

/** What a day's cell holds beneath its date. */
export function renderDose(
  dose: Dose | undefined,
  context: TabletContext,
  localization: Localization,
): Block {
  const { t, f } = localization;
  const { profile } = context;
  const quantity = dose && getActualQuantity(dose);
  if (!quantity) return renderMessage(t.report.legend.noEntry);
  if (dose.outcome === 'notTaken') return renderMessage(t.states.notTaken);
  const shown = showUpcomingQuantity(quantity, profile);
  const isTaken = dose.outcome === 'taken';
  if (shown.outdated) return renderMessage(isTaken ? t.states.taken : f.formatAmount(shown));
  if (shown.value === 0) return { markup: renderFigure(t.states.skip), height: FIGURE_SIZE };

  const isInMg = shown.unit === 'mg';
  const parts = findShownCombination(dose, context);
  const tablets = isInMg
    ? parts && renderCombination(parts, profile, localization)
    : renderTabletCount(dose, shown, profile, localization);
  return {
    // A taken dose is printed ticked, so that the sheet never asks for it again.
    markup: html`${renderFigure(f.formatFigure(shown), isInMg ? `\u00a0${t.amounts.mg}` : '')}
      ${tablets?.markup} <svg class="box" viewBox="0 0 24 24">${isTaken && CHECK_MARK}</svg>`,
    height: FIGURE_SIZE + (tablets?.height ?? 0) + TICK_BOX_SIZE + 4,
  };
}
