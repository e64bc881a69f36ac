import { CHECKS } from '../acceptance/checks';
import { createDetoxDriver } from './driver';
import { startStubServer } from './stubServer';
import { port } from './stubServerAddress.json';

let stubServer;

beforeAll(async () => {
  stubServer = await startStubServer(port);
});

afterAll(() => stubServer.close());

test.each(Object.entries(CHECKS))('%s', (_name, runCheck) =>
  runCheck(createDetoxDriver(stubServer)),
);
