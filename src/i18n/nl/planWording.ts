export const planWording = {
  planWording: {
    noDose: 'geen dosis',
    and: (first: string, last: string) => `${first} en ${last}`,
    everyDay: (amount: string) => `elke dag ${amount}`,
    onAlternateDays: (amounts: string) => `per dag afwisselend ${amounts}`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} op ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} op de andere dagen`,
    perDay: (amount: string) => `${amount} per dag`,
    forDays: (amount: string, count: number) =>
      `${amount} gedurende ${count} ${count === 1 ? 'dag' : 'dagen'}`,
    repeating: (cycle: string) => `${cycle}, en dan weer van voren af aan`,
    onDate: (amount: string, day: string) => `${amount} op ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} van ${firstDay} t/m ${lastDay}`,
    dayByDay: (lastDay: string) => `van dag tot dag t/m ${lastDay}`,
    afterwards: (phrase: string) => `daarna ${phrase}`,
    exceptions: 'Deze dagen wijken af',
    fromDate: (day: string) => `Vanaf ${day}`,
    noDosePlanned: 'Geen dosis gepland',
    comingDays: 'De komende dagen',
    changeLater: (day: string) => `Schema dat op ${day} begint wijzigen`,
    stopLater: (day: string) => `Schema dat op ${day} begint stoppen`,
    laterPlanStays: 'Dit latere schema blijft staan',
    earlierPlanEnds: (day: string) => `Het schema ervoor eindigt nog steeds op ${day}.`,
  },
};
