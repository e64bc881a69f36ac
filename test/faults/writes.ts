import { deleteReading, setNextCheck } from '../../src/store/inr/readings';
import { deleteTargetRange, saveTargetRange } from '../../src/store/inr/targetRange';
import { clearAwaitedAnswer, savePlanContinuation } from '../../src/store/inr/visit';
import * as intakes from '../../src/store/intake/intakes';
import { saveLock } from '../../src/store/lock';
import {
  dismissMissingEntries,
  dismissPlanPrompt,
  eraseAllData,
  postponeBackup,
} from '../../src/store/maintenance';
import { deleteNote, saveNote } from '../../src/store/notes';
import * as doses from '../../src/store/plan/doses';
import { deletePause, readPauses, savePause } from '../../src/store/plan/pause';
import { saveSchedule } from '../../src/store/plan/schedules';
import * as profile from '../../src/store/profile';
import { handleReminderResponse } from '../../src/store/reminders/actions';
import { saveReportOptions } from '../../src/store/report';
import { deleteCombination } from '../../src/store/supply/combinations';
import { clearPillBox } from '../../src/store/supply/pillBox';
import { deleteStockEntry } from '../../src/store/supply/stock';
import { deleteStrength, saveTabletColour } from '../../src/store/supply/strengths';
import {
  chooseBackupDirectory,
  stopDirectoryBackups,
} from '../../src/store/transfer/directoryBackup';
import { undoTransfer } from '../../src/store/transfer/restore';
import { createPatient, createPatientWithPlan, openApp } from '../support/patient';
import * as supply from '../support/supply';
import { createBackupText, CSV_HEADER, importCsv, restoreText } from '../support/transfer';

const TODAY = '2027-03-04';
const TAKEN_DATE = '2027-03-02';
const PAUSE = { from: '2027-03-10', to: '2027-03-12', reason: 'Surgery' };
const NEW_MEDICINE = { drug: 'Sintrom', unit: 'tablet', strength: 40_000 };
export const CSV = `${CSV_HEADER}\n2027-02-01,5,mg,2.1,\n2027-03-03,3,mg,3.4,Cold\n${TODAY},,,2.9,`;

/** A diary with every kind of record, a delivered reminder and a restore that can be undone. */
export async function createFullDiary() {
  const app = await createPatient({ settings: { reminderShowsAmount: true } });
  await app.savePlan([1, 0.5], { from: '2027-03-01', to: '2027-03-12' });
  app.olderBackupText = await createBackupText(app);
  await intakes.confirmDose(app.store, TAKEN_DATE, { day: TAKEN_DATE, time: '18:00' });
  await app.addPause(PAUSE.from, PAUSE.to, PAUSE.reason);
  await app.addNote('Antibiotic', TAKEN_DATE, null);
  await app.addInr('2027-03-03', 2.5, { nextCheck: TODAY });
  await clearAwaitedAnswer(app.store);
  await restoreText(app, await createBackupText(app));
  await app.returnAt(`${TODAY}T18:04Z`);
  await app.store.reminders.waitUntilIdle();
  return app;
}

async function createTraveller() {
  const app = await createPatientWithPlan();
  await app.returnAt(`${TODAY}T20:00Z`, 'America/New_York');
  return app;
}

/** Emptying it gives every attempt the same file name. */
function chooseEmptyDirectory({ store, device }) {
  device.files.backupDirectories.textsByUri.clear();
  return chooseBackupDirectory(store);
}

async function createRestoredDiary() {
  const app = await openApp();
  await restoreText(app, await createBackupText(await createPatientWithPlan()));
  return app;
}

async function createDiaryWithEndedPlan() {
  const app = await createPatient();
  await app.savePlan([1], { from: '2027-03-01', to: '2027-03-02' });
  await app.store.reminders.waitUntilIdle();
  return app;
}

/** The count is old enough for the next write to store a checkpoint too. */
async function createSupplyDiary() {
  const app = await createPatientWithPlan({
    unit: 'mg',
    strength: 1,
    settings: { reminderEnabled: false },
  });
  await supply.addStrength(app, 0.5);
  await supply.enterCombination(app, 1, { 1: 1 });
  await supply.countStock(app, 1, 60);
  await supply.fillPillBox(app);
  await app.returnAt('2027-04-20T12:00Z');
  [app.stockEntry] = (await app.readDiary()).stockEntries;
  return app;
}

const SUPPLY_WRITES = [
  ['adding a strength', (app) => supply.addStrength(app, 3)],
  ['removing a strength', ({ store }) => deleteStrength(store, 10_000)],
  ['editing a combination', (app) => supply.enterCombination(app, 1, { 0.5: 2 })],
  ['removing a combination', ({ store }) => deleteCombination(store, 10_000)],
  ['counting tablets', (app) => supply.countStock(app, 1, 28)],
  ['adding a refill', (app) => supply.refillStock(app, 1, 28)],
  ['deleting a count', ({ store, stockEntry }) => deleteStockEntry(store, stockEntry)],
  [
    'choosing a colour',
    ({ store }) => saveTabletColour(store, { strength: 10_000, colour: 'brown' }),
  ],
  ['filling a pill box', (app) => supply.fillPillBox(app)],
  ['emptying a pill box', ({ store }) => clearPillBox(store)],
].map((entry) => [...entry, createSupplyDiary]);

/** Returns a factory for a diary with a plan, on which `prepare` has run. */
const defineDiary = (prepare) => async () => {
  const app = await createPatientWithPlan({ settings: { reminderEnabled: false } });
  await prepare(app);
  return app;
};

const createDiaryWithPastPause = defineDiary(async (app) => {
  await app.addPause(PAUSE.from, PAUSE.to);
  [app.pauseEntry] = await readPauses(app.store);
  await app.returnAt('2027-03-13T12:00Z');
});

const answerReminder = ({ store, device }, action) =>
  handleReminderResponse(store, { ...device.reminders.arrived.at(-1), action });

/** Each entry is a name, the write, and a factory for the diary, which defaults to `createFullDiary`. */
export const WRITES = [
  ['setup', ({ store }) => profile.completeSetup(store, NEW_MEDICINE), openApp],
  ['confirming a dose', ({ store }) => intakes.confirmDose(store, TODAY)],
  [
    'editing a time',
    ({ store }) => intakes.editTakenTime(store, TAKEN_DATE, { day: TAKEN_DATE, time: '19:00' }),
  ],
  ['undoing a dose', ({ store }) => intakes.undoDose(store, TAKEN_DATE)],
  [
    'marking several days',
    ({ store }) => intakes.saveDoseOutcomes(store, ['2027-03-01', '2027-03-03'], 'taken'),
  ],
  [
    'undoing several marked days',
    ({ store }) => intakes.undoDoses(store, ['2027-03-01', '2027-03-03']),
    defineDiary((app) => app.savePlan([1], { from: '2027-03-01', pastTaken: true })),
  ],
  [
    'moving an intake',
    ({ store }) => intakes.saveIntakeMove(store, { from: TAKEN_DATE, to: '2027-03-01' }),
  ],
  [
    'recording a different amount with a note',
    (app) =>
      intakes.saveTakenAmount(app.store, TODAY, app.createQuantity(2), {
        note: { date: TODAY, text: 'Twice' },
      }),
  ],
  [
    'dismissing the zone notice',
    ({ store }) => intakes.acknowledgeZoneChanges(store),
    createTraveller,
  ],
  [
    'accepting a dose recorded under a wrong clock',
    ({ store, state }) => intakes.acknowledgeFutureIntake(store, state.overview.lastTaken),
    defineDiary(async (app) => {
      await intakes.confirmDose(app.store, TODAY);
      await app.returnAt('2027-03-03T12:00Z');
      await app.returnAt(`${TODAY}T13:00Z`);
    }),
  ],
  ['entering a distant dose', (app) => app.enterDose('2027-08-01', 2), createPatientWithPlan],
  ['moving a dose', (app) => app.enterDose('2027-02-20', 2, { from: TAKEN_DATE })],
  ['deleting a dose', ({ store }) => doses.deleteDose(store, TODAY)],
  [
    'recording a different amount',
    (app) => intakes.saveTakenAmount(app.store, TODAY, app.createQuantity(2)),
  ],
  ['replacing a plan', (app) => app.savePlan([2], { to: '2027-03-06' })],
  [
    'adding to a plan',
    (app) => app.savePlan([2], { from: '2027-02-20', to: TODAY, existing: 'keep' }),
  ],
  [
    'a back-dated plan with first days',
    (app) =>
      saveSchedule(
        app.store,
        { ...app.createDraft([2], '2027-03-02'), firstAmounts: [5000, 0] },
        { existing: 'replace', pastTaken: true },
      ),
    createPatientWithPlan,
  ],
  ['stopping a plan', (app) => app.stopPlan(TODAY)],
  ['adding a note', (app) => app.addNote('Nosebleed', TODAY)],
  [
    'ending a note',
    ({ store, state }) => saveNote(store, { ...state.overview.notes[0], endDate: TODAY }),
  ],
  ['deleting a note', ({ store, state }) => deleteNote(store, state.overview.notes[0].id)],
  ['pausing', (app) => app.addPause(TODAY, '2027-03-06')],
  ['removing a pause', (app) => app.removePause(PAUSE.from)],
  [
    'shortening a past pause whose doses were taken',
    ({ store, pauseEntry }) =>
      savePause(store, { ...pauseEntry, to: PAUSE.from }, { pastTaken: true }),
    createDiaryWithPastPause,
  ],
  [
    'removing a past pause whose doses were taken',
    ({ store, pauseEntry }) => deletePause(store, pauseEntry, { pastTaken: true }),
    createDiaryWithPastPause,
  ],
  [
    'adding a reading',
    (app) => app.addInr(TODAY, 3.1, { nextCheck: '2027-04-01' }),
    defineDiary(({ store }) => setNextCheck(store, TODAY)),
  ],
  [
    'deleting a reading',
    ({ store, state }) => deleteReading(store, state.overview.lastReadings.at(-1).id),
  ],
  ['moving the check', ({ store }) => setNextCheck(store, '2027-04-01')],
  [
    "entering the clinic's answer",
    ({ store }) => clearAwaitedAnswer(store),
    defineDiary((app) => app.addInr(TODAY, 4.6)),
  ],
  [
    'adding an early result',
    (app) => app.addInr(TODAY, 2.5, { isEarlyResult: true }),
    defineDiary(({ store }) => setNextCheck(store, '2027-03-08')),
  ],
  [
    'back-dating a result',
    (app) => app.addInr('2027-02-01', 4.6, { id: app.state.overview.awaitedReading.id }),
    defineDiary((app) => app.addInr(TODAY, 4.6)),
  ],
  ['continuing a plan', ({ store }) => savePlanContinuation(store), createDiaryWithEndedPlan],
  ['changing a setting', ({ store }) => profile.changeSettings(store, { reminderTime: '20:00' })],
  [
    'changing the target range',
    ({ store }) => saveTargetRange(store, { targetLow: 250, targetHigh: 350, from: TODAY }),
  ],
  [
    'removing a target range',
    ({ store }) => deleteTargetRange(store, { from: TODAY, to: TODAY }),
    defineDiary(({ store }) =>
      saveTargetRange(store, { targetLow: 250, targetHigh: 350, from: TODAY }),
    ),
  ],
  ['moving a plan to mg', (app) => supply.addStrength(app, 1), createPatientWithPlan],
  ['switching medicine', ({ store }) => profile.saveMedicineSwitch(store, NEW_MEDICINE)],
  ['correcting the medicine', ({ store }) => profile.saveMedicineCorrection(store, NEW_MEDICINE)],
  [
    'saving report options',
    ({ store }) =>
      saveReportOptions(store, {
        periodDays: 30,
        periodEnd: null,
        sections: ['doses'],
        headerName: null,
      }),
  ],
  ['Taken on a notification', (app) => answerReminder(app, 'taken')],
  ['snoozing a notification', (app) => answerReminder(app, 'snooze')],
  ['importing', (app) => importCsv(app, CSV, { overwriteDuplicates: true })],
  ['restoring', (app) => restoreText(app, app.olderBackupText)],
  ['undoing a restore', ({ store }) => undoTransfer(store)],
  ['dismissing the plan prompt', ({ store }) => dismissPlanPrompt(store)],
  [
    'dismissing the notice of missing entries',
    ({ store }) => dismissMissingEntries(store),
    createRestoredDiary,
  ],
  ['choosing a backup directory', chooseEmptyDirectory, createPatientWithPlan],
  [
    'switching the lock on',
    ({ store }) => saveLock(store, { showsAlertCard: false }),
    createPatientWithPlan,
  ],
  [
    'switching the lock off',
    ({ store }) => saveLock(store, null),
    defineDiary(({ store }) => saveLock(store, { showsAlertCard: false })),
  ],
  [
    'stopping weekly backups',
    ({ store }) => stopDirectoryBackups(store),
    defineDiary(chooseEmptyDirectory),
  ],
  ['postponing the backup', ({ store }) => postponeBackup(store), createPatientWithPlan],
  ...SUPPLY_WRITES,
  ['erasing all data', ({ store }) => eraseAllData(store)],
];
