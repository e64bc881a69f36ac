import { setUp, THURSDAY_NOON } from '../../acceptance/steps';
import { CATALOGUES_BY_LOCALE } from '../../support/catalogues';
import { createPatient } from '../../support/patient';
import { getSafeAreaInsets } from '../../support/windowSizes';
import { app } from '../app';
import { findBoxes, getBottom, measureSpaceBelow } from '../layout/viewport';

test('an empty diary shows the empty state', async () => {
  await setUp(app);
  await app.tap('Chart');
  app.see('Add doses or INR results to see trends');
});

describe('with a month of history', () => {
  beforeEach(async () => {
    await app.install(THURSDAY_NOON, { sample: 'month' });
    await app.tap('Chart');
  });

  test("a tap on the chart shows the nearest day's reading and comment", async () => {
    await app.tap('All time');
    await app.dispatchEvent(/^Chart, 2 Feb 2027/, 'responderRelease', {
      nativeEvent: { locationX: 30 },
    });
    app.see('Tue, 2 Feb 2027');
    app.see('INR 3.2');
    app.see('New medication');
  });

  test('the next button moves the card by a day', async () => {
    app.see('Thu, 25 Feb 2027');
    await app.tap('Next day');
    app.see('Fri, 26 Feb 2027');
  });

  test('the card shows a note that was added from a suggestion', async () => {
    await app.tap('Calendar');
    await app.tap('Previous month');
    await app.tap(/^Thursday 25 February/);
    await app.tap('Medicine started');
    await app.tap('Save');
    await app.tap('Chart');
    app.see('Medicine started');
  });

  test("the cursor's label gives the tapped reading and its comment", async () => {
    await app.dispatchEvent(/^Chart, 2 Feb 2027/, 'responderRelease', {
      nativeEvent: { locationX: 30 },
    });
    app.see('2 Feb: INR 3.2 · New medication');
  });

  test('the chart has a spoken summary', () => {
    app.seeLabel(/INR results: 4\. Lowest 2\.2, highest 3\.2, latest 2\.2\./);
  });
});

test('a long range says that it groups doses', async () => {
  const diary = await createPatient();
  await diary.savePlan([1], { from: '2026-10-01', pastTaken: true });
  await app.launch(diary);
  await app.tap('Chart');
  await app.tap('1 year');
  app.see(/each week’s average daily dose in mg/);
});

describe.each([
  { width: 360, height: 740 },
  { width: 390, height: 844 },
])('at $width × $height', ({ width, height }) => {
  beforeEach(async () => {
    await app.install(THURSDAY_NOON, { sample: 'month', width });
    await app.tap('Chart');
  });

  test('the chart takes half of the height between the system bars', async () => {
    const [chart] = await findBoxes('chart-surface');
    const { top, bottom } = getSafeAreaInsets(width);
    expect(chart.height).toBeGreaterThanOrEqual((height - top - bottom) / 2);
  });

  test('the whole chart is in view', async () => {
    const [chart] = await findBoxes('chart-surface');
    expect(await measureSpaceBelow(chart)).toBeGreaterThanOrEqual(0);
  });

  test('time in range is in view in every language', async () => {
    for (const locale of Object.keys(CATALOGUES_BY_LOCALE)) {
      await app.setLocale(locale);
      const [summary] = await findBoxes('time-in-range');
      expect(await measureSpaceBelow(summary)).toBeGreaterThanOrEqual(0);
    }
  });
});

describe('after an even rise from 1.5 to 4.0', () => {
  beforeEach(async () => {
    const diary = await createPatient();
    await diary.addInr('2027-02-01', 1.5);
    await diary.addInr('2027-02-26', 4);
    await app.launch(diary);
    await app.tap('Chart');
  });

  test('time in range is spoken with each share and the days counted', () => {
    app.seeLabel('Time in range: 40%. Below range: 20%. Above range: 40%. Days counted: 25');
  });

  test('the shares form one bar in the proportions 1 : 2 : 2', async () => {
    const segments = await findBoxes('range-share');
    expect(segments.map(getBottom)).toEqual(Array(3).fill(getBottom(segments[0])));
    expect(segments.map(({ width }) => width / segments[0].width)).toEqual(
      [1, 2, 2].map((ratio) => expect.closeTo(ratio, 1)),
    );
  });
});
