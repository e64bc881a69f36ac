import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DateTime } from 'luxon';
import * as z from 'zod';

import type { Device } from '../../src/device';
import type { TargetRange } from '../../src/diary/model';
import { parseTargetRange } from '../../src/diary/profile';
import { type Day, getSupportedSpan, isDay, isWithin } from '../../src/diary/time/day';
import { createNow } from '../../src/diary/time/instant';
import { en } from '../../src/i18n/en';
import { clock as systemClock } from '../../src/phone/clock';
import { DOSE_MEANINGS, type Field } from '../../src/transfer/import/types';

const USAGE = `Usage: inspect FILE [--now INSTANT] [--through DATE] [--range 2-3] [--report OUT.html]
For a spreadsheet also: [--dates dmy|mdy] [--unit mg|tablet] [--doses day|until-next|weekly]
  [--columns date,dose,-,inr] [--drug NAME]`;

const COMMON_OPTION_NAMES = ['now', 'through', 'range', 'report'];

const FIELDS = Object.keys(en.csvImport.fields) as Field[];

const optionsSchema = z.object({
  dates: z.enum(['dmy', 'mdy']).optional(),
  unit: z.enum(['mg', 'tablet']).optional(),
  doses: z.enum(DOSE_MEANINGS).optional(),
  columns: z
    .string()
    .transform((list) => list.split(',').map((field) => (field === '-' ? null : field)))
    .pipe(z.array(z.enum(FIELDS).nullable()))
    .optional(),
  drug: z.string().trim().min(1).default('Warfarin'),
  range: z.string().default('2-3'),
  report: z.string().optional(),
  now: z.string().optional(),
  through: z
    .custom<Day>((value) => isDay(String(value)), 'Expected a date as YYYY-MM-DD')
    .optional(),
});

function parseRangeOption(text: string): TargetRange {
  const [, low = '', high = ''] = /^(.*)[-–](.*)$/.exec(text) ?? [];
  const range = parseTargetRange({ low, high });
  if (typeof range === 'string')
    throw new Error(`--range ${text} is invalid: ${en.validationErrors[range]}\n${USAGE}`);
  return range;
}

/** The zone is the system's, unless `instantText` has a numeric offset that differs from it. */
function createClock(instantText: string | undefined): Device['clock'] {
  const systemZone = systemClock.zone();
  if (instantText === undefined) return { epochMs: Date.now, zone: () => systemZone };
  const instant = DateTime.fromISO(instantText, { zone: systemZone, setZone: true });
  if (!instant.isValid || !/^\d{4}-\d\d-\d\dT/.test(instantText)) {
    throw new Error(`--now ${instantText} is not an instant such as 2027-03-04T18:00Z\n${USAGE}`);
  }
  const isLocal =
    instantText.endsWith('Z') || instant.offset === instant.setZone(systemZone).offset;
  return {
    epochMs: () => instant.toMillis(),
    zone: () => (isLocal ? systemZone : instant.zoneName),
  };
}

function assertSupportedThrough(through: Day, clock: Device['clock']) {
  const span = getSupportedSpan(createNow(clock.epochMs(), clock.zone()).day);
  if (!isWithin(through, span)) {
    throw new Error(`--through ${through} is not between ${span.from} and ${span.to}`);
  }
}

function assertSeparateReportFile(inputPath: string, reportPath: string) {
  const input = statSync(inputPath);
  const report = statSync(reportPath, { throwIfNoEntry: false });
  if (input.dev === report?.dev && input.ino === report.ino) {
    throw new Error(`--report ${reportPath} would overwrite FILE`);
  }
}

export function assertDiaryOptions({ givenNames, path }: InspectOptions): void {
  const name = givenNames.find((givenName) => !COMMON_OPTION_NAMES.includes(givenName));
  if (name) throw new Error(`--${name} does not apply, because ${path} is not a spreadsheet`);
}

export type InspectOptions = ReturnType<typeof parseOptions>;

export function parseOptions(args: string[]) {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  const clock = createClock(data.now);
  if (data.through) assertSupportedThrough(data.through, clock);
  if (data.report) assertSeparateReportFile(path, data.report);
  const range = parseRangeOption(data.range);
  return { ...data, path, clock, range, givenNames: Object.keys(values) };
}
