import assert from 'node:assert/strict';

import { showDose } from '../../../src/diary/amounts/shownAmount';
import { getMedicine, getShownAmount, isSameTablet } from '../model/amounts';
import { formatDay, listDays, parseDate, parseInstant } from '../model/calendar';
import { sortReadings } from '../model/readings';
import { EMPTY_DAY, getDose, HORIZON_DAY, isUnconfirmed } from '../model/state';

/** Bypasses the store, so that checking neither generates doses nor relies on its queries. */
const selectRows = (app, sql) => [...app.device.database.open().prepare(sql).all()];

function describeDose({ amount, takenAmount, medicine, outcome, takenAt, late, note, planId }) {
  // A Skip or a note is not an amount of any medicine.
  const label =
    amount || takenAmount ? `${medicine.unit} ${medicine.drug} strength=${medicine.strength}` : '';
  const time = takenAt && `${takenAt.day} ${takenAt.time} ${takenAt.epochMs}`;
  return `amount=${amount} takenAmount=${takenAmount} ${label} ${outcome} takenAt=${time} late=${late} note=${note} planId=${planId}`;
}

const decodeDose = (row) => ({
  amount: row.amount,
  takenAmount: row.takenAmount,
  medicine: getMedicine(row),
  outcome: row.outcome,
  takenAt: parseInstant(row.takenAt),
  late: Boolean(row.late),
  note: row.note,
  planId: row.scheduleId,
});

/** `row` is undefined if the store has no record for `day`. */
export function checkDose(model, day, row) {
  const actual = describeDose(row ? decodeDose(row) : EMPTY_DAY);
  const expected = describeDose(getDose(model, day));
  if (actual !== expected)
    assert.fail(`Dose on ${formatDay(day)}\n  actual: ${actual}\nexpected: ${expected}`);
}

export function checkShownAmount(model, app, row) {
  const day = parseDate(row.date);
  const dose = getDose(model, day);
  if (!dose.amount && !dose.takenAmount) return;
  const { profile } = model.diary;
  const isUpcoming = isUnconfirmed(dose) && day >= model.now.day;
  const { value, unit, outdated, formerTablets } = showDose(
    row,
    app.state.profile,
    app.state.now.day,
  );
  assert.deepEqual(outdated ? null : { value, unit }, getShownAmount(dose, profile, isUpcoming));
  if (isUpcoming && !isSameTablet(dose.medicine, profile)) {
    assert.ok(!formerTablets && (outdated || unit === 'mg'), `${row.date} shows former tablets`);
  }
}

function checkStoredDoses(model, rows) {
  const storedDays = new Set();
  for (const row of rows) {
    const day = parseDate(row.date);
    storedDays.add(day);
    checkDose(model, day, row);
  }
  assert.equal(storedDays.size, rows.length, 'A day has more than one dose');

  // Only a plan with no end may have days that are not stored yet, and only beyond 90 days.
  const lastRequiredDay = model.now.day + 90;
  const openPlanIds = model.diary.plans
    .filter(({ end }) => end === HORIZON_DAY)
    .map(({ id }) => id);
  model.diary.doses.forEach((dose, day) => {
    const mayBeAbsent = day > lastRequiredDay && openPlanIds.includes(dose.planId) && !dose.note;
    if (!mayBeAbsent && !storedDays.has(day)) checkDose(model, day, undefined);
  });
}

function checkPlans({ diary }, app) {
  const plans = selectRows(app, 'select * from schedules order by rowid').map((row) => ({
    id: row.id,
    start: parseDate(row.startDate),
    end: row.endDate ? parseDate(row.endDate) : HORIZON_DAY,
    cycle: JSON.parse(row.cycle),
    medicine: getMedicine(row),
  }));
  assert.deepEqual(plans, diary.plans);
}

function checkReadings({ diary }, app) {
  const readings = selectRows(app, 'select * from readings order by rowid').map((row) => ({
    id: row.id,
    day: parseDate(row.date),
    measuredAt: parseInstant(row.measuredAt),
    value: row.value,
    sign: row.sign,
    comment: row.comment,
  }));
  assert.deepEqual(readings, diary.readings);
}

function checkAppointments({ diary }, app) {
  const actual = selectRows(app, 'select * from appointments').map(
    ({ date, done }) => `${date} ${done ? 'done' : 'open'}`,
  );
  const expected = diary.doneCheckDays.map((day) => `${formatDay(day)} done`);
  if (diary.checkDay !== null) expected.push(`${formatDay(diary.checkDay)} open`);
  assert.deepEqual(actual.sort(), expected.sort());
}

function checkSettings({ diary }, app) {
  const profileRows = selectRows(app, 'select * from profile');
  assert.equal(profileRows.length, diary.profile ? 1 : 0);
  assert.equal(app.state.profile === null, diary.profile === null);
  for (const [field, value] of Object.entries(diary.profile ?? {})) {
    assert.equal(app.state.profile[field], value);
    assert.equal(profileRows[0][field], typeof value === 'boolean' ? Number(value) : value);
  }
  const presets = selectRows(
    app,
    'select periodDays, periodEnd, sections, headerName from presets',
  ).map((row) => ({ ...row, sections: JSON.parse(row.sections) }));
  assert.deepEqual(presets, diary.preset ? [diary.preset] : []);
}

/** What Today shows from memory. */
function checkOverview(model, app) {
  const { overview, phase, stale } = app.state;
  assert.deepEqual({ phase, stale }, { phase: 'open', stale: false });
  const rowsByDay = new Map(overview.doses.map((row) => [parseDate(row.date), row]));
  for (const day of listDays(model.now.day - 6, model.now.day + 6))
    checkDose(model, day, rowsByDay.get(day));
  for (const row of overview.doses) checkShownAmount(model, app, row);
  assert.equal(overview.check?.date ?? null, formatDay(model.diary.checkDay));
  assert.equal(overview.lastReading?.id, sortReadings(model.diary.readings).at(-1)?.id);
}

/** Returns the dates of the stored Taken doses. */
export function checkDiary(model, app) {
  const doseRows = selectRows(
    app,
    `select date, amount, takenAmount, drug, unit, strength, outcome, takenAt, late, note, scheduleId
     from doses`,
  );
  checkStoredDoses(model, doseRows);
  checkPlans(model, app);
  checkReadings(model, app);
  checkAppointments(model, app);
  checkSettings(model, app);
  checkOverview(model, app);
  return doseRows.filter(({ outcome }) => outcome === 'taken').map(({ date }) => date);
}
