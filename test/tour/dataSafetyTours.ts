import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';

const CREATED_AT = '2027-03-01T10:00:00Z';

const createDose = (date, amount, status) => ({
  id: `spouse-${date}`,
  date,
  amount,
  unit: 'tablet',
  status,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
});

const createSpouseBackup = (doses) => ({
  name: 'backup.json',
  text: JSON.stringify({
    version: 1,
    exportedAt: '2027-03-01T19:00:00Z',
    profile: {
      patientName: 'Spouse',
      drugName: 'Warfarin',
      unit: 'tablet',
      tabletStrengthMg: 5,
      targetLow: 2.5,
      targetHigh: 3.5,
      reminderEnabled: true,
      reminderTime: '18:00',
      checkReminderEnabled: true,
      timezone: 'Europe/London',
    },
    doses: [createDose('2027-03-01', 2, 'taken'), ...doses],
    schedules: [
      { id: 'spouse-plan', startDate: '2027-03-01', cycle: [2, 1.5], createdAt: CREATED_AT },
    ],
    readings: [],
    appointments: [],
  }),
});

const DAMAGED_DOSES = [
  createDose('2027-03-05', 15, 'planned'),
  createDose('2027-03-06', 2, 'taken'),
];

export const DATA_SAFETY_TOURS = {
  async 'another diary'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tap(t.restore.title);
    await app.tapToPick(t.csvImport.chooseFile, createSpouseBackup(DAMAGED_DOSES));
    await app.tap(t.restoreCheck.removeUnusual);
    await captureScreen('restore-unusual', t.restoreCheck.removedAmountsHint);
    await app.tap(t.common.back);
    await app.tapToPick(t.csvImport.chooseFile, createSpouseBackup([]));
    await captureScreen('restore-other-diary', t.restoreCheck.otherDiary);
    await app.tap(t.restore.confirmReplace);
    await captureScreen('dialog-other-diary', t.restoreCheck.otherDiaryQuestion);
    await app.tap(t.restore.confirmReplace);
    await captureScreen('today-missing-entries', t.restoreCheck.understood);
  },

  async 'backup prompt and lock'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await tapTodaysDose(app);
    await captureScreen('today-backup-prompt', t.backupPrompt.title);
    await app.tapRow(t.backupPrompt.title);
    await captureScreen('dialog-backup-prompt', t.backupPrompt.postpone);
    await app.tap(t.weeklyBackup.title);
    await app.dontSee(t.backup.overdue);
    await app.failWeeklyBackup('2027-03-11T12:00:00Z');
    await captureScreen('today-backup-failed', t.weeklyBackup.change);
    await app.tap(t.weeklyBackup.change);
    await captureScreen('backup-weekly', t.weeklyBackup.directory);
    await app.tap(t.common.back);

    await app.tap(t.tabs.More);
    await app.tapRow(t.lock.title);
    await app.tap(t.lock.enable);
    await app.tap(t.lock.showsAlertCard);
    await captureScreen('lock-settings', t.lock.showsAlertCardHint);
    await app.leaveApp();
    await captureScreen('locked', t.lock.locked);
    await app.tap(t.alertCard.title);
    await captureScreen('locked-alert-card', t.alertCard.heading);
  },
};
