import { html, raw } from 'hono/html';

import type { Paper, Printable } from '../device';
import type { Localization } from '../i18n/localization';

/** The result of hono's `html` tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

const A4: Paper = { width: 595, height: 842, margin: 36 };
const LETTER: Paper = { width: 612, height: 792, margin: 36 };

/** The regions for which CLDR lists US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const selectPaper = ({ locale }: Localization): Paper =>
  LETTER_REGIONS.includes(locale.region ?? '') ? LETTER : A4;

export const getContentWidth = ({ width, margin }: Paper): number => width - 2 * margin;

type DocumentParts = { name: string; title: string; css: string; body: Markup | Markup[] };

/** `css` is inserted unescaped, so it must not contain patient text. */
export function createPrintable(
  { name, title, css, body }: DocumentParts,
  localization: Localization,
): Printable {
  const paper = selectPaper(localization);
  const { width, height, margin } = paper;
  // WebKit lays a page out at 1.25 px per point instead of 1.333, which enlarges everything by a
  // fifteenth. With the content width on `body`, it shrinks the page back to its true size.
  const baseCss = `
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt }
    * { box-sizing: border-box; margin: 0 }
    body {
      width: ${getContentWidth(paper)}pt;
      font-family: Helvetica, Roboto, Arial, sans-serif; color: #000; overflow-wrap: anywhere;
      -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact
    }
    table { width: 100%; table-layout: fixed; border-spacing: 0 }`;
  const document = html`<!doctype html>
    <html lang="${localization.tag}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${raw(`<style>${baseCss}${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  // `html` returns a promise only if an interpolated value is one.
  return { name, html: (document as Exclude<Markup, Promise<unknown>>).toString(), paper };
}
