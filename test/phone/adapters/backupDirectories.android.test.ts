// expo-file-system's in-memory native module has file URIs only, and no document provider.
import { Directory, Paths } from 'expo-file-system';

import { backupDirectories } from '../../../src/phone/backupDirectories';

const TREE_URI = 'content://com.android.externalstorage.documents/tree/';
const FILE = { name: 'backup.json', mimeType: 'application/json' };

let directory;
beforeEach(() => {
  directory = new Directory(Paths.document, 'picked');
  directory.create({ intermediates: true });
});
afterEach(() => directory.delete());

test.each([
  ['primary%3ABackups', 'Backups'],
  ['1A2B-3C4D%3ASync%2FMy%20diary', 'My diary'],
])('the picked tree %s is named "%s"', async (documentId, name) => {
  const picked = new Directory(TREE_URI + documentId);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(picked);
  expect(await backupDirectories.pick()).toEqual({ uri: picked.uri, name });
});

test('a cancelled directory picker resolves to null', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  expect(await backupDirectories.pick()).toBeNull();
});

test('a written file is read back', async () => {
  const uri = await backupDirectories.createFile(directory.uri, FILE);
  expect(Buffer.from(await backupDirectories.writeFile(uri, '1½')).toString()).toBe('1½');
});

test('removing a file twice does not reject', async () => {
  const uri = await backupDirectories.createFile(directory.uri, FILE);
  await backupDirectories.removeFile(uri);
  await backupDirectories.removeFile(uri);
  expect(directory.list()).toEqual([]);
});
