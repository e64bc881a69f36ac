import type { Reminders } from '../../src/device';

/** The app's side of stubServer.ts. */
export function createStubClient(port: number) {
  async function callServer(method, argument?) {
    const response = await fetch(`http://127.0.0.1:${port}`, {
      method: 'POST',
      body: JSON.stringify({ method, argument }),
    });
    return (await response.json()).result;
  }

  const reminders: Reminders = {
    registerChannels: (names) => callServer('registerChannels', names),
    requestPermission: () => callServer('requestPermission'),
    listBlocks: () => callServer('listBlocks'),
    openSettings: (block) => callServer('openSettings', block),
    schedule: (notification) => callServer('schedule', notification),
    listPending: () => callServer('listPending'),
    cancel: (id) => callServer('cancel', id),
    listDelivered: () => callServer('listDelivered'),
    dismiss: (id) => callServer('dismiss', id),
    // `Driver` has no method that responds to a notification.
    onResponse: () => () => {},
  };

  return { callServer, reminders };
}
