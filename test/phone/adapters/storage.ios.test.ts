import { open } from '@op-engineering/op-sqlite';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { database } from '../../../src/phone/database';
import { files } from '../../../src/phone/files';
import { pickFile } from '../../../src/phone/pickFile';
import { shareFile } from '../../../src/phone/shareFile';

// expo-file-system supplies its own in-memory native module under jest-expo.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => ({ execute: async () => ({ rows: [] }), close() {} })),
}));

const { excludeDirectory } = globalThis.expo.modules.BackupExclusion;

const BACKUP_FILE = { name: 'diary.json', mimeType: 'application/json', text: 'new' };

const decodeText = (bytes) => Buffer.from(bytes).toString();
const isExcludedFromBackup = ({ uri }) =>
  excludeDirectory.mock.calls.some(([directoryUri]) => uri.startsWith(directoryUri));
const listFiles = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));

async function createFile(text, ...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true });
  await file.write(text);
  return file;
}

/** Opens the database, and creates the file that op-sqlite would. */
async function openDatabaseFile() {
  await database.execute('select 1', []);
  const [{ location, name }] = open.mock.lastCall;
  return createFile('rows', `file://${location}`, name);
}

afterEach(async () => {
  await database.archiveFile();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('the database is excluded from iCloud backup', async () => {
  expect(isExcludedFromBackup(await openDatabaseFile())).toBe(true);
});

test('a safety copy is excluded from iCloud backup', async () => {
  await files.safetyCopies.write('copy.json', '{}');
  expect(listFiles(Paths.document).map(isExcludedFromBackup)).toEqual([true]);
});

test('archiveFile moves the database file to another path', async () => {
  const databaseFile = await openDatabaseFile();
  await database.archiveFile();
  expect(databaseFile.exists).toBe(false);
  expect(listFiles(Paths.document).map((file) => file.textSync())).toEqual(['rows']);
});

test('deleteArchivedFiles keeps the open database', async () => {
  await openDatabaseFile();
  await database.archiveFile();
  const databaseFile = await openDatabaseFile();
  await database.deleteArchivedFiles();
  expect(listFiles(Paths.document).map(({ uri }) => uri)).toEqual([databaseFile.uri]);
});

test('clearCache deletes picked, shared and printed files', async () => {
  const inboxFile = await createFile('picked', 'file:///mock/tmp/Inbox/history.csv');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: inboxFile.uri, name: 'history.csv' }] });
  await pickFile();
  await shareFile(BACKUP_FILE);
  await createFile('printed', Paths.cache, 'Print', 'report.pdf');
  await files.clearCache();
  expect(inboxFile.exists).toBe(false);
  expect(listFiles(Paths.cache)).toHaveLength(0);
});

test('clearCache keeps safety copies', async () => {
  await files.safetyCopies.write('copy.json', '{}');
  await files.clearCache();
  expect(decodeText(await files.safetyCopies.read('copy.json'))).toBe('{}');
});

test('the start of a picked file can be read alone', async () => {
  const { uri } = await createFile('0123456789', 'file:///mock/tmp/Inbox/backup.json');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'backup.json' }] });
  expect(decodeText(await (await pickFile()).bytes(4))).toBe('0123');
});

test('a cancelled file picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('saveToDirectory does not overwrite a file of the same name', async () => {
  const existingFile = await createFile('old', Paths.document, 'picked', BACKUP_FILE.name);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(existingFile.parentDirectory);
  expect(decodeText(await files.saveToDirectory(BACKUP_FILE))).toBe('new');
  expect(existingFile.textSync()).toBe('old');
});

test('a cancelled directory picker resolves to null', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_FILE_PICKING_CANCELLED' });
  expect(await files.saveToDirectory(BACKUP_FILE)).toBeNull();
});

test('any other directory picker error rejects', async () => {
  const error = { code: 'ERR_PICKING_IN_PROGRESS' };
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(error);
  await expect(files.saveToDirectory(BACKUP_FILE)).rejects.toBe(error);
});
