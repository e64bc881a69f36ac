import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Clock, ReminderBlock } from '../../src/device';
import { clock as systemClock } from '../../src/phone/clock';

type Controls = {
  clockShiftMs: number;
  /** Unset or empty for the browser's own zone. */
  zone?: string;
  textScale: number;
  doubleTapTimeoutMs: number;
  blocks: ReminderBlock[];
};

/** The stand-in phone's own settings. */
export const controls = createStore<Controls>()(
  persist(
    (): Controls => ({ clockShiftMs: 0, textScale: 1, doubleTapTimeoutMs: 400, blocks: [] }),
    { name: 'controls' },
  ),
);

export const clock: Clock = {
  epochMs: () => Date.now() + controls.getState().clockShiftMs,
  zone: () => controls.getState().zone || systemClock.zone(),
};

export function setClock(epochMs: number): void {
  controls.setState({ clockShiftMs: epochMs - Date.now() });
}

// For browser tests: a window as narrow as a phone has no panel.
Object.assign(window, { controls });
