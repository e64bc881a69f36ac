// Prints the text of the PDF on stdin, with single spaces. It runs in its own process because
// unpdf uses a dynamic import, which jest's module sandbox rejects.
import { buffer } from 'node:stream/consumers';

import { extractText } from 'unpdf';

const { text: pages } = await extractText(new Uint8Array(await buffer(process.stdin)));
process.stdout.write(pages.join(' ').replace(/\s+/g, ' '));
