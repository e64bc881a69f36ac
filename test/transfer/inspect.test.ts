import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import cases from '../fixtures/import/expected.json';

function runInspect(fileName, { options, zone = 'UTC' }) {
  const args = [
    '--import',
    'tsx',
    'dev/inspect.ts',
    `test/fixtures/import/${fileName}`,
    ...(options?.split(' ') ?? []),
  ];
  return promisify(execFile)(process.execPath, args, { env: { ...process.env, TZ: zone } });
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
    const { doses, readings, skipped } = JSON.parse((await runInspect(fileName, expected)).stdout);
    expect({
      doses: doses.map(({ date, amount, unit }) => [date, amount, unit]),
      readings: readings.map(({ date, value, comment }) => [date, value, comment]),
      skippedLines: skipped.map(({ line }) => line),
      notTaken: doses
        .filter(({ amount, status }) => amount > 0 && status !== 'taken')
        .map(({ date }) => date),
      signs: Object.fromEntries(
        readings.filter(({ sign }) => sign).map(({ date, sign }) => [date, sign]),
      ),
    }).toEqual({ notTaken: [], signs: {}, ...expected, options: undefined, zone: undefined });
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
