import { fireEvent, render, screen } from '@testing-library/react-native';

import { picker } from '../../../src/phone/picker';

test.each([
  ['day', '2027-03-04', '2027-03-28T12:00Z', '2027-03-28'],
  ['time', '18:00', '2001-01-01T01:30Z', '01:30'],
])('the %s wheel reports its selection in UTC', async (mode, value, instant, expectedValue) => {
  const onChange = jest.fn();
  await render(<picker.Wheel mode={mode} value={value} locale="en-GB" onChange={onChange} />);
  await fireEvent(screen.root, 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
  expect(screen.root.props.timeZoneName).toBe('UTC');
  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});
