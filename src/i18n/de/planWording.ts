export const planWording = {
  planWording: {
    noDose: 'keine Dosis',
    and: (first: string, last: string) => `${first} und ${last}`,
    everyDay: (amount: string) => `jeden Tag ${amount}`,
    onAlternateDays: (amounts: string) => `${amounts} im täglichen Wechsel`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} am ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} an den übrigen Tagen`,
    perDay: (amount: string) => `${amount} täglich`,
    forDays: (amount: string, count: number) =>
      `${amount} für ${count} ${count === 1 ? 'Tag' : 'Tage'}`,
    repeating: (cycle: string) => `${cycle}, danach wieder von vorn`,
    onDate: (amount: string, day: string) => `${amount} am ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} von ${firstDay} bis ${lastDay}`,
    dayByDay: (lastDay: string) => `für jeden Tag einzeln bis ${lastDay}`,
    afterwards: (phrase: string) => `dann ${phrase}`,
    exceptions: 'Diese Tage weichen ab',
    fromDate: (day: string) => `Ab ${day}`,
    noDosePlanned: 'Keine Dosis geplant',
    comingDays: 'Die nächsten Tage',
    changeLater: (day: string) => `Plan mit Beginn am ${day} ändern`,
    stopLater: (day: string) => `Plan mit Beginn am ${day} beenden`,
    laterPlanStays: 'Dieser spätere Plan bleibt',
    earlierPlanEnds: (day: string) => `Der Plan davor endet weiterhin am ${day}.`,
  },
};
