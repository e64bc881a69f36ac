export const clinic = {
  visit: {
    title: 'Ihr Plan',
    question: 'Was hat Ihre Praxis zur Dosierung gesagt?',
    samePlan: 'Wie bisher',
    changedPlan: 'Der Plan wurde geändert',
    notNow: 'Jetzt nicht',
    skipToday: 'Heute Pause, danach dieser Plan',
    callClinic: 'Praxis anrufen',
  },
  pause: {
    title: 'Pause',
    intro: 'Tragen Sie die Tage ein, an denen Sie auf ärztliche Anweisung keine Dosis nehmen.',
    reason: 'Grund (freiwillig)',
    suggestions: ['Operation', 'Zahnarzt', 'Hoher INR-Wert'],
    days: 'Tage der Pause',
    daysAfter: 'Nach der Pause geplant',
    saved: 'Pause gespeichert',
    upcoming: 'Eingetragene Pausen',
    remove: 'Pause löschen',
    removeMessage:
      'Für diese Tage gilt dann wieder Ihr Plan. Die Notizen bleiben erhalten. Mengen, die Sie für einzelne Tage eingetragen hatten, kommen nicht zurück.',
    removed: 'Pause gelöscht',
  },
  takenAmount: {
    title: 'Andere Menge genommen',
    timeQuestion: 'Wann haben Sie zuletzt davon genommen?',
    earlier: 'Schon früher',
    total: 'An diesem Tag insgesamt genommen',
  },
  doseSheet: {
    title: 'Plan in großer Schrift',
    intro:
      'Die nächsten vier Wochen auf einer Seite, mit einem Kästchen zum Abhaken für jeden Tag.',
    heading: 'Mein Dosierungs\u00adplan',
    fileName: 'Dosierungsplan',
    replaceHint:
      'Wenn sich Ihr Plan oder Ihre Tabletten ändern, werfen Sie dieses Blatt weg und drucken Sie ein neues.',
  },
  alertCard: {
    title: 'Notfall\u00adausweis',
    heading: 'Ich nehme Gerinnungs\u00adhemmer',
    fileName: 'Notfallausweis',
    edit: 'Angaben ändern',
    allOptional: 'Alle Angaben sind freiwillig.',
    print: 'Im Kartenformat drucken',
    callContact: 'Notfall\u00adkontakt anrufen',
    printHint: 'An der äußeren Linie ausschneiden und in der Mitte falten.',
    fields: {
      patientName: 'Name',
      treatmentReason: 'Grund der Behandlung',
      emergencyName: 'Notfall\u00adkontakt',
      emergencyPhone: 'Telefon des Notfall\u00adkontakts',
      clinicPhone: 'Telefon der Praxis',
    },
  },
};
