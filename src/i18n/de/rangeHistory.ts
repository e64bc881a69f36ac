export const rangeHistory = {
  rangeHistory: {
    question: 'Ist das ein neuer Zielbereich oder eine Korrektur?',
    explanation: 'Bei einem neuen Zielbereich behalten frühere Werte ihren damaligen Bereich.',
    isNew: 'Neu ab einem Datum',
    correctSince: (day: string) => `Für Werte seit ${day} korrigieren`,
    correctAll: 'Für alle Werte korrigieren',
    firstDay: 'Erster Tag des neuen Bereichs',
    since: (range: string, day: string) => `${range} seit ${day}`,
    until: (range: string, day: string) => `${range} bis ${day}`,
    formerTarget: (range: string) => `Damaliger Zielbereich: ${range}`,
    title: 'Ihre Zielbereiche',
    removeHint: 'Tippen Sie auf einen falsch eingetragenen Bereich, um ihn zu löschen.',
    remove: 'Zielbereich löschen',
    removeMessage: (range: string) =>
      `Wenn Sie diesen Bereich löschen, gilt für seine Tage ${range}. Alle INR-Werte bleiben erhalten.`,
    removed: 'Zielbereich gelöscht',
  },
};
