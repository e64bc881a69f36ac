import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import type { Picker, PickerWheelProps, PickRequest } from '../device';
import { clock } from './clock';

/** The time picker needs a full date, and ignores the day. */
const TIME_PICKER_DAY = '2001-01-01';

const WEEKDAYS_FROM_SUNDAY = [0, 1, 2, 3, 4, 5, 6] as const;

/** The native pickers exchange instants, so JavaScript and the picker both convert in `zone`. */
function buildNativeProps({ mode, value, min, max, onChange }: PickerWheelProps, zone: string) {
  const parseDate = (iso: string) => DateTime.fromISO(iso, { zone }).toJSDate();
  // Noon, because daylight saving skips midnight in some zones.
  const parseDay = (day: string) => parseDate(`${day}T12:00`);
  return {
    mode: mode === 'day' ? ('date' as const) : mode,
    // A fixed offset is UTC+8 to luxon and GMT+8 to java.util.TimeZone.
    timeZoneName: zone.replace(/^UTC(?=[+-])/, 'GMT'),
    value: mode === 'day' ? parseDay(value) : parseDate(`${TIME_PICKER_DAY}T${value}`),
    minimumDate: min && parseDay(min),
    maximumDate: max && parseDay(max),
    onValueChange(_event: unknown, date: Date) {
      const iso = DateTime.fromJSDate(date, { zone }).toISO() as string;
      onChange(mode === 'day' ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };
}

function openAndroidDialog(request: PickRequest): Promise<string | null> {
  // Android's calendar reads its limits in the system zone, whatever `timeZoneName` is.
  const zone = request.mode === 'day' ? clock.zone() : 'UTC';
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...buildNativeProps({ ...request, onChange: resolve }, zone),
      is24Hour: request.uses24Hours,
      firstDayOfWeek: WEEKDAYS_FROM_SUNDAY[request.firstWeekday % 7],
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

const Wheel = (props: PickerWheelProps) => (
  <DateTimePicker
    {...buildNativeProps(props, 'UTC')}
    display="spinner"
    // Without the `hours` keyword, `locale` overrides the phone's 24-hour setting.
    locale={`${props.locale}@hours=${props.uses24Hours ? 'h23' : 'h12'}`}
    style={{ alignSelf: 'center' }}
  />
);

export const picker: Picker = Platform.OS === 'android' ? { open: openAndroidDialog } : { Wheel };
