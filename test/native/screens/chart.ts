import { setUp, THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';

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

  test('a long range says that it groups doses', async () => {
    await app.tap('1 year');
    app.see(/each week’s average daily dose in mg/);
  });

  test('the chart has a spoken summary', () => {
    app.seeLabel(/INR results: 4\. Lowest 2\.2, highest 3\.2, latest 2\.2\./);
  });
});
