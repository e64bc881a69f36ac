/** Matches SQLITE_FULL, and the file system's errors for the same cause on Android and iOS. */
export const isStorageFullError = (error: unknown): boolean =>
  /database or disk is full|ENOSPC|No space left on device/.test(String(error));
