import { readFileSync } from 'node:fs';

import { Dimensions } from 'react-native';

import { THURSDAY_NOON } from '../acceptance/steps';
import { createTestDevice } from '../stubs/device';
import { expectWarning } from './warnings';

function throwInjectedFailure() {
  throw new Error('Injected failure');
}

/** Not in test/tour, because only the native driver can make a stub fail. */
export async function tourFailureScreens({ app, t, textScale, captureScreen }) {
  await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
  app.device.ChartSurface = throwInjectedFailure;
  await app.tap(t.tabs.Chart);
  await captureScreen('crash', t.failures.crashTitle);
  await app.tap(t.failures.crashWayBack);

  app.device.database.before = throwInjectedFailure;
  await app.tap(t.tabs.Calendar);
  await captureScreen('read-failure', t.failures.read);
  await app.restart();
  await captureScreen('start-failure', t.failures.startTitle);
  expectWarning(/Injected failure/);

  const device = createTestDevice({ now: THURSDAY_NOON, locale: app.device.locale() });
  device.database.executeDirectly(readFileSync('test/fixtures/format-1/database.sql', 'utf8'));
  device.database.executeDirectly('update profile set language = null');
  device.files.safetyCopies.write = () => new Promise(() => {});
  await app.launch({ device }, { textScale, width: Dimensions.get('window').width });
  await app.advanceTime(500);
  await captureScreen('stalled-migration', t.common.updatingDiary);
}
