import { del, get, set } from 'idb-keyval';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { BackupDirectories } from '../../src/device';

type MemoryCard = { isMounted: boolean; uris: string[] };

/** The one directory that the stand-in offers. File contents are in IndexedDB, keyed by URI. */
export const memoryCard = createStore<MemoryCard>()(
  persist((): MemoryCard => ({ isMounted: true, uris: [] }), { name: 'memory card' }),
);

export const readCardFile = async (uri: string) => (await get<string>(uri)) ?? '';

export const backupDirectories: BackupDirectories = {
  pick: () => Promise.resolve({ uri: 'card', name: 'Memory card' }),
  createFile(directoryUri, { name }) {
    const { isMounted, uris } = memoryCard.getState();
    if (!isMounted) return Promise.reject(new Error('The memory card is not mounted'));
    let uri = `${directoryUri}/${name}`;
    while (uris.includes(uri)) uri = uri.replace(/\.json$/, ' (1).json');
    memoryCard.setState({ uris: [...uris, uri] });
    return Promise.resolve(uri);
  },
  async writeFile(uri, text) {
    await set(uri, text);
    return new TextEncoder().encode(await readCardFile(uri));
  },
  async removeFile(uri) {
    await del(uri);
    memoryCard.setState(({ uris }) => ({ uris: uris.filter((other) => other !== uri) }));
  },
};

// For browser tests: a window as narrow as a phone has no panel.
Object.assign(window, { memoryCard });
