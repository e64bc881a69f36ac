import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer as readStreamBytes } from 'node:stream/consumers';

import type { InputFile } from '../../src/transfer/inputFile';

export const readFileStart = (path: string, byteCount = Infinity) =>
  readStreamBytes(createReadStream(path, { end: byteCount - 1 }));

export const openInputFile = async (path: string): Promise<InputFile> => ({
  size: (await stat(path)).size,
  bytes: (byteCount) => readFileStart(path, byteCount),
});
