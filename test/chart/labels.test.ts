import { init } from 'echarts/core';

import { generateSampleDiary, SAMPLE_DAY_COUNTS } from '../../dev/sampleDiary';
import { buildChartOption } from '../../src/chart/chartOption';
import { computeChartLayout } from '../../src/chart/layout';
import { measureText } from '../../src/graphics/textLayout';
import { GREYSCALE } from '../../src/report/chartSection';
import { computeChartSize } from '../../src/screens/chart/chartSize';
import { saveTargetRange } from '../../src/store/inr/targetRange';
import { readTrends } from '../../src/store/trends';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { createPatient, openApp } from '../support/patient';
import { getWindowSize } from '../support/windowSizes';

const SYSTEM_BARS_HEIGHT = 84;
const PHONE_SIZE = computeChartSize(getWindowSize(390), 1, SYSTEM_BARS_HEIGHT);

const SIZES = [
  PHONE_SIZE,
  computeChartSize(getWindowSize(360), 1.15, SYSTEM_BARS_HEIGHT),
  computeChartSize(getWindowSize(320), 2, SYSTEM_BARS_HEIGHT),
  // The lowest chart that a report prints.
  { width: 697, height: 140, fontSize: 12 },
];

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Returns each text where echarts draws it, with an upper bound for its width. */
function listDrawnTexts(trends, size, localization) {
  const chart = init(null, null, { renderer: 'svg', ssr: true, ...size });
  const layout = computeChartLayout(trends, size, localization);
  chart.setOption(buildChartOption(trends, layout, GREYSCALE, localization));
  const spans = chart
    .getZr()
    .storage.getDisplayList(true)
    .filter(({ type }) => type === 'tspan');
  const texts = spans.map((span) => {
    const { text, textAlign } = span.style;
    const [x, y] = span.transformCoordToGlobal(span.style.x, span.style.y);
    const width = measureText(text) * size.fontSize;
    const left = x - ALIGNMENT_RATIOS[textAlign] * width;
    return {
      text,
      left,
      right: left + width,
      top: y - size.fontSize / 2,
      bottom: y + size.fontSize / 2,
    };
  });
  chart.dispose();
  return texts;
}

function findLabelProblems(texts, { width, height }) {
  const isInside = ({ left, right, top, bottom }) =>
    left > -1 && top > -1 && right < width + 1 && bottom < height + 1;
  const hasOverlap = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const dateCount = texts.filter(({ bottom, top }) => height - bottom < bottom - top).length;
  return [
    ...(dateCount === 0 ? ['no date'] : []),
    ...texts.filter((box) => !isInside(box)).map(({ text }) => `clipped: ${text}`),
    ...texts.flatMap((box, index) =>
      texts
        .slice(index + 1)
        .filter((other) => hasOverlap(box, other))
        .map((other) => `overlap: ${box.text} / ${other.text}`),
    ),
  ];
}

async function createNewPatient(options) {
  const app = await createPatient(options);
  await app.savePlan([1, 1.5], { from: '2027-02-14', pastTaken: true });
  await app.addInr('2027-02-14', 1.1);
  await app.addInr('2027-03-04', 2.3);
  return app;
}

/** Five years, then a change to a narrow range, and results at both ends of the scale. */
async function createExtremePatient() {
  const app = await openApp();
  await app.store.write(({ now }) => generateSampleDiary(SAMPLE_DAY_COUNTS.get('5y'), now, 1));
  await saveTargetRange(app.store, { targetLow: 150, targetHigh: 175, from: '2027-02-20' });
  await app.addInr('2027-02-05', 0.8, { sign: '<' });
  await app.addInr('2027-03-03', 10, { sign: '>' });
  await app.addInr('2027-03-04', 10, { sign: '>' });
  return app;
}

const listChartTexts = async (app) =>
  listDrawnTexts(await readTrends(app.store, 3), PHONE_SIZE, app.state.localization).map(
    ({ text }) => text,
  );

test('the limits of the range are labelled', async () => {
  const app = await createNewPatient();
  await saveTargetRange(app.store, { targetLow: 250, targetHigh: 350, from: null });
  expect(await listChartTexts(app)).toEqual(expect.arrayContaining(['2.5', '3.5']));
});

test('the limits of a former and a narrow latest range are all labelled', async () => {
  expect(await listChartTexts(await createExtremePatient())).toEqual(
    expect.arrayContaining(['2.0', '3.0', '1.5', '1.75']),
  );
});

test.each([
  [5, 'mg'],
  [null, 'tab.'],
])('with a strength of %s, the dose axis has the unit %s', async (strength, expectedUnit) => {
  expect(await listChartTexts(await createNewPatient({ strength }))).toContain(expectedUnit);
});

test('a few results are labelled with their values', async () => {
  expect(await listChartTexts(await createNewPatient())).toEqual(
    expect.arrayContaining(['1.1', '2.3']),
  );
});

describe('in every range and size', () => {
  const trendsList = [];
  beforeAll(async () => {
    const { store } = await createExtremePatient();
    for (const monthCount of [1, 3, 6, 12, null])
      trendsList.push(await readTrends(store, monthCount));
    trendsList.push(await readTrends((await createNewPatient({ strength: null })).store, 3));
  });

  test.each(Object.keys(CATALOGUES_BY_LOCALE))(
    'no label collides or is clipped in %s',
    async (tag) => {
      const locale = { languageTags: [tag], region: null, uses24Hours: null, firstWeekday: 1 };
      const { localization } = (await createPatient({ locale })).state;
      const problems = trendsList.flatMap((trends) =>
        SIZES.flatMap((size) =>
          findLabelProblems(listDrawnTexts(trends, size, localization), size).map(
            (problem) => `from ${trends.span.from} at width ${size.width}: ${problem}`,
          ),
        ),
      );
      expect(problems).toEqual([]);
    },
  );
});
