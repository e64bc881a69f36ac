export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'Deze back-up is van een ander dagboek dan dat op deze telefoon. Hij kan van iemand anders zijn: controleer de naam en het schema.',
    otherDiaryQuestion: 'Uw dagboek vervangen door een ander?',
    otherDiaryOwner: (name: string) => `De app toont daarna de doses van ${name}.`,
    otherDiaryUnnamed:
      'In deze back-up staat geen naam. Ga alleen door als u zeker weet dat hij van u is.',
    plan: 'Schema in deze back-up',
    changesDoses: 'Deze back-up wijzigt uw doses van de komende 7 dagen. Controleer ze hieronder.',
    week: 'De komende 7 dagen',
    weekChanges: 'De komende 7 dagen, voor en na',
    weekUnchanged: 'Uw doses van de komende 7 dagen blijven gelijk.',
    highAmounts: 'Deze geplande doses zijn ongewoon hoog. Het bestand is misschien beschadigd.',
    futureIntakes:
      'Deze dagen zijn ingevuld voordat ze begonnen. Het bestand is misschien beschadigd, of de klok stond verkeerd.',
    unusualQuestion: 'Kloppen deze gegevens?',
    removeUnusual: 'Nee, weglaten',
    keepUnusual: 'Ja, bewaren',
    removedAmountsHint:
      'Die dagen krijgen geen dosis, en een schema met zo’n dosis wordt gestopt. Vul daarna de doses van de trombosedienst in.',
    missingEntries: (time: string) =>
      `Wat u na ${time} hebt ingevuld ontbreekt, ook een nieuw schema of een pauze. Misschien hebt u een dosis al ingenomen die hier nog niet is bevestigd.`,
    understood: 'Begrepen',
    damagedEntry: (date: string) => `De invoer van ${date} is beschadigd. Kies een andere back-up.`,
  },
  backupPrompt: {
    title: 'Tijd voor een back-up',
    postpone: 'Herinner me over een maand',
  },
  weeklyBackup: {
    title: 'Elke week een back-up',
    hint: 'Kies een geheugenkaart of een map die naar een ander apparaat wordt gekopieerd. Als u de app opent, maakt die daar eens per week een back-up en bewaart de laatste vier.',
    directory: 'Map',
    failed: (name: string) =>
      `De wekelijkse back-up kon niet worden opgeslagen in ‘${name}’. Kijk of de kaart of map er nog is en of er ruimte vrij is.`,
    change: 'Map wijzigen',
  },
  lock: {
    actionWaits: 'Uw antwoord op de herinnering wordt verwerkt zodra u het dagboek opent.',
    title: 'App-slot',
    enable: 'Dagboek op slot',
    on: 'Aan',
    off: 'Uit',
    hint: 'Het dagboek opent dan net als deze telefoon: met uw gezicht, vinger of code. Gaat het slot van de telefoon af, dan opent het dagboek zonder slot.',
    showsAlertCard: 'Anti\u00adstollings\u00adpas tonen zonder slot',
    showsAlertCardHint:
      'Iedereen die de app opent, kan de pas dan lezen, bijvoorbeeld in een noodgeval.',
    locked: 'Uw dagboek zit op slot',
    unlock: 'Dagboek openen',
    noPhoneLock: 'Deze telefoon heeft geen slot',
    noPhoneLockHint:
      'Stel eerst een code in bij de instellingen van de telefoon en probeer het opnieuw.',
  },
};
