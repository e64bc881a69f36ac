export const intake = {
  intake: {
    momentAgo: 'há instantes',
    minutesAgo: (count: number) => `há ${count} minutos`,
    hoursAgo: (count: number) => `há ${count} horas`,
    bothTimes: (first: string, second: string) => `${first} e ${second}`,
    alreadyDue: (ago: string) => `A hora desta dose já foi ${ago}.`,
    whenDue: (ago: string) => `Na hora prevista, ${ago}`,
    mayBeRepeat: 'Pode já ter recebido este lembrete.',
    remindersOff: 'Os lembretes de dose estão desativados, por isso nenhum foi agendado.',
    didYouTake: (day: string) => `Tomou a dose de ${day}?`,
    amountUnseen: 'O lembrete pode ter mostrado outra quantidade.',
    dayNotBegun: 'Esse dia já começou no seu fuso horário anterior, mas aqui não.',
    recordToo: (day: string) => `Marcar também como tomada a dose de ${day}?`,
    nearbyDose: 'A diferença para a hora que indicou é de menos de 12 horas.',
    nightDose: 'Foi de madrugada e está anotada como a dose de hoje.',
    futureDose: 'A data ou a hora do telefone estava errada nesse momento, ou está agora.',
    futureRecord: (when: string) =>
      `Há uma dose anotada num momento que ainda não chegou: ${when}.`,
    futureNotificationTitle: 'Verifique o seu diário',
    futureNotificationBody:
      'Este dia foi preenchido quando o relógio do telefone marcava outra data ou hora.',
    whichMoment: 'Em que dia foi?',
    previousZone: 'fuso horário anterior',
    wasYesterdays: 'Era a dose de ontem',
    moveTo: (day: string) => `Mover para ${day}`,
    moveTitle: (day: string) => `Anotar como a dose de ${day}?`,
    tookAmount: (amount: string) => `Tomei ${amount}`,
    planOrIntake: 'É o previsto ou o que tomou?',
    planWas: (amount: string) => `O previsto era ${amount}`,
    planAndIntake: 'As duas coisas',
    clockForward: (duration: string) => `Novo fuso horário: o relógio adiantou ${duration}.`,
    clockBack: (duration: string) => `Novo fuso horário: o relógio atrasou ${duration}.`,
    formerReminder: (former: string, local: string) =>
      `A hora do seu lembrete lá (${former}) corresponde aqui a: ${local}.`,
    passedOver: (day: string) =>
      `Com a mudança, ${day} ficou para trás e a sua dose não está confirmada.`,
    comesTwice: (day: string) => `Repete-se ${day}: lá esse dia já tinha terminado.`,
    mark: 'Marcar',
    olderDays: 'Os dias anteriores aparecem depois de marcar estes.',
    futureReading: (day: string) =>
      `Há um INR com a data ${day}, que ainda não chegou. Não conta como o seu último INR.`,
    futureDate: 'Data futura',
    correctDate: 'Corrigir a data',
    unusualTitle: 'Pode ser um engano ao escrever?',
    unusualStrength: (strength: string) =>
      `${strength} por comprimido é pouco comum. Compare com a caixa.`,
    unusualRange: (range: string) =>
      `${range} é um intervalo terapêutico pouco comum. Compare com o que a sua clínica indicou.`,
    unusualIsRight: 'Está certo',
    hours: (figure: string, value: number) => `${figure} ${value === 1 ? 'hora' : 'horas'}`,
    days: (count: number) => `${count} ${count === 1 ? 'dia' : 'dias'}`,
  },
};
