import { Platform } from 'react-native';

const SECURITY_LEVELS = { none: 0, code: 1 };

const authentication = { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() };
const [hidePreview, showPreview] = [jest.fn(), jest.fn()];

// The native modules, so that the libraries' own JavaScript runs. Each platform gets only the
// functions that hide the preview there.
Object.assign(globalThis.expo.modules, {
  ExpoLocalAuthentication: authentication,
  ExpoScreenCapture: Platform.select({
    ios: { enableAppSwitcherProtection: hidePreview, disableAppSwitcherProtection: showPreview },
    android: { preventScreenCapture: hidePreview, allowScreenCapture: showPreview },
  }),
});
const { screenLock } = jest.requireActual('../../../src/phone/screenLock');

const LABELS = { prompt: 'Tagebuch entsperren', cancel: 'Abbrechen' };

test.each([
  ['code', { success: true }, 'granted'],
  ['code', { success: false, error: 'user_cancel' }, 'denied'],
  ['code', { success: false, error: 'lockout' }, 'denied'],
  ['none', { success: false, error: 'not_enrolled' }, 'unavailable'],
])('with the security level %s, the result %j is %s', async (level, result, expected) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(SECURITY_LEVELS[level]);
  authentication.authenticateAsync.mockResolvedValue(result);
  expect(await screenLock.authenticate(LABELS)).toBe(expected);
});

test("the prompt has the app's labels, and leaves the fallback to the phone's code on", async () => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(SECURITY_LEVELS.code);
  authentication.authenticateAsync.mockResolvedValue({ success: true });
  await screenLock.authenticate(LABELS);
  expect(authentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: LABELS.prompt,
    cancelLabel: LABELS.cancel,
  });
});

test('the preview can be hidden again after it was shown', async () => {
  for (const isHidden of [true, false, true]) await screenLock.setPreviewHidden(isHidden);
  expect([hidePreview.mock.calls.length, showPreview.mock.calls.length]).toEqual([2, 1]);
});
