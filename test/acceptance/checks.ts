import assert from 'node:assert/strict';

import type { Driver } from './driver';
import {
  addReading,
  addSchedule,
  exportBackup,
  setRange,
  setUp,
  tapTodaysDose,
  THURSDAY_NOON,
} from './steps';

export const CHECKS: Record<string, (app: Driver) => Promise<void>> = {
  async 'a fresh install leads to an empty Today'(app) {
    await setUp(app);
    await app.see('No dose planned for today');
  },

  async 'a repeating schedule fills the calendar'(app) {
    await setUp(app);
    await addSchedule(app);
    await app.tap('Calendar');
    await app.seeControl('Thursday 4 March, 1 tablet, Planned');
    await app.seeControl('Friday 5 March, 1 tablet, Planned');
    await app.seeControl('Saturday 6 March, half a tablet, Planned');
    await app.seeControl('Sunday 7 March, 1 tablet, Planned');
    await app.see('½');
  },

  async 'a tap confirms the dose at the time on the clock'(app) {
    await setUp(app);
    await addSchedule(app);
    await app.setClock('2027-03-04T17:04:00Z');
    await tapTodaysDose(app);
    await app.see('Taken at 17:04');
  },

  async 'a reminder arrives, unless the dose was confirmed first'(app) {
    await setUp(app);
    await addSchedule(app);
    await app.setClock('2027-03-04T17:58:00Z');
    await app.seeNotifications(0);
    await app.setClock('2027-03-04T18:00:00Z');
    await app.seeNotifications(1);
    await tapTodaysDose(app);
    await app.seeNotifications(0);

    await app.setClock('2027-03-05T17:58:00Z');
    await app.see('Planned');
    await tapTodaysDose(app);
    await app.tap('More');
    await app.tap('Reminders: 18:00');
    await app.see('Sat 6 Mar, 18:00');
    await app.setClock('2027-03-05T18:00:00Z');
    await app.seeNotifications(0);
  },

  async "yesterday's dose shows Missed, and confirming it flags it late"(app) {
    await setUp(app);
    await addSchedule(app);
    await app.setClock('2027-03-05T09:00:00Z');
    await app.restart();
    await app.tap('Yesterday: Missed: Not confirmed');
    await app.tap('Just now');
    await app.tap('Calendar');
    await app.tap(/^Thursday 4 March, 1 tablet, Taken on Fri 5 Mar, 09:0.*/);
    await app.see('Confirmed late');
  },

  async 'a badge follows the target range'(app) {
    await setUp(app);
    await app.tap('INR');
    await addReading(app, '3.6');
    await addReading(app, '3.5');
    await app.seeControl(/^INR 3\.5, Out of range: High.*/);
    await app.tap(/^INR 3\.6, Out of range: High.*/);
    await app.see(/^This result is out of range\..*/);
    await app.seeControl('Vitamin K rich food');
    await app.tap('Back');

    await setRange(app, '2.5', '3.5');
    await app.tap('INR');
    await app.seeControl(/^INR 3\.5, In range.*/);
    await app.seeControl(/^INR 3\.6, Out of range: High.*/);

    await setRange(app, '3.0', '4.0');
    await app.tap('INR');
    await app.seeControl(/^INR 3\.6, In range.*/);
  },

  async 'a swipe deletes nothing without a confirmation'(app) {
    await setUp(app);
    await app.tap('INR');
    await addReading(app, '2.4');
    await addReading(app, '2.6');
    await app.swipeLeft(/^INR 2\.4.*/, 0.4);
    await app.tap('Delete');
    await app.tap('Cancel');
    await app.swipeLeft(/^INR 2\.6.*/, 0.95);
    await app.seeControl('Delete');
    await app.dontSee('Delete this result?');
    await app.restart();
    await app.tap('INR');
    await app.seeControl(/^INR 2\.4.*/);
    await app.seeControl(/^INR 2\.6.*/);
  },

  async 'a file of ten rows, one with a bad date, imports nine'(app) {
    const dates = ['01', '02', '03', '04', '30', '06', '07', '08', '09', '10'].map(
      (day) => `2027-02-${day}`,
    );
    const text = ['date,dose,unit,inr,comment', ...dates.map((date) => `${date},5,mg,,`)].join(
      '\n',
    );
    await setUp(app);
    await app.tap('More');
    await app.tap('Import');
    await app.tapToPick('Choose a file', { name: 'doses.csv', text });
    await app.see('Rows: 9 valid, 1 skipped');
    await app.see('Line 6: “2027-02-30”');
    await app.tap('Import');
    const { doses } = JSON.parse(await exportBackup(app));
    assert.deepEqual(
      doses.map(({ date }) => date),
      dates.toSpliced(4, 1),
    );
  },

  async 'a backup restores identical records and settings after a reinstall'(app) {
    await setUp(app, { strength: '5' });
    await addSchedule(app);
    await tapTodaysDose(app);
    await app.tap('INR');
    await addReading(app, '2.6');
    await setRange(app, '2.5', '3.5');
    const text = await exportBackup(app);

    await app.install(THURSDAY_NOON);
    await app.tap('Restore backup');
    await app.tapToPick('Choose a file', { name: 'backup.json', text });
    await app.tap('Restore');
    await app.tap('Yes, it is current');
    await app.see(/^Taken at 12:.*/);
    await app.tap('More');
    const parseRecords = (json) => ({ ...JSON.parse(json), exportedAt: null });
    assert.deepEqual(parseRecords(await exportBackup(app)), parseRecords(text));
  },

  async 'with permission denied, a banner says so and links to the system settings'(app) {
    await setUp(app, { denyNotifications: true });
    await app.see(/^Reminders are off.*/);
    await app.tapToOpenSettings('Open system settings');
  },
};
