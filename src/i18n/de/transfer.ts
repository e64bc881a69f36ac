export const transfer = {
  backup: {
    title: 'Sicherung erstellen',
    intro:
      'Eine Datei mit allen Ihren Einträgen und Einstellungen. Bewahren Sie sie außerhalb dieses Handys auf.',
    last: 'Letzte Sicherung',
    never: 'Noch keine',
    overdue: '30 Tage oder mehr sind nicht gesichert.',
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
      retry: 'Zwischen zwei geladenen Sicherungen',
      upgrade: 'Vor einem Update der App',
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
    hint: 'Möglich bis zu Ihrem nächsten Eintrag',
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
