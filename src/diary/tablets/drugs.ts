import type { Language, Unit } from '../model';
import list from './drugs.json';

type Substance = (typeof list.substances)[number];

export type DrugName = { name: string; substance: Substance; unit: Unit };

/** Lower case and without accents, for comparing what people type. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const NAMES = list.substances.flatMap((substance) => {
  const { name, spellings, brands, brandsInOtherUnit } = substance;
  return [name, ...brands, ...brandsInOtherUnit, ...spellings].map((each) => {
    const inTablets = (substance.unit === 'tablet') !== brandsInOtherUnit.some((b) => b === each);
    const unit: Unit = inTablets ? 'tablet' : 'mg';
    return { name: each, normalizedName: normalizeSearchText(each), substance, unit };
  });
});

const BY_NAME = new Map<string, DrugName>(
  NAMES.flatMap((drug) => [
    [drug.normalizedName, drug],
    [drug.name, drug],
  ]),
);

export const findDrug = (name: string): DrugName | undefined =>
  BY_NAME.get(name) ?? BY_NAME.get(normalizeSearchText(name));

export const proposedUnit = (name: string): Unit => findDrug(name)?.unit ?? 'mg';

/** True for the name of a substance in any spelling, and false for a brand or an unlisted name. */
export function isGenericName(name: string): boolean {
  const substance = findDrug(name)?.substance;
  return !!substance && [substance.name, ...substance.spellings].includes(name);
}

const substanceKey = (name: string) => findDrug(name)?.substance.name ?? normalizeSearchText(name);

/** Brands of one substance are comparable. Names off the list match only themselves. */
export const isSameSubstance = (a: string, b: string): boolean =>
  a === b || substanceKey(a) === substanceKey(b);

const LOCAL_NAMES: Partial<Record<Language, string[]>> = list.localNames;

function listSubstances(language: Language): DrugName[] {
  const localDrugs = LOCAL_NAMES[language]?.map(findDrug) ?? [];
  return NAMES.filter(({ name, substance }) => name === substance.name).map(
    (drug) => localDrugs.find((localDrug) => localDrug?.substance === drug.substance) ?? drug,
  );
}

/** Returns the names that match `typed`, prefix matches first, or all substances if it is empty. */
export function searchDrugs(typed: string, language: Language = 'en'): DrugName[] {
  const query = normalizeSearchText(typed);
  if (query === '') return listSubstances(language);
  const starting = NAMES.filter(({ normalizedName }) => normalizedName.startsWith(query));
  const others = NAMES.filter(
    ({ normalizedName }) =>
      normalizedName.indexOf(query) > 0 || query.startsWith(`${normalizedName} `),
  );
  return [...starting, ...others];
}

/** The direct oral anticoagulant that was typed, if any: INR does not apply to those. */
export function findNonAntagonist(typed: string): string | undefined {
  const query = normalizeSearchText(typed);
  if (query.length < 3) return undefined;
  return list.notAntagonists.find(
    (name) =>
      normalizeSearchText(name).startsWith(query) || query.includes(normalizeSearchText(name)),
  );
}
