export const intake = {
  intake: {
    momentAgo: 'à l’instant',
    minutesAgo: (count: number) => `il y a ${count} minutes`,
    hoursAgo: (count: number) => `il y a ${count} heures`,
    bothTimes: (first: string, second: string) => `${first} et ${second}`,
    alreadyDue: (ago: string) => `Cette dose était déjà prévue ${ago}.`,
    whenDue: (ago: string) => `À l’heure prévue, ${ago}`,
    mayBeRepeat: 'Vous avez peut-être déjà reçu ce rappel.',
    remindersOff: 'Les rappels de dose sont désactivés, aucun rappel n’a donc été programmé.',
    didYouTake: (day: string) => `Avez-vous pris la dose du ${day}\u00a0?`,
    amountUnseen: 'Le rappel indiquait peut-être une autre quantité.',
    dayNotBegun: 'Ce jour a commencé dans votre fuseau horaire précédent, mais pas ici.',
    recordToo: (day: string) => `Noter aussi la dose du ${day} comme prise\u00a0?`,
    nearbyDose: 'C’est à moins de 12 heures de l’heure que vous avez indiquée.',
    nightDose: 'C’était dans la nuit, et elle est notée comme la dose d’aujourd’hui.',
    futureDose: 'La date ou l’heure du téléphone était fausse à ce moment-là, ou l’est maintenant.',
    futureRecord: (when: string) => `Une dose est notée à un moment encore à venir\u00a0: ${when}.`,
    futureNotificationTitle: 'Vérifiez votre carnet',
    futureNotificationBody:
      'Ce jour a été rempli alors que l’horloge du téléphone était réglée autrement.',
    whichMoment: 'Quel jour était-ce\u00a0?',
    previousZone: 'fuseau horaire précédent',
    wasYesterdays: 'C’était la dose d’hier',
    moveTo: (day: string) => `Déplacer au ${day}`,
    moveTitle: (day: string) => `La noter comme la dose du ${day}\u00a0?`,
    tookAmount: (amount: string) => `J’ai pris ${amount}`,
    planOrIntake: 'Est-ce la quantité prévue ou celle que vous avez prise\u00a0?',
    planWas: (amount: string) => `La quantité prévue était ${amount}`,
    planAndIntake: 'Les deux',
    clockForward: (duration: string) =>
      `Nouveau fuseau horaire\u00a0: l’horloge a avancé de ${duration}.`,
    clockBack: (duration: string) =>
      `Nouveau fuseau horaire\u00a0: l’horloge a reculé de ${duration}.`,
    formerReminder: (former: string, local: string) =>
      `L’heure de votre rappel là-bas, ${former}, correspond ici à ${local}.`,
    passedOver: (day: string) =>
      `Le ${day} est passé avec le décalage et sa dose n’est pas confirmée.`,
    comesTwice: (day: string) =>
      `Le ${day} revient une seconde fois\u00a0: là-bas, il était déjà terminé.`,
    mark: 'Noter',
    olderDays: 'Les jours plus anciens suivront une fois ceux-ci notés.',
    futureReading: (day: string) =>
      `Un INR est daté du ${day}, une date à venir. Il ne compte pas comme votre dernier INR.`,
    futureDate: 'Date à venir',
    correctDate: 'Corriger la date',
    unusualTitle: 'Est-ce une faute de frappe\u00a0?',
    unusualStrength: (strength: string) =>
      `${strength} par comprimé, c’est inhabituel. Comparez avec la boîte.`,
    unusualRange: (range: string) =>
      `${range} est une zone cible inhabituelle. Comparez avec celle que votre médecin a indiquée.`,
    unusualIsRight: 'C’est exact',
    hours: (figure: string, value: number) => `${figure} ${value < 2 ? 'heure' : 'heures'}`,
    days: (count: number) => `${count} ${count < 2 ? 'jour' : 'jours'}`,
  },
};
