import { strFromU8, unzipSync } from 'fflate';

import { readTableFile } from '../../src/store/transfer/importFile';
import { loadFflate } from '../../src/transfer/import/table/lazyLibraries';
import { createPickedFile } from '../stubs/files';
import { createPatient } from '../support/patient';
import { createWorkbook, createZip, describeDoses, readCsv } from '../support/transfer';

const HEADER = ['Date', 'Dose (mg)', 'INR'];
const DAY = new Date('2026-03-04');
const CSV = 'date,dose (mg)\n2026-03-04,5\n';
const LATIN_1_CSV = Buffer.from('date,inr,comment\n2026-03-04,2,Erkältung\n', 'latin1');
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const createLog = (bookType) => createWorkbook({ Log: [HEADER, [DAY, 5]] }, { bookType });

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readWorkbook = async (sheets, options) =>
  (await readCsv(app, createWorkbook(sheets, options))).entries;

function editPart(workbook, path, editText) {
  const parts = unzipSync(workbook);
  return createZip({ ...parts, [path]: editText(strFromU8(parts[path])) });
}

describe.each([
  { bookType: 'xlsx' },
  { bookType: 'xlsx', date1904: true },
  { bookType: 'xls' },
  { bookType: 'xls', date1904: true },
  { bookType: 'ods' },
])('a workbook saved as %j', (options) => {
  test('gives stored values, not displayed ones', async () => {
    const row = [DAY, { t: 'n', v: 3.75, z: '0' }, { t: 'n', v: 2.45, z: '0.0' }];
    expect(await readWorkbook({ Log: [HEADER, row] }, options)).toMatchObject({
      doses: [{ date: '2026-03-04', amount: 37_500, takenAt: null }],
      readings: [{ value: 245 }],
    });
  });

  test('reads a cell with only a time', async () => {
    const row = [DAY, 5, { t: 'n', v: (18 * 60 + 5) / 1440, z: 'hh:mm' }];
    expect(
      (await readWorkbook({ Log: [['Date', 'Dose (mg)', 'Time'], row] }, options)).doses,
    ).toMatchObject([{ takenAt: '2026-03-04T18:05:00.000+00:00' }]);
  });

  test('reads a cell with a date and a time', async () => {
    expect(
      (await readWorkbook({ Log: [HEADER, [new Date('2026-03-04T23:35Z'), 5]] }, options)).doses,
    ).toMatchObject([{ takenAt: '2026-03-04T23:35:00.000+00:00' }]);
  });
});

test('a line break in a cell reads as it does in a CSV file', async () => {
  const rows = [
    ['Date', 'INR', 'Comment'],
    [DAY, 2.4, 'Cold\rand cough'],
  ];
  expect((await readWorkbook({ Log: rows }, { bookType: 'xls' })).readings).toMatchObject([
    { comment: 'Cold\nand cough' },
  ]);
});

test("a formula's floating-point noise is no error", async () => {
  expect(
    await readWorkbook({ Log: [HEADER, [DAY, 5 - 4.9 - 0.1, 1.1 + 1.2000000000000003]] }),
  ).toMatchObject({
    doses: [{ amount: 0 }],
    readings: [{ value: 230 }],
  });
});

test.each([
  ['a third', 10 / 3],
  ['an error', { t: 'e', v: 0x07 }],
  ['a fraction that became a date', new Date('2026-01-02')],
  ['a formula with no stored result', { t: 'n', f: 'B1/2' }],
])('a dose that is %s is skipped', async (_name, cell) => {
  expect(await readWorkbook({ Log: [HEADER, [DAY, cell]] })).toMatchObject({
    doses: [],
    skippedRows: [{ line: 2 }],
  });
});

test('a remark beside the table is left out, and its row is kept', async () => {
  expect(
    await readWorkbook({ Log: [HEADER, [DAY, 5, null, null, 'Clinic: room 4']] }),
  ).toMatchObject({
    doses: [{ amount: 50_000 }],
    leftOut: { columnIndexes: [4] },
  });
});

describe('a workbook with several sheets', () => {
  const sheets = {
    Notes: [['Ask about travel']],
    Spending: [['Date', 'Amount'], ...Array(5).fill([DAY, 3])],
    Y2025: [HEADER, [new Date('2025-12-31'), 4]],
    Y2026: [
      ['Year 2026'],
      [null, 'inr', 'Date', 'Dose [mg]'],
      [null, null, DAY, 5],
      [null, 25, DAY],
    ],
    Tablets: [
      ['Date', 'Dose (tablets)', 'INR'],
      [DAY, 1],
    ],
    Empty: [],
  };

  test('imports those with the same columns together, in any column order', async () => {
    expect(describeDoses(await readWorkbook(sheets))).toEqual(['12-31 4 mg', '03-04 5 mg']);
  });

  test('names the filled sheets that it leaves out', async () => {
    const [table] = await readTableFile(createPickedFile(createWorkbook(sheets)));
    expect(table.leftOutSheetNames).toEqual(['Notes', 'Spending', 'Tablets']);
  });

  test('names the sheet of a skipped row', async () => {
    expect((await readWorkbook(sheets)).skippedRows).toMatchObject([{ sheet: 'Y2026', line: 4 }]);
  });
});

test('a sheet named after another medicine is left out, although it has the same columns', async () => {
  const sheets = {
    Bisoprolol: [HEADER, ['2026-03-01', 10], ['2026-03-02', 10]],
    Warfarin: [HEADER, [DAY, 5]],
  };
  expect(describeDoses(await readWorkbook(sheets))).toEqual(['03-04 5 mg']);
});

test('a reading that is copied onto the next sheet comes in once', async () => {
  const rows = [HEADER, [DAY, 5, 2.4]];
  expect((await readWorkbook({ March: rows, April: rows })).readings).toHaveLength(1);
});

test('a link on a whole column adds no cells', async () => {
  const workbook = editPart(createLog('xlsx'), SHEET_PATH, (xml) =>
    xml.replace(
      '</sheetData>',
      '$&<hyperlinks><hyperlink ref="D1:XFD1048576" location="Log!A1"/></hyperlinks>',
    ),
  );
  expect(describeDoses((await readCsv(app, workbook)).entries)).toEqual(['03-04 5 mg']);
});

test.each([
  ['a CSV file and another that is not UTF-8', () => ({ 'a.csv': LATIN_1_CSV, 'b.csv': CSV })],
  [
    'a CSV file in a directory',
    () => ({ 'export/Archive.CSV': CSV, '__MACOSX/export/._Archive.CSV': '\0\x05' }),
  ],
  [
    'a CSV file and other files',
    () => ({ 'readme.txt': 'Your data', 'report.pdf': '%PDF', 'a.csv': CSV }),
  ],
  ['a workbook', () => ({ 'log.xlsx': createWorkbook({ Log: [HEADER, [DAY, 5]] }) })],
])('a zip with %s is read', async (_name, createFiles) => {
  expect(describeDoses((await readCsv(app, createZip(createFiles()))).entries)).toEqual([
    '03-04 5 mg',
  ]);
});

const PADDING = ' '.repeat(20 * 1024 * 1024);
const addOdsRow = (cellXml, repeatCount = 1) =>
  editPart(createLog('ods'), 'content.xml', (xml) =>
    xml.replace(
      '</table:table>',
      `<table:table-row table:number-rows-repeated="${repeatCount}">${cellXml}</table:table-row>$&`,
    ),
  );
const createOdsText = (xml) =>
  `<table:table-cell office:value-type="string"><text:p>${xml}</text:p></table:table-cell>`;

test.each([
  [
    "a formula's empty result",
    'table:formula="of:=T(1)"><text:p/></table:table-cell>',
    [50_000],
    0,
  ],
  ['a hidden 0', 'office:value-type="float" office:value="0"/>', [50_000, 0], 0],
  [
    'an error stored as 0',
    'office:value-type="float" office:value="0"><text:p>#WERT!</text:p></table:table-cell>',
    [50_000],
    1,
  ],
])('an .ods dose cell with %s is read as such', async (_name, cellEnd, amounts, skippedCount) => {
  const { entries } = await readCsv(
    app,
    addOdsRow(`${createOdsText('2026-03-05')}<table:table-cell ${cellEnd}`),
  );
  expect([entries.doses.map(({ amount }) => amount), entries.skippedRows.length]).toEqual([
    amounts,
    skippedCount,
  ]);
});

test.each([
  [
    'an .xlsx file whose cells share one long text',
    'tooLargeUnpacked',
    () => createWorkbook({ Log: Array(700).fill([DAY, 'a'.repeat(32_000)]) }, { bookSST: true }),
  ],
  ['a zip with no spreadsheet', 'noSpreadsheetInZip', () => createZip({ 'report.pdf': '%PDF' })],
  ['a cut-off .xlsx file', 'unreadableWorkbook', () => createLog('xlsx').slice(0, 2000)],
  [
    'a zip with one changed digit',
    'unreadableWorkbook',
    () => {
      const content = Buffer.from('date,inr\n2027-03-01,2.4');
      const bytes = Buffer.from(loadFflate().zipSync({ 'a.csv': content }, { level: 0 }));
      bytes.write('7', bytes.indexOf('2.4'));
      return bytes;
    },
  ],
  ['a cut-off .xls file', 'unreadableWorkbook', () => createLog('xls').slice(0, 600)],
  [
    'a zip that unpacks to over 20 MB',
    'tooLargeUnpacked',
    () => createZip({ 'a.csv': CSV + PADDING }),
  ],
  [
    'a workbook that unpacks to over 20 MB',
    'tooLargeUnpacked',
    () => editPart(createLog('xlsx'), 'xl/workbook.xml', (xml) => xml + PADDING),
  ],
  [
    'an .ods file that repeats a row a million times',
    'tooManyRows',
    () =>
      editPart(createLog('ods'), 'content.xml', (xml) =>
        xml.replace('<table:table-row', '$& table:number-rows-repeated="1000000"'),
      ),
  ],
  [
    'an .ods file with a billion merged cells',
    'tooManyRows',
    () => addOdsRow('<table:covered-table-cell table:number-columns-repeated="1000000000"/>'),
  ],
  [
    'an .ods file with 400 million spaces',
    'tooLargeUnpacked',
    () => addOdsRow(createOdsText('a<text:s text:c="400000000"/>b')),
  ],
  [
    'an .ods file that repeats a long text',
    'tooLargeUnpacked',
    () => addOdsRow(createOdsText('1'.repeat(100_000)), 300),
  ],
  [
    'an .xlsx file with a distant cell in many rows',
    'tooLargeUnpacked',
    () => {
      const rows = Array.from(
        { length: 6000 },
        (_, index) => `<row r="${index + 3}"><c r="ALL${index + 3}"><v>1</v></c></row>`,
      );
      return editPart(createLog('xlsx'), SHEET_PATH, (xml) =>
        xml.replace('</sheetData>', `${rows.join('')}$&`),
      );
    },
  ],
  [
    'a zip of 1,001 spreadsheets',
    'tooManySheets',
    () =>
      createZip(
        Object.fromEntries(Array.from({ length: 1001 }, (_, index) => [`${index}.csv`, CSV])),
      ),
  ],
  [
    'a zip whose only diary is not UTF-8',
    'notUtf8',
    () => createZip({ 'inr.csv': LATIN_1_CSV, 'steps.csv': 'date,steps\n2026-03-04,900' }),
  ],
])('%s is rejected as %s', async (_name, reason, createBytes) => {
  await expect(readCsv(app, createBytes())).rejects.toMatchObject({ reason });
});
