export const fileImport = {
  csvImport: {
    pauseQuestion: (dates: string) =>
      `Die Datei enthält eine Pause, die nicht in Ihrem Tagebuch steht (${dates}). Gilt sie noch?`,
    title: 'Import',
    intro:
      'Übernehmen Sie Tagesdosen und INR-Werte aus einer Tabelle (Excel, LibreOffice oder CSV) oder aus dem Export einer App wie MedTimer oder MyTherapy.',
    format:
      'Die Tabelle braucht eine Spalte mit dem Datum und daneben Dosis oder INR. Bevor etwas gespeichert wird, sehen Sie eine Vorschau.',
    chooseFile: 'Datei wählen',
    chooseSheet: 'Anderes Blatt wählen',
    reading: 'Datei wird gelesen',
    unreadable: 'Datei konnte nicht gelesen werden',
    comparing: 'Vergleich mit Ihrem Tagebuch',
    isBackup: 'Diese Datei ist eine Sicherung',
    isSpreadsheet: 'Diese Datei ist eine Tabelle, keine Sicherung',
    setUpFirst:
      'Richten Sie zuerst Ihr Tagebuch ein. Wählen Sie die Datei dann unter Mehr, Import.',
    example: (line: number, value: string) => `In Zeile ${line} steht „${value}“.`,
    questions: {
      columns: 'Was steht in welcher Spalte? Wählen Sie das Datum und dazu Dosis oder INR.',
      medicine: 'Welches Medikament ist Ihr Gerinnungs\u00adhemmer?',
      medicineColumn: 'Steht in dieser Spalte, für welches Medikament die Zeile gilt?',
      amountColumn: 'Ist das jeweils die Dosis Ihres Gerinnungs\u00adhemmers?',
      doseMeaning: 'Zwischen diesen Angaben liegen immer Tage ohne Dosis. Wofür steht jede Angabe?',
      dateOrder: 'Steht im Datum zuerst der Tag oder der Monat?',
      unit: 'Ist die Dosis in Tabletten oder in mg angegeben?',
      strength: 'Wie viel mg enthielt eine dieser Tabletten?',
    },
    dateOrders: { dmy: 'Tag zuerst', mdy: 'Monat zuerst' },
    doseMeanings: {
      day: { label: 'Für die Dosis an diesem Tag' },
      'until-next': {
        label: 'Für die tägliche Dosis bis zur nächsten Zeile',
        detail: 'Die letzte Zeile gilt nur für ihren Tag.',
      },
      weekly: {
        label: 'Für die Summe einer Woche',
        detail: 'Sie wird als Text gespeichert. Es werden keine Tagesdosen ergänzt.',
      },
    },
    yes: 'Ja',
    no: 'Nein',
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
      earlierTimes: 'Frühere Einnahmezeiten',
      measuredAt: 'Uhrzeit der INR-Messung',
      drug: 'Medikament',
      strength: 'Stärke der Tabletten',
      scheduledTime: 'Geplante Uhrzeit',
      weekdayDose: 'Dosis an diesem Wochentag',
      weeklyTotal: 'Wochendosis',
      source: 'Messgerät oder Labor',
      noteUntil: 'Letzter Tag der Notiz',
      pauseReason: 'Grund der Pause',
      plannedDose: 'Geplante Dosis',
    },
    leftOut: 'Nicht verwendet',
    leftOutKinds: {
      columns: 'Spalten',
      sheets: 'Blätter und Dateien',
      names: 'Andere Medikamente und Einträge',
    },
    rowCounts: (valid: number, skipped: number) =>
      `Zeilen: ${valid} gültig, ${skipped} übersprungen`,
    notes: 'Notizen',
    summed: 'Tage, aus mehreren Zeilen addiert',
    differenceCount: (count: number) =>
      count === 1
        ? 'Die Datei weicht bei 1 Eintrag von Ihrem Tagebuch ab.'
        : `Die Datei weicht bei ${count} Einträgen von Ihrem Tagebuch ab.`,
    answered: 'Tage, die die Datei beantwortet',
    answeredHint: 'Diese Tage sind im Tagebuch noch offen. Deshalb gilt, was in der Datei steht.',
    contradictions: 'Tage, die unverändert bleiben',
    contradictionsHint: 'Ein Import löscht nie eine genommene Dosis oder eine Pause.',
    inDiary: 'Tagebuch',
    inFile: 'Datei',
    unchanged: 'Schon im Tagebuch',
    entries: 'Einträge für den Import',
    skipped: 'Übersprungene Zeilen',
    line: (line: number, value: string) => `Zeile ${line}: „${value}“`,
    lineNumber: (line: number) => `Zeile ${line}`,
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
    doseIncomplete:
      'Eine andere Zeile dieses Tages wurde übersprungen. Die ganze Tagesdosis ist daher unbekannt.',
    notMeasured: 'Die App führt diese Messung nicht als erledigt.',
    cutOff: 'Diese Zeile bricht ab. Die Datei ist vielleicht unvollständig.',
    extraCell: 'Diese Zelle liegt hinter der letzten Spalte.',
    splitDecimal:
      'Das Komma kann zur Zahl gehören oder eine neue Zelle beginnen. Schreiben Sie Kommazahlen in dieser Datei mit Punkt.',
    conflictingDoses: 'Die Datei nennt für diesen Tag verschiedene Mengen.',
  },
  fileErrors: {
    tooManySheets: () => 'Die Datei hat mehr als die erlaubten 1.000 Tabellenblätter.',
    tooLarge: () => 'Die Datei ist größer als die erlaubten 20 MB.',
    tooManyRows: () => 'Die Datei hat mehr als die erlaubten 100.000 Zeilen.',
    tooLargeUnpacked: () => 'Entpackt ist die Datei größer als die erlaubten 20 MB.',
    tooManyCells: () =>
      'Eine Zeile hat mehr als die erlaubten 100.000 Zellen oder Anführungs\u00adzeichen.',
    unreadableWorkbook: () =>
      'Diese Arbeitsmappe oder ZIP-Datei ist beschädigt oder hat ein Passwort. Speichern Sie sie erneut ohne Passwort.',
    noSpreadsheetInZip: () =>
      'Diese Datei enthält keine Tabelle. Speichern Sie Ihre Tabelle als .xlsx, .ods oder CSV.',
    notUtf8: () =>
      'Das ist keine CSV-Datei in UTF-8. Wählen Sie die Arbeitsmappe selbst, oder speichern Sie sie als „CSV UTF-8“.',
    noRows: () => 'Keine Zeilen zum Importieren',
    unclosedQuote: (line: string) =>
      `In Zeile ${line} steht ein Anführungs\u00adzeichen allein. Ergänzen Sie das zweite oder löschen Sie das erste.`,
    secondHeader: (line: string) =>
      `In Zeile ${line} beginnt eine Tabelle mit anderen Spalten. Speichern Sie jede Tabelle als eigene Datei.`,
    severalPatients: (column: string) =>
      `Die Spalte „${column}“ nennt mehr als eine Person. Speichern Sie eine Kopie nur mit Ihren eigenen Zeilen und ohne diese Spalte.`,
    notBackup: () => 'Die Datei ist keine Sicherung dieses Tagebuchs, oder sie ist unvollständig.',
    unsupportedVersion: (version: string) =>
      `Die Datei hat die Formatversion ${version}, die diese App nicht lesen kann. Aktualisieren Sie die App.`,
    invalidField: (path: string) => `Eine Angabe fehlt oder ist falsch: ${path}`,
    duplicateDose: (day: string) => `Die Datei enthält für den Tag ${day} zweimal eine Dosis.`,
    readBackMismatch: () =>
      'Die Datei wurde nicht vollständig gespeichert. Versuchen Sie es mit einem anderen Ordner.',
  },
};
