import { createPatient } from '../../support/patient';
import { app } from '../app';
import { expectSavedAmounts } from '../savedAmounts';

const THURSDAY = '2027-03-04';

const KEY_LABELS = {
  '¼ tablet': 'a quarter of a tablet',
  '½ tablet': 'half a tablet',
  '¾ tablet': 'three quarters of a tablet',
  '1¼ tablets': 'one and a quarter tablets',
};

const repeatList = (list, count) => Array(count).fill(list).flat();

/** Presses the key of each amount, by way of "Other amount" if the keypad does not show it. */
async function pressKeys(...amounts) {
  for (const amount of amounts) {
    const keyLabel = KEY_LABELS[amount] ?? amount.replace('mg', 'milligrams');
    if (!app.listControls().some(({ label }) => label === keyLabel)) await app.tap('Other amount');
    await app.tap(keyLabel);
  }
}

async function openEmptyEditor(options, launchOptions) {
  await app.launch(await createPatient(options), launchOptions);
  await app.tap('Add schedule');
  app.tapCount = 0;
}

async function pickDate(fieldLabel, day) {
  await app.tapRow(fieldLabel);
  await app.pick(day);
}

// Each count runs from the open editor to the saved plan. It includes the review, and the plan
// that is replaced has none of the new amounts, so no key is there from earlier use.
describe("the clinic's instruction", () => {
  async function openEditorOverPlan(options, previousAmount) {
    const diary = await createPatient(options);
    await diary.savePlan([previousAmount]);
    await app.launch(diary, { doubleTapTimeoutMs: 400 });
    await app.tap('Calendar');
    await app.tap('Add schedule');
    app.tapCount = 0;
  }

  async function replacePlan() {
    await app.tap('Save');
    await app.tap('Replace unconfirmed');
    app.see('Plan saved');
  }

  test('"4 mg Monday, Wednesday and Friday, 3.5 mg on other days" takes 10 taps', async () => {
    await openEditorOverPlan({ unit: 'mg' }, 6);
    await app.tapRow('Same every day');
    await pressKeys('3.5 mg');
    for (const weekday of ['Monday', 'Wednesday', 'Friday']) {
      await app.tapRow(weekday);
      await pressKeys('4 mg');
    }
    app.see('4 mg on Monday, Wednesday and Friday, 3.5 mg on other days');
    await replacePlan();
    expect(app.tapCount).toBe(10);
    const week = ['3.5 mg', '4 mg', '3.5 mg', '3.5 mg', '4 mg', '3.5 mg', '4 mg'];
    await expectSavedAmounts(THURSDAY, repeatList(week, 5));
  });

  test('a week of quarter tablets takes 10 taps', async () => {
    const mondayToWednesday = ['½ tablet', '¾ tablet', '¼ tablet'];
    const thursdayToSunday = ['1¼ tablets', '½ tablet', '1 tablet', '¾ tablet'];
    await openEditorOverPlan({ drug: 'Marcumar', strength: 3 }, 2);
    await app.tapRow('By weekday');
    await pressKeys(...mondayToWednesday, ...thursdayToSunday);
    app.see('15 mg a week');
    await replacePlan();
    expect(app.tapCount).toBe(10);
    await expectSavedAmounts(THURSDAY, repeatList([...thursdayToSunday, ...mondayToWednesday], 5));
  });

  test.each([
    ['2.5 mg tonight, then 5 mg daily', 8, ['2.5 mg']],
    ['none for two days, then 5 mg daily', 9, ['Skip', 'Skip']],
  ])('"%s" takes %i taps', async (_instruction, tapCount, firstAmounts) => {
    await openEditorOverPlan({ unit: 'mg' }, 6);
    await app.tapRow('Same every day');
    await app.tap('The first days are different');
    await app.tap(String(firstAmounts.length));
    await pressKeys(...firstAmounts, '5 mg');
    await replacePlan();
    expect(app.tapCount).toBe(tapCount);
    await expectSavedAmounts(THURSDAY, [...firstAmounts, ...repeatList('5 mg', 35)]);
  });

  test('a calendar of 42 irregular days takes 47 taps, and ends on its last day', async () => {
    const amounts = [...'2312232 3221423 2232132 4223122 3212322 2321423'.replaceAll(' ', '')].map(
      (count) => (count === '1' ? '1 tablet' : `${count} tablets`),
    );
    await openEditorOverPlan({ drug: 'Acenocoumarol', strength: 1 }, 0.5);
    await app.tapRow('Day by day');
    await pressKeys(...amounts);
    const totals = app.listTexts().filter((text) => text.startsWith('Total'));
    expect(totals).toEqual([8, 15, 18, 17, 13, 15, 9].map((total) => `Total: ${total} mg`));
    app.see('After 14 Apr 2027, no dose is planned.');
    await replacePlan();
    expect(app.tapCount).toBe(47);
    await expectSavedAmounts(THURSDAY, [...amounts, ...repeatList('No dose', 30)]);
  });

  test('five 1 mg tablets raises the limit after a question, and keeps the draft', async () => {
    await openEditorOverPlan({ strength: 1 }, 1);
    await app.tapRow('Alternating days');
    await pressKeys('4 tablets');
    await app.tap('Other amount');
    await app.tap('Type an amount');
    await app.type('Number of tablets', '5');
    await app.tap('OK');
    app.see('Did your clinic prescribe 5 tablets (5 mg) for one day?');
    await app.tap('Yes, raise the limit to 5 tablets');
    await replacePlan();
    const digitCount = 1;
    expect(app.tapCount + digitCount).toBe(10);
    await expectSavedAmounts(THURSDAY, repeatList(['4 tablets', '5 tablets'], 15));
  });
});

test.each(['Same every day', 'By weekday', 'Day by day', 'Alternating days'])(
  '"%s" opens with no amount, and cannot be saved so',
  async (method) => {
    await openEmptyEditor();
    await app.tapRow(method);
    const cells = app.listControls().filter(({ role }) => role === 'radio');
    expect(new Set(cells.map(({ label }) => label.split(': ')[1]))).toEqual(new Set(['Not set']));
    await app.tap('Save');
    app.see(/^Set an amount for every day/);
  },
);

describe('"Day by day"', () => {
  beforeEach(async () => {
    await openEmptyEditor();
    await app.tapRow('Day by day');
    await pressKeys('2 tablets', '1 tablet', '½ tablet');
  });

  test('needs only the three days of a three-day course', async () => {
    await app.tap('Save');
    await expectSavedAmounts(THURSDAY, ['2 tablets', '1 tablet', '½ tablet', 'No dose']);
  });

  test('erases the last day entered', async () => {
    await app.tap('Erase the amount');
    await app.tap('Save');
    await expectSavedAmounts(THURSDAY, ['2 tablets', '1 tablet', 'No dose']);
  });

  test('refuses a day that was passed over, and selects it', async () => {
    await app.tapRow('Fri 5 Mar');
    await app.tap('Erase the amount');
    await app.tapRow('Sun 7 Mar');
    await app.tap('Save');
    await app.tap('OK');
    expect(app.listControls().find(({ checked }) => checked).label).toBe('Fri 5 Mar: Not set');
  });

  test('keeps the typed order when the start date changes', async () => {
    await pickDate('Start date', '2027-03-05');
    await app.tap('Save');
    await expectSavedAmounts(THURSDAY, ['No dose', '2 tablets', '1 tablet', '½ tablet', 'No dose']);
  });
});

test('a three-day course by weekday needs only its three weekdays', async () => {
  await openEmptyEditor();
  await app.tapRow('By weekday');
  await pickDate('End date', '2027-03-06');
  await app.tapRow('Thursday');
  await pressKeys('2 tablets', '1 tablet', '½ tablet');
  await app.tap('Save');
  await expectSavedAmounts(THURSDAY, ['2 tablets', '1 tablet', '½ tablet', 'No dose']);
});

test('weekdays can be entered before the amount of the other days', async () => {
  await openEmptyEditor({}, { width: 320, textScale: 2 });
  await app.tapRow('Same every day');
  await app.tapRow('Friday');
  await pressKeys('½ tablet');
  app.seeControl('Other days: Not set');
  await pressKeys('1 tablet');
  await app.tap('Save');
  await expectSavedAmounts(THURSDAY, ['1 tablet', '½ tablet', ...repeatList('1 tablet', 6)]);
});

describe('the keys', () => {
  const listKeys = () =>
    app
      .listControls()
      .filter(({ role, label }) => role === 'button' && label.includes('milligram'))
      .map(({ label }) => parseFloat(label));

  beforeEach(async () => {
    const diary = await createPatient({ unit: 'mg' });
    await diary.savePlan([7.5, 6]);
    await app.launch(diary);
    await app.tap('Calendar');
    await app.tap('Add schedule');
    await app.tapRow('By weekday');
  });

  test('begin with the amounts already in use', () => {
    expect(listKeys()).toEqual([6, 7.5, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4]);
  });

  test('do not move when one is pressed', async () => {
    const keys = listKeys();
    await pressKeys('3 mg');
    expect(listKeys()).toEqual(keys);
  });
});

describe('going back', () => {
  beforeEach(async () => {
    await openEmptyEditor();
    await app.tapRow('By weekday');
    await pressKeys('1 tablet');
    await app.tap('Back');
  });

  test('to the methods keeps what was entered', async () => {
    await app.tapRow('By weekday');
    app.seeControl('Monday: 1 tablet');
  });

  test('out of the editor asks first', async () => {
    await app.tap('Back');
    app.see('Leave without saving?');
  });
});

test('an empty Today offers a schedule before a single dose', async () => {
  await app.launch(await createPatient());
  const labels = app.listControls().map(({ label }) => label);
  expect(labels.slice(0, 2)).toEqual(['Add schedule', 'Add dose']);
});
