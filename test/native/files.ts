import { writeFileSync } from 'node:fs';

import { createTestDatabase } from '../stubs/database';
import { extractText } from '../support/report';
import { createScreenError } from './queries';
import { resolveTempPath } from './setup';

const HTML_ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

/** The text that a PDF of `html` would contain, with single spaces. */
const extractPrintedText = (html) =>
  extractText(html)
    .replaceAll(' |', '')
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity);

/** Returns the one file or PDF that `device` saved or shared during `action`. */
export async function captureOutputFile(device, action) {
  const listFiles = () => [...device.files.saved, ...device.files.cached, ...device.sharedPdfs];
  const previousFiles = listFiles();
  await action();
  const files = listFiles().filter((file) => !previousFiles.includes(file));
  if (files.length !== 1) {
    throw createScreenError(`Expected 1 saved or shared file, but found ${files.length}`);
  }
  const [file] = files;
  return file.html ? { ...file, text: extractPrintedText(file.html) } : file;
}

/** Real SQLite on a file of invalid bytes. */
export function createCorruptDatabase() {
  const filePath = resolveTempPath('corrupt.sqlite');
  writeFileSync(filePath, new Uint8Array(4096).fill(1));
  return createTestDatabase(filePath);
}
