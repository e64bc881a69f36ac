import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { de as t } from '../../src/i18n/de';
import { LANGUAGE_NAMES } from '../../src/i18n/localization';
import { THURSDAY_NOON } from '../acceptance/steps';
import { test } from '../browser/app';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';

/** Every `import()` and deferred `require` needs an entry. Each starts on More, with a month of history. */
const LAZY_PARTS = {
  async 'each catalogue'(app) {
    await app.tapRow(t.language.title);
    for (const [tag, catalogue] of Object.entries(CATALOGUES_BY_LOCALE)) {
      await app.tap(LANGUAGE_NAMES[tag.slice(0, 2)]);
      await app.see(catalogue.language.system);
    }
  },

  async 'the INR list and the chart'(app) {
    await app.tap(t.tabs.Inr);
    await app.seeControl(t.inr.add);
    await app.tap(t.tabs.Chart);
    await expect(app.page.locator('svg text').first()).toBeVisible();
  },

  async 'each printed document'(app) {
    for (const [title, buttonLabel] of [
      [t.reportBuilder.title, t.reportBuilder.generate],
      [t.doseSheet.title, t.reportBuilder.generate],
      [t.alertCard.title, t.alertCard.print],
    ]) {
      await app.tap(title);
      await app.tap(buttonLabel);
      await app.see(t.reportBuilder.ready);
      await app.tap(t.common.done);
      await app.tap(t.common.back);
    }
  },

  async 'import and its undo'(app) {
    await app.tap(t.csvImport.title);
    await app.tapToPick(t.csvImport.chooseFile, {
      name: 'inr.csv',
      text: 'Datum;INR\n2026-01-15;2,4',
    });
    await app.seeControl(t.csvImport.chooseColumns);
    await app.tap(t.csvImport.confirm);
    await app.tapRow(t.undoTransfer.import);
    await app.see(t.undoTransfer.message);
    await app.tap(t.undoTransfer.import);
    await app.see(t.confirming.undone);
  },

  async 'the workbook and zip libraries'(app) {
    await app.tap(t.csvImport.title);
    const bytes = readFileSync('test/fixtures/import/workbook.xlsx');
    await app.tapToPick(t.csvImport.chooseFile, { name: 'workbook.xlsx', bytes });
    await app.see(t.csvImport.rowCounts(3, 0));
  },

  async 'backup, CSV export and restore'(app) {
    await app.tapRow(t.backup.title);
    await app.tapToReceive(t.backup.save);
    await app.tap(t.common.back);
    await app.tap(t.backup.csvTitle);
    await app.see(t.backup.csvIntro);
    await app.tap(t.common.back);
    await app.tap(t.restore.title);
    await app.seeControl(t.csvImport.chooseFile);
  },
};

test.use({ locale: 'de-DE' });

for (const [partName, reachPart] of Object.entries(LAZY_PARTS)) {
  test(`in a German browser, the dev server loads ${partName}`, async ({ app }) => {
    await app.install(THURSDAY_NOON, { sample: 'month' });
    await app.tap(t.tabs.More);
    await reachPart(app);
  });
}
