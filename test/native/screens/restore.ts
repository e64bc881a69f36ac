import { confirmDose } from '../../../src/store/intake/intakes';
import { createOwner, createSpouse } from '../../support/couple';
import { createPatient } from '../../support/patient';
import { createBackupText } from '../../support/transfer';
import { app } from '../app';

async function launchAndPick(diary, text) {
  await app.launch(diary);
  await app.tap('More');
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'backup.json', text });
}

describe("a spouse's backup of the same tablets", () => {
  beforeEach(async () =>
    launchAndPick(await createOwner(), await createBackupText(await createSpouse())),
  );

  test('shows its name, range and plan', () => {
    app.seeLabel('Name: Spouse');
    app.seeLabel('Target INR range: 2.5–3.5');
    app.see('1½ tablets every day');
  });

  test('warns that it is another diary', () => {
    app.see(/^This backup is of a different diary/);
  });

  test('replaces nothing unless a second question is answered', async () => {
    await app.tap('Replace my diary');
    app.see('The app will then show the doses of Spouse.');
    await app.tap('Cancel');
    expect((await app.readDiary()).profile.patientName).toBe('Owner');
  });

  test('can be undone from Today', async () => {
    await app.tap('Replace my diary');
    await app.tap('Replace my diary');
    await app.tap('Undo restore');
    await app.tap('Undo restore');
    app.seeControl(/^Warfarin, half a tablet, .*Planned/);
  });
});

test('an older backup that raises today shows the coming week, old beside new', async () => {
  const diary = await createPatient();
  await diary.savePlan([1.5], { from: '2027-03-01', pastTaken: true });
  const text = await createBackupText(diary);
  await diary.savePlan([0.5]);
  await launchAndPick(diary, text);
  app.seeLabel('Thu 4 Mar: ½ tablet becomes 1½ tablets');
  app.seeLabel('Wed 10 Mar: ½ tablet becomes 1½ tablets');
});

test("switching off the recent doses shows that today's is no longer taken", async () => {
  const diary = await createOwner();
  const text = await createBackupText(diary);
  await confirmDose(diary.store, '2027-03-04');
  await launchAndPick(diary, text);
  app.see('Your doses for the next 7 days stay the same.');
  await app.tap(/^Keep doses confirmed/);
  app.seeLabel('Thu 4 Mar: ½ tablet (Taken) becomes ½ tablet');
});

describe("a backup with tomorrow's 1.5 damaged", () => {
  async function pickDamagedBackup(damagedJson) {
    const diary = await createOwner();
    await diary.enterDose('2027-03-05', 1.5);
    const text = await createBackupText(diary);
    await launchAndPick(diary, text.replace('"amount":1.5', `"amount":${damagedJson}`));
  }

  test('to 15 names the date, and cannot be restored until the question is answered', async () => {
    await pickDamagedBackup('15');
    app.seeLabel(/^Fri,? 5 Mar 2027: 15 tablets$/);
    app.dontSeeControl('Replace my diary');
    await app.tap('No, leave them out');
    app.seeLabel('Fri 5 Mar: 1½ tablets becomes No dose');
    app.seeControl('Replace my diary');
  });

  test('to text is refused by its date', async () => {
    await pickDamagedBackup('"abc"');
    app.see('Backup could not be read');
    app.see('The entry for 5 Mar 2027 is damaged. Choose another backup.');
  });
});

describe('after recovery from a three-day-old weekly copy', () => {
  const NOTICE =
    /^Entries made after 4 Mar 2027, 12:00 are missing.* may already have taken a dose/;

  beforeEach(async () => {
    await app.launch(await createOwner());
    await app.advanceTime(2000);
    await app.setClock('2027-03-07T19:00Z');
    await app.corruptDatabase();
    await app.tap('Restore backup');
    await app.tap(/Weekly copy$/);
    await app.tap('Restore');
  });

  test('Today says from when entries are missing, also after a restart', async () => {
    await app.restart();
    app.see(NOTICE);
  });

  test('the notice goes once it is acknowledged', async () => {
    await app.tap('I understand');
    await app.advanceTime(1000);
    app.dontSee(NOTICE);
  });

  test('the second tap of a double tap does not answer the next notice', async () => {
    await app.tap('I understand');
    await app.tapImmediately('Yes, it is current');
    app.see(/^This plan comes from a backup/);
  });
});
