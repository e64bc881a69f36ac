import type { Pdf, Printable } from '../../src/device';
import { downloadFile } from './files';

function printHtml(html: string) {
  document.getElementById('printed')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printed',
    srcdoc: html,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** A page cannot make a PDF by itself: the preview is the browser's print, and sharing saves the HTML. */
export const makePdf = ({ name, html }: Printable): Promise<Pdf> =>
  Promise.resolve({
    preview: () => Promise.resolve(printHtml(html)),
    share: () =>
      Promise.resolve(
        void downloadFile({ name: `${name}.html`, mimeType: 'text/html', text: html }),
      ),
  });
