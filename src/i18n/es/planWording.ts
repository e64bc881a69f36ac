export const planWording = {
  planWording: {
    noDose: 'ninguna dosis',
    and: (first: string, last: string) => `${first} y ${last}`,
    everyDay: (amount: string) => `${amount} todos los días`,
    onAlternateDays: (amounts: string) => `${amounts} en días alternos`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} cada ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} los demás días`,
    perDay: (amount: string) => `${amount} al día`,
    forDays: (amount: string, count: number) =>
      `${amount} durante ${count} ${count === 1 ? 'día' : 'días'}`,
    repeating: (cycle: string) => `${cycle}, y se repite`,
    onDate: (amount: string, day: string) => `${amount} el ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} del ${firstDay} al ${lastDay}`,
    dayByDay: (lastDay: string) => `día a día hasta el ${lastDay}`,
    afterwards: (phrase: string) => `después ${phrase}`,
    exceptions: 'Estos días son distintos',
    fromDate: (day: string) => `Desde el ${day}`,
    noDosePlanned: 'No hay ninguna dosis prevista',
    comingDays: 'Los próximos días',
    changeLater: (day: string) => `Cambiar la pauta que empieza el ${day}`,
    stopLater: (day: string) => `Finalizar la pauta que empieza el ${day}`,
    laterPlanStays: 'Esta pauta posterior se mantiene',
    earlierPlanEnds: (day: string) => `La pauta anterior sigue terminando el ${day}.`,
  },
};
