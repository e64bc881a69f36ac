import { parseArgs } from 'node:util';

import * as z from 'zod';

import type { TargetRange } from '../../src/diary/model';
import { parseTargetRange } from '../../src/diary/profile';
import { en } from '../../src/i18n/en';
import { DOSE_MEANINGS, type Field } from '../../src/transfer/import/types';

const USAGE = `Usage: inspect FILE [--dates dmy|mdy] [--unit mg|tablet] [--doses day|until-next|weekly]
  [--columns date,dose,-,inr] [--drug NAME] [--range 2-3] [--report OUT.html]`;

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
});

function parseRangeOption(text: string): TargetRange {
  const [, low = '', high = ''] = /^(.*)[-–](.*)$/.exec(text) ?? [];
  const range = parseTargetRange({ low, high });
  if (typeof range === 'string')
    throw new Error(`--range ${text} is invalid: ${en.validationErrors[range]}\n${USAGE}`);
  return range;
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
  return { ...data, path, range: parseRangeOption(data.range) };
}
