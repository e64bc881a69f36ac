import { readFileSync } from 'node:fs';

import { createAppStore } from '../../src/store/createStore';
import { dumpTables } from '../faults/dumpTables';
import { runWithFailure } from '../faults/injectFailure';
import { runChild } from '../faults/runChild';
import { createTestDevice } from '../stubs/device';
import { openApp } from '../support/patient';
import { setUpTempDirectory } from '../support/tempDirectory';
import { createFormat1Device, expectReleasedDiary, readDeviceFixture } from './fixtures';

const DIARY_NAME = 'ended-plan';

const readVersion = ({ database }) =>
  database.open().prepare('pragma user_version').get().user_version;

/** All that the first release reads from the file. */
const dumpFile = (device) => ({
  version: readVersion(device),
  schema: JSON.stringify(device.database.open().prepare('select sql from sqlite_schema').all()),
  tables: dumpTables(device),
});

const FORMAT_1_FILE = dumpFile(createFormat1Device(DIARY_NAME));

test('the safety copy is written before the database changes', async () => {
  const device = createFormat1Device(DIARY_NAME);
  const filesAtWrite = [];
  device.files.onWrite = (text) => {
    filesAtWrite.push(dumpFile(device));
    return text;
  };
  await openApp({ device });
  expect(filesAtWrite).toEqual([FORMAT_1_FILE]);
});

describe('with no room for the safety copy', () => {
  let app;
  beforeEach(async () => {
    const device = createFormat1Device(DIARY_NAME);
    device.files.onWrite = () => {
      throw new Error('ENOSPC');
    };
    app = await openApp({ device });
  });
  const addNote = () => app.addNote('Nosebleed', app.state.now.day);

  test('the file stays as it was', async () => {
    await app.store.reminders.waitUntilIdle();
    expect(dumpFile(app.device)).toEqual(FORMAT_1_FILE);
  });

  test('every day can be read', () => expectReleasedDiary(app, DIARY_NAME));

  test('the reminders are those of the upgraded diary', async () => {
    const expected = await (
      await openApp({ device: createFormat1Device(DIARY_NAME) })
    ).listPending();
    expect(expected).not.toEqual([]);
    expect(await app.listPending()).toEqual(expected);
  });

  test('a save is refused for lack of space', async () => {
    await expect(addNote()).rejects.toThrow('ENOSPC');
  });

  test('every day can still be read after a refused save', async () => {
    await Promise.allSettled([addNote()]);
    await expectReleasedDiary(app, DIARY_NAME);
  });

  test('the first save with room again upgrades the file, and lasts', async () => {
    app.device.files.onWrite = (text) => text;
    await addNote();
    expect(readVersion(app.device)).toBe(2);
    expect(dumpTables(app.device).notes.join()).toContain('Nosebleed');
  });
});

test('a migration that fails at any operation changes nothing, and the next start completes it', async () => {
  const failedOperations = [];
  for (let failureIndex = 0; ; failureIndex++) {
    const device = createFormat1Device(DIARY_NAME);
    const store = createAppStore(device);
    const failure = { failureIndex, rollsBack: failureIndex % 2 === 0 };
    const { failedOperation } = await runWithFailure({ device, store }, failure, store.open);
    if (readVersion(device) > 1) break;
    failedOperations.push(failedOperation);
    expect(dumpFile(device)).toEqual(FORMAT_1_FILE);

    await expectReleasedDiary(await openApp({ device }), DIARY_NAME);
    expect([...device.files.kept.values()].map((text) => JSON.parse(text).version)).toEqual([1]);
  }
  expect(failedOperations.at(-1)).toBe('execute(commit)');
});

describe('a process killed during the migration', () => {
  const resolveTempPath = setUpTempDirectory();

  test.each(['create table intakes', 'commit'])(
    'before "%s" leaves the old file, and the next start completes it',
    async (killStatement) => {
      const path = resolveTempPath('diary.sqlite');
      createFormat1Device(DIARY_NAME, path).database.open().close();
      const oldBytes = readFileSync(path);

      const child = runChild('killedMigration.child.ts', path, killStatement);
      expect(child).toMatchObject({ signal: 'SIGKILL', stderr: '' });
      expect(readFileSync(path).equals(oldBytes)).toBe(false);

      const { now, zone } = readDeviceFixture(DIARY_NAME);
      const device = createTestDevice({ now, zone, path });
      expect(dumpFile(device)).toEqual(FORMAT_1_FILE);
      await expectReleasedDiary(await openApp({ device }), DIARY_NAME);
    },
  );
});
