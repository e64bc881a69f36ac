import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { TextField } from '../../../src/ui/inputs/TextField';
import { Screen } from '../../../src/ui/Screen';
import { renderWithProviders } from './renderWithProviders';

// This renderer does no layout, so the tests supply what the native views would measure.
let note;
let viewport;

async function resizeViewport(height) {
  viewport.height = height;
  await fireEvent(screen.getByTestId('scroll'), 'layout', {
    persist() {},
    nativeEvent: { layout: { height } },
  });
}

const isNoteInView = () =>
  note.top >= viewport.top && note.top + note.height <= viewport.top + viewport.height;

beforeEach(async () => {
  note = { top: 480, height: 80 };
  viewport = { top: 0 };
  TextInput.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, note.top, 300, note.height),
  );
  ScrollView.prototype.scrollTo.mockImplementation(({ y }) => (viewport.top = y));
  ScrollView.prototype.getInnerViewRef.mockReturnValue({});
  await renderWithProviders(
    <Screen title="Dose">
      <TextField kind="note" label="Note" value="" />
    </Screen>,
  );
  await resizeViewport(700);
});

test('a focused note is in view after the keyboard opens', async () => {
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  await resizeViewport(250);
  expect(isNoteInView()).toBe(true);
});

test('a note that is focused while the keyboard is open is in view', async () => {
  await resizeViewport(250);
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  expect(isNoteInView()).toBe(true);
});

test('a note stays in view as it grows', async () => {
  await resizeViewport(250);
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  note.height = 160;
  await fireEvent(screen.getByLabelText('Note'), 'layout', {
    persist() {},
    nativeEvent: { layout: note },
  });
  expect(isNoteInView()).toBe(true);
});

test('a field that has lost the focus is not scrolled to', async () => {
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  await fireEvent(screen.getByLabelText('Note'), 'blur');
  await resizeViewport(250);
  expect(viewport.top).toBe(0);
});
