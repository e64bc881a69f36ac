import { MINUTE_MS } from '../diary/time/instant';
import type { AppStore } from './state';

/**
 * Updates `now` every minute, and refreshes the whole state when the day or zone changes or the
 * app returns to the foreground. Returns a function that stops it.
 */
export function watchClock(store: AppStore): () => void {
  const { device, state } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (device.clock.epochMs() % MINUTE_MS));
  }

  function handleTick() {
    const previous = state.getState().now;
    const now = store.now();
    if (previous.day === now.day && previous.zone === now.zone) state.setState({ now });
    else void store.refreshState();
    scheduleTick();
  }

  scheduleTick();
  const unsubscribe = device.onForeground(() => {
    scheduleTick();
    void store.refreshState();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
