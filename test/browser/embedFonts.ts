// Phones have these system fonts, but the test machine may not.
import { readFileSync } from 'node:fs';

const ROBOTO_SUBSETS = ['greek', 'cyrillic', 'latin-ext', 'latin'];

function createFontFace(fontPath, descriptors) {
  const base64 = readFileSync(fontPath, 'base64');
  return `@font-face { src: url(data:font/woff2;base64,${base64}); ${descriptors} }`;
}

const appendStyle = (html, css) => html.replace('</head>', `<style>${css}</style></head>`);

export function embedChineseFont(html) {
  if (!/\p{Script=Han}/u.test(html)) return html;
  const fontFace = createFontFace(
    require.resolve('@fontsource/zcool-kuaile/files/zcool-kuaile-chinese-simplified-400-normal.woff2'),
    'font-family: Arial; unicode-range: U+4E00-9FFF',
  );
  return appendStyle(html, fontFace);
}

/** As on Android, a document is set in Roboto where no font has Helvetica's metrics. */
export function embedRobotoFont(html) {
  const fontFaces = ROBOTO_SUBSETS.flatMap((subset) =>
    [400, 700].map((weight) =>
      createFontFace(
        require.resolve(`@fontsource/roboto/files/roboto-${subset}-${weight}-normal.woff2`),
        `font-family: Roboto; font-weight: ${weight}`,
      ),
    ),
  );
  return appendStyle(html, fontFaces.join(''));
}
