import { hasDose } from '../../../src/diary/plan/dose';
import { resolveSpan } from '../../../src/diary/plan/resolveDay';
import { pickCsv, setUp, THURSDAY_NOON } from '../../acceptance/steps';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { createBackupText, createWorkbook, readImportFixture } from '../../support/transfer';
import { app } from '../app';
import { computeLayout } from '../layout/computeLayout';
import { expectWarning } from '../warnings';

test('a file with no headers is imported after its four questions', async () => {
  await setUp(app, { strength: '3' });
  await pickCsv(app, '01.03.2027;0,75;2,8\n02.03.2027;1;');
  await app.tap(/^Column 1/);
  await app.tap('Date');
  await app.tap(/^Column 2/);
  await app.tap('Dose');
  await app.tap('Continue');
  await app.tap(/^Day first/);
  await app.tap('Tablets');
  await app.type('Tablet strength in mg', '3');
  await app.tap('Continue');
  app.see('1 Mar 2027 – 2 Mar 2027');
  await app.tap('Import');
  await app.tap('Calendar');
  app.seeControl('Monday 1 March, three quarters of a tablet, Taken');
});

describe('an import over an existing result', () => {
  beforeEach(async () => {
    await app.install(THURSDAY_NOON, { sample: 'month' });
    await pickCsv(app, 'date,inr\n2027-02-25,4.4');
  });

  test('shows the old and new values', () => {
    app.see(/^INR 2\.\d, .* → INR 4\.4/);
  });

  test('overwrites it when asked to', async () => {
    await app.tap('Overwrite');
    await app.tap('Import');
    await app.tap('Today');
    app.seeLabel(/^Last INR: 4\.4,/);
  });

  test('can be undone', async () => {
    await app.tap('Overwrite');
    await app.tap('Import');
    await app.tap(/^Undo import/);
    await app.tap('Undo import');
    await app.tap('Today');
    app.seeLabel(/^Last INR: 2\./);
  });
});

async function pickFile(bytes, options) {
  await app.launch(await createPatient(), options);
  await app.tap('More');
  await app.tap('Import');
  await app.tapToPick('Choose a file', { name: 'file', bytes });
}

test.each([
  ['dosage-app.csv', [], 2, 0],
  ['apple-health.csv', ['Unknown'], 3, 0],
  ['medtimer-two-strengths.csv', ['Tablets'], 3, 0],
  ['medtimer-2024.csv', [/^Month first/], 2, 0],
  ['mytherapy.zip', ['Unknown'], 2, 1],
  ['weekly-total-as-dose.csv', [/^The total for a week/], 0, 3],
  ['dose-per-visit.csv', [/^Each day’s dose/], 8, 3],
  ['lab-and-home-inr.csv', ['That day’s dose'], 3, 3],
  ['weekday-columns.csv', ['Tablets', 'Unknown'], 14, 2],
  ['pause-in-words.csv', ['Unknown'], 2, 1],
  ['cut-off-export.csv', [], 1, 0],
  ['workbook.xlsx', [], 3, 2],
])(
  '%s, after the answers %p, shows and saves %i doses and %i results',
  async (name, answers, doseCount, readingCount) => {
    await pickFile(readImportFixture(name));
    for (const answer of answers) await app.tap(answer);
    app.seeLabel(`Doses: ${doseCount}`);
    app.seeLabel(`INR results: ${readingCount}`);
    await app.tap('Import');
    const diary = await app.readDiary();
    const doses = resolveSpan(diary, { from: '2024-01-01', to: '2026-12-31' }).filter(hasDose);
    expect([doses.length, diary.readings.length]).toEqual([doseCount, readingCount]);
  },
);

test("an .ods workbook's sheets for two years come in together", async () => {
  await pickFile(readImportFixture('sheet-per-year.ods'));
  // SheetJS logs this for LibreOffice's default styles.
  expectWarning(/^ODS number format/);
  await app.tap('Unknown');
  app.see('30 Dec 2025 – 1 Jan 2026');
});

test('a bank statement is not previewed as doses', async () => {
  await pickFile('Date,Description,Amount\n2027-03-01,Coffee,3.50');
  app.see('Are these the doses of your anticoagulant?');
  await app.tap('No');
  app.seeControl(/^Amount: Left out/);
});

test('a column of names is asked about, and the other medicine is named as left out', async () => {
  await pickFile('Date,Name,Dose (mg)\n2027-03-01,Concor,10\n2027-03-01,Thinner,5');
  await app.tap('Yes');
  await app.tap('Thinner');
  app.see('Other medicines and entries');
  app.see('Concor');
});

test('a sheet that was left out can be chosen', async () => {
  const doseRows = [
    ['Date', 'Dose (mg)'],
    ['2027-03-01', 5],
    ['2027-03-02', 5],
  ];
  await pickFile(
    createWorkbook({
      Daily: doseRows,
      Clinic: [
        ['Date', 'INR'],
        ['2027-03-01', 2.5],
      ],
    }),
  );
  app.see('Clinic');
  await app.tap('Choose another sheet');
  await app.tap('Clinic');
  app.seeLabel('INR results: 1');
});

test('the preview says that a status in the file answers a day', async () => {
  await app.launch(await createPatientWithPlan());
  await pickCsv(app, 'date,dose (mg),status\n2027-03-04,5,taken');
  app.see('Days that the file answers');
  app.see('1 tablet, Planned → 1 tablet, Taken');
});

test('a coming pause that only the file has is asked about before the import', async () => {
  await app.launch(await createPatientWithPlan());
  await pickCsv(app, 'date,dose,inr\n2027-03-01,,2.5\n2027-03-10,Pause,');
  app.see(/^The file has a pause that is not in your diary \(10 Mar 2027/);
  expect(app.listControls().findLast(({ label }) => label === 'Import')).toMatchObject({
    disabled: true,
  });
  await app.tap('No');
  await app.tap('Import');
  expect(await app.readDiary()).toMatchObject({ pauses: [], readings: [{ value: 250 }] });
});

test('a backup picked under Import is offered to Restore', async () => {
  await pickFile(await createBackupText(await createPatientWithPlan()));
  app.see('This file is a backup');
  await app.tap('Restore backup');
  app.seeControl('Replace my diary');
});

test('a workbook picked under Restore is offered to Import', async () => {
  await app.launch(await createPatient());
  await app.tap('More');
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'file', bytes: readImportFixture('workbook.xlsx') });
  await app.tap('Import');
  app.seeLabel('Doses: 3');
});

test('a spreadsheet picked before setup says to set up first', async () => {
  await app.install();
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'file', text: 'date,inr\n2027-03-01,2.5' });
  app.see(/^Set up your diary first/);
});

test('at 200% text the Import button is in view without scrolling', async () => {
  await pickFile(readImportFixture('bad-numbers.csv'), { textScale: 2, width: 320 });
  const { boxes } = await computeLayout();
  const button = boxes.findLast(
    ({ view }) => view.isControl && view.describe().endsWith('"Import"'),
  );
  expect(button.y + button.height).toBeLessThanOrEqual(boxes[0].height);
});

test('an import that is left while it saves ends with only a toast', async () => {
  await app.launch(await createPatientWithPlan());
  await pickCsv(app, 'date,inr\n2027-02-25,2.4');
  const safetyCopyWrite = Promise.withResolvers();
  app.device.files.safetyCopies.write = () => safetyCopyWrite.promise;
  await app.tap('Import');
  await app.tap('Back');
  await app.tap('Back');
  await app.tapRow('Target INR range');

  await app.runAction(safetyCopyWrite.resolve);
  app.see('Import complete');
  expect(app.getFieldValue('Lower limit')).toBe('2.0');
});
