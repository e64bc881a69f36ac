export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'Diese Sicherung gehört nicht zu dem Tagebuch auf diesem Handy. Sie kann von einer anderen Person sein: Prüfen Sie Name und Plan.',
    otherDiaryQuestion: 'Ihr Tagebuch durch ein anderes ersetzen?',
    otherDiaryOwner: (name: string) => `Die App zeigt dann die Tagesdosen von ${name}.`,
    otherDiaryUnnamed:
      'Diese Sicherung enthält keinen Namen. Fahren Sie nur fort, wenn es sicher Ihre eigene ist.',
    plan: 'Plan in dieser Sicherung',
    changesDoses:
      'Diese Sicherung ändert Ihre Tagesdosen in den nächsten 7 Tagen. Prüfen Sie sie unten.',
    week: 'Die nächsten 7 Tage',
    weekChanges: 'Die nächsten 7 Tage, vorher und nachher',
    weekUnchanged: 'Ihre Tagesdosen der nächsten 7 Tage bleiben gleich.',
    highAmounts:
      'Diese geplanten Mengen sind ungewöhnlich hoch. Die Datei ist vielleicht beschädigt.',
    futureIntakes:
      'Diese Tage wurden im Voraus beantwortet. Die Datei ist vielleicht beschädigt, oder die Uhr ging falsch.',
    unusualQuestion: 'Stimmen diese Einträge?',
    removeUnusual: 'Nein, weglassen',
    keepUnusual: 'Ja, behalten',
    removedAmountsHint:
      'Diese Tage bleiben ohne Dosis, und ein Plan mit einer solchen Menge wird beendet. Tragen Sie danach die Angaben Ihrer Praxis ein.',
    missingEntries: (time: string) =>
      `Einträge nach dem ${time} fehlen, auch neue Pläne oder Pausen. Vielleicht haben Sie eine Dosis schon genommen, die hier nicht als genommen steht.`,
    understood: 'Verstanden',
    damagedEntry: (date: string) =>
      `Der Eintrag vom ${date} ist beschädigt. Wählen Sie eine andere Sicherung.`,
  },
  backupPrompt: {
    title: 'Tagebuch sichern',
    postpone: 'In einem Monat erinnern',
  },
  weeklyBackup: {
    title: 'Jede Woche sichern',
    hint: 'Wählen Sie eine Speicherkarte oder einen Ordner, der auf ein anderes Gerät kopiert wird. Beim Öffnen sichert die App dort einmal pro Woche und behält die letzten vier Dateien.',
    directory: 'Ordner',
    failed: (name: string) =>
      `Die wöchentliche Sicherung in „${name}“ hat nicht geklappt. Prüfen Sie, ob die Karte oder der Ordner vorhanden ist und Platz hat.`,
    change: 'Ordner ändern',
  },
  lock: {
    actionWaits: 'Ihre Antwort auf die Erinnerung wird nach dem Entsperren eingetragen.',
    title: 'App-Sperre',
    enable: 'Tagebuch sperren',
    on: 'Ein',
    off: 'Aus',
    hint: 'Das Tagebuch öffnet sich dann so wie dieses Handy: mit Gesicht, Finger oder Code. Wird die Sperre des Handys entfernt, öffnet es sich ohne Sperre.',
    showsAlertCard: 'Notfall\u00adausweis ohne Sperre zeigen',
    showsAlertCardHint: 'Wer die App öffnet, kann dann den Ausweis lesen, zum Beispiel im Notfall.',
    locked: 'Ihr Tagebuch ist gesperrt',
    unlock: 'Tagebuch entsperren',
    noPhoneLock: 'Dieses Handy hat keine Sperre',
    noPhoneLockHint:
      'Legen Sie zuerst in den Einstellungen des Handys einen Code fest, und versuchen Sie es dann erneut.',
  },
};
