import { act, cleanup, fireEvent, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { getSafeAreaInsets, getWindowSize } from '../support/windowSizes';
import { listVisibleElements } from './queries';

const FRAME_MS = 16;
const MAX_FRAME_COUNT = 50;

let commitCount = 0;

/** Runs pending promises and fake timers until one frame passes without a React commit. */
export async function waitUntilIdle() {
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const previousCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    if (commitCount === previousCount) return;
  }
  throw new Error(`The app is still rendering after ${MAX_FRAME_COUNT} frames`);
}

/** Runs `action`, which may update React state, and waits for all that follows from it. */
export async function runAction(action) {
  await act(async () => void (await action()));
  await waitUntilIdle();
}

export async function dispatchEvent(element, eventName, ...parameters) {
  await fireEvent(element, eventName, ...parameters);
  await waitUntilIdle();
}

function setDimensions(width) {
  const metrics = { ...getWindowSize(width), scale: 3, fontScale: 1 };
  Object.assign(initialWindowMetrics.insets, getSafeAreaInsets(width));
  Dimensions.set({ window: metrics, screen: metrics });
}

export async function resizeWindow(width) {
  await act(() => setDimensions(width));
  const rootView = listVisibleElements().find(({ props }) => props.onLayout);
  await fireEvent.layout(rootView, getWindowSize(width));
  await waitUntilIdle();
}

/** Ends the running app, if there is one, and starts a new one on `device`. */
export async function startApp(device, width = Dimensions.get('window').width) {
  await cleanup();
  jest.clearAllTimers();
  setDimensions(width);
  await render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App device={device} />
    </Profiler>,
  );
  await waitUntilIdle();
}
