import { expect } from '@playwright/test';

import { THURSDAY_NOON } from '../acceptance/steps';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { test } from './app';
import { printedPages } from './print';

for (const [locale, t] of Object.entries(CATALOGUES_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale });

    test("a year's report prints as many pages as it numbers", async ({ app, context }) => {
      await app.install(THURSDAY_NOON, { sample: '5y' });
      await app.tap(t.tabs.More);
      await app.tap(t.reportBuilder.title);
      await app.tap(t.chart.year);
      await app.tap(t.reportBuilder.generate);
      const pages = await printedPages(
        context,
        (await app.tapToDownload(t.reportBuilder.share)).text,
      );
      expect(pages.at(-1)).toContain(t.report.page(pages.length, pages.length));
    });
  });
}
