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

/** In the spelling of `language`, the most used first. */
const listSubstances = (language: Language): DrugName[] =>
  list.localNames[language].flatMap((name) => findDrug(name) ?? []);

export const getLocalName = (substance: Substance, language: Language): string =>
  listSubstances(language).find((drug) => drug.substance === substance)?.name ?? substance.name;

/** The brands sold where `language` is spoken come first. */
export function listBrands(substance: Substance, language: Language): string[] {
  const localBrands = list.localBrands[language].filter(
    (brand) => findDrug(brand)?.substance === substance,
  );
  return [...new Set([...localBrands, ...substance.brands])];
}

/** Returns the matches of `typed`, local spellings and prefixes first. Empty, it matches the substances. */
export function searchDrugs(typed: string, language: Language = 'en'): DrugName[] {
  const query = normalizeSearchText(typed);
  if (query === '') return listSubstances(language);
  const starting = NAMES.filter(({ normalizedName }) => normalizedName.startsWith(query));
  const others = NAMES.filter(
    ({ normalizedName }) =>
      normalizedName.indexOf(query) > 0 || query.startsWith(`${normalizedName} `),
  );
  const local = starting.filter(({ name }) => list.localNames[language].includes(name));
  return [...new Set([...local, ...starting, ...others])];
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
