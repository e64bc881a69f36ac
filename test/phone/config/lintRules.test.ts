import { lintStatements } from './lintStatements';

const NETWORK_MESSAGE = 'The app must not use the network.';
const PUSH_MESSAGE = 'The app must not register for push notifications.';

const NETWORK_STATEMENTS = [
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
const OFFLINE_STATEMENTS = [
  "const xmlns = 'http://www.w3.org/2000/svg';",
  "const label = 'Rows: 9';",
];

const HERMES_RULE_ID = 'local/hermes-features';

const UNSUPPORTED_STATEMENTS = [
  '[2, 1].toSorted();',
  'new Uint8Array().toBase64();',
  'Array.fromAsync([]);',
  'new Map().keys().toArray();',
  'new Set([1]).values().map(String);',
  "'a'.matchAll(/a/g).filter(Boolean);",
  'Iterator.from([1]);',
  'new Set().union(new Set());',
  'Object.groupBy([1], String);',
  "RegExp.escape('a');",
  'Temporal.Now.instant();',
  "new Intl.PluralRules('en');",
  "new Intl.ListFormat('en');",
  "new Intl.Locale('en');",
  'new Intl.DateTimeFormat().formatRange(0, 1);',
  'crypto.randomUUID();',
  'globalThis.crypto.randomUUID();',
  "Buffer.from('a');",
  'new DOMParser();',
];
const SUPPORTED_STATEMENTS = [
  '[...new Set([1])].map(String);',
  '[1].at(-1);',
  '[1].findLast(Boolean);',
  "'a'.replaceAll('a', 'b');",
  "new Intl.NumberFormat('en').format(1);",
  'new TextDecoder().decode(new Uint8Array());',
  'let options: Intl.DateTimeFormatOptions;',
  '((document: string) => document.length);',
];

// Typed linting takes many seconds to start, so one run serves all tests.
let listProblems;
beforeAll(() => {
  listProblems = lintStatements([
    ...NETWORK_STATEMENTS.map(([statement]) => statement),
    ...OFFLINE_STATEMENTS,
    ...UNSUPPORTED_STATEMENTS,
    ...SUPPORTED_STATEMENTS,
  ]);
});

describe('the network ban', () => {
  const listMessages = (statement) => listProblems(statement).map(({ message }) => message);

  test.each(NETWORK_STATEMENTS)('rejects %s', (statement, expectedMessage) => {
    expect(listMessages(statement)).toContain(expectedMessage);
  });

  test.each(OFFLINE_STATEMENTS)('accepts %s', (statement) => {
    expect(listMessages(statement)).not.toContain(NETWORK_MESSAGE);
  });
});

describe('the check for features that Hermes lacks', () => {
  const listRuleIds = (statement) => listProblems(statement).map(({ ruleId }) => ruleId);

  test.each(UNSUPPORTED_STATEMENTS)('rejects %s', (statement) => {
    expect(listRuleIds(statement)).toContain(HERMES_RULE_ID);
  });

  test.each(SUPPORTED_STATEMENTS)('accepts %s', (statement) => {
    expect(listRuleIds(statement)).not.toContain(HERMES_RULE_ID);
  });
});
