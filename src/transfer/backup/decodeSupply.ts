import type { Combination, Profile, StockEntry, SupplyRecords } from '../../diary/model';
import { isCurrentCombination, isValidCombination } from '../../diary/supply/combinations';
import { isValidTabletCount } from '../../diary/supply/stockEntries';
import { hasStrength } from '../../diary/supply/strengths';
import { addDays } from '../../diary/time/day';
import { compareByStartDate, reachesDay } from '../../diary/time/period';
import { FileError } from '../inputFile';
import { decodeAmount, decodeMedicine, scaleAmount } from './decodeRecords';
import { type BackupFile, combinationSchema, pillBoxDaySchema, stockEntrySchema } from './schema';
import { sortUniqueDates, validateList, validateValue } from './validateRecords';

async function decodeCombinations(list: unknown[], profile: Profile): Promise<Combination[]> {
  const combinations = (await validateList(combinationSchema, list, 'combinations')).map(
    ({ amountMg, tablets, ...fields }) => ({
      ...fields,
      amount: scaleAmount(amountMg),
      parts: tablets.map(({ strengthMg, count }) => ({
        strength: scaleAmount(strengthMg),
        count: scaleAmount(count),
      })),
    }),
  );
  const sortedCombinations = [...combinations].sort(compareByStartDate);
  const previousByAmount = new Map<number, Combination>();
  for (const combination of sortedCombinations) {
    const { amount, parts, startDate } = combination;
    const previous = previousByAmount.get(amount);
    const hasValidPeriod =
      reachesDay(combination, addDays(startDate, -1)) &&
      !(previous && reachesDay(previous, startDate));
    const hasValidStrengths =
      !isCurrentCombination(combination) ||
      parts.every(({ strength }) => hasStrength(profile, strength));
    if (!isValidCombination(combination) || !hasValidPeriod || !hasValidStrengths) {
      throw new FileError('invalidField', `combinations.${combinations.indexOf(combination)}`);
    }
    previousByAmount.set(amount, combination);
  }
  return sortedCombinations;
}

/** For each strength, the count comes first and its refills follow. */
async function decodeStockEntries(list: unknown[], profile: Profile): Promise<StockEntry[]> {
  const countedStrengths = new Set<number | null>();
  return (await validateList(stockEntrySchema, list, 'stockEntries')).map(
    ({ strengthMg, tabletCount, ...fields }, index) => {
      const strength = decodeAmount(strengthMg);
      const entry = { ...fields, strength, tabletCount: scaleAmount(tabletCount) };
      const isRefill = entry.kind === 'refill';
      const isValid =
        isValidTabletCount(entry) &&
        hasStrength(profile, strength) &&
        isRefill === countedStrengths.has(strength) &&
        isRefill === (entry.doseTiming === null);
      if (!isValid) throw new FileError('invalidField', `stockEntries.${index}`);
      countedStrengths.add(strength);
      return entry;
    },
  );
}

function decodePillBoxDay(value: unknown, index: number) {
  const { tablets, amount, ...fields } = validateValue(
    pillBoxDaySchema,
    value,
    'pillBoxDays',
    index,
  );
  const parts = tablets?.map(({ strengthMg, count }) => ({
    strength: decodeAmount(strengthMg),
    count: scaleAmount(count),
  }));
  return { ...decodeMedicine(fields), amount: scaleAmount(amount), parts: parts ?? null };
}

export const decodeSupply = async (file: BackupFile, profile: Profile): Promise<SupplyRecords> => ({
  combinations: await decodeCombinations(file.combinations ?? [], profile),
  stockEntries: await decodeStockEntries(file.stockEntries ?? [], profile),
  pillBoxDays: sortUniqueDates((file.pillBoxDays ?? []).map(decodePillBoxDay)),
});
