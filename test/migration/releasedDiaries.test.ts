import { readSafetyCopy, undoTransfer } from '../../src/store/transfer/restore';
import { listSafetyCopies } from '../../src/store/transfer/safetyCopies';
import { openApp } from '../support/patient';
import { restoreBackup, restoreText } from '../support/transfer';
import {
  createFormat1Device,
  DIARY_NAMES,
  expectReleasedDiary,
  readDeviceFixture,
  readFixture,
} from './fixtures';

const upgradeApp = (diaryName) => openApp({ device: createFormat1Device(diaryName) });

describe.each(DIARY_NAMES)('the released diary %s', (diaryName) => {
  const { now, zone } = readDeviceFixture(diaryName);

  test('opens whole from its database', async () => {
    await expectReleasedDiary(await upgradeApp(diaryName), diaryName);
  });

  test('restores whole from its backup', async () => {
    const app = await openApp({ now, zone });
    await restoreText(app, readFixture(diaryName, 'backup.json'));
    await expectReleasedDiary(app, diaryName);
  });

  test('restores whole from the safety copy that the upgrade writes', async () => {
    const upgraded = await upgradeApp(diaryName);
    const [copy] = await listSafetyCopies(upgraded.device.files);
    const app = await openApp({ now, zone });
    await restoreBackup(app.store, await readSafetyCopy(upgraded.store, copy.name), {});
    await expectReleasedDiary(app, diaryName);
  });
});

test('an import or restore made before the upgrade can still be undone', async () => {
  const app = await upgradeApp('paused-plan');
  const copyName = app.state.deviceState.undo.copy;
  app.device.files.kept.set(copyName, readFixture('paused-plan', 'safety-copy.json'));
  await undoTransfer(app.store);
  await expectReleasedDiary(app, 'paused-plan', 'safety-copy-expected.json');
});

describe("the first release's notifications", () => {
  const { pending, delivered } = readDeviceFixture('changed-tablets');

  test('keep the time and title of each dose reminder', async () => {
    const app = await upgradeApp('changed-tablets');
    const expected = pending
      .filter(({ id }) => id.startsWith('dose_'))
      .map(({ id, at, title }) => ({ id, at, title }))
      .sort((a, b) => a.at.epochMs - b.at.epochMs);
    expect(expected).not.toEqual([]);
    expect(await app.listPending('dose_')).toMatchObject(expected);
  });

  test("leave today's delivered reminder in the tray, and do not repeat it", async () => {
    const app = await upgradeApp('changed-tablets');
    const id = `dose_${app.state.now.day}`;
    expect(await app.listPending(id)).toEqual([]);
    expect(app.device.reminders.tray.get(id)).toMatchObject(
      delivered.find((other) => other.id === id),
    );
  });

  test("are dismissed when today's amount changes", async () => {
    const app = await upgradeApp('changed-tablets');
    await app.enterDose(app.state.now.day, 3.25);
    await app.store.reminders.waitUntilIdle();
    expect([...app.device.reminders.tray.keys()]).not.toContain(`dose_${app.state.now.day}`);
  });
});
