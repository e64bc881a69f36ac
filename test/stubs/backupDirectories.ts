const DIRECTORY = { uri: 'content://card/Backups', name: 'Backups' };

/** One directory in memory. `onWrite` gives what really reaches the disk, and may throw. */
export function createBackupDirectories() {
  const stub = {
    textsByUri: new Map(),
    isMounted: true,
    onWrite: (text) => text,
    pick: async () => DIRECTORY,
    async createFile(directoryUri, { name }) {
      if (!stub.isMounted) throw new Error('file could not be created');
      let uri = `${directoryUri}/${name}`;
      // Android's document providers add a suffix to a name that exists.
      while (stub.textsByUri.has(uri)) uri += ' (1)';
      stub.textsByUri.set(uri, '');
      return uri;
    },
    async writeFile(uri, text) {
      stub.textsByUri.set(uri, stub.onWrite(text));
      return new TextEncoder().encode(stub.textsByUri.get(uri));
    },
    removeFile: async (uri) => void stub.textsByUri.delete(uri),
  };
  return stub;
}
