import { CHECKS } from '../acceptance/checks';
import { test } from './app';

/** These need the dev entry's stand-ins, a real swipe or a printed PDF. The native presets run all checks. */
const BROWSER_CHECK_NAMES = [
  'a reminder arrives, unless the dose was confirmed first',
  'a swipe deletes nothing without a confirmation',
  'a report of 30 doses and 3 readings contains matching tables and the chart',
  'a file of ten rows, one with a bad date, imports nine',
  'a backup restores identical records and settings after a reinstall',
  'with permission denied, a banner says so and links to the system settings',
];

for (const name of BROWSER_CHECK_NAMES) test(name, ({ app }) => CHECKS[name](app));
