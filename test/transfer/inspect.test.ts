import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { parseOptions } from '../../dev/inspect/options';
import { inspectSpreadsheet } from '../../dev/inspect/spreadsheet';
import cases from '../fixtures/import/expected.json';
import { setUpTempDirectory } from '../support/tempDirectory';

const NOW = '2027-03-04T12:00Z';

const createArguments = (fileName, options) => [
  resolve('test/fixtures/import', fileName),
  `--now=${NOW}`,
  ...(options?.split(' ') ?? []),
];

function runInspect(fileName, { options, zone = 'UTC' }) {
  const args = ['--import', 'tsx', 'dev/inspect.ts', ...createArguments(fileName, options)];
  return promisify(execFile)(process.execPath, args, { env: { ...process.env, TZ: zone } });
}

/** Starts a process only for a case with a `zone`, because a Jest test cannot set `TZ` for itself. */
async function readOutputJson(fileName, { options, zone }) {
  if (zone) return (await runInspect(fileName, { options, zone })).stdout;
  const { output } = await inspectSpreadsheet(parseOptions(createArguments(fileName, options)));
  return JSON.stringify(output);
}

const acceptedCases = Object.entries(cases).filter(
  ([, { refusedMentioning }]) => !refusedMentioning,
);
const rejectedCases = Object.entries(cases).filter(
  ([, { refusedMentioning }]) => refusedMentioning,
);

test.concurrent.each(acceptedCases)(
  'inspect prints the entries of %s',
  async (fileName, expected) => {
    const { doses, readings, notes, skipped } = JSON.parse(
      await readOutputJson(fileName, expected),
    );
    expect({
      doses: expected.doses && doses.map(({ date, amount, unit }) => [date, amount, unit]),
      dosesMg: expected.dosesMg && doses.map(({ date, mg }) => [date, mg]),
      notes: expected.notes && notes.map(({ date, text }) => [date, text]),
      readings: readings.map(({ date, value, comment }) => [
        date,
        value,
        expected.anyComment ? null : comment,
      ]),
      skippedLines: skipped.map(({ line }) => line),
      notTaken: doses
        .filter(({ amount, status }) => amount > 0 && status !== 'taken')
        .map(({ date }) => date),
      signs: Object.fromEntries(
        readings.filter(({ sign }) => sign).map(({ date, sign }) => [date, sign]),
      ),
    }).toEqual({
      notTaken: [],
      signs: {},
      ...expected,
      readings: expected.readings.toSorted(([a], [b]) => a.localeCompare(b)),
      options: undefined,
      zone: undefined,
      anyComment: undefined,
    });
  },
);

test.concurrent.each(rejectedCases)(
  'inspect exits with 1 and the cause for %s',
  async (fileName, expected) => {
    await expect(runInspect(fileName, expected)).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(expected.refusedMentioning),
    });
  },
);

describe('inspect with report options', () => {
  const resolveTempPath = setUpTempDirectory();

  test('prints the unrounded time in range for --range', async () => {
    const csvPath = resolveTempPath('readings.csv');
    writeFileSync(csvPath, 'date,inr\n2026-03-01,3\n2026-03-04,4.5');
    const { stdout } = await runInspect(csvPath, { options: '--range 2,5-3,5' });
    expect(JSON.parse(stdout).timeInRange).toBeCloseTo(100 / 3, 9);
  });

  test("writes an A4 report over the file's span for --report", async () => {
    const reportPath = resolveTempPath('report.html');
    await runInspect('fractions.csv', { options: `--report ${reportPath}` });
    expect(readFileSync(reportPath, 'utf8')).toMatch(
      /size: 595pt 842pt.*1 Mar 2026 – 5 Mar 2026.*<svg/s,
    );
  });
});
