export const reminders = {
  notifications: {
    names: {
      doses: 'Herinneringen aan de dosis',
      checks: 'Herinneringen aan controles',
      taken: 'Ingenomen',
      snooze: 'Herinner over 30 minuten',
    },
    dose: 'Bekijken en bevestigen kan in uw dagboek.',
    unconfirmed: 'Deze dag is in uw dagboek nog niet bevestigd.',
    checkTitle: (day: string) => `Controle op ${day}`,
    checkBody: 'Deze datum staat in uw dagboek.',
    windowExpiring: {
      title: 'Wilt u uw dagboek openen?',
      body: 'Anders stoppen de herinneringen over een paar dagen.',
    },
    windowExpired: {
      title: 'Uw herinneringen zijn gestopt',
      body: 'Open uw dagboek om ze weer te krijgen.',
    },
    planEnded: {
      title: 'Uw schema is afgelopen',
      body: 'Voor vandaag staat er geen dosis in het dagboek.',
    },
    test: { title: 'Testherinnering', body: 'Zo zien uw herinneringen eruit en zo klinken ze.' },
  },
  reminders: {
    title: 'Herinneringen',
    off: 'Uit',
    next: 'Volgende herinnering',
    noneDue: 'Geen gepland',
    followUp: 'Opnieuw herinneren als ik niet bevestig',
    minutes: (count: number) => `${count} min`,
    showAmount: 'Hoeveelheid tonen',
    showAmountHint: 'Anderen kunnen die op uw vergrendel\u00adscherm lezen.',
    check: 'Herinnering aan controle',
    checkHint: (time: string) => `De dag ervoor, en om ${time} op de dag zelf.`,
    checkTime: 'Tijd op de dag ervoor',
    sendTest: 'Herinnering testen',
    testSent: 'De herinnering komt over 5 seconden',
    snoozed: 'Herinnering ingesteld',
    openSettings: 'Telefoon\u00adinstellingen openen',
    problems: {
      permission: 'Herinneringen staan uit: deze app mag geen meldingen sturen.',
      dosesMuted:
        'Herinneringen aan de dosis staan uit: ze zijn gedempt in de instellingen van de telefoon.',
      checksMuted: 'Herinneringen aan controles zijn gedempt in de instellingen van de telefoon.',
      inexact:
        'Herinneringen kunnen tot een uur te laat komen, omdat een toestemming ontbreekt. Sta ‘Wekkers en herinneringen’ toe.',
      failed: 'Het instellen van de herinneringen is mislukt. Misschien krijgt u ze niet allemaal.',
    },
  },
};
