// Usage: largeFiles.child.ts <csv|backup> <path>
// Prints why the file or its first skipped row was rejected, or "accepted".
import { readFileSync } from 'node:fs';

import { FileError } from '../../src/transfer/inputFile';
import { createPatient } from '../support/patient';
import { readCsv, restoreText } from '../support/transfer';

async function readInput(fileKind, path) {
  const app = await createPatient();
  try {
    if (fileKind === 'csv') {
      const { entries } = await readCsv(app, readFileSync(path));
      return entries.skippedRows[0]?.reason ?? 'accepted';
    }
    await restoreText(app, readFileSync(path));
    return 'accepted';
  } catch (error) {
    if (error instanceof FileError) return error.reason;
    throw error;
  }
}

readInput(...process.argv.slice(2)).then((outcome) => process.stdout.write(outcome));
