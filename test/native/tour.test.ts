import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { runTour, TOURS } from '../tour';
import { app } from './app';
import { findLayoutProblems } from './layout/findLayoutProblems';
import { tourFailureScreens } from './tourFailureScreens';

const ALL_TOURS = { ...TOURS, 'failure screens': tourFailureScreens };

const findUnlabelledControls = () =>
  app
    .listControls()
    .filter(({ label }) => !label)
    .map(({ role }) => `a ${role} has no label of its own`);

describe.each([
  { locale: 'en-GB', textScale: 1 },
  { locale: 'de-DE', textScale: 2 },
])('$locale at text scale $textScale:', ({ locale, textScale }) => {
  test.each(Object.keys(ALL_TOURS))('%s', async (tourName) => {
    const widths = [320, 360, 430];
    const problems = [];

    async function checkScreen(screenName) {
      problems.push(...findUnlabelledControls().map((problem) => `${screenName}: ${problem}`));
      for (const width of widths) {
        await app.setWindowWidth(width);
        for (const problem of await findLayoutProblems()) {
          problems.push(`${screenName} at ${width} dp: ${problem}`);
        }
      }
      // The next screen starts at the current width, which saves one render of the whole app.
      widths.reverse();
    }

    const install = (now, options) => app.install(now, { ...options, locale, width: widths[0] });
    await runTour(ALL_TOURS[tourName], {
      app: Object.assign(Object.create(app), { install }),
      t: CATALOGUES_BY_LOCALE[locale],
      textScale,
      onScreen: checkScreen,
    });
    expect(problems).toEqual([]);
  });
});
