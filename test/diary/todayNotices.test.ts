import { listTodayNotices } from '../../src/diary/todayNotices';

const listNotices = (kinds, { isDoseDue }) =>
  listTodayNotices(Object.fromEntries(kinds.map((kind) => [kind, true])), isDoseDue);

test('a possible double dose comes first, then a doubt about the amount, then the rest', () => {
  const kinds = ['lowStock', 'reminderProblem', 'awaitedAnswer', 'recentDose'];
  expect(listNotices(kinds, { isDoseDue: true })).toEqual([
    'recentDose',
    'awaitedAnswer',
    'reminderProblem',
    'lowStock',
  ]);
});

test('only the most important task is shown while the dose is due', () => {
  const kinds = ['unconfirmedDays', 'backupFailure', 'lowStock'];
  expect(listNotices(kinds, { isDoseDue: true })).toEqual(['lowStock']);
});

test('a backup is never requested while the dose is due', () => {
  expect(listNotices(['backupOverdue'], { isDoseDue: true })).toEqual([]);
});

test('every task is shown once no dose is due', () => {
  const kinds = ['lowStock', 'unconfirmedDays', 'backupOverdue'];
  expect(listNotices(kinds, { isDoseDue: false })).toEqual(kinds);
});
