import { memoize } from '../memoize';

// Text cannot be measured before it is printed, so these widths in em are upper bounds for
// bold Helvetica, Roboto and Arial. Overestimating only leaves space at the end of a page.
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,'’|/\u00a0\u00ad\u202f]/, 0.3],
  [/[ftr:;!()[\]*-]/, 0.4],
  [/[mwMW@%&]/, 0.98],
  [/[\dacekszvxyàáâãäçèéê–]/, 0.58],
  [/[a-zß-ÿ?<>=+×]/, 0.62],
  [/[!-~À-Þ]/, 0.78],
  [/[¼-¾\u0100-\u04ff\u3000-\ud7ff]/, 1],
];
const FALLBACK_GLYPH_WIDTH = 1.4;

/** Bounded by the number of distinct characters. */
const getGlyphWidth = memoize(
  (glyph: string) =>
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? FALLBACK_GLYPH_WIDTH,
);

/** Returns the width of `text` in em. */
export function measureText(text: string): number {
  let width = 0;
  for (const glyph of text) width += getGlyphWidth(glyph);
  return width;
}

/** Splits `text` where a line of `maxEms` would break. Concatenating the lines gives `text` back. */
export function wrapText(text: string, maxEms: number): string[] {
  const lines = [];
  let line = '';
  let lineWidth = 0;

  function breakLine() {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  function appendText(part: string, width: number) {
    if (line !== '' && lineWidth + width > maxEms) breakLine();
    line += part;
    lineWidth += width;
  }

  for (const token of text.match(/\n| +|[^ \n]+/g) ?? []) {
    const width = measureText(token);
    if (token === '\n') {
      line += token;
      breakLine();
    } else if (token.startsWith(' ')) {
      // Spaces hang at the end of a line and never start a new one.
      line += token;
      lineWidth += width;
    } else if (width <= maxEms) {
      appendText(token, width);
    } else {
      if (line !== '') breakLine();
      for (const glyph of token) appendText(glyph, getGlyphWidth(glyph));
    }
  }
  lines.push(line);
  return lines;
}
