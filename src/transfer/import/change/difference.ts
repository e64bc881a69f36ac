import type { Dose, Reading } from '../../../diary/model';
import type { Day } from '../../../diary/time/day';
import type { DatedNote } from './reviewNotes';

export type ImportRecord = Dose | Reading | DatedNote;

/** One date, as the diary has it and as the file would have it. */
export type Difference = { date: Day; old: ImportRecord[]; next: ImportRecord[] };
