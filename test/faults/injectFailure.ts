export const INJECTED_MESSAGE = 'database or disk is full';

/**
 * Runs `action` with its SQL statement or file operation number `failureIndex` failing.
 * With `rollsBack`, the transaction is gone before the error is thrown, as on a full disk.
 * With `startsAfterCommit`, operations are counted from the first commit on.
 * Returns the rejection, if any, and the failed operation, which is null if there were too few.
 */
export async function runWithFailure(app, options, action) {
  const { failureIndex, rollsBack = false, startsAfterCommit = false } = options;
  const { database, files } = app.device;
  let isCounting = !startsAfterCommit;
  let operationIndex = 0;
  let failedOperation = null;

  function interceptMethod(target, name, beforeThrowing = () => {}) {
    const original = target[name];
    return jest.spyOn(target, name).mockImplementation(async (...parameters) => {
      const isFailing = isCounting && operationIndex++ === failureIndex;
      isCounting ||= parameters[0] === 'commit';
      if (!isFailing) return original(...parameters);
      failedOperation = `${name}(${parameters[0]})`;
      beforeThrowing(...parameters);
      throw new Error(INJECTED_MESSAGE);
    });
  }

  const spies = [
    interceptMethod(database, 'execute', () => {
      if (rollsBack && database.open().isTransaction) database.open().exec('rollback');
    }),
    interceptMethod(database, 'archiveFile'),
    interceptMethod(database, 'deleteArchivedFiles'),
    interceptMethod(files, 'saveToDirectory'),
    interceptMethod(files, 'clearCache'),
    // A failed write leaves a truncated file behind.
    interceptMethod(files.safetyCopies, 'write', (name, text) =>
      files.kept.set(name, text.slice(0, 100)),
    ),
    ...['list', 'read', 'remove'].map((name) => interceptMethod(files.safetyCopies, name)),
  ];
  const [result] = await Promise.allSettled([action()]);
  await app.store.reminders.waitUntilIdle();
  for (const spy of spies) spy.mockRestore();
  return { error: result.reason, failedOperation };
}
