export const transfer = {
  csvImport: {
    title: 'Importeren',
    intro:
      'Haal doses en INR-uitslagen uit een spreadsheet die is opgeslagen als ‘CSV UTF-8’, of uit een export van MedTimer of MyTherapy.',
    format:
      'De spreadsheet moet één rij per dag hebben, met de kolommen datum, dosis, eenheid, INR en opmerking. U ziet een overzicht voordat er iets wordt opgeslagen.',
    chooseFile: 'Bestand kiezen',
    example: (line: number, value: string) => `In rij ${line} staat ‘${value}’.`,
    questions: {
      columns: 'Wat staat er in elke kolom? Kies de datum, en de dosis of de INR.',
      medicine: 'Welk medicijn is uw anti\u00adstollings\u00admiddel?',
      dateOrder: 'Staat in deze datums de dag of de maand voorop?',
      unit: 'Staat de dosis in tabletten of in mg?',
      strength: 'Hoeveel mg zat er in één van deze tabletten?',
    },
    dateOrders: { dmy: 'Dag voorop', mdy: 'Maand voorop' },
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
      measuredAt: 'Tijd van de INR-meting',
      drug: 'Medicijn',
      strength: 'Tabletsterkte',
      plannedDose: 'Geplande dosis',
    },
    leftOut: 'Weggelaten',
    rowCounts: (valid: number, skipped: number) =>
      `Rijen: ${valid} geldig, ${skipped} overgeslagen`,
    unchanged: 'Al in uw dagboek',
    entries: 'Te importeren gegevens',
    skipped: 'Overgeslagen rijen',
    line: (line: number, value: string) => `Rij ${line}: ‘${value}’`,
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
    extraCell: 'Deze cel staat voorbij de laatste kolom.',
    splitDecimal:
      'De komma kan bij het getal horen of een nieuwe cel beginnen. Schrijf kommagetallen in dit bestand met een punt.',
    conflictingDoses: 'In het bestand staan verschillende doses voor deze dag.',
  },
  fileErrors: {
    tooLarge: () => 'Het bestand is groter dan het maximum van 20 MB.',
    tooManyRows: () => 'Het bestand heeft meer dan het maximum van 100.000 rijen.',
    notUtf8: () =>
      'Dit is geen CSV-bestand in UTF-8. Kies in uw spreadsheet ‘Opslaan als’ en dan ‘CSV UTF-8’. Pak een zipbestand eerst uit.',
    noRows: () => 'Geen rijen om te importeren',
    unclosedQuote: (line: string) =>
      `In rij ${line} staat een los aanhalings\u00adteken. Zet het tweede erbij of haal het eerste weg.`,
    lineTooLong: (line: string) => `Regel ${line} is langer dan de grens van 100.000 tekens.`,
    secondHeader: (line: string) =>
      `Op regel ${line} begint een tabel met andere kolommen. Sla elke tabel op als apart bestand.`,
    notBackup: () => 'Het bestand is geen back-up van dit dagboek, of het is onvolledig.',
    unsupportedVersion: (version: string) =>
      `Deze app kan bestands\u00adversie ${version} niet lezen. Werk de app bij.`,
    invalidField: (path: string) => `Een waarde ontbreekt of klopt niet: ${path}`,
    duplicateDose: (day: string) => `In het bestand staan twee doses voor ${day}.`,
    readBackMismatch: () => 'Het bestand is niet volledig opgeslagen. Probeer een andere map.',
  },
  backup: {
    title: 'Back-up maken',
    intro:
      'Eén bestand met al uw gegevens en instellingen. Bewaar het ergens anders dan op deze telefoon.',
    last: 'Laatste back-up',
    never: 'Nog geen',
    overdue: 'Van meer dan 30 dagen in uw dagboek is geen back-up. Wilt u er een maken?',
    save: 'Opslaan in map',
    share: 'Delen',
    saved: 'Back-up opgeslagen',
    sharedQuestion: 'Hebt u de back-up verstuurd of opgeslagen?',
    sharedYes: 'Ja',
    sharedNo: 'Deze keer niet',
    csvTitle: 'Spreadsheet exporteren',
    csvIntro:
      'Uw doses en INR-uitslagen als CSV-bestand. Uw schema en instellingen staan er niet in, dus het is geen back-up.',
    csvSaved: 'Spreadsheet opgeslagen',
    doses: 'Dagdoses',
    readings: 'INR-uitslagen',
  },
  restore: {
    title: 'Back-up terugzetten',
    intro: 'U ziet wat er in de back-up staat voordat er iets wordt vervangen.',
    unreadable: 'De back-up is niet leesbaar',
    copies: 'Automatische kopieën op deze telefoon',
    copyReasons: {
      weekly: 'Wekelijkse kopie',
      import: 'Vóór het importeren',
      restore: 'Vóór het terugzetten',
    },
    copyFailed:
      'De wekelijkse kopie kon niet worden gemaakt. Kijk of er nog ruimte vrij is op de telefoon.',
    whichTablets: 'Welke tabletten hebt u nu?',
    lostPause: (period: string) =>
      `Uw pauze (${period}) staat niet in deze back-up. Vul die daarna opnieuw in.`,
    madeOn: 'Back-up van',
    takenDoses: 'Bevestigde innames',
    lastEntry: 'Laatste invoer',
    replaces: 'Deze back-up vervangt uw hele dagboek. Eerst wordt automatisch een kopie gemaakt.',
    lostEntries: (count: number) =>
      count === 1
        ? '1 nieuwere registratie uit uw dagboek staat niet in deze back-up en wordt verwijderd.'
        : `${count} nieuwere registraties uit uw dagboek staan niet in deze back-up en worden verwijderd.`,
    keepRecentDoses: 'Bevestigde innames van de laatste 48 uur bewaren',
    confirm: 'Terugzetten',
    confirmReplace: 'Mijn dagboek vervangen',
    inProgress: 'Bezig met terugzetten',
    complete: 'Back-up teruggezet',
    planPrompt:
      'Dit schema komt uit een back-up. Is het nog steeds het schema van uw trombose\u00addienst?',
    reviewPlan: 'Schema bekijken',
    planIsCurrent: 'Ja, het geldt nog',
  },
  undoTransfer: {
    import: 'Importeren ongedaan maken',
    restore: 'Terugzetten ongedaan maken',
    hint: 'Kan tot uw volgende wijziging',
    message: 'Uw dagboek wordt weer zoals het daarvoor was.',
  },
  erase: {
    title: 'Alle gegevens wissen',
    question: 'Alle gegevens wissen?',
    message:
      'Hiermee wist u uw dagboek, instellingen, automatische kopieën en herinneringen van deze telefoon. U kunt dit niet ongedaan maken. Bestanden die u hebt opgeslagen of gedeeld, blijven bestaan.',
    confirm: 'Alles wissen',
    complete: 'Alle gegevens gewist',
  },
  recovery: {
    title: 'Uw dagboek kan niet worden geopend',
    damaged:
      'Het bestand van het dagboek is beschadigd of niet leesbaar. Het blijft op deze telefoon staan, ook als u een back-up terugzet.',
    newer:
      'Het dagboek is opgeslagen met een nieuwere versie van deze app. Werk de app bij om het te openen. Het bestand blijft op deze telefoon staan, ook als u een back-up terugzet.',
    startNew: 'Nieuw dagboek beginnen',
    startNewMessage: 'Het nieuwe dagboek is leeg. Uw eerdere gegevens staan er niet in.',
  },
};
