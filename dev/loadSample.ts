import { createAppStore } from '../src/store/createStore';
import { eraseDatabase, loadDatabase } from './browser/database';
import { browserDevice } from './browser/device';
import { generateSampleDiary, SAMPLE_DAY_COUNTS } from './sampleDiary';

/** Replaces the diary when the address has ?sample=month, 5y, 10y or 50y. */
export async function loadRequestedSample(): Promise<void> {
  const url = new URL(location.href);
  const days = SAMPLE_DAY_COUNTS.get(url.searchParams.get('sample') ?? '');
  if (days) {
    await eraseDatabase();
    const store = createAppStore(browserDevice);
    await store.open();
    await store.write(({ now }) =>
      generateSampleDiary(days, now, Number(url.searchParams.get('seed') ?? 1)),
    );
    // So that a reload keeps what is done from here on.
    url.searchParams.delete('sample');
    history.replaceState(null, '', url);
  }
  await loadDatabase();
}
