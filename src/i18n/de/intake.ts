export const intake = {
  intake: {
    momentAgo: 'gerade eben',
    minutesAgo: (count: number) => `vor ${count} Minuten`,
    hoursAgo: (count: number) => `vor ${count} Stunden`,
    bothTimes: (first: string, second: string) => `${first} und ${second}`,
    alreadyDue: (ago: string) => `Diese Dosis war schon ${ago} fällig.`,
    whenDue: (ago: string) => `Als sie fällig war, ${ago}`,
    mayBeRepeat: 'Diese Erinnerung haben Sie vielleicht schon einmal bekommen.',
    remindersOff: 'Die Erinnerung an die Dosis ist ausgeschaltet, deshalb wurde keine gestellt.',
    didYouTake: (day: string) => `Haben Sie die Dosis für ${day}, genommen?`,
    amountUnseen: 'In der Erinnerung stand vielleicht eine andere Menge.',
    dayNotBegun: 'Dieser Tag hat in Ihrer vorherigen Zeitzone begonnen, hier aber noch nicht.',
    recordToo: (day: string) => `Möchten Sie auch die Dosis für ${day}, als genommen eintragen?`,
    nearbyDose: 'Der Abstand zur angegebenen Uhrzeit beträgt weniger als 12 Stunden.',
    nightDose: 'Das war in der Nacht und ist als heutige Dosis eingetragen.',
    futureDose: 'Datum oder Uhrzeit des Handys waren beim Eintragen falsch oder sind es jetzt.',
    futureRecord: (when: string) =>
      `Eine Dosis ist für einen Zeitpunkt in der Zukunft eingetragen: ${when}.`,
    futureNotificationTitle: 'Bitte prüfen Sie Ihr Tagebuch',
    futureNotificationBody:
      'Dieser Tag wurde eingetragen, als die Uhr des Handys anders gestellt war.',
    whichMoment: 'An welchem Tag war das?',
    previousZone: 'vorherige Zeitzone',
    wasYesterdays: 'Das war die Dosis von gestern',
    moveTo: (day: string) => `Verschieben auf ${day}`,
    moveTitle: (day: string) => `Als Dosis für ${day}, eintragen?`,
    tookAmount: (amount: string) => `Ich habe ${amount} genommen`,
    planOrIntake: 'Ist das der Plan oder das, was Sie genommen haben?',
    planWas: (amount: string) => `Im Plan stand: ${amount}`,
    planAndIntake: 'Beides',
    clockForward: (duration: string) => `Neue Zeitzone: Die Uhr wurde um ${duration} vorgestellt.`,
    clockBack: (duration: string) =>
      `Neue Zeitzone: Die Uhr wurde um ${duration} zurück\u00adgestellt.`,
    formerReminder: (former: string, local: string) =>
      `Ihre Erinnerung um ${former} dort entspricht hier ${local}.`,
    passedOver: (day: string) => `${day}, wurde übersprungen, und die Dosis ist nicht bestätigt.`,
    comesTwice: (day: string) => `${day}, kommt zweimal: Dort war der Tag schon vorbei.`,
    mark: 'Eintragen',
    olderDays: 'Ältere Tage folgen, sobald Sie diese eingetragen haben.',
    futureReading: (day: string) =>
      `Ein INR-Wert trägt ein Datum in der Zukunft: ${day}. Er zählt nicht als letzter INR-Wert.`,
    futureDate: 'Datum in der Zukunft',
    correctDate: 'Datum korrigieren',
    unusualTitle: 'Könnte das ein Tippfehler sein?',
    unusualStrength: (strength: string) =>
      `${strength} in einer Tablette ist ungewöhnlich. Vergleichen Sie mit der Packung.`,
    unusualRange: (range: string) =>
      `${range} ist als Zielbereich ungewöhnlich. Vergleichen Sie mit der Angabe Ihrer Praxis.`,
    unusualIsRight: 'Es stimmt so',
    hours: (figure: string, value: number) => `${figure} ${value === 1 ? 'Stunde' : 'Stunden'}`,
    days: (count: number) => `${count} ${count === 1 ? 'Tag' : 'Tage'}`,
  },
};
