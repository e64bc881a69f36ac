import { fireEvent } from '@testing-library/react-native';

import { createScreenError, findByTestId, isControl, listReachableElements } from './queries';
import { runAction, waitUntilIdle } from './rendering';

async function closeWheelDialog(request, value, doubleTapTimeoutMs) {
  await runAction(() => jest.advanceTimersByTimeAsync(doubleTapTimeoutMs));
  if (value !== null) await runAction(() => request.onChange(value));
  const [okButton, cancelButton] = listReachableElements().filter(isControl);
  await fireEvent.press(value === null ? cancelButton : okButton);
  await waitUntilIdle();
}

/** Android's system dialog or the app's dialog with iOS's wheel. `close(null)` cancels it. */
export function getOpenPicker({ systemPicker, doubleTapTimeoutMs }) {
  if (systemPicker) {
    return { ...systemPicker, close: (value) => runAction(() => systemPicker.close(value)) };
  }
  const request = findByTestId('picker-wheel')?.props.request;
  if (!request) throw createScreenError('No date or time picker is open');
  return { request, close: (value) => closeWheelDialog(request, value, doubleTapTimeoutMs) };
}

export async function answerPicker(device, pickedValue) {
  const { request, close } = getOpenPicker(device);
  const value = pickedValue ?? request.value;
  const { min = value, max = value } = request;
  if (value < min || value > max) {
    throw new Error(
      `The picker does not offer ${value}: min is ${request.min}, max is ${request.max}`,
    );
  }
  await close(value);
}
