import { getReadingKey } from '../../../diary/inr/reading';
import type { Inr, Reading, RecordContext } from '../../../diary/model';
import type { ImportedReading } from '../types';

const getValueKey = ({ sign, value }: Inr) => `${sign ?? ''}${value}`;

/** Pairs each imported reading of one day with an old one, whose fields fill its blank cells. */
export function overwriteReadings(
  old: Reading[],
  imported: ImportedReading[],
  { now, newId }: RecordContext,
): Reading[] {
  // Both lists are reversed, so that `pop` takes the earliest reading.
  const oldByValue = new Map<string, Reading[]>();
  for (const reading of [...old].reverse()) {
    const readings = oldByValue.get(getValueKey(reading));
    if (readings) readings.push(reading);
    else oldByValue.set(getValueKey(reading), [reading]);
  }
  const sameValuePairs = imported.map((reading) => oldByValue.get(getValueKey(reading))?.pop());
  const paired = new Set(sameValuePairs);
  const unpaired = old.filter((reading) => !paired.has(reading)).reverse();

  return imported.map((reading, index) => {
    const pair = sameValuePairs[index] ?? unpaired.pop();
    return {
      id: pair?.id ?? newId(),
      date: reading.date,
      value: reading.value,
      sign: reading.sign,
      measuredAt: reading.measuredAt ?? pair?.measuredAt ?? null,
      source: reading.source ?? pair?.source ?? null,
      comment: reading.comment ?? pair?.comment ?? null,
      createdAt: pair?.createdAt ?? now.instant,
    };
  });
}

export function hasSameReadings(a: ImportedReading[], b: ImportedReading[]): boolean {
  const joinKeys = (readings: ImportedReading[]) => readings.map(getReadingKey).sort().join();
  return a.length === b.length && joinKeys(a) === joinKeys(b);
}
