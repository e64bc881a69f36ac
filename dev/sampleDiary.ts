import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { AMOUNT_SCALE, QUARTER_TABLET } from '../src/diary/amounts/amount';
import { APPOINTMENT_DEFAULTS } from '../src/diary/inr/appointment';
import { type Diary, type Dose, EMPTY_SUPPLY, type Schedule } from '../src/diary/model';
import { toIntake } from '../src/diary/plan/dose';
import { resolveSpan } from '../src/diary/plan/resolveDay';
import { createProfile } from '../src/diary/profile';
import { addDays, type Day, getLaterDay } from '../src/diary/time/day';
import { type Instant, type Now, resolveInstant } from '../src/diary/time/instant';

export const SAMPLE_DAY_COUNTS = new Map([
  ['month', 30],
  ['5y', 1826],
  ['10y', 3652],
  ['50y', 18262],
]);

const MEDICINE = { drug: 'Warfarin', unit: 'tablet', strength: 5 * AMOUNT_SCALE } as const;

/** In quarters of a tablet. */
const WEEKLY_CYCLES = [
  [6, 4, 4, 6, 4, 4, 4],
  [6, 4, 6, 4, 6, 4, 4],
  [4, 4, 4, 6, 4, 4, 4],
  [4, 4, 3, 4, 4, 3, 4],
];

/**
 * An invented but lifelike diary whose last plan has no end. It is made backwards from today, so
 * diaries of one seed share their recent past whatever their length.
 */
export function generateSampleDiary(dayCount: number, now: Now, seed: number): Diary {
  const generator = xoroshiro128plus(seed);
  const generateInteger = (min: number, max: number) => uniformInt(generator, min, max);
  const generateHex = () => generateInteger(2 ** 28, 2 ** 31 - 1).toString(16);
  const newId = () => `${generateHex()}-0000-4000-8000-0000${generateHex()}`;
  const first = addDays(now.day, -dayCount);
  const diary: Diary = {
    profile: { ...createProfile(MEDICINE, now.zone), diaryId: `sample-${seed}` },
    intakes: [],
    pauses: [],
    overrides: [],
    notes: [],
    schedules: [],
    readings: [],
    appointments: [{ id: newId(), date: addDays(now.day, 14), ...APPOINTMENT_DEFAULTS }],
    presets: [],
    ...EMPTY_SUPPLY,
  };

  let offset = '';
  const generateInstant = (day: Day, hour: string) =>
    `${day}T${hour}:${generateInteger(0, 2)}${generateInteger(0, 9)}:00.000${offset}` as Instant;

  function addIntake(dose: Dose) {
    const { date, createdAt } = dose;
    const roll = generateInteger(1, 200);
    if (date === now.day || (roll <= 2 && date < addDays(now.day, -60))) return;
    if (roll === 3) {
      const note = { startDate: date, endDate: date, text: 'Away from home' };
      diary.notes.push({ ...note, id: dose.id, createdAt, updatedAt: createdAt });
      diary.intakes.push(toIntake({ ...dose, outcome: 'notTaken' }));
      return;
    }
    const late = roll === 4 && date < addDays(now.day, -2);
    const takenAt = late ? generateInstant(addDays(date, 1), '00') : generateInstant(date, '18');
    diary.intakes.push(toIntake({ ...dose, outcome: 'taken', takenAt, late }));
  }

  function addReading(date: Day, outOfRange: boolean) {
    const high = generateInteger(0, 1) === 1;
    const value =
      10 *
      (!outOfRange
        ? generateInteger(20, 30)
        : high
          ? generateInteger(31, 42)
          : generateInteger(14, 19));
    const comment =
      outOfRange && generateInteger(0, 2) > 0
        ? high
          ? 'New medication'
          : 'Vitamin K rich food'
        : null;
    const measuredAt = generateInstant(date, '09');
    diary.readings.push({
      id: newId(),
      date,
      measuredAt,
      value,
      sign: null,
      source: null,
      comment,
      createdAt: measuredAt,
    });
    diary.appointments.push({ id: newId(), date, ...APPOINTMENT_DEFAULTS });
  }

  for (let last = now.day; last >= first;) {
    offset = resolveInstant({ day: last, time: now.time }, now.zone).slice(23);
    // Each plan begins with a reading out of range.
    let startDate = last;
    for (
      let remainingCount = generateInteger(3, 6);
      remainingCount > 0 && startDate > first;
      remainingCount--
    ) {
      const weeks = diary.readings.length < 3 ? 1 : generateInteger(2, 4);
      startDate = getLaterDay(first, addDays(startDate, -7 * weeks));
      addReading(startDate, remainingCount === 1 || startDate === first);
    }
    const planId = newId();
    const schedule: Schedule = {
      ...MEDICINE,
      id: planId,
      planId,
      startDate,
      endDate: last === now.day ? null : last,
      cycle: (WEEKLY_CYCLES[last === now.day ? 1 : generateInteger(0, 3)] ?? []).map(
        (quarters) => quarters * QUARTER_TABLET,
      ),
      createdAt: generateInstant(startDate, '11'),
    };
    diary.schedules.push(schedule);
    const records = { intakes: [], pauses: [], overrides: [], notes: [], schedules: [schedule] };
    for (const dose of resolveSpan(records, { from: startDate, to: last }).reverse()) {
      addIntake({ ...dose, id: newId() });
    }
    last = addDays(startDate, -1);
  }

  for (const records of [
    diary.intakes,
    diary.notes,
    diary.schedules,
    diary.readings,
    diary.appointments,
  ])
    records.reverse();
  return diary;
}
