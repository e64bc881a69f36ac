import { createStubClient } from './stubClient';
import { startStubServer } from './stubServer';

const HOUR_MS = 3_600_000;

let server;

beforeEach(async () => {
  server = await startStubServer(0);
});

afterEach(() => server.close());

test('a reminder call from the app reaches the recording stub', async () => {
  await createStubClient(server.port).reminders.openSettings('permission');
  expect(server.getState().reminders.calls).toEqual([['openSettings', 'permission']]);
});

test('a reminder is delivered once the server clock passes its trigger time', async () => {
  const { reminders } = createStubClient(server.port);
  await reminders.schedule({ id: 'due', at: { epochMs: Date.now() + HOUR_MS } });
  await reminders.schedule({ id: 'later', at: { epochMs: Date.now() + 3 * HOUR_MS } });
  server.getState().clockOffsetMs = 2 * HOUR_MS;
  server.getState().reminders.deliverDue();
  expect(await reminders.listDelivered()).toMatchObject([{ id: 'due' }]);
});
