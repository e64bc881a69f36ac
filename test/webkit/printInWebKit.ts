import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SCRIPT_PATH = join(__dirname, 'printToFile.mjs');
const TIMEOUT_MS = 300_000;

const GTK_ENVIRONMENT = {
  // GTK translates the name of the printer "Print to File".
  LC_ALL: 'C.UTF-8',
  // The other backends search the network for printers.
  GTK_PRINT_BACKENDS: 'file',
  // Xvfb has no GPU and no accessibility bus.
  WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  NO_AT_BRIDGE: '1',
};

/** Returns the bytes of the PDF that WebKitGTK prints. Needs an X display. */
export async function printInWebKit(html, { width, height, margin }) {
  const directory = await mkdtemp(join(tmpdir(), 'webkit-print-'));
  const htmlPath = join(directory, 'document.html');
  const pdfPath = join(directory, 'document.pdf');
  try {
    await writeFile(htmlPath, html);
    const args = ['--module', SCRIPT_PATH, htmlPath, pdfPath, width, height, margin].map(String);
    await promisify(execFile)('gjs', args, {
      env: { ...process.env, ...GTK_ENVIRONMENT },
      timeout: TIMEOUT_MS,
    });
    return await readFile(pdfPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
