import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createEnglishLocalization } from '../../../src/i18n/localization';
import { Button } from '../../../src/ui/Button';
import { DialogHost } from '../../../src/ui/DialogHost';
import { useDialogs } from '../../../src/ui/dialogs';
import { EnvironmentProvider } from '../../../src/ui/environment';

const device = { doubleTapTimeoutMs: 0, moveAccessibilityFocus: jest.fn() };
const opener = { isConnected: true };
const localization = createEnglishLocalization({
  region: 'GB',
  uses24Hours: true,
  firstWeekday: 1,
});

function DialogOpener() {
  const { showAlert } = useDialogs();
  return (
    <Button
      label="Open"
      onPress={() => showAlert({ title: 'First' }).then(() => showAlert({ title: 'Second' }))}
    />
  );
}

beforeEach(async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <EnvironmentProvider device={device} localization={localization} textScale={1}>
        <DialogHost>
          <DialogOpener />
        </DialogHost>
      </EnvironmentProvider>
    </SafeAreaInsetsContext>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Open' }), { currentTarget: opener });
});

const pressOk = () =>
  fireEvent.press(screen.getByRole('button', { name: 'OK' }), {
    currentTarget: { isConnected: false },
  });

test('a dialog hides the screen beneath it from VoiceOver', () => {
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'OK' })]);
});

test('a dialog that opens as another closes is shown', async () => {
  await pressOk();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('closing the dialogs returns the focus to the control that opened them', async () => {
  await pressOk();
  await screen.findByText('Second');
  await pressOk();
  expect(device.moveAccessibilityFocus).toHaveBeenLastCalledWith(expect.objectContaining(opener));
});
