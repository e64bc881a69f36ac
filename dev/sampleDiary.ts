import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { AMOUNT_SCALE, QUARTER } from '../src/diary/amounts/amount';
import type { Diary, Dose, Schedule } from '../src/diary/model';
import { scheduledDose } from '../src/diary/plan/schedule';
import { newProfile } from '../src/diary/profile';
import { addDays, type Day, later, listDays } from '../src/diary/time/day';
import { type Instant, instantAt, type Now } from '../src/diary/time/instant';

export const SAMPLE_DAYS = new Map([
  ['month', 30],
  ['5y', 1826],
  ['10y', 3652],
  ['50y', 18262],
]);

const MEDICINE = { drug: 'Warfarin', unit: 'tablet', strength: 5 * AMOUNT_SCALE } as const;

/** In quarters of a tablet. */
const WEEKS = [
  [6, 4, 4, 6, 4, 4, 4],
  [6, 4, 6, 4, 6, 4, 4],
  [4, 4, 4, 6, 4, 4, 4],
  [4, 4, 3, 4, 4, 3, 4],
];

/**
 * An invented but lifelike diary whose last plan has no end. It is made backwards from today, so
 * diaries of one seed share their recent past whatever their length.
 */
export function sampleDiary(days: number, now: Now, seed: number): Diary {
  const generator = xoroshiro128plus(seed);
  const between = (least: number, most: number) => uniformInt(generator, least, most);
  const hex = () => between(2 ** 28, 2 ** 31 - 1).toString(16);
  const newId = () => `${hex()}-0000-4000-8000-0000${hex()}`;
  const first = addDays(now.day, -days);
  const diary: Diary = {
    profile: newProfile(MEDICINE, now.zone),
    doses: [],
    schedules: [],
    readings: [],
    appointments: [{ id: newId(), date: addDays(now.day, 14), sourceReadingId: null, done: false }],
    presets: [],
  };

  let offset = '';
  const at = (day: Day, hour: string) =>
    `${day}T${hour}:${between(0, 2)}${between(0, 9)}:00.000${offset}` as Instant;

  function lived(dose: Dose): Dose {
    const luck = between(1, 200);
    if (dose.date === now.day) return dose;
    if (luck <= 2 && dose.date < addDays(now.day, -60)) return dose;
    if (luck === 3) return { ...dose, outcome: 'notTaken', note: 'Away from home' };
    const late = luck === 4 && dose.date < addDays(now.day, -2);
    const takenAt = late ? at(addDays(dose.date, 1), '00') : at(dose.date, '18');
    return { ...dose, outcome: 'taken', takenAt, late };
  }

  function addReading(date: Day, outOfRange: boolean) {
    const high = between(0, 1) === 1;
    const value = 10 * (!outOfRange ? between(20, 30) : high ? between(31, 42) : between(14, 19));
    const comment =
      outOfRange && between(0, 2) > 0 ? (high ? 'New medication' : 'Vitamin K rich food') : null;
    const measuredAt = at(date, '09');
    diary.readings.push({
      id: newId(),
      date,
      measuredAt,
      value,
      sign: null,
      comment,
      createdAt: measuredAt,
    });
    diary.appointments.push({ id: newId(), date, sourceReadingId: null, done: true });
  }

  for (let last = now.day; last >= first;) {
    offset = instantAt({ day: last, time: now.time }, now.zone).slice(23);
    // Each plan begins with a reading out of range.
    let startDate = last;
    for (let left = between(3, 6); left > 0 && startDate > first; left--) {
      const weeks = diary.readings.length < 3 ? 1 : between(2, 4);
      startDate = later(first, addDays(startDate, -7 * weeks));
      addReading(startDate, left === 1 || startDate === first);
    }
    const schedule: Schedule = {
      ...MEDICINE,
      id: newId(),
      startDate,
      endDate: last === now.day ? null : last,
      cycle: (WEEKS[last === now.day ? 1 : between(0, 3)] ?? []).map(
        (quarters) => quarters * QUARTER,
      ),
      generatedThrough: last,
      createdAt: at(startDate, '11'),
    };
    const context = { newId, now: { ...now, instant: schedule.createdAt } };
    diary.schedules.push(schedule);
    for (const day of listDays({ from: startDate, to: last }).reverse()) {
      diary.doses.push(lived(scheduledDose(schedule, day, undefined, context)));
    }
    last = addDays(startDate, -1);
  }

  for (const records of [diary.doses, diary.schedules, diary.readings, diary.appointments])
    records.reverse();
  return diary;
}
