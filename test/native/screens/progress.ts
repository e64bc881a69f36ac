import { readFileSync } from 'node:fs';

import { THURSDAY_NOON } from '../../acceptance/steps';
import { createTestDevice } from '../../stubs/device';
import { app } from '../app';

/** Makes `owner[name]` take one second. */
function delayMethod(owner, name) {
  const method = owner[name];
  owner[name] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return method(...parameters);
  };
}

describe('a slow report', () => {
  beforeEach(async () => {
    await app.install(THURSDAY_NOON, { sample: 'month' });
    delayMethod(app.device, 'makePdf');
    await app.tap('More');
    await app.tap('Report for the clinic');
    await app.tap('Generate PDF');
  });

  test('shows no progress bar at first', () => {
    app.dontSee('Please wait…');
  });

  test('shows a progress bar until it is ready', async () => {
    await app.advanceTime(500);
    app.see('Please wait…');
    await app.advanceTime(500);
    app.dontSee('Please wait…');
  });
});

test("a slow migration shows a progress bar in the diary's language", async () => {
  const device = createTestDevice({ now: THURSDAY_NOON });
  device.database.executeDirectly(readFileSync('test/fixtures/format-1/database.sql', 'utf8'));
  device.database.executeDirectly(`update profile set language = 'de'`);
  delayMethod(device.files.safetyCopies, 'write');
  await app.launch({ device });
  await app.advanceTime(500);
  app.see('Tagebuch wird aktualisiert…');
  await app.advanceTime(500);
  app.dontSee('Tagebuch wird aktualisiert…');
});
