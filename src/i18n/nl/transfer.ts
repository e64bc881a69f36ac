export const transfer = {
  backup: {
    title: 'Back-up maken',
    intro:
      'Eén bestand met al uw gegevens en instellingen. Bewaar het ergens anders dan op deze telefoon.',
    last: 'Laatste back-up',
    never: 'Nog geen',
    overdue: 'Van 30 dagen of meer is geen back-up.',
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
      retry: 'Tussen twee keer terugzetten',
      upgrade: 'Vóór een update van de app',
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
    hint: 'Kan tot uw volgende invoer',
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
