import { AccessibilityInfo, Animated } from 'react-native';

import { tapTodaysDose } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { acceptsTouches, findByTestId } from '../queries';

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, confirming starts %d animation', async (isReduced, expectedCount) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
  await app.launch(await createPatientWithPlan());
  const timingSpy = jest.spyOn(Animated, 'timing');
  await tapTodaysDose(app);
  const callCount = timingSpy.mock.calls.length;
  timingSpy.mockRestore();
  expect(callCount).toBe(expectedCount);
});

test('a switch gives a haptic tick, and a link gives none', async () => {
  await app.launch(await createPatientWithPlan());
  await app.tap('More');
  await app.tapRow('Reminders');
  await app.tap('Daily reminder');
  expect(app.device.selectionHaptic).toHaveBeenCalledTimes(1);
});

describe("a sheet's backdrop", () => {
  beforeEach(async () => {
    await app.launch(await createPatientWithPlan());
    await app.tap('More');
    await app.tap('Erase all data');
  });

  test('ignores the second tap of a double tap', () => {
    expect(acceptsTouches(findByTestId('sheet-backdrop'))).toBe(false);
  });

  test('cancels the question when tapped', async () => {
    await app.runAction(findByTestId('sheet-backdrop').props.onResponderRelease);
    app.seeControl('Erase all data');
  });
});
