import { listDays } from '../../src/diary/time/day';
import { setNextCheck } from '../../src/store/inr/readings';
import { confirmDose } from '../../src/store/intake/intakes';
import { readReportOptions, saveReportOptions } from '../../src/store/report';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { saveImport } from '../../src/store/transfer/importFile';
import { undoTransfer } from '../../src/store/transfer/restore';
import { createPatient, createPatientWithPlan } from '../support/patient';
import { CSV_HEADER, importCsv, previewCsv } from '../support/transfer';

const createCsv = (...rows) => [`${CSV_HEADER},status`, ...rows].join('\n');

test.each([
  ['2027-03-03,5,mg,,,', {}, 'Taken'],
  ['2027-03-03,5,mg,,,', { markPastTaken: false }, 'Missed'],
  ['2027-03-03,5,mg,,,not taken', {}, 'Not taken'],
  ['2027-03-03,5,mg,,,yes', { markPastTaken: false }, 'Taken'],
  ['2027-03-03,0,mg,,,', {}, 'Skip'],
  ['2027-03-04,5,mg,,,', { includeUpcoming: true }, 'Planned'],
  ['2027-03-04,5,mg,,,taken', {}, 'Taken'],
])('the row %s with options %j is imported as %s', async (row, options, expectedState) => {
  const app = await createPatient();
  await importCsv(app, createCsv(row), options);
  expect(await app.readStateText(row.slice(0, 10))).toBe(expectedState);
});

test('doses from today on are listed apart and left out by default', async () => {
  const plan = await previewCsv(
    await createPatient(),
    createCsv('2027-03-04,5,mg,,,', '2027-03-05,5,mg,,,'),
  );
  expect(plan).toMatchObject({
    upcomingDoses: [{ date: '2027-03-04' }, { date: '2027-03-05' }],
    doses: [],
  });
});

describe('a date that the diary already has', () => {
  const overwrite = { overwriteDuplicates: true };
  let app;
  beforeEach(async () => {
    app = await createPatient({ unit: 'mg' });
    await app.enterDose('2027-03-04', 5, { note: 'With food' });
    await confirmDose(app.store, '2027-03-04');
    await app.addInr('2027-03-04', 2.5, { time: '09:00', comment: 'Lab' });
    await app.returnAt('2027-03-06T12:00Z');
  });

  test('is skipped by default', async () => {
    const expected = await app.readDiary();
    await importCsv(app, createCsv('2027-03-04,4,mg,3.1,,'));
    expect(await app.readDiary()).toEqual(expected);
  });

  test('is previewed with its old and new values', async () => {
    expect((await previewCsv(app, createCsv('2027-03-04,4,mg,3.1,,'))).duplicates).toMatchObject([
      { old: [{ amount: 50_000 }], next: [{ amount: 40_000 }] },
      { old: [{ value: 250 }], next: [{ value: 310 }] },
    ]);
  });

  test('keeps its notes and times when overwritten by a row without them', async () => {
    await importCsv(app, createCsv('2027-03-04,4,mg,3.1,,'), overwrite);
    expect(await app.readDiary()).toMatchObject({
      notes: [{ text: 'With food' }],
      intakes: [{ amount: 40_000, takenAt: '2027-03-04T12:00:00.000+00:00' }],
      readings: [{ value: 310, comment: 'Lab', measuredAt: expect.stringContaining('T09:00') }],
    });
  });

  test.each(['2027-03-04,0,mg,,,', '2027-03-04,5,mg,,,not taken', '2027-03-04,,,3.1,,'])(
    'stays taken when overwritten by %s',
    async (row) => {
      await importCsv(app, createCsv(row), overwrite);
      expect(await app.readDose('2027-03-04')).toMatchObject({ amount: 50_000, outcome: 'taken' });
    },
  );
});

test('a far date of an open-ended plan counts as a duplicate', async () => {
  const app = await createPatientWithPlan();
  await importCsv(app, createCsv('2028-01-01,2,mg,,,'), { includeUpcoming: true });
  expect(await app.readAmountText('2028-01-01')).toBe('1 tablet');
});

test.each([false, true])(
  'the same file twice adds nothing, with overwriteDuplicates=%s',
  async (overwriteDuplicates) => {
    const app = await createPatient();
    const csv = createCsv(
      '2027-03-01,5,mg,3.3,meter,',
      '2027-03-01,,,2.5,lab,',
      '2027-03-02,,,,Nosebleed,',
    );
    await importCsv(app, csv);
    const expected = await app.readDiary();
    await importCsv(app, csv, { overwriteDuplicates });
    expect(await app.readDiary()).toEqual(expected);
  },
);

test('a dose confirmed after the preview stays taken', async () => {
  const app = await createPatientWithPlan();
  const preview = await previewCsv(app, createCsv('2027-03-04,2,mg,,,'), {
    includeUpcoming: true,
    overwriteDuplicates: true,
  });
  await confirmDose(app.store, '2027-03-04');
  await saveImport(app.store, preview);
  expect(await app.readStateText('2027-03-04')).toBe('Taken at 12:00');
});

test('undoing an import keeps a dose confirmed between its preview and its save', async () => {
  const app = await createPatientWithPlan();
  const preview = await previewCsv(app, createCsv('2027-02-01,5,mg,,,'));
  await confirmDose(app.store, '2027-03-04');
  await saveImport(app.store, preview);
  await undoTransfer(app.store);
  expect(await app.readStateText('2027-03-04')).toBe('Taken at 12:00');
});

test('an imported reading completes the check that was due', async () => {
  const app = await createPatient();
  await setNextCheck(app.store, '2027-03-04');
  await importCsv(app, createCsv('2027-03-04,,,2.5,,'));
  expect(app.state.overview.appointment).toBeUndefined();
});

test('a long import reports increasing progress', async () => {
  const rows = listDays({ from: '2016-01-01', to: '2026-12-13' }).map((day) => `${day},5,mg,,,`);
  const fractions = [];
  await importCsv(await createPatient(), createCsv(...rows), {}, (fraction) =>
    fractions.push(fraction),
  );
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('10,000 readings of one day overwrite 10,000 others', async () => {
  const app = await createPatient();
  const createReadings = (value) => `date,inr${`\n2027-03-01,${value}`.repeat(10_000)}`;
  await importCsv(app, createReadings(2));
  await importCsv(app, createReadings(3), { overwriteDuplicates: true });
  expect((await app.readDiary()).readings.map(({ value }) => value)).toEqual(
    Array(10_000).fill(300),
  );
});

test('the preview of 50 years lets timers run', async () => {
  const rows = listDays({ from: '1977-01-01', to: '2026-12-31' }).map((day) => `${day},5,mg,,,`);
  const app = await createPatient();
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await previewCsv(app, createCsv(...rows));
  expect(onTimer).toHaveBeenCalled();
});

test('undo restores the diary from before the import, also after a restart', async () => {
  const app = await createPatientWithPlan();
  const expected = await app.readDiary();
  await importCsv(app, createCsv('2027-03-01,5,mg,2.5,,', '2027-03-05,2,mg,,,'), {
    includeUpcoming: true,
    overwriteDuplicates: true,
  });
  await app.restart();
  await undoTransfer(app.store);
  expect(await app.readDiary()).toEqual(expected);
});

test('undo stays available after a report is generated', async () => {
  const app = await createPatient();
  await importCsv(app, createCsv('2027-03-01,5,mg,,,'));
  await saveReportOptions(app.store, await readReportOptions(app.store));
  await undoTransfer(app.store);
  expect(await app.listDoses()).toEqual([]);
});

test('undo is rejected after the next change', async () => {
  const app = await createPatientWithPlan();
  await importCsv(app, createCsv('2027-03-01,5,mg,,,'));
  await confirmDose(app.store, '2027-03-04');
  await expect(undoTransfer(app.store)).rejects.toMatchObject({ reason: 'undoExpired' });
});

describe('the CSV export', () => {
  const readExportLines = async (app) =>
    (await createCsvFile(app.store)).text.trimEnd().split('\r\n');

  test('starts with a byte-order mark and the five import columns', async () => {
    const [header] = await readExportLines(await createPatientWithPlan());
    expect(header).toBe(
      `\ufeff${CSV_HEADER},status,taken_at,measured_at,drug,strength_mg,planned_dose,earlier_times,pause_reason,source,note_until`,
    );
  });

  test('ends 30 days ahead', async () => {
    expect((await readExportLines(await createPatientWithPlan())).at(-1)).toBe(
      '2027-04-03,1,tablet,,,planned,,,Warfarin,5,,,,,',
    );
  });

  test('escapes a comment that a spreadsheet would evaluate', async () => {
    const app = await createPatient();
    await app.addInr('2027-03-04', 2.5, { comment: '=1+1' });
    expect((await readExportLines(app))[1]).toBe(`2027-03-04,,,2.5,"'=1+1",,,,,,,,,,`);
  });
});
