export const reports = {
  chart: {
    empty: 'Notez vos doses ou vos INR pour voir leur évolution',
    emptyRange: 'Aucune donnée pour cette période',
    months: (count: number) => `${count} mois`,
    year: '1 an',
    allTime: 'Depuis le début',
    shortMonths: (count: number) => `${count} mois`,
    shortYear: '1 an',
    shortAllTime: 'Tout',
    line: 'Courbe\u00a0: INR, échelle de gauche.',
    bars: {
      day: (unit: string) => `Barres\u00a0: dose quotidienne en ${unit}, échelle de droite.`,
      week: (unit: string) =>
        `Barres\u00a0: dose quotidienne moyenne de chaque semaine, en ${unit}, échelle de droite.`,
      month: (unit: string) =>
        `Barres\u00a0: dose quotidienne moyenne de chaque mois, en ${unit}, échelle de droite.`,
    },
    incomparable: (period: string) =>
      `${period}\u00a0: INR seulement, car les doses concernent un autre médicament ou ne peuvent pas être converties.`,
    spokenSummary: (count: number, lowest: string, highest: string, latest: string) =>
      `Nombre de résultats d’INR\u00a0: ${count}. Le plus bas\u00a0: ${lowest}. Le plus élevé\u00a0: ${highest}. Le dernier\u00a0: ${latest}.`,
    previousDay: 'Jour précédent',
    nextDay: 'Jour suivant',
  },
  statistics: {
    timeInRange: 'Temps dans la zone cible',
    positions: { low: 'Sous la cible', in: 'Dans la cible', high: 'Au-dessus de la cible' },
    daysCounted: 'Jours comptés',
    notEnoughData: 'Pas assez de données',
    method:
      'Méthode de Rosendaal\u00a0: on suppose que l’INR varie régulièrement d’un résultat au suivant. Les intervalles de plus de 56 jours sont exclus.',
    readingsInRange: 'Résultats dans la cible',
    dosesConfirmed: 'Doses confirmées',
    countOfTotal: (count: number, total: number) => `${count} sur ${total}`,
  },
  reportBuilder: {
    title: 'Relevé pour le médecin',
    customPeriod: 'Choisir les dates',
    include: 'Inclure',
    sections: {
      doses: 'Tableau des doses',
      readings: 'Tableau des INR',
      chart: 'Courbe',
      comments: 'Commentaires',
      times: 'Heures de confirmation',
    },
    name: 'Votre nom (facultatif)',
    generate: 'Créer le PDF',
    ready: 'Votre PDF est prêt',
    preview: 'Aperçu',
    share: 'Partager ou imprimer',
  },
  report: {
    title: 'Relevé de suivi AVK',
    fileName: 'releve-suivi-avk',
    page: (page: number, total: number) => `page ${page} sur ${total}`,
    source: 'Toutes les données ont été saisies par le patient.',
    printedOn: (day: string) => `Imprimé le ${day}.`,
    latestReadings: 'Derniers résultats d’INR',
    position: 'Par rapport à la cible',
    totalBefore: 'Total confirmé des 7 jours précédents',
    unconfirmedDays: (count: number) =>
      `${count} ${count < 2 ? 'jour non confirmé' : 'jours non confirmés'}`,
    daysWithoutEntry: (count: number) => `${count} ${count < 2 ? 'jour' : 'jours'} sans saisie`,
    notes: 'Commentaires et notes',
    weekOf: 'Semaine du',
    daysOfWeek: (count: number) => `${count} j sur 7`,
    weekTotal: 'Total confirmé',
    legend: {
      plain: 'Une quantité sans signe a été confirmée comme prise.',
      planned: 'Quantité prévue',
      skip: 'Jour prévu sans dose',
      noEntry: 'Aucune saisie',
    },
  },
};
