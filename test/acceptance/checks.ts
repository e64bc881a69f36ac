import assert from 'node:assert/strict';

import { listDays } from '../../src/diary/time/day';
import type { Driver } from './driver';
import {
  addReading,
  addSchedule,
  exportBackup,
  pickCsv,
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

  async 'a report of 30 doses and 3 readings contains matching tables and the chart'(app) {
    const inrByDate = { '2027-02-08': 1.8, '2027-02-15': 2.5, '2027-03-01': 3.4 };
    const rows = listDays({ from: '2027-02-01', to: '2027-03-02' }).map(
      (date, index) => `${date},${index % 7 === 2 ? 0.5 : 1},5,${inrByDate[date] ?? ''}`,
    );
    await setUp(app, { strength: '5' });
    await pickCsv(app, ['date,tablets,strength,inr', ...rows].join('\n'));
    await app.tap('Import');
    await app.tap('Report for the clinic');
    await app.tap('Generate PDF');
    const text = await app.tapToReceive('Share or print');
    const expectedParts = [
      ...[1, 8, 15, 22].map((day) => ` ${day} Feb 2027 1 1 ½ 1 1 1 1 32.5 mg`),
      ' 1 Mar 2027 1 1 – – 10 mg',
      ' 8 Feb 2027 1.8 Low 32.5 mg 15 Feb 2027 2.5 In range 32.5 mg 1 Mar 2027 3.4 High 32.5 mg',
      // The labels of the chart's date axis.
      '10 Dec 24 Dec 7 Jan 21 Jan 4 Feb 18 Feb 4 Mar',
    ];
    for (const part of expectedParts)
      assert.ok(text.includes(part), `"${part}" is not in: ${text}`);
  },

  async 'a file of ten rows, one with a bad date, imports nine'(app) {
    const dates = ['01', '02', '03', '04', '30', '06', '07', '08', '09', '10'].map(
      (day) => `2027-02-${day}`,
    );
    const text = ['date,dose,unit,inr,comment', ...dates.map((date) => `${date},5,mg,,`)].join(
      '\n',
    );
    await setUp(app);
    await pickCsv(app, text);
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
