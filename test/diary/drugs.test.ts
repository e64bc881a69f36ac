import { findNonAntagonist, proposedUnit, searchDrugs } from '../../src/diary/tablets/drugs';

test('with nothing typed, the picker lists the eleven substances', () => {
  expect(new Set(searchDrugs('').map(({ substance }) => substance.name)).size).toBe(11);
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
  expect(proposedUnit(drug)).toBe(unit);
});
