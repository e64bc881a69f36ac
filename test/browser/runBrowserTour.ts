import { runTour } from '../tour';

/** `runTour` without the dev entry's notification tray and toast, which are not part of the app. */
export function runBrowserTour(tour, { onScreen, ...options }) {
  return runTour(tour, {
    ...options,
    async onScreen(screenName) {
      await options.app.page.addStyleTag({ content: '#tray, #toast { display: none }' });
      await options.app.page.evaluate(() => document.fonts.ready);
      await onScreen(screenName);
    },
  });
}
