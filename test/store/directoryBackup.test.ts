import { addDays } from '../../src/diary/time/day';
import { confirmDose } from '../../src/store/intake/intakes';
import {
  chooseBackupDirectory,
  stopDirectoryBackups,
  writeDirectoryBackupIfDue,
} from '../../src/store/transfer/directoryBackup';
import { createOwner, createSpouse } from '../support/couple';
import { openApp } from '../support/patient';
import { createBackupText, restoreText } from '../support/transfer';

let app;
let directory;

beforeEach(async () => {
  app = await createOwner();
  directory = app.device.files.backupDirectories;
  await chooseBackupDirectory(app.store);
});

const listFileDays = () =>
  [...directory.textsByUri.keys()].map((uri) => /\d{4}-\d\d-\d\d/.exec(uri)[0]);

async function openOn(day) {
  await app.returnAt(`${day}T12:00Z`);
  await writeDirectoryBackupIfDue(app.store);
}

async function openDaily(dayCount) {
  for (let index = 1; index <= dayCount; index++) await openOn(addDays('2027-03-04', index));
}

test('choosing a directory writes a backup that restores the diary', async () => {
  const newPhone = await openApp();
  await restoreText(newPhone, ...directory.textsByUri.values());
  expect(await newPhone.readDiary()).toEqual(await app.readDiary());
});

test('daily use leaves the last four weekly files', async () => {
  await app.restart();
  await openDaily(36);
  expect(listFileDays()).toEqual(['2027-03-18', '2027-03-25', '2027-04-01', '2027-04-08']);
});

test('a weekly file counts as the last backup', async () => {
  await openOn('2027-03-11');
  expect(app.state.deviceState.lastBackupAt).toBe('2027-03-11T12:00:00.000+00:00');
});

test('two checks at once write one file', async () => {
  await app.returnAt('2027-03-11T12:00Z');
  await Promise.all([writeDirectoryBackupIfDue(app.store), writeDirectoryBackupIfDue(app.store)]);
  expect(listFileDays()).toEqual(['2027-03-04', '2027-03-11']);
});

test('a file that the app did not write is left alone, even under one of its names', async () => {
  const [ownUri] = directory.textsByUri.keys();
  const otherUri = ownUri.replace('2027-03-04', '2027-03-11');
  directory.textsByUri.set(otherUri, 'other content');
  await openDaily(45);
  expect(directory.textsByUri.get(otherUri)).toBe('other content');
});

test("another diary on this phone does not evict the first one's files", async () => {
  const [ownUri] = directory.textsByUri.keys();
  await restoreText(app, await createBackupText(await createSpouse()));
  await app.addInr('2027-03-04', 2.5);
  await openDaily(36);
  expect(directory.textsByUri.has(ownUri)).toBe(true);
});

test('a restore that can still be undone is not backed up', async () => {
  await restoreText(app, await createBackupText(await createSpouse()));
  await openOn('2027-03-11');
  expect(listFileDays()).toEqual(['2027-03-04']);
});

describe('a file that reads back truncated', () => {
  beforeEach(async () => {
    await openDaily(21);
    directory.onWrite = (text) => text.slice(0, -1);
    await openOn('2027-04-01');
  });

  test('is reported', () => {
    expect(app.state.directoryBackupFailedOn).toBe('2027-04-01');
  });

  test('is deleted and evicts no other', () => {
    expect(listFileDays()).toEqual(['2027-03-04', '2027-03-11', '2027-03-18', '2027-03-25']);
  });

  test('does not count as the last backup', () => {
    expect(app.state.deviceState.lastBackupAt).toMatch(/^2027-03-25/);
  });

  test('is written again on the next day', async () => {
    directory.onWrite = (text) => text;
    await openOn('2027-04-02');
    expect([listFileDays().at(-1), app.state.directoryBackupFailedOn]).toEqual([
      '2027-04-02',
      null,
    ]);
  });
});

test('a directory that cannot be written to does not replace the chosen one', async () => {
  directory.pick = async () => ({ uri: 'content://card/Other', name: 'Other' });
  directory.isMounted = false;
  await expect(chooseBackupDirectory(app.store)).rejects.toThrow('could not be created');
  expect(app.state.deviceState.backupDirectory.name).toBe('Backups');
});

test('switching off writes no more files and deletes none', async () => {
  await stopDirectoryBackups(app.store);
  await openOn('2027-03-11');
  expect(listFileDays()).toEqual(['2027-03-04']);
});

test('a dose can be confirmed while the directory is being written to', async () => {
  const { writeFile } = directory;
  directory.writeFile = async (uri, text) => {
    await confirmDose(app.store, '2027-03-11');
    return writeFile(uri, text);
  };
  await openOn('2027-03-11');
  expect(await app.readStateText('2027-03-11')).toBe('Taken at 12:00');
});
