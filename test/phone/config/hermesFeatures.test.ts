import { lintStatements } from './lintStatements';

const RULE_ID = 'local/hermes-features';

const BANNED_STATEMENTS = [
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
const ALLOWED_STATEMENTS = [
  '[...new Set([1])].map(String);',
  '[1].at(-1);',
  '[1].findLast(Boolean);',
  "'a'.replaceAll('a', 'b');",
  "new Intl.NumberFormat('en').format(1);",
  'new TextDecoder().decode(new Uint8Array());',
  'let options: Intl.DateTimeFormatOptions;',
  '((document: string) => document.length);',
];

let listProblems;
beforeAll(() => {
  listProblems = lintStatements([...BANNED_STATEMENTS, ...ALLOWED_STATEMENTS]);
});

const listRuleIds = (statement) => listProblems(statement).map(({ ruleId }) => ruleId);

test.each(BANNED_STATEMENTS)('lint rejects %s', (statement) => {
  expect(listRuleIds(statement)).toContain(RULE_ID);
});

test.each(ALLOWED_STATEMENTS)('lint accepts %s', (statement) => {
  expect(listRuleIds(statement)).not.toContain(RULE_ID);
});
