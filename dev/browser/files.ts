import { del, get, keys, set } from 'idb-keyval';

import type { Files, PickedFile, TextFile } from '../../src/device';
import { backupDirectories } from './backupDirectories';

const COPIES = 'copies/';

export function download({ name, mimeType, text }: TextFile): Blob {
  const blob = new Blob([text], { type: mimeType });
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  }).click();
  return blob;
}

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  bytes: (byteCount) => file.slice(0, byteCount).bytes(),
});

export const files: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.oncancel = input.onchange = () => {
        input.remove();
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      document.body.append(input);
      input.click();
    }),
  saveToDirectory: (file) => download(file).bytes(),
  share: (file) => Promise.resolve(void download(file)),
  backupDirectories,
  // A browser keeps no copy of what was picked or downloaded.
  clearCache: () => Promise.resolve(),
  safetyCopies: {
    list: async () =>
      (await keys<string>())
        .filter((key) => key.startsWith(COPIES))
        .map((key) => key.slice(COPIES.length)),
    read: async (name) => new TextEncoder().encode(await get<string>(COPIES + name)),
    write: (name, text) => set(COPIES + name, text),
    remove: (name) => del(COPIES + name),
  },
};
