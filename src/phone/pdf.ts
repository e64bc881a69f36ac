import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Pdf, Printable } from '../device';
import { createCacheDirectory } from './directories';

export async function printPdfFile({ name, html, paper }: Printable): Promise<File> {
  const { width, height, margin } = paper;
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS only. Where WebKit supports `@page` margins, they replace these and do not add to them.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise apply the system font scale and overflow the pages.
    textZoom: 100,
  });
  const file = new File(uri);
  await file.move(new File(createCacheDirectory(), `${name}.pdf`));
  return file;
}

export async function makePdf(printable: Printable): Promise<Pdf> {
  const file = await printPdfFile(printable);
  return {
    async preview() {
      // An Android phone may have no PDF viewer, but its print dialog shows the pages.
      if (await file.canPreview()) await file.preview();
      else await printAsync({ uri: file.uri });
    },
    share: () => shareAsync(file.uri, { mimeType: 'application/pdf' }),
  };
}
