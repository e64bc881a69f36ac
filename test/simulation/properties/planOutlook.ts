import { addDays, daysBetween, listDays } from '../../../src/diary/time/day';
import { readPlanOutlook } from '../../../src/store/plan/outlook';
import { assertEqual, formatActual, formatQuantity, includesDay } from '../snapshot';

const formatListed = ({ quantity }) => formatQuantity(quantity?.amount, quantity);

/** Reads `date` as a patient would: from the listed exceptions, or else from the plan's wording. */
function readOutlookDay({ plans, exceptions }, date) {
  const answered = exceptions.find(({ kind, from }) => kind === 'answered' && from === date);
  if (answered) return formatActual(answered.dose);
  const exception = exceptions.find((candidate) => candidate.to && includesDay([candidate], date));
  if (exception) return exception.kind === 'pause' ? 'skip' : formatListed(exception);

  const plan = plans.find((candidate) => includesDay([candidate], date));
  if (!plan) return 'none';
  const firstDay = plan.firstDays.find((day) => day.date === date);
  if (firstDay) return formatListed(firstDay);
  const { cycle, startDate } = plan.pattern;
  return formatQuantity(cycle.at(daysBetween(startDate, date) % cycle.length), plan.pattern);
}

export const planOutlookProperties = {
  'the plans and their named exceptions give every day its real amount': {
    interval: 4,
    async check({ app, after: { days, today } }) {
      const outlook = await readPlanOutlook(app.store);
      for (const date of listDays({ from: today, to: addDays(today, 40) })) {
        assertEqual(readOutlookDay(outlook, date), formatActual(days.get(date)), date);
      }
    },
  },
};
