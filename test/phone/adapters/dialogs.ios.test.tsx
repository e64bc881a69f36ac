import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../../src/ui/Button';
import { useDialogs } from '../../../src/ui/dialogs/dialogs';
import { device, renderWithProviders } from './renderWithProviders';

const opener = { isConnected: true };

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
  await renderWithProviders(<DialogOpener />);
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
