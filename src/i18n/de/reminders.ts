export const reminders = {
  notifications: {
    names: {
      doses: 'Erinnerungen an die Dosis',
      checks: 'Erinnerungen an Kontrollen',
      taken: 'Genommen',
      snooze: 'In 30 Minuten erinnern',
    },
    dose: 'Öffnen Sie das Tagebuch zum Ansehen und Bestätigen.',
    unconfirmed: 'Der Eintrag für diesen Tag ist noch nicht bestätigt.',
    checkTitle: (day: string) => `Kontrolle am ${day}`,
    checkBody: 'Dieser Termin steht in Ihrem Tagebuch.',
    windowExpiring: {
      title: 'Bitte öffnen Sie Ihr Tagebuch',
      body: 'Sonst kommen in wenigen Tagen keine Erinnerungen mehr.',
    },
    windowExpired: {
      title: 'Es kommen keine Erinnerungen mehr',
      body: 'Öffnen Sie Ihr Tagebuch, damit Sie wieder erinnert werden.',
    },
    planEnded: {
      title: 'Ihr Plan ist abgelaufen',
      body: 'Für heute steht keine Dosis im Tagebuch.',
    },
    test: { title: 'Test-Erinnerung', body: 'So sehen Ihre Erinnerungen aus, und so klingen sie.' },
  },
  reminders: {
    title: 'Erinnerungen',
    off: 'Aus',
    next: 'Nächste Erinnerung',
    noneDue: 'Keine geplant',
    followUp: 'Erneut erinnern, wenn nicht bestätigt',
    minutes: (count: number) => `${count} Min.`,
    showAmount: 'Menge anzeigen',
    showAmountHint: 'Andere können sie auf Ihrem Sperr\u00adbild\u00adschirm lesen.',
    check: 'An Kontrolle erinnern',
    checkHint: (time: string) => `Am Vortag und um ${time} am Tag selbst.`,
    checkTime: 'Uhrzeit am Vortag',
    sendTest: 'Erinnerung testen',
    testSent: 'Die Erinnerung kommt in 5 Sekunden',
    snoozed: 'Erinnerung gestellt',
    openSettings: 'Einstellungen des Handys öffnen',
    problems: {
      permission: 'Erinnerungen sind aus: Diese App darf keine Benach\u00adrichtigungen senden.',
      dosesMuted:
        'Erinnerungen an die Dosis sind aus, weil sie in den Einstellungen des Handys stumm\u00adgeschaltet sind.',
      checksMuted:
        'Erinnerungen an Kontrollen sind in den Einstellungen des Handys stumm\u00adgeschaltet.',
      inexact:
        'Erinnerungen können bis zu einer Stunde zu spät kommen, weil eine Berechtigung fehlt. Erlauben Sie „Wecker und Erinnerungen“.',
      failed: 'Die Erinnerungen konnten nicht gestellt werden. Einige bleiben vielleicht aus.',
    },
  },
};
