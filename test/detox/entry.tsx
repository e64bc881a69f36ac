import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '../../src/App';
import type { Device } from '../../src/device';
import { phoneDevice } from '../../src/phone/device';
import { printPdfFile } from '../../src/phone/pdf';
import { createPickedFile } from '../stubs/files';
import { createStubClient } from './stubClient';
import { port } from './stubServerAddress.json';

const { callServer, reminders } = createStubClient(port);

let clockOffsetMs = 0;

async function syncClock() {
  clockOffsetMs = await callServer('getClockOffsetMs');
}

/** Detox can neither set the system clock nor operate system pickers and share sheets. */
const detoxDevice: Device = {
  ...phoneDevice,
  reminders,
  doubleTapTimeoutMs: 0,
  clock: { epochMs: () => Date.now() + clockOffsetMs, zone: () => 'Europe/London' },
  locale: () => ({ languageTags: ['en-GB'], region: 'GB', uses24Hours: true, firstWeekday: 1 }),
  onForeground: (listener) => phoneDevice.onForeground(() => syncClock().then(listener)),
  files: {
    ...phoneDevice.files,
    async pick() {
      const file = await callServer('pickFile');
      return file && createPickedFile(file.text, file.name);
    },
    share: (file) => callServer('receiveFile', file),
    async saveToDirectory(file) {
      await callServer('receiveFile', file);
      return createPickedFile(file.text).bytes();
    },
  },
  async makePdf(printable) {
    const file = await printPdfFile(printable);
    const sendPdf = async () => callServer('receiveFile', { pdfBase64: await file.base64() });
    return { preview: sendPdf, share: sendPdf };
  },
};

const initialClockSync = syncClock();

function SyncedApp() {
  use(initialClockSync);
  return <App device={detoxDevice} />;
}

registerRootComponent(() => (
  <Suspense>
    <SyncedApp />
  </Suspense>
));
