import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each test in the calling scope an empty directory. Returns a path resolver for it. */
export function setUpTempDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'diary-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName) => join(directory, fileName);
}
