import { clock } from '../../src/phone/clock';
import { createTestDevice } from '../stubs/device';
import { createPatientWithPlan } from '../support/patient';

const { DateTimeFormat } = Intl;

/** Like Hermes on Android, Intl reports `timeZone` whether or not it accepts that name. */
function createDeviceInZone(timeZone, dateOffsetMinutes) {
  jest
    .spyOn(DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en-GB', timeZone });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-dateOffsetMinutes);
  const device = createTestDevice({ now: '2027-03-04T02:00Z' });
  device.clock.zone = clock.zone;
  return device;
}

afterEach(() => jest.restoreAllMocks());

// After a zone change, Date still has the previous offset: 0 in these cases.
test.each([
  ['Asia/Tokyo', 0, '2027-03-04T11:00:00.000+09:00'],
  ['GMT+08:00', 0, '2027-03-04T10:00:00.000+08:00'],
  ['GMT-0330', 0, '2027-03-03T22:30:00.000-03:30'],
  ['Etc/Unknown', 330, '2027-03-04T07:30:00.000+05:30'],
  ['America/New_Town', -180, '2027-03-03T23:00:00.000-03:00'],
  [undefined, 60, '2027-03-04T03:00:00.000+01:00'],
])('in zone %s with a Date offset of %i, the app opens at %s', async (zone, offset, instant) => {
  const app = await createPatientWithPlan({ device: createDeviceInZone(zone, offset) });
  expect(app.state).toMatchObject({ phase: 'open', now: { instant } });
});

test('in a fixed-offset zone, the reminder is due at the local reminder time', async () => {
  const app = await createPatientWithPlan({
    device: createDeviceInZone('GMT+08:00', 480),
    settings: { reminderTime: '18:00' },
  });
  const [reminder] = await app.listPending('dose');
  expect(reminder.at.epochMs).toBe(Date.parse('2027-03-04T18:00+08:00'));
});
