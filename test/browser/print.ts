import { extractText } from 'unpdf';

async function printPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  await page.close();
  return new Uint8Array(pdf);
}

/** The text of each page that Chromium prints, with single spaces. */
export async function printedPages(context, html) {
  const { text } = await extractText(await printPdf(context, html));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
