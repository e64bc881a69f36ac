export const settings = {
  setup: {
    tagline: 'Ihre Tagesdosis und Ihre INR-Werte auf einen Blick.',
    start: 'Einrichten',
    drugTitle: 'Ihr Medikament',
    finish: 'Fertig',
    reminder: 'Täglich erinnern',
    reminderTime: 'Uhrzeit der Erinnerung',
  },
  drugPicker: {
    historical: 'Heute selten verwendet',
    search: 'Nach dem Namen auf der Packung suchen',
    other: 'Anderes Medikament',
    otherHint: 'Einen Namen eintragen, der in der Liste fehlt',
    otherName: 'Name Ihres Medikaments',
    noMatch: 'In der Liste steht kein Medikament mit diesem Namen.',
    notAntagonist: (drug: string) =>
      `${drug} ist kein Vitamin-K-Antagonist. Dieses Tagebuch ist dafür nicht geeignet.`,
  },
  medicine: {
    title: 'Medikament und Tabletten',
    drug: 'Medikament',
    unit: 'Meine Dosis ist angegeben in',
    units: { tablet: 'Tabletten', mg: 'Milligramm' },
    strength: 'Stärke einer Tablette in mg (freiwillig)',
    strengthHint: 'Die Stärke steht auf der Packung.',
    unitWarningTitle: 'Einheit ändern?',
    unitWarning:
      'Ohne die Stärke der Tabletten lässt sich die Dosis nicht umrechnen. Ihre bisherigen Einträge und Ihr Plan behalten die alte Einheit.',
    changeUnit: 'Einheit ändern',
    firstStrengthTitle: (strength: string) =>
      `Beziehen sich auch Ihre bisherigen Einträge auf Tabletten zu ${strength}?`,
    firstStrengthYes: 'Ja, die gleichen Tabletten',
    firstStrengthNo: 'Nein, diese Tabletten sind neu',
    whyTitle: 'Was hat sich geändert?',
    switched: 'Ich habe jetzt andere Tabletten',
    mistaken: 'Meine Angabe war falsch',
    removeTitle: 'Geplante Tagesdosen löschen?',
    removeMessage:
      'Diese Mengen waren für Ihre früheren Tabletten geplant. Es wird nichts umgerechnet. Tragen Sie als Nächstes den neuen Plan Ihrer Praxis ein. Pausen und vergangene Tage bleiben erhalten.',
    remove: 'Löschen und weiter',
    correctTitle: 'Bisherige Einträge korrigieren?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `Ab ${firstDay} wird bei jeder Dosis aus „${old}“ dann „${next}“. Frühere Einträge und die eingetragenen Mengen bleiben gleich.`,
    correct: 'Einträge korrigieren',
  },
  range: {
    title: 'INR-Zielbereich',
    hint: 'Tragen Sie den Bereich ein, den Ihre Praxis Ihnen genannt hat.',
    low: 'Untere Grenze',
    high: 'Obere Grenze',
  },
  limit: {
    title: 'Höchste Tagesdosis',
    hint: 'Größere Mengen lassen sich nicht eintragen. Das schützt vor Tippfehlern. Erhöhen Sie diese Grenze nur, wenn Ihre verordnete Dosis darüber liegt.',
  },
  language: { title: 'Sprache', system: 'Sprache des Handys' },
  more: {
    doses: 'Ihre Einnahme',
    tablets: 'Ihre Tabletten',
    checks: 'Ihre INR-Kontrollen',
    documents: 'Zum Drucken und Vorzeigen',
    settings: 'Einstellungen',
    files: 'Sicherung und Dateien',
  },
};
