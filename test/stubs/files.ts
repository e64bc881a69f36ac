import { createBackupDirectories } from './backupDirectories';

export function createPickedFile(content, name = 'diary.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, bytes: async () => bytes };
}

/** Files in memory. `onWrite` gives what really reaches the disk, and may throw. */
export function createMemoryFiles() {
  const files = {
    onWrite: (text) => text,
    kept: new Map(),
    saved: [],
    cached: [],
    pick: async () => null,
    backupDirectories: createBackupDirectories(),
    async saveToDirectory(file) {
      const text = files.onWrite(file.text);
      files.saved.push({ ...file, text });
      return createPickedFile(text).bytes();
    },
    share: async (file) => void files.cached.push({ ...file, text: files.onWrite(file.text) }),
    clearCache: async () => void (files.cached = []),
    safetyCopies: {
      list: async () => [...files.kept.keys()],
      read: (name) => createPickedFile(files.kept.get(name)).bytes(),
      write: async (name, text) => void files.kept.set(name, files.onWrite(text)),
      remove: async (name) => void files.kept.delete(name),
    },
  };
  return files;
}
