import { createPatientWithPlan } from '../support/patient';
import { runSteps } from './scenario';

const PAUSE = { dayOffset: 1, duration: 2, reason: null };
const SCHEDULE = {
  dayOffset: 0,
  duration: null,
  cycle: [2],
  keepsEditedDays: true,
  pastTaken: false,
};

/** Each fault is a trigger, so that the store itself runs unchanged. */
test.each([
  {
    fault: 'removing a pause refills the deleted days beneath it',
    trigger: 'after delete on pauses begin delete from overrides; end',
    steps: [
      ['deleteDose', { dayOffset: 2 }],
      ['pauseThenRemove', PAUSE],
    ],
    expected: 'a reverted action change no record',
  },
  {
    fault: "an undo shifts the plan's first day",
    trigger: `after delete on intakes begin update schedules set startDate = date(old.date, '+1 day'); end`,
    steps: [['confirmThenUndo', { dayOffset: 0 }]],
    expected: 'a reverted action change no record',
  },
  {
    fault: 'a changed plan refills a deleted day that its review keeps',
    trigger: 'after insert on schedules begin delete from overrides; end',
    steps: [
      ['deleteDose', { dayOffset: 2 }],
      ['addScheduleReplacing', SCHEDULE],
    ],
    expected: 'a save shows what was entered',
  },
  {
    fault: 'a shorter pause is reported as saved, but nothing is shortened',
    trigger: 'before update on pauses begin select raise(ignore); end',
    steps: [
      ['addPause', PAUSE],
      ['editPause', { ...PAUSE, duration: 1, index: 0 }],
    ],
    expected: 'a save shows what was entered',
  },
  {
    fault: 'a pause removes the Skip on the day before it',
    trigger: `after insert on pauses begin delete from overrides where date < new.startDate; end`,
    steps: [
      ['editDose', { dayOffset: 0, amount: 0, note: null }],
      ['addPause', PAUSE],
    ],
    expected: 'an action changes only the days that it names',
  },
])('the simulation notices that $fault', async ({ trigger, steps, expected }) => {
  await runSteps(await createPatientWithPlan(), steps);

  const faultyApp = await createPatientWithPlan();
  faultyApp.device.database.executeDirectly(`create trigger plantedFault ${trigger}`);
  await expect(runSteps(faultyApp, steps)).rejects.toThrow(expected);
});

test('the simulation notices a reminder that stays inside a pause', async () => {
  const app = await createPatientWithPlan();
  await app.store.reminders.waitUntilIdle();
  app.device.reminders.cancel = async () => {};
  await expect(runSteps(app, [['addPause', PAUSE]])).rejects.toThrow(
    'only a due dose has a notification',
  );
});
