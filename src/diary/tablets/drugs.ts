import type { Language, Unit } from '../model';
import drugList from './drugs.json';

type Substance = (typeof drugList.substances)[number];

export type DrugName = { name: string; substance: Substance; unit: Unit };

/** Lower case and without accents, for comparing what people type. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const DRUG_NAMES = drugList.substances.flatMap((substance) => {
  const { name, spellings, brands, brandsInOtherUnit } = substance;
  return [name, ...brands, ...brandsInOtherUnit, ...spellings].map((drugName) => {
    const inTablets =
      (substance.unit === 'tablet') !== brandsInOtherUnit.some((b) => b === drugName);
    const unit: Unit = inTablets ? 'tablet' : 'mg';
    return { name: drugName, normalizedName: normalizeSearchText(drugName), substance, unit };
  });
});

const DRUGS_BY_NAME = new Map<string, DrugName>(
  DRUG_NAMES.flatMap((drug) => [
    [drug.normalizedName, drug],
    [drug.name, drug],
  ]),
);

export const findDrug = (name: string): DrugName | undefined =>
  DRUGS_BY_NAME.get(name) ?? DRUGS_BY_NAME.get(normalizeSearchText(name));

export const getDefaultUnit = (name: string): Unit => findDrug(name)?.unit ?? 'mg';

/** True for the name of a substance in any spelling, and false for a brand or an unlisted name. */
export function isGenericName(name: string): boolean {
  const substance = findDrug(name)?.substance;
  return !!substance && [substance.name, ...substance.spellings].includes(name);
}

const getSubstanceKey = (name: string) =>
  findDrug(name)?.substance.name ?? normalizeSearchText(name);

/** Brands of one substance are comparable. Names off the list match only themselves. */
export const isSameSubstance = (a: string, b: string): boolean =>
  a === b || getSubstanceKey(a) === getSubstanceKey(b);

/** In the spelling of `language`, the most used first. */
const listSubstances = (language: Language): DrugName[] =>
  drugList.localNames[language].flatMap((name) => findDrug(name) ?? []);

export const getLocalName = (substance: Substance, language: Language): string =>
  listSubstances(language).find((drug) => drug.substance === substance)?.name ?? substance.name;

/** The brands sold where `language` is spoken come first. */
export function listBrands(substance: Substance, language: Language): string[] {
  const localBrands = drugList.localBrands[language].filter(
    (brand) => findDrug(brand)?.substance === substance,
  );
  return [...new Set([...localBrands, ...substance.brands])];
}

/** Returns the matches of `searchText`, local spellings and prefixes first. Empty, it matches the substances. */
export function searchDrugs(searchText: string, language: Language = 'en'): DrugName[] {
  const query = normalizeSearchText(searchText);
  if (query === '') return listSubstances(language);
  const prefixMatches = DRUG_NAMES.filter(({ normalizedName }) => normalizedName.startsWith(query));
  const otherMatches = DRUG_NAMES.filter(
    ({ normalizedName }) =>
      normalizedName.indexOf(query) > 0 || query.startsWith(`${normalizedName} `),
  );
  const local = prefixMatches.filter(({ name }) => drugList.localNames[language].includes(name));
  return [...new Set([...local, ...prefixMatches, ...otherMatches])];
}

/** The direct oral anticoagulant that was typed, if any: INR does not apply to those. */
export function findNonAntagonist(searchText: string): string | undefined {
  const query = normalizeSearchText(searchText);
  if (query.length < 3) return undefined;
  return drugList.notAntagonists.find(
    (name) =>
      normalizeSearchText(name).startsWith(query) || query.includes(normalizeSearchText(name)),
  );
}
