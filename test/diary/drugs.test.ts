import { LANGUAGES } from '../../src/diary/model';
import { findNonAntagonist, getDefaultUnit, searchDrugs } from '../../src/diary/tablets/drugs';

describe.each(LANGUAGES)('with nothing typed in %s, the picker', (language) => {
  const substances = searchDrugs('', language).map(({ substance }) => substance);

  test('lists the eleven substances', () => {
    expect(new Set(substances).size).toBe(11);
  });

  test('lists the five in use before the historical ones', () => {
    expect(substances.findLastIndex(({ isHistorical }) => !isHistorical)).toBe(4);
  });
});

test.each([
  ['en', 'Warfarin'],
  ['es', 'Acenocumarol'],
  ['de', 'Phenprocoumon'],
  ['pt', 'Varfarina'],
])('the first drug listed in %s is %s', (language, name) => {
  expect(searchDrugs('', language)[0].name).toBe(name);
});

test('a search finds the local spelling first', () => {
  expect(searchDrugs('warf', 'es')[0].name).toBe('Warfarina');
});

test.each([
  ['SINTROM', 'Sintrom'],
  ['previscan', 'Préviscan'],
  ['fenprocumon', 'Fenprocumón'],
  ['варфарин', 'Варфарин'],
  ['华法林', '华法林'],
  ['warfarin', 'Warfarin'],
  ['Marevan 3mg', 'Marevan'],
])('searching for "%s" finds %s first', (typed, name) => {
  expect(searchDrugs(typed)[0].name).toBe(name);
});

test.each([
  ['apixaban', 'Apixaban'],
  ['Rivaroxabán', 'Rivaroxaban'],
  ['dabig', 'Dabigatran'],
  ['Lixiana 60', 'Lixiana'],
  ['ELIQUIS', 'Eliquis'],
  ['warfarin', undefined],
  ['pr', undefined],
])('"%s" is named as no vitamin K antagonist: %s', (typed, name) => {
  expect(findNonAntagonist(typed)).toBe(name);
});

test.each([
  ['Warfarin', 'mg'],
  ['Waran', 'tablet'],
  ['Sintrom', 'tablet'],
  ['Acitrom', 'mg'],
  ['Marcumar', 'tablet'],
  ['Unlisted', 'mg'],
])('%s is proposed in %s', (drug, unit) => {
  expect(getDefaultUnit(drug)).toBe(unit);
});
