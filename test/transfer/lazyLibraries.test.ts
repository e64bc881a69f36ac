import { createPatient } from '../support/patient';
import { importCsv, readImportFixture } from '../support/transfer';

const mockLoadedLibraries = [];

function mockRecordLoad(name) {
  mockLoadedLibraries.push(name);
  return jest.requireActual(name);
}

jest.mock('fflate', () => mockRecordLoad('fflate'));
jest.mock('@e965/xlsx', () => mockRecordLoad('@e965/xlsx'));

test('each library is loaded by the first file that needs it', async () => {
  const app = await createPatient();
  const loadedAfterEachFile = [];
  for (const name of ['mytherapy.csv', 'mytherapy.zip', 'workbook.xlsx']) {
    await importCsv(app, readImportFixture(name), { answers: { strength: null } });
    loadedAfterEachFile.push([...mockLoadedLibraries]);
  }
  expect(loadedAfterEachFile).toEqual([[], ['fflate'], ['fflate', '@e965/xlsx']]);
});
