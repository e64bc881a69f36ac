import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';

const CSV = 'date;dose;inr\n01.01.2027;1;2,4\n30.02.2027;1;\n02.03.2027;0,75;\n05.03.2027;2;';

const VISITS_CSV = 'Date,Name,Amount\n2026-01-05,Ann,5\n2026-01-12,Ann,4\n2026-01-19,Ann,5';

const SHARED_CSV = 'Date,Patient,Dose (mg)\n2026-01-05,Ann,5\n2026-01-05,Bob,4';

const APP_LOG_CSV = [
  'Date,Name,Dose,Status,Mood',
  '2027-03-02,Warfarin,5 mg,skipped,',
  '2027-03-04,Bisoprolol,10 mg,taken,good',
  '2027-03-04,Warfarin 3 mg,1 tablet,taken,',
  '2027-03-04,Warfarin 1 mg,2 tablets,taken,',
  '2027-03-04,Warfarin 1 mg,14 left,missed,',
  '2027-03-10,Warfarin,Pause,,',
].join('\n');

export const TRANSFER_TOURS = {
  async 'import questions and differences'({ app, t, textScale, captureScreen }) {
    const messages = t.csvImport;
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tap(t.restore.title);
    await app.tapToPick(messages.chooseFile, { name: 'log.csv', text: APP_LOG_CSV });
    await captureScreen('dialog-is-spreadsheet', messages.isSpreadsheet);
    await app.tap(messages.confirm);
    await captureScreen('import-differences', messages.contradictionsHint);
    await app.tap(t.common.back);

    await app.tapToPick(messages.chooseFile, { name: 'shared.csv', text: SHARED_CSV });
    await captureScreen('import-refused', t.fileErrors.severalPatients('Patient'));
    await app.tap(t.common.ok);

    await app.tapToPick(messages.chooseFile, { name: 'visits.csv', text: VISITS_CSV });
    await captureScreen('import-amount-column', messages.questions.amountColumn);
    await app.tap(messages.yes);
    await captureScreen('import-medicine-column', messages.questions.medicineColumn);
  },

  async 'import, backup and restore'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tapRow(t.backup.title);
    await captureScreen('backup', t.backup.intro);
    const backupText = await app.tapToReceive(t.backup.share);
    await captureScreen('dialog-shared', t.backup.sharedQuestion);
    await app.tap(t.backup.sharedYes);
    await app.tap(t.common.back);
    await app.tap(t.backup.csvTitle);
    await captureScreen('csv-export', t.backup.csvIntro);
    await app.tap(t.common.back);

    await app.tap(t.csvImport.title);
    await captureScreen('import', t.csvImport.intro);
    await app.tapToPick(t.csvImport.chooseFile, { name: 'history.csv', text: CSV });
    await captureScreen('import-date-order', t.csvImport.questions.dateOrder);
    await app.tapRow(t.csvImport.dateOrders.dmy);
    await captureScreen('import-dose-meaning', t.csvImport.questions.doseMeaning);
    await app.tap(t.csvImport.doseMeanings.day.label);
    await app.tap(t.medicine.units.tablet);
    await captureScreen('import-strength', t.csvImport.questions.strength);
    await app.tap(t.csvImport.unknownStrength);
    await captureScreen('import-preview', t.csvImport.overwriteHint);
    await app.tap(t.csvImport.chooseColumns);
    await captureScreen('import-columns', t.csvImport.questions.columns);
    await app.tap(t.common.back);
    await app.tap(t.csvImport.confirm);

    await app.tap(t.erase.title);
    await captureScreen('dialog-erase', t.erase.message);
    await app.tap(t.common.cancel);
    await app.tap(t.tabs.Today);
    await tapTodaysDose(app);
    await app.tap(t.tabs.More);
    await app.tap(t.restore.title);
    await captureScreen('restore', t.restore.copies);
    await app.tapToPick(t.csvImport.chooseFile, { name: 'backup.json', text: backupText });
    await captureScreen('restore-confirmation', t.restore.keepRecentDoses);
    await app.tap(t.restore.confirmReplace);
    await captureScreen('today-restored', t.restore.planPrompt);
  },
};
