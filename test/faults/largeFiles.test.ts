import { writeFileSync } from 'node:fs';

import { declareFileSize } from '../../src/transfer/declaredSize';
import { setUpTempDirectory } from '../support/tempDirectory';
import { CSV_HEADER } from '../support/transfer';
import { runChild } from './runChild';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const ROW = '2027-03-01,5,mg,2.5,';
const CSV_START = `${CSV_HEADER}\n${ROW}`;

const PROFILE = JSON.stringify({
  drugName: 'Warfarin',
  unit: 'mg',
  targetLow: 2,
  targetHigh: 3,
  reminderEnabled: true,
  reminderTime: '18:00',
  checkReminderEnabled: true,
  timezone: 'UTC',
});

const resolveTempPath = setUpTempDirectory();

/** Repeats `text` to just under the size limit. */
const fillFile = (text) => text.repeat((MAX_FILE_BYTES - 1000) / text.length);

const createBackup = (dosesJson) =>
  `{"version":1,"profile":${PROFILE},"doses":[${dosesJson}],"schedules":[],"readings":[],"appointments":[]}`;

function readInChild(fileKind, text) {
  const path = resolveTempPath('input');
  writeFileSync(path, text);
  const { status, stdout, stderr } = runChild('largeFiles.child.ts', fileKind, path);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return stdout;
}

describe('with a 256 MB heap', () => {
  test.each([
    ['of more than 20 MB', 'tooLarge', () => CSV_START.padEnd(MAX_FILE_BYTES + 1)],
    ['of 100,001 rows', 'tooManyRows', () => CSV_HEADER + `\n${ROW}`.repeat(100_001)],
    ['of millions of CRLF lines', 'tooManyRows', () => CSV_START + fillFile('a\r\n')],
    [
      'of 100,000 long rows',
      'accepted',
      () => CSV_HEADER + `\n${ROW.padEnd(200, 'a')}`.repeat(100_000),
    ],
    [
      'of 90,000 lines of malformed quotes',
      'unclosedQuote',
      () => CSV_START + `\n${'"a'.repeat(100)}`.repeat(90_000),
    ],
    [
      'with long runs of spaces in date cells',
      'dateInvalid',
      () => CSV_START + fillFile(`\n"mon${' '.repeat(40_000)}\n1",5,mg,,`),
    ],
    [
      'with date cells that Unicode expands',
      'dateInvalid',
      () => CSV_START + `\n${'\ufdfa'.repeat(50_000)},5,mg,,`.repeat(130),
    ],
    [
      'with 90 INR columns',
      'tooManyRows',
      () => `date${',inr'.repeat(90)}${`\n2027-03-01${',2'.repeat(90)}`.repeat(20_000)}`,
    ],
    [
      'of millions of rows that declares its size',
      'tooManyRows',
      () => declareFileSize((digits) => `fileSize: ${digits}\n`, CSV_START + fillFile('\n1,1')),
    ],
    [
      'with a million short lines after a long quoted cell',
      'tooManyRows',
      () => `${CSV_START}"${'a\n'.repeat(600_000)}"${'\na'.repeat(1_000_000)}`,
    ],
    ['of one huge line', 'noRows', () => fillFile('a')],
    ['with millions of delimiters', 'tooManyCells', () => CSV_START + fillFile('ab,')],
    ['with millions of quotation marks', 'tooManyCells', () => CSV_START + fillFile('"a')],
    [
      'with 99,999 different notes on one date',
      'accepted',
      () =>
        CSV_START +
        Array.from({ length: 99_999 }, (_, index) => `\n2027-03-01,,,,note ${index}`).join(''),
    ],
  ])('a CSV file %s gives %s', (_name, expected, createText) => {
    expect(readInChild('csv', createText())).toBe(expected);
  });

  test.each([
    ['of more than 20 MB', 'tooLarge', () => createBackup('').padEnd(MAX_FILE_BYTES + 1)],
    ['of exactly 20 MB', 'accepted', () => createBackup('').padEnd(MAX_FILE_BYTES)],
    ['of millions of records', 'tooManyRows', () => createBackup(`${fillFile('0,')}0`)],
    [
      'of millions of objects that declares its size',
      'tooManyRows',
      () => declareFileSize((digits) => `{"fileSize":"${digits}",`, `"a":[${fillFile('{},')}0]}`),
    ],
    ['nested millions of levels deep', 'tooManyRows', () => fillFile('[{"a":')],
    [
      'with a dose nested 250,000 levels deep',
      'invalidField',
      () => createBackup('['.repeat(250_000) + ']'.repeat(250_000)),
    ],
  ])('a backup %s gives %s', (_name, expected, createText) => {
    expect(readInChild('backup', createText())).toBe(expected);
  });
});
