import { THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';
import { expectWarning } from '../warnings';

function throwInjectedFailure() {
  throw new Error('Injected failure');
}

beforeEach(() => app.install(THURSDAY_NOON, { sample: 'month' }));
afterEach(() => expectWarning(/Injected failure/));

test('a screen that throws offers a way back to the diary', async () => {
  app.device.ChartSurface = throwInjectedFailure;
  await app.tap('Chart');
  app.see('This screen stopped working');
  await app.tap('Back to the diary');
  app.see('Planned');
});

describe('a failed save', () => {
  beforeEach(async () => {
    await app.tap('Add INR');
    await app.type('INR value', '3.6');
    app.device.database.before = (sql) => sql.startsWith('insert') && throwInjectedFailure();
    await app.tap('Save');
  });

  test('shows an error instead of a toast', () => {
    app.see('That did not work');
    expect(app.device.toasts).toEqual([]);
  });

  test('keeps the input', async () => {
    await app.tap('OK');
    expect(app.getFieldValue('INR value')).toBe('3.6');
  });
});

describe('a start that fails although the database is intact', () => {
  beforeEach(async () => {
    app.device.database.before = throwInjectedFailure;
    await app.restart();
  });

  test('offers nothing that replaces the diary', () => {
    app.see('The app could not start');
    expect(app.listControls().map(({ label }) => label)).toEqual(['Try again']);
  });

  test('opens the diary on Try again', async () => {
    app.device.database.before = () => {};
    await app.tap('Try again');
    app.see('Planned');
  });
});

test('a start that fails for lack of space says so', async () => {
  app.device.database.before = () => {
    throw new Error('Injected failure: database or disk is full');
  };
  await app.restart();
  app.see(/The phone has no free space/);
});

test.each([
  ['locale', () => (app.device.locale = throwInjectedFailure)],
  ['time zone', () => (app.device.clock.zone = throwInjectedFailure)],
  ['text size', () => (app.device.textScale = throwInjectedFailure)],
])(
  "a start at which the phone's %s cannot be read offers Try again",
  async (_name, breakDevice) => {
    breakDevice();
    await app.restart();
    app.seeControl('Try again');
  },
);
