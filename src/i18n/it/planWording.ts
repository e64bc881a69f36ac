export const planWording = {
  planWording: {
    noDose: 'nessuna dose',
    and: (first: string, last: string) => `${first} e ${last}`,
    everyDay: (amount: string) => `${amount} ogni giorno`,
    onAlternateDays: (amounts: string) => `${amounts} a giorni alterni`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} ogni ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} gli altri giorni`,
    perDay: (amount: string) => `${amount} al giorno`,
    forDays: (amount: string, count: number) =>
      `${amount} per ${count} ${count === 1 ? 'giorno' : 'giorni'}`,
    repeating: (cycle: string) => `${cycle}, e si ricomincia`,
    onDate: (amount: string, day: string) => `${amount} ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} da ${firstDay} a ${lastDay}`,
    dayByDay: (lastDay: string) => `giorno per giorno fino a ${lastDay}`,
    afterwards: (phrase: string) => `poi ${phrase}`,
    exceptions: 'Questi giorni fanno eccezione',
    fromDate: (day: string) => `Da ${day}`,
    noDosePlanned: 'Nessuna dose prevista',
    comingDays: 'I prossimi giorni',
    changeLater: (day: string) => `Modifica lo schema che inizia ${day}`,
    stopLater: (day: string) => `Termina lo schema che inizia ${day}`,
    laterPlanStays: 'Questo schema successivo resta',
    earlierPlanEnds: (day: string) => `Lo schema precedente termina comunque ${day}.`,
  },
};
