import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { AmountStepper } from '../../../src/ui/inputs/AmountStepper';
import { renderWithProviders } from './renderWithProviders';

const MEDICINE = { drug: 'Warfarin', unit: 'tablet', strength: null };
const LIMITS = { step: 2500, highest: 40_000 };

const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);

beforeEach(async () => {
  await renderWithProviders(
    <AmountStepper label="Amount" medicine={MEDICINE} limits={LIMITS} amount={null} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Other amount' }), {});
});

test("a dialog is in the activity's window, which is the source of keyboard events", () => {
  const types = listAncestors(screen.getByLabelText('Number of tablets')).map(({ type }) => type);
  expect(types).not.toContain('Modal');
});

test('a dialog moves above the keyboard', async () => {
  const findScrim = () =>
    listAncestors(screen.getByTestId('dialog')).find(({ props }) => props.onLayout);
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  await fireEvent(findScrim(), 'layout', { persist() {}, nativeEvent: { layout } });
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 360, height: 280 } }),
  );
  expect(StyleSheet.flatten(findScrim().props.style).paddingBottom).toBe(280);
});

test('the system back button cancels a dialog', async () => {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByLabelText('Number of tablets')).toBeNull();
});

test('a dialog hides the screen beneath it from TalkBack', () => {
  const stepButton = screen.getByLabelText('Increase: Amount', { includeHiddenElements: true });
  const values = listAncestors(stepButton).map(({ props }) => props.importantForAccessibility);
  expect(values).toContain('no-hide-descendants');
});
