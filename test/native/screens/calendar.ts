import { en } from '../../../src/i18n/en';
import { PALETTES } from '../../../src/ui/theme';
import { createPatient } from '../../support/patient';
import { app } from '../app';
import { findLayoutProblems } from '../layout/findLayoutProblems';
import {
  findBoxes,
  findTextBoxes,
  getBottom,
  listTextsOutOfView,
  measureSpaceBelow,
} from '../layout/viewport';

/** March 2027 starts on a Monday, and today is Thursday the 4th. */
async function openCalendar(options) {
  const diary = await createPatient({ unit: 'mg', strength: null });
  await diary.savePlan([3], { from: '2027-03-01', pastTaken: true });
  await diary.addPause('2027-03-09', '2027-03-12', 'Surgery');
  await diary.addPause('2027-03-27', '2027-03-30');
  await diary.addNote('Antibiotic', '2027-03-01', '2027-03-05');
  await diary.addInr('2027-03-02', 2.4);
  await app.launch(diary, options);
  await app.tap('Calendar');
}

const listViews = (view) => [view, ...view.children.flatMap(listViews)];

async function listCellViews(dayOfMonth) {
  const cells = await findBoxes('calendar-day');
  return listViews(cells[dayOfMonth - 1].view);
}

/** Returns, for each view with `testId`, the days of the month whose cells it lies over. */
async function listCoveredDays(testId) {
  const cells = await findBoxes('calendar-day');
  const coversCell = (span, cell) =>
    span.y >= cell.y &&
    getBottom(span) <= getBottom(cell) &&
    Math.abs(cell.x + cell.width / 2 - (span.x + span.width / 2)) < span.width / 2;
  return (await findBoxes(testId)).map((span) =>
    cells.flatMap((cell, index) => (coversCell(span, cell) ? index + 1 : [])),
  );
}

describe('the grid', () => {
  beforeEach(() => openCalendar({ width: 360 }));

  test('sets an amount larger and bolder than its date, and with its unit', async () => {
    const [date, figure, unit] = (await listCellViews(2)).filter(({ text }) => text);
    expect([date.text, figure.text, unit.text]).toEqual(['2', '3', 'mg']);
    expect(figure.style.fontSize / date.style.fontSize).toBeGreaterThan(1.3);
    expect([date.style.fontWeight, figure.style.fontWeight]).toEqual(['400', '700']);
  });

  test('tints only the days that were taken', async () => {
    const isTinted = ({ style }) => style.backgroundColor === PALETTES.light.accentTint;
    const cells = await findBoxes('calendar-day');
    const tintedDays = cells.flatMap(({ view }, index) =>
      listViews(view).some(isTinted) ? index + 1 : [],
    );
    expect(tintedDays).toEqual([1, 2, 3]);
  });

  test('has a line above each week', async () => {
    const weeks = await findBoxes('calendar-week');
    expect(weeks.map(({ view }) => view.style.borderTopWidth)).toEqual([1, 1, 1, 1, 1]);
  });

  test('starts April under Thursday', async () => {
    await app.tap('Next month');
    const [[firstCell], [heading]] = [await findBoxes('calendar-day'), await findTextBoxes('Thu')];
    expect(Math.abs(firstCell.x - heading.x)).toBeLessThan(1);
  });

  test('draws a pause as one span in each of its weeks', async () => {
    expect(await listCoveredDays('pause-span')).toEqual([
      [9, 10, 11, 12],
      [27, 28],
      [29, 30],
    ]);
  });

  test("names a pause's reason once, and no Skip for its days", () => {
    expect(app.listTexts().filter((text) => ['Surgery', 'Skip'].includes(text))).toEqual([
      'Surgery',
    ]);
  });

  test('opens a day within a pause', async () => {
    await app.tap('Wednesday 10 March, Skip');
    app.seeControl(en.pause.open);
  });

  test('draws a note as one span', async () => {
    expect(await listCoveredDays('note-span')).toEqual([[1, 2, 3, 4, 5]]);
  });

  test('keeps a result clear of a note on the same day', async () => {
    const [[reading], [note]] = [await findBoxes('reading-span'), await findBoxes('note-span')];
    expect(await listCoveredDays('reading-span')).toEqual([[2]]);
    expect(getBottom(reading)).toBeLessThanOrEqual(note.y);
  });

  test('explains its symbols only on request', async () => {
    app.dontSee('Missed: Not confirmed');
    await app.tap('Symbols');
    app.see('Missed: Not confirmed');
  });

  test('is in view at 360 × 740', async () => {
    const [grid] = await findBoxes('month-grid');
    expect(await measureSpaceBelow(grid)).toBeGreaterThanOrEqual(0);
  });

  test('has no layout problem with its spans', async () => {
    expect(await findLayoutProblems()).toEqual([]);
  });
});

describe('the list, at 200% text on 320 × 568', () => {
  beforeEach(() => openCalendar({ width: 320, textScale: 2 }));

  test("opens with today's amount in view", async () => {
    expect((await listCellViews(1)).find(({ text }) => text).text).toBe('Today, 4 Mar');
    expect(await listTextsOutOfView(['3 mg'])).toEqual([]);
  });

  test.each(['Add schedule', 'Add single dose'])('keeps "%s" above the tabs', async (label) => {
    const [[button], [tab]] = [await findTextBoxes(label), await findTextBoxes('More')];
    expect(getBottom(button)).toBeLessThan(tab.y);
  });

  test('shows the earlier days on request', async () => {
    app.dontSeeControl(/^Monday 1 March/);
    await app.tap('Earlier days');
    app.seeControl(/^Monday 1 March/);
  });

  test('shows another month from its first day', async () => {
    await app.tap('Previous month');
    app.seeControl(/^Monday 1 February/);
  });

  test('groups the days of a pause', async () => {
    const [pause] = await findBoxes('pause-span');
    expect(listViews(pause.view).flatMap(({ text }) => text ?? [])).toEqual([
      'Pause',
      'Surgery',
      'Tue 9 Mar',
      'Wed 10 Mar',
      'Thu 11 Mar',
      'Fri 12 Mar',
    ]);
  });
});
