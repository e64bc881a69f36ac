import { readSinceInr } from '../../../src/store/inr/sinceInr';
import { assertEqual, formatDose, includesDay } from '../snapshot';

export const noteProperties = {
  'Today has every note that covers it': {
    check({ after: { overview, diary, today } }) {
      const listIds = (notes) =>
        notes
          .filter((note) => includesDay([note], today))
          .map(({ id }) => id)
          .join();
      assertEqual(listIds(overview.notes), listIds(diary.notes), today);
    },
  },
  '"Since your last INR" agrees on each of its seven days': {
    interval: 10,
    async check({ app, after }) {
      for (const { date, dose } of (await readSinceInr(app.store)).week) {
        assertEqual(formatDose(dose), formatDose(after.days.get(date)), date);
      }
    },
  },
};
