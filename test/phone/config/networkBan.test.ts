import { lintStatements } from './lintStatements';

const NETWORK_MESSAGE = 'The app must not use the network.';
const PUSH_MESSAGE = 'The app must not register for push notifications.';

const BANNED_STATEMENTS = [
  ['fetch(url);', NETWORK_MESSAGE],
  ['globalThis.fetch(url);', NETWORK_MESSAGE],
  ['new XMLHttpRequest();', NETWORK_MESSAGE],
  ['new WebSocket(url);', NETWORK_MESSAGE],
  ['File.downloadFileAsync(url, directory);', NETWORK_MESSAGE],
  ['file.upload(url);', NETWORK_MESSAGE],
  ['openRemote({ url });', NETWORK_MESSAGE],
  ["import 'expo/fetch';", NETWORK_MESSAGE],
  ["const source = { uri: 'https://example.com/logo.png' };", NETWORK_MESSAGE],
  ['const html = `<img src="https://example.com/logo.png">`;', NETWORK_MESSAGE],
  ["import { getExpoPushTokenAsync } from 'expo-notifications';", PUSH_MESSAGE],
  ['Notifications.getDevicePushTokenAsync();', PUSH_MESSAGE],
  ['Notifications.subscribeToTopicAsync(topic);', PUSH_MESSAGE],
];
const ALLOWED_STATEMENTS = [
  "const xmlns = 'http://www.w3.org/2000/svg';",
  "const label = 'Rows: 9';",
];
const SOURCE_LINES = [...BANNED_STATEMENTS.map(([statement]) => statement), ...ALLOWED_STATEMENTS];

let listProblems;
beforeAll(() => {
  listProblems = lintStatements(SOURCE_LINES);
});

const listMessages = (statement) => listProblems(statement).map(({ message }) => message);

test.each(BANNED_STATEMENTS)('lint rejects %s', (statement, expectedMessage) => {
  expect(listMessages(statement)).toContain(expectedMessage);
});

test.each(ALLOWED_STATEMENTS)('lint accepts %s', (statement) => {
  expect(listMessages(statement)).not.toContain(NETWORK_MESSAGE);
});
