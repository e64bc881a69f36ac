import { resolveSpan } from '../../src/diary/plan/resolveDay';
import { addDays, listDays, MIN_DAY } from '../../src/diary/time/day';
import { createAppStore } from '../../src/store/createStore';
import { saveReading } from '../../src/store/inr/readings';
import { saveNote } from '../../src/store/notes';
import { readDay, saveDose } from '../../src/store/plan/doses';
import { deletePause, readPauses, savePause } from '../../src/store/plan/pause';
import { saveSchedule, stopPlan } from '../../src/store/plan/schedules';
import { completeSetup } from '../../src/store/profile';
import { readDiary } from '../../src/store/transfer/readDiary';
import { createTestDevice } from '../stubs/device';

/** Scales `value` to the ten-thousandths that amounts are stored in. */
export const toStoredAmount = (value) => (value === null ? null : Math.round(value * 10_000));

export const createExpectedError = (reason) => ({ reason });

/** Opens the real store on real SQLite. By default, the clock is at noon on Thursday 4 March 2027. */
export async function openApp(options = {}) {
  const device = options.device ?? createTestDevice(options);
  const app = {
    device,
    store: createAppStore(device),
    get state() {
      return app.store.state.getState();
    },
    async restart() {
      await app.store.reminders.waitUntilIdle();
      app.store = createAppStore(device);
      await app.store.open();
    },
    /** Sets the clock and delivers due notifications, without refreshing the store. */
    async advanceClockTo(now, zone = device.time.zone) {
      await app.store.reminders.waitUntilIdle();
      Object.assign(device.time, { epochMs: Date.parse(now), zone });
      device.reminders.deliverDue();
    },
    async returnAt(now, zone) {
      await app.advanceClockTo(now, zone);
      await app.store.refreshState();
    },
    /** The pending notifications whose id starts with `idPrefix`, ordered by trigger time. */
    async listPending(idPrefix = '') {
      await app.store.reminders.waitUntilIdle();
      return [...device.reminders.pending.values()]
        .filter(({ id }) => id.startsWith(idPrefix))
        .sort((a, b) => a.at.epochMs - b.at.epochMs);
    },
    createQuantity(amount) {
      const { drug, unit, strength } = app.state.profile;
      return { drug, unit, strength, amount: toStoredAmount(amount) };
    },
    createDraft: (cycle, startDate = app.state.now.day, endDate = null) => {
      const { drug, unit, strength } = app.state.profile;
      return { drug, unit, strength, startDate, endDate, cycle: cycle.map(toStoredAmount) };
    },
    savePlan: (cycle, { from, to, ...answers } = {}) =>
      saveSchedule(app.store, app.createDraft(cycle, from, to), {
        existing: 'replace',
        pastTaken: false,
        ...answers,
      }),
    addPause: (from, to, reason = null) => savePause(app.store, { id: null, from, to, reason }),
    async removePause(day) {
      const spans = await readPauses(app.store);
      return deletePause(
        app.store,
        spans.find(({ from, to }) => from <= day && day <= to),
      );
    },
    stopPlan: (from, options) =>
      stopPlan(app.store, {
        scheduleId: app.state.overview.schedules[0].id,
        from,
        removesManualDoses: false,
        ...options,
      }),
    enterDose: (date, amount, more) =>
      saveDose(app.store, {
        from: date,
        date,
        planned: amount === null ? null : app.createQuantity(amount),
        note: null,
        ...more,
      }),
    addNote: (text, startDate, endDate = startDate) =>
      saveNote(app.store, { id: null, text, startDate, endDate }),
    addInr: (date, value, more) =>
      saveReading(app.store, {
        id: null,
        date,
        time: null,
        value: Math.round(value * 100),
        sign: null,
        source: null,
        comment: null,
        nextCheck: null,
        ...more,
      }),
    readDose: async (day) => (await readDay(app.store, day)).dose,
    /** Every day with a dose or a note, through `to`. */
    listDoses: async (to = addDays(app.state.now.day, 90)) =>
      resolveSpan(await app.readDiary(), { from: MIN_DAY, to }),
    readDiary: () => app.store.read(readDiary),
    /** The amount of `day`, formatted as on screen. */
    async readAmountText(day) {
      const { localization, profile, now } = app.state;
      return localization.f
        .formatDoseAmount(await app.readDose(day), profile, now.day)
        .replace('\u00a0', ' ');
    },
    readAmountTexts: (from, count) =>
      Promise.all(listDays({ from, to: addDays(from, count - 1) }).map(app.readAmountText)),
    readStateText: async (day) =>
      app.state.localization.f.formatDoseState(await app.readDose(day), app.state.now.day),
  };
  await app.store.open();
  return app;
}

/** `openApp`, followed by setup. The default medicine is warfarin in 5 mg tablets. */
export async function createPatient({
  drug = 'Warfarin',
  unit = 'tablet',
  strength = 5,
  settings,
  ...options
} = {}) {
  const app = await openApp(options);
  await completeSetup(app.store, { drug, unit, strength: toStoredAmount(strength), ...settings });
  return app;
}

/** `createPatient` plus an open-ended schedule of one tablet a day from today. */
export async function createPatientWithPlan(options) {
  const app = await createPatient(options);
  await app.savePlan([1]);
  return app;
}
