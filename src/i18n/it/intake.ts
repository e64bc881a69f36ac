export const intake = {
  intake: {
    momentAgo: 'un attimo fa',
    minutesAgo: (count: number) => `${count} minuti fa`,
    hoursAgo: (count: number) => `${count} ore fa`,
    bothTimes: (first: string, second: string) => `${first} e ${second}`,
    alreadyDue: (ago: string) => `Questa dose era già prevista ${ago}.`,
    whenDue: (ago: string) => `Quando era prevista, ${ago}`,
    mayBeRepeat: 'Potrebbe aver già ricevuto questo promemoria.',
    remindersOff:
      'I promemoria delle dosi sono disattivati, quindi non ne è stato impostato nessuno.',
    didYouTake: (day: string) => `Ha preso la dose di ${day}?`,
    amountUnseen: 'Il promemoria potrebbe aver indicato un’altra quantità.',
    dayNotBegun: 'Quel giorno è iniziato nel fuso orario precedente, ma non qui.',
    recordToo: (day: string) => `Segnare come presa anche la dose di ${day}?`,
    nearbyDose: 'Dista meno di 12 ore dall’orario che ha indicato.',
    nightDose: 'È stato di notte e risulta come la dose di oggi.',
    futureDose: 'La data o l’ora del telefono era sbagliata allora, oppure lo è adesso.',
    futureRecord: (when: string) => `Risulta una dose in un momento non ancora arrivato: ${when}.`,
    futureNotificationTitle: 'Controlli il diario',
    futureNotificationBody:
      'Questo giorno è stato compilato quando l’orologio del telefono era regolato diversamente.',
    whichMoment: 'In che giorno è stato?',
    previousZone: 'fuso orario precedente',
    wasYesterdays: 'Era la dose di ieri',
    moveTo: (day: string) => `Sposta a ${day}`,
    moveTitle: (day: string) => `Segnarla come la dose di ${day}?`,
    tookAmount: (amount: string) => `Ho preso ${amount}`,
    planOrIntake: 'È la quantità prevista o quella che ha preso?',
    planWas: (amount: string) => `La quantità prevista era ${amount}`,
    planAndIntake: 'Entrambe',
    clockForward: (duration: string) =>
      `Nuovo fuso orario: l’orologio è andato avanti di ${duration}.`,
    clockBack: (duration: string) =>
      `Nuovo fuso orario: l’orologio è tornato indietro di ${duration}.`,
    formerReminder: (former: string, local: string) =>
      `L’ora del promemoria di prima (${former}) qui corrisponde alle ${local}.`,
    passedOver: (day: string) =>
      `Con il cambio si è passati oltre ${day} e la sua dose non è confermata.`,
    comesTwice: (day: string) => `Si ripete ${day}: là quel giorno era già finito.`,
    mark: 'Segna',
    olderDays: 'I giorni precedenti compariranno dopo aver segnato questi.',
    futureReading: (day: string) =>
      `Un INR ha la data ${day}, non ancora arrivata. Non conta come ultimo INR.`,
    futureDate: 'Data futura',
    correctDate: 'Correggi la data',
    unusualTitle: 'Potrebbe essere un errore di battitura?',
    unusualStrength: (strength: string) =>
      `${strength} in una compressa è insolito. Confronti con la confezione.`,
    unusualRange: (range: string) =>
      `${range} è un range terapeutico insolito. Lo confronti con quello indicato dal medico o dal centro TAO.`,
    unusualIsRight: 'È corretto',
    hours: (figure: string, value: number) => `${figure} ${value === 1 ? 'ora' : 'ore'}`,
    days: (count: number) => `${count} ${count === 1 ? 'giorno' : 'giorni'}`,
  },
};
