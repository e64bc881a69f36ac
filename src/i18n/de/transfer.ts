export const transfer = {
  csvImport: {
    title: 'Import',
    intro:
      'Übernehmen Sie Tagesdosen und INR-Werte aus einer Tabelle, die als „CSV UTF-8“ gespeichert ist, oder aus einem Export von MedTimer oder MyTherapy.',
    format:
      'Die Tabelle braucht eine Zeile pro Tag und die Spalten Datum, Dosis, Einheit, INR und Bemerkung. Bevor etwas gespeichert wird, sehen Sie eine Vorschau.',
    chooseFile: 'Datei wählen',
    example: (line: number, value: string) => `In Zeile ${line} steht „${value}“.`,
    questions: {
      columns: 'Was steht in welcher Spalte? Wählen Sie das Datum und dazu Dosis oder INR.',
      medicine: 'Welches Medikament ist Ihr Gerinnungs\u00adhemmer?',
      dateOrder: 'Steht im Datum zuerst der Tag oder der Monat?',
      unit: 'Ist die Dosis in Tabletten oder in mg angegeben?',
      strength: 'Wie viel mg enthielt eine dieser Tabletten?',
    },
    dateOrders: { dmy: 'Tag zuerst', mdy: 'Monat zuerst' },
    noMedicine: 'Keines davon',
    strengthInMg: 'Stärke einer Tablette in mg',
    unknownStrength: 'Unbekannt',
    chooseColumns: 'Spalten wählen',
    column: (position: number) => `Spalte ${position}`,
    fields: {
      date: 'Datum',
      time: 'Uhrzeit',
      dose: 'Dosis',
      unit: 'Einheit',
      inr: 'INR',
      comment: 'Bemerkung',
      status: 'Genommen oder nicht',
      takenAt: 'Uhrzeit der Einnahme',
      measuredAt: 'Uhrzeit der INR-Messung',
      drug: 'Medikament',
      strength: 'Stärke der Tabletten',
      plannedDose: 'Geplante Dosis',
    },
    leftOut: 'Nicht verwendet',
    rowCounts: (valid: number, skipped: number) =>
      `Zeilen: ${valid} gültig, ${skipped} übersprungen`,
    unchanged: 'Schon im Tagebuch',
    entries: 'Einträge für den Import',
    skipped: 'Übersprungene Zeilen',
    line: (line: number, value: string) => `Zeile ${line}: „${value}“`,
    markPastTaken: 'Vergangene Tagesdosen als genommen eintragen',
    markPastTakenHint:
      'Es wird keine Uhrzeit ergänzt. Ist der Schalter aus, erscheinen diese Tage als „Verpasst“.',
    upcoming: 'Heute und später',
    includeUpcoming: 'Diese als geplant eintragen',
    duplicates: 'Tage, die schon im Tagebuch stehen',
    skipDuplicates: 'Nicht ändern',
    overwriteDuplicates: 'Ersetzen',
    overwriteHint: 'Beim Ersetzen ändert sich:',
    confirm: 'Importieren',
    inProgress: 'Import läuft',
    complete: 'Import abgeschlossen',
  },
  rowProblems: {
    dateInvalid: 'Das ist kein gültiges Datum.',
    timeInvalid: 'Das ist keine gültige Uhrzeit an diesem Tag.',
    unitInvalid: 'Die Einheit muss „mg“ oder „Tabletten“ sein.',
    statusInvalid: 'Der Status muss „genommen“, „nicht genommen“ oder „geplant“ sein.',
    otherMedicine: 'Das ist nicht der Name Ihres Gerinnungs\u00adhemmers.',
    doseMissing: 'In der Zeile fehlt die Menge.',
    extraCell: 'Diese Zelle liegt hinter der letzten Spalte.',
    splitDecimal:
      'Das Komma kann zur Zahl gehören oder eine neue Zelle beginnen. Schreiben Sie Kommazahlen in dieser Datei mit Punkt.',
    conflictingDoses: 'Die Datei nennt für diesen Tag verschiedene Mengen.',
  },
  fileErrors: {
    tooLarge: () => 'Die Datei ist größer als die erlaubten 20 MB.',
    tooManyRows: () => 'Die Datei hat mehr als die erlaubten 100.000 Zeilen.',
    notUtf8: () =>
      'Das ist keine CSV-Datei in UTF-8. Wählen Sie in Ihrem Tabellen\u00adprogramm „Speichern unter“ und dann „CSV UTF-8“. Eine ZIP-Datei müssen Sie zuerst entpacken.',
    noRows: () => 'Keine Zeilen zum Importieren',
    unclosedQuote: (line: string) =>
      `In Zeile ${line} steht ein Anführungs\u00adzeichen allein. Ergänzen Sie das zweite oder löschen Sie das erste.`,
    lineTooLong: (line: string) => `Zeile ${line} ist länger als die Grenze von 100.000 Zeichen.`,
    secondHeader: (line: string) =>
      `In Zeile ${line} beginnt eine Tabelle mit anderen Spalten. Speichern Sie jede Tabelle als eigene Datei.`,
    notBackup: () => 'Die Datei ist keine Sicherung dieses Tagebuchs, oder sie ist unvollständig.',
    unsupportedVersion: (version: string) =>
      `Die Datei hat die Formatversion ${version}, die diese App nicht lesen kann. Aktualisieren Sie die App.`,
    invalidField: (path: string) => `Eine Angabe fehlt oder ist falsch: ${path}`,
    duplicateDose: (day: string) => `Die Datei enthält für den Tag ${day} zweimal eine Dosis.`,
    readBackMismatch: () =>
      'Die Datei wurde nicht vollständig gespeichert. Versuchen Sie es mit einem anderen Ordner.',
  },
  backup: {
    title: 'Sicherung erstellen',
    intro:
      'Eine Datei mit allen Ihren Einträgen und Einstellungen. Bewahren Sie sie außerhalb dieses Handys auf.',
    last: 'Letzte Sicherung',
    never: 'Noch keine',
    overdue:
      'Mehr als 30 Tage Ihres Tagebuchs sind nicht gesichert. Möchten Sie eine Sicherung erstellen?',
    save: 'In Ordner speichern',
    share: 'Teilen',
    saved: 'Sicherung gespeichert',
    sharedQuestion: 'Haben Sie die Sicherung verschickt oder gespeichert?',
    sharedYes: 'Ja',
    sharedNo: 'Diesmal nicht',
    csvTitle: 'Tabelle exportieren',
    csvIntro:
      'Ihre Tagesdosen und INR-Werte als CSV-Datei. Die Datei enthält weder Plan noch Einstellungen und ist daher keine Sicherung.',
    csvSaved: 'Tabelle gespeichert',
    doses: 'Tagesdosen',
    readings: 'INR-Werte',
  },
  restore: {
    title: 'Sicherung laden',
    intro: 'Bevor etwas ersetzt wird, sehen Sie, was die Sicherung enthält.',
    unreadable: 'Die Sicherung ist nicht lesbar',
    copies: 'Automatische Kopien auf diesem Handy',
    copyReasons: {
      weekly: 'Wöchentliche Kopie',
      import: 'Vor einem Import',
      restore: 'Vor dem Laden einer Sicherung',
    },
    copyFailed:
      'Die wöchentliche Kopie konnte nicht erstellt werden. Prüfen Sie, ob auf dem Handy Speicher frei ist.',
    whichTablets: 'Welche Tabletten haben Sie jetzt?',
    lostPause: (period: string) =>
      `Ihre Pause (${period}) fehlt in dieser Sicherung. Tragen Sie sie danach neu ein.`,
    madeOn: 'Gesichert am',
    takenDoses: 'Bestätigte Einnahmen',
    lastEntry: 'Letzter Eintrag',
    replaces:
      'Diese Sicherung ersetzt Ihr ganzes Tagebuch. Vorher wird automatisch eine Kopie erstellt.',
    lostEntries: (count: number) =>
      count === 1
        ? '1 neuerer Eintrag Ihres Tagebuchs fehlt in dieser Sicherung und wird gelöscht.'
        : `${count} neuere Einträge Ihres Tagebuchs fehlen in dieser Sicherung und werden gelöscht.`,
    keepRecentDoses: 'Bestätigte Einnahmen der letzten 48 Stunden behalten',
    confirm: 'Sicherung laden',
    confirmReplace: 'Mein Tagebuch ersetzen',
    inProgress: 'Sicherung wird geladen',
    complete: 'Sicherung geladen',
    planPrompt:
      'Dieser Plan stammt aus einer Sicherung. Ist er noch der aktuelle Plan Ihrer Praxis?',
    reviewPlan: 'Plan ansehen',
    planIsCurrent: 'Ja, er gilt noch',
  },
  undoTransfer: {
    import: 'Import rückgängig machen',
    restore: 'Laden der Sicherung rückgängig machen',
    hint: 'Möglich bis zu Ihrer nächsten Änderung',
    message: 'Ihr Tagebuch ist danach wieder wie vorher.',
  },
  erase: {
    title: 'Alle Daten löschen',
    question: 'Alle Daten löschen?',
    message:
      'Ihr Tagebuch, die Einstellungen, die automatischen Kopien und die Erinnerungen werden von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen. Dateien, die Sie gespeichert oder geteilt haben, bleiben erhalten.',
    confirm: 'Alles löschen',
    complete: 'Alle Daten gelöscht',
  },
  recovery: {
    title: 'Ihr Tagebuch lässt sich nicht öffnen',
    damaged:
      'Die Datei des Tagebuchs ist beschädigt oder nicht lesbar. Sie bleibt auf diesem Handy, auch wenn Sie eine Sicherung laden.',
    newer:
      'Das Tagebuch wurde mit einer neueren Version dieser App gespeichert. Aktualisieren Sie die App, um es zu öffnen. Die Datei bleibt auf diesem Handy, auch wenn Sie eine Sicherung laden.',
    startNew: 'Neues Tagebuch beginnen',
    startNewMessage: 'Das neue Tagebuch ist leer. Ihre früheren Einträge stehen nicht darin.',
  },
};
