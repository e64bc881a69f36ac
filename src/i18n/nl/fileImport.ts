export const fileImport = {
  csvImport: {
    pauseQuestion: (dates: string) =>
      `Het bestand bevat een pauze die niet in uw dagboek staat (${dates}). Geldt die nog?`,
    title: 'Importeren',
    intro:
      'Haal doses en INR-uitslagen uit een spreadsheet (Excel, LibreOffice of CSV), of uit een export van een app zoals MedTimer of MyTherapy.',
    format:
      'De spreadsheet moet een kolom met datums hebben, met daarnaast doses of INR-uitslagen. U ziet een overzicht voordat er iets wordt opgeslagen.',
    chooseFile: 'Bestand kiezen',
    chooseSheet: 'Ander blad kiezen',
    reading: 'Bezig met lezen',
    unreadable: 'Het bestand kan niet worden gelezen',
    comparing: 'Vergelijken met uw dagboek',
    isBackup: 'Dit bestand is een back-up',
    isSpreadsheet: 'Dit bestand is een spreadsheet, geen back-up',
    setUpFirst: 'Stel eerst uw dagboek in. Kies het bestand daarna onder Meer, Importeren.',
    example: (line: number, value: string) => `In rij ${line} staat ‘${value}’.`,
    questions: {
      columns: 'Wat staat er in elke kolom? Kies de datum, en de dosis of de INR.',
      medicine: 'Welk medicijn is uw anti\u00adstollings\u00admiddel?',
      medicineColumn: 'Staat in deze kolom voor welk medicijn elke rij is?',
      amountColumn: 'Zijn dit de doses van uw anti\u00adstollings\u00admiddel?',
      doseMeaning:
        'Tussen deze doses liggen steeds dagen zonder dosis. Waar staat elke dosis voor?',
      dateOrder: 'Staat in deze datums de dag of de maand voorop?',
      unit: 'Staat de dosis in tabletten of in mg?',
      strength: 'Hoeveel mg zat er in één van deze tabletten?',
    },
    dateOrders: { dmy: 'Dag voorop', mdy: 'Maand voorop' },
    doseMeanings: {
      day: { label: 'De dosis van die dag' },
      'until-next': {
        label: 'De dosis van elke dag, tot de volgende rij',
        detail: 'De laatste rij geldt alleen voor die dag.',
      },
      weekly: {
        label: 'Het totaal van een week',
        detail: 'Het wordt als tekst bewaard. Er komen geen dagdoses bij.',
      },
    },
    yes: 'Ja',
    no: 'Nee',
    noMedicine: 'Geen van deze',
    strengthInMg: 'Sterkte van één tablet in mg',
    unknownStrength: 'Onbekend',
    chooseColumns: 'Kolommen kiezen',
    column: (position: number) => `Kolom ${position}`,
    fields: {
      date: 'Datum',
      time: 'Tijd',
      dose: 'Dosis',
      unit: 'Eenheid',
      inr: 'INR',
      comment: 'Opmerking',
      status: 'Ingenomen of niet',
      takenAt: 'Tijd van inname',
      earlierTimes: 'Eerdere tijden van inname',
      measuredAt: 'Tijd van de INR-meting',
      drug: 'Medicijn',
      strength: 'Tabletsterkte',
      scheduledTime: 'Geplande tijd',
      weekdayDose: 'Dosis op die weekdag',
      weeklyTotal: 'Weektotaal',
      source: 'Meter of laboratorium',
      noteUntil: 'Laatste dag van de notitie',
      pauseReason: 'Reden van de pauze',
      plannedDose: 'Geplande dosis',
    },
    leftOut: 'Weggelaten',
    leftOutKinds: {
      columns: 'Kolommen',
      sheets: 'Bladen en bestanden',
      names: 'Andere medicijnen en gegevens',
    },
    rowCounts: (valid: number, skipped: number) =>
      `Rijen: ${valid} geldig, ${skipped} overgeslagen`,
    notes: 'Notities',
    summed: 'Dagen opgeteld uit meerdere rijen',
    differenceCount: (count: number) =>
      count === 1
        ? 'Dit bestand en uw dagboek verschillen op 1 punt.'
        : `Dit bestand en uw dagboek verschillen op ${count} punten.`,
    answered: 'Dagen die het bestand invult',
    answeredHint: 'Deze dagen staan nog open in uw dagboek. Daarom geldt wat in het bestand staat.',
    contradictions: 'Dagen die niet veranderen',
    contradictionsHint: 'Importeren haalt nooit een ingenomen dosis of een pauze weg.',
    inDiary: 'Dagboek',
    inFile: 'Bestand',
    unchanged: 'Al in uw dagboek',
    entries: 'Te importeren gegevens',
    skipped: 'Overgeslagen rijen',
    line: (line: number, value: string) => `Rij ${line}: ‘${value}’`,
    lineNumber: (line: number) => `Rij ${line}`,
    markPastTaken: 'Eerdere doses noteren als ingenomen',
    markPastTakenHint:
      'Er komt geen tijd bij. Zet u dit uit, dan staat er ‘Gemist’ bij deze dagen.',
    upcoming: 'Vandaag en later',
    includeUpcoming: 'Deze noteren als gepland',
    duplicates: 'Dagen die al in uw dagboek staan',
    skipDuplicates: 'Niet wijzigen',
    overwriteDuplicates: 'Vervangen',
    overwriteHint: 'Bij vervangen verandert dit:',
    confirm: 'Importeren',
    inProgress: 'Bezig met importeren',
    complete: 'Importeren voltooid',
  },
  rowProblems: {
    dateInvalid: 'Dit is geen geldige datum.',
    timeInvalid: 'Dit is geen geldig tijdstip op die dag.',
    unitInvalid: 'De eenheid moet ‘mg’ of ‘tabletten’ zijn.',
    statusInvalid: 'De status moet ‘ingenomen’, ‘niet ingenomen’ of ‘gepland’ zijn.',
    otherMedicine: 'Dit is niet de naam van uw antistollings\u00admiddel.',
    doseMissing: 'In deze rij ontbreekt de hoeveelheid.',
    doseIncomplete:
      'Een andere rij van deze dag is overgeslagen. De hele dagdosis is dus niet bekend.',
    notMeasured: 'In de app staat deze meting niet als gedaan.',
    cutOff: 'Deze rij is afgebroken. Het bestand is misschien onvolledig.',
    extraCell: 'Deze cel staat voorbij de laatste kolom.',
    splitDecimal:
      'De komma kan bij het getal horen of een nieuwe cel beginnen. Schrijf kommagetallen in dit bestand met een punt.',
    conflictingDoses: 'In het bestand staan verschillende doses voor deze dag.',
  },
  fileErrors: {
    tooManySheets: () => 'Het bestand heeft meer dan het maximum van 1.000 werkbladen.',
    tooLarge: () => 'Het bestand is groter dan het maximum van 20 MB.',
    tooManyRows: () => 'Het bestand heeft meer dan het maximum van 100.000 rijen.',
    tooLargeUnpacked: () => 'Uitgepakt is het bestand groter dan het maximum van 20 MB.',
    tooManyCells: () =>
      'Een rij heeft meer dan het maximum van 100.000 cellen of aanhalings\u00adtekens.',
    unreadableWorkbook: () =>
      'Deze werkmap of dit zipbestand is beschadigd of heeft een wachtwoord. Sla het opnieuw op zonder wachtwoord.',
    noSpreadsheetInZip: () =>
      'In dit bestand zit geen spreadsheet. Sla uw spreadsheet op als .xlsx, .ods of CSV.',
    notUtf8: () =>
      'Dit is geen CSV-bestand in UTF-8. Kies de werkmap zelf, of sla die op als ‘CSV UTF-8’.',
    noRows: () => 'Geen rijen om te importeren',
    unclosedQuote: (line: string) =>
      `In rij ${line} staat een los aanhalings\u00adteken. Zet het tweede erbij of haal het eerste weg.`,
    secondHeader: (line: string) =>
      `In rij ${line} begint een tabel met andere kolommen. Sla elke tabel op als apart bestand.`,
    severalPatients: (column: string) =>
      `De kolom ‘${column}’ noemt meer dan één persoon. Sla een kopie op met alleen uw eigen rijen en zonder die kolom.`,
    notBackup: () => 'Het bestand is geen back-up van dit dagboek, of het is onvolledig.',
    unsupportedVersion: (version: string) =>
      `Deze app kan bestands\u00adversie ${version} niet lezen. Werk de app bij.`,
    invalidField: (path: string) => `Een waarde ontbreekt of klopt niet: ${path}`,
    duplicateDose: (day: string) => `In het bestand staan twee doses voor ${day}.`,
    readBackMismatch: () => 'Het bestand is niet volledig opgeslagen. Probeer een andere map.',
  },
};
