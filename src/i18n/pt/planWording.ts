export const planWording = {
  planWording: {
    noDose: 'nenhuma dose',
    and: (first: string, last: string) => `${first} e ${last}`,
    everyDay: (amount: string) => `${amount} todos os dias`,
    onAlternateDays: (amounts: string) => `${amounts} em dias alternados`,
    onWeekdays: (amount: string, weekdays: string) => `${amount} a cada ${weekdays}`,
    onOtherDays: (amount: string) => `${amount} nos outros dias`,
    perDay: (amount: string) => `${amount} por dia`,
    forDays: (amount: string, count: number) =>
      `${amount} durante ${count} ${count === 1 ? 'dia' : 'dias'}`,
    repeating: (cycle: string) => `${cycle}, e repete-se`,
    onDate: (amount: string, day: string) => `${amount} em ${day}`,
    onDates: (amount: string, firstDay: string, lastDay: string) =>
      `${amount} de ${firstDay} a ${lastDay}`,
    dayByDay: (lastDay: string) => `dia a dia até ${lastDay}`,
    afterwards: (phrase: string) => `depois ${phrase}`,
    exceptions: 'Estes dias são diferentes',
    fromDate: (day: string) => `A partir de ${day}`,
    noDosePlanned: 'Nenhuma dose prevista',
    comingDays: 'Os próximos dias',
    changeLater: (day: string) => `Alterar o esquema que começa em ${day}`,
    stopLater: (day: string) => `Terminar o esquema que começa em ${day}`,
    laterPlanStays: 'Este esquema futuro mantém-se',
    earlierPlanEnds: (day: string) => `O esquema anterior continua a terminar em ${day}.`,
  },
};
