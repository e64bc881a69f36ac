import { spawnSync } from 'node:child_process';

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

let lintProblems;

beforeAll(() => {
  // Typed linting accepts only the name of a file that exists. Its content comes from stdin.
  const args = ['--stdin', '--stdin-filename', 'src/phone/device.ts', '--format', 'json'];
  const { stdout } = spawnSync(process.execPath, ['node_modules/eslint/bin/eslint.js', ...args], {
    input: SOURCE_LINES.join('\n'),
    stdio: ['pipe', 'pipe', 'inherit'],
    // In single-run mode, typescript-eslint parses the file on disk instead of stdin.
    env: { ...process.env, TSESTREE_SINGLE_RUN: 'false' },
  });
  lintProblems = JSON.parse(stdout)[0].messages;
});

const listMessages = (statement) =>
  lintProblems
    .filter(({ line }) => SOURCE_LINES[line - 1] === statement)
    .map(({ message }) => message);

test.each(BANNED_STATEMENTS)('lint rejects %s', (statement, expectedMessage) => {
  expect(listMessages(statement)).toContain(expectedMessage);
});

test.each(ALLOWED_STATEMENTS)('lint accepts %s', (statement) => {
  expect(listMessages(statement)).not.toContain(NETWORK_MESSAGE);
});
