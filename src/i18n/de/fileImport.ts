export const fileImport = {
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
};
