import { readFileSync } from 'node:fs';

import { extractText } from 'unpdf';

const CHINESE_FONT_PATH =
  require.resolve('@fontsource/zcool-kuaile/files/zcool-kuaile-chinese-simplified-400-normal.woff2');

/** Phones have a Chinese system font, but the test machine may not. */
async function installChineseFont(page) {
  await page.evaluate(
    async (base64) => {
      const font = new FontFace('Arial', `url(data:font/woff2;base64,${base64})`, {
        unicodeRange: 'U+4E00-9FFF',
      });
      document.fonts.add(await font.load());
    },
    readFileSync(CHINESE_FONT_PATH, 'base64'),
  );
}

async function printPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  if (/\p{Script=Han}/u.test(html)) await installChineseFont(page);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  await page.close();
  return new Uint8Array(pdf);
}

/** The text of each page that Chromium prints, with single spaces. */
export async function printedPages(context, html) {
  const { text } = await extractText(await printPdf(context, html));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
