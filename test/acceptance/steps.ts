import type { Driver } from './driver';

export const THURSDAY_NOON = '2027-03-04T12:00:00Z';

export async function setUp(
  app: Driver,
  { drug = 'Warfarin', strength = '', denyNotifications = false } = {},
) {
  await app.install(THURSDAY_NOON, { denyNotifications });
  await app.tap('Get started');
  await app.type('Search by the name on the box', drug.toLowerCase());
  await app.tap(new RegExp(`^${drug}: .*`));
  await app.tap('Tablets');
  if (strength) await app.type('Tablet strength in mg (optional)', strength);
  await app.tap('Finish setup');
}

export async function stepUp(app: Driver, label, tablets) {
  for (let quarter = 0; quarter < tablets * 4; quarter++) await app.tap(`Increase: ${label}`);
}

/** From Today with no plan: 1, 1, ½ from today on. */
export async function addSchedule(app: Driver) {
  await app.tap('Add schedule');
  await app.tap(/^Alternating days: .*/);
  await app.tap('Increase: Repeats every');
  for (const key of ['1 tablet', '1 tablet', 'half a tablet']) await app.tap(key);
  await app.tap('Save');
  await app.see('Planned');
}

export const tapTodaysDose = (app: Driver) => app.tap(/^(Warfarin|Sintrom), .*/);

/** From the INR tab. */
export async function addReading(app: Driver, value) {
  await app.tap('Add');
  await app.type('INR value', value);
  await app.tap('Save');
  await app.tap('I haven’t heard yet');
}

export async function setRange(app: Driver, low, high) {
  await app.tap('More');
  await app.tap(/^Target INR range: .*/);
  await app.type('Lower limit', low);
  await app.type('Upper limit', high);
  await app.tap('Save');
}

/** Starts on the More tab, and returns the text of the backup file. */
export async function exportBackup(app: Driver) {
  await app.tap(/^Export backup: .*/);
  return app.tapToReceive('Save to a folder');
}

export async function pickCsv(app: Driver, text) {
  await app.tap('More');
  await app.tap('Import');
  await app.tapToPick('Choose a file', { name: 'history.csv', text });
}
