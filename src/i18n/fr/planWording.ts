export const planWording = {
  planWording: {
    noDose: 'aucune dose',
    and: (first: string, last: string) => `${first} et ${last}`,
    everyDay: (amount: string) => `${amount} tous les jours`,
    onAlternateDays: (amounts: string) => `${amounts} en alternance, un jour sur deux`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} chaque ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} les autres jours`,
    perDay: (amount: string) => `${amount} par jour`,
    forDays: (amount: string, count: number) =>
      `${amount} pendant ${count} ${count < 2 ? 'jour' : 'jours'}`,
    repeating: (cycle: string) => `${cycle}, et ainsi de suite`,
    onDate: (amount: string, day: string) => `${amount} le ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} du ${firstDay} au ${lastDay}`,
    dayByDay: (lastDay: string) => `jour par jour jusqu’au ${lastDay}`,
    afterwards: (phrase: string) => `puis ${phrase}`,
    exceptions: 'Ces jours font exception',
    fromDate: (day: string) => `À partir du ${day}`,
    noDosePlanned: 'Aucune dose n’est prévue',
    comingDays: 'Les prochains jours',
    changeLater: (day: string) => `Modifier le schéma qui commence le ${day}`,
    stopLater: (day: string) => `Arrêter le schéma qui commence le ${day}`,
    laterPlanStays: 'Ce schéma à venir est conservé',
    earlierPlanEnds: (day: string) => `Le schéma précédent se termine toujours le ${day}.`,
  },
};
