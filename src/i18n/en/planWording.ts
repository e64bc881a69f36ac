export const planWording = {
  /** Phrases start in lower case, because they are joined into sentences. Days include their weekday. */
  planWording: {
    noDose: 'no dose',
    and: (first: string, last: string) => `${first} and ${last}`,
    everyDay: (amount: string) => `${amount} every day`,
    onAlternateDays: (amounts: string) => `${amounts} on alternate days`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} on ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} on other days`,
    perDay: (amount: string) => `${amount} a day`,
    forDays: (amount: string, count: number) =>
      `${amount} for ${count} ${count === 1 ? 'day' : 'days'}`,
    repeating: (cycle: string) => `${cycle}, repeating`,
    onDate: (amount: string, day: string) => `${amount} on ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} from ${firstDay} to ${lastDay}`,
    dayByDay: (lastDay: string) => `day by day until ${lastDay}`,
    afterwards: (phrase: string) => `then ${phrase}`,
    exceptions: 'These days are different',
    fromDate: (day: string) => `From ${day}`,
    noDosePlanned: 'No dose is planned',
    comingDays: 'The coming days',
    changeLater: (day: string) => `Change the plan that starts on ${day}`,
    stopLater: (day: string) => `Stop the plan that starts on ${day}`,
    laterPlanStays: 'This later plan stays',
    earlierPlanEnds: (day: string) => `The plan before it still ends on ${day}.`,
  },
};
