import { DATA_SAFETY_TOURS } from './dataSafetyTours';
import { DIARY_TOURS } from './diaryTours';
import { INTAKE_TOURS } from './intakeTours';
import { NOTE_TOURS } from './noteTours';
import { PLAN_TOURS } from './planTours';
import { SCHEDULE_TOURS } from './scheduleTours';
import { SETUP_TOURS } from './setupTours';
import { SUPPLY_TOURS } from './supplyTours';
import { TRANSFER_TOURS } from './transferTours';

/** Together these open every screen, empty state and kind of dialog, in any language. */
export const TOURS = {
  ...SETUP_TOURS,
  ...DIARY_TOURS,
  ...INTAKE_TOURS,
  ...NOTE_TOURS,
  ...PLAN_TOURS,
  ...SCHEDULE_TOURS,
  ...SUPPLY_TOURS,
  ...TRANSFER_TOURS,
  ...DATA_SAFETY_TOURS,
};

/** Runs `tour` with the catalogue `t`, and calls `onScreen(name)` once each screen has rendered. */
export function runTour(tour, { app, t, textScale = 1, onScreen }) {
  async function captureScreen(screenName, expectedText) {
    await app.see(expectedText);
    await onScreen(screenName);
  }
  return tour({ app, t, textScale, captureScreen });
}
