import { writeFileSync } from 'node:fs';

import { test as base } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { printInWebKit } from '../webkit/printInWebKit';
import { embedChineseFont, embedRobotoFont } from './embedFonts';

async function printInChromium(context, html) {
  const page = await context.newPage();
  await page.setContent(embedRobotoFont(embedChineseFont(html)));
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  await page.close();
  return pdf;
}

async function extractPages(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** Each run of text in `pdf`, with its font size, left edge and baseline in points. */
export async function listTextRuns(pdf) {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const items = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    items.push(...(await page.getTextContent()).items);
  }
  return items
    .filter(({ str }) => str.trim())
    .map(({ str, height, transform }) => ({
      text: str,
      fontSize: height,
      left: transform[4],
      baseline: transform[5],
    }));
}

/** The text of each page that Chromium prints, with single spaces. */
export const readPrintedPages = async (context, html) =>
  extractPages(await printInChromium(context, html));

const PRINT_FIXTURES = {
  chromium: ({ context }, provide) => provide(({ html }) => printInChromium(context, html)),
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  webkit: ({}, provide) =>
    provide(({ html, paper }) => printInWebKit(embedChineseFont(html), paper)),
};

/**
 * For `*Pages.spec.ts`, which run in both Chromium and WebKit. Both fixtures take a `Printable`:
 * `printPdf` returns the PDF's bytes, and `printPages` the text of each page.
 */
export const test = base.extend({
  printPdf: PRINT_FIXTURES[process.env.PRINT_ENGINE ?? 'chromium'],
  printPages: ({ printPdf }, provide, testInfo) =>
    provide(async (printable) => {
      const pdf = await printPdf(printable);
      writeFileSync(testInfo.outputPath(`${printable.name}.pdf`), pdf);
      return extractPages(pdf);
    }),
});
