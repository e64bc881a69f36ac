import { del, get, keys, set } from 'idb-keyval';

import type { Files, PickedFile, TextFile } from '../../src/device';
import { backupDirectories } from './backupDirectories';

const SAFETY_COPY_PREFIX = 'copies/';

export function downloadFile({ name, mimeType, text }: TextFile): Blob {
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
  saveToDirectory: (file) => downloadFile(file).bytes(),
  share: (file) => Promise.resolve(void downloadFile(file)),
  backupDirectories,
  // A browser keeps no copy of what was picked or downloaded.
  clearCache: () => Promise.resolve(),
  safetyCopies: {
    list: async () =>
      (await keys<string>())
        .filter((key) => key.startsWith(SAFETY_COPY_PREFIX))
        .map((key) => key.slice(SAFETY_COPY_PREFIX.length)),
    read: async (name) => new TextEncoder().encode(await get<string>(SAFETY_COPY_PREFIX + name)),
    write: (name, text) => set(SAFETY_COPY_PREFIX + name, text),
    remove: (name) => del(SAFETY_COPY_PREFIX + name),
  },
};
