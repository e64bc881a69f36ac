import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createRecordingReminders } from '../stubs/reminders';

function createState() {
  const state = {
    clockOffsetMs: 0,
    reminders: createRecordingReminders({ epochMs: () => Date.now() + state.clockOffsetMs }),
    fileToPick: null,
    receivedFile: null,
  };
  return state;
}

/** Hosts the stubs in the test process, so that their state survives an app restart. */
export async function startStubServer(port: number) {
  let state = createState();
  const methods = {
    getClockOffsetMs: () => state.clockOffsetMs,
    pickFile: () => state.fileToPick,
    receiveFile: (file) => void (state.receivedFile = file),
  };

  const server = createServer(async (request, response) => {
    const { method, argument } = await json(request);
    const result = await (methods[method] ?? state.reminders[method])(argument);
    response.end(JSON.stringify({ result }));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    getState: () => state,
    resetState: () => void (state = createState()),
    close: () => once(server.close(), 'close'),
  };
}
