import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';

import { picker } from '../../../src/phone/picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

// UTC+14, UTC−11, and a zone where 5 September 2027 has no midnight.
const ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'];
const DAY_REQUEST = { mode: 'day', value: '2027-09-06', min: '2027-09-05', max: '2027-09-07' };

function openPicker(request, systemZone = 'Europe/London') {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en-GB', timeZone: systemZone });
  const result = picker.open({ uses24Hours: true, firstWeekday: 1, ...request });
  return { result, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

/** The native dialog replaces the selected fields of `value` in `timeZoneName`. */
function selectFields(dialog, fields) {
  const selected = DateTime.fromJSDate(dialog.value, { zone: dialog.timeZoneName }).set(fields);
  dialog.onValueChange({}, selected.toJSDate());
}

test.each(ZONES)('the initial day and the limits do not shift in %s', (zone) => {
  const { value, minimumDate, maximumDate } = openPicker(DAY_REQUEST, zone).dialog;
  const days = [minimumDate, value, maximumDate].map((date) =>
    DateTime.fromJSDate(date, { zone }).toISODate(),
  );
  expect(days).toEqual(['2027-09-05', '2027-09-06', '2027-09-07']);
});

test.each(ZONES)('the selected day does not shift in %s', async (zone) => {
  const { dialog, result } = openPicker(DAY_REQUEST, zone);
  selectFields(dialog, { year: 2027, month: 9, day: 5 });
  expect(await result).toBe('2027-09-05');
});

test('the selected time is returned as HH:mm', async () => {
  const { dialog, result } = openPicker({ mode: 'time', value: '18:00' });
  selectFields(dialog, { hour: 1, minute: 30 });
  expect(await result).toBe('01:30');
});

test('a dismissed dialog resolves to null', async () => {
  const { dialog, result } = openPicker(DAY_REQUEST);
  dialog.onDismiss();
  expect(await result).toBeNull();
});

test('a fixed-offset zone is named as java.util.TimeZone expects', () => {
  expect(openPicker(DAY_REQUEST, 'GMT+08:00').dialog.timeZoneName).toBe('GMT+08:00');
});
