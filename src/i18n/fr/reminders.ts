export const reminders = {
  notifications: {
    names: {
      doses: 'Rappels de dose',
      checks: 'Rappels de contrôle',
      taken: 'Je l’ai prise',
      snooze: 'Rappel dans 30 minutes',
    },
    dose: 'Ouvrez le carnet pour vérifier et confirmer.',
    // `confirming.recordedAt` can precede this text, so a pronoun would refer to the wrong dose.
    unconfirmed: 'La dose de ce rappel n’est pas encore confirmée dans votre carnet.',
    checkTitle: (day: string) => `Contrôle le ${day}`,
    checkBody: 'C’est la date notée dans votre carnet.',
    windowExpiring: {
      title: 'Pensez à ouvrir votre carnet',
      body: 'Si vous ne l’ouvrez pas, les rappels s’arrêteront dans quelques jours.',
    },
    windowExpired: {
      title: 'Vos rappels se sont arrêtés',
      body: 'Ouvrez votre carnet pour les réactiver.',
    },
    planEnded: {
      title: 'Votre schéma est terminé',
      body: 'Aucune dose n’est saisie dans le carnet pour aujourd’hui.',
    },
    test: { title: 'Rappel d’essai', body: 'Vos rappels s’affichent et sonnent ainsi.' },
  },
  reminders: {
    title: 'Rappels',
    off: 'Désactivé',
    next: 'Prochain rappel',
    noneDue: 'Aucun',
    followUp: 'Nouveau rappel si je n’ai pas confirmé',
    minutes: (count: number) => `${count} min`,
    showAmount: 'Afficher la quantité',
    showAmountHint: 'D’autres personnes peuvent la lire sur l’écran de verrouillage.',
    check: 'Rappel de contrôle',
    checkHint: (time: string) => `La veille, et le jour même à ${time}.`,
    checkTime: 'Heure du rappel la veille',
    sendTest: 'Envoyer un rappel d’essai',
    testSent: 'Il arrive dans 5 secondes',
    snoozed: 'Rappel programmé',
    openSettings: 'Ouvrir les paramètres',
    problems: {
      permission:
        'Les rappels sont désactivés\u00a0: cette application n’est pas autorisée à envoyer des notifications.',
      dosesMuted: 'Les rappels de dose sont désactivés dans les paramètres du téléphone.',
      checksMuted: 'Les rappels de contrôle sont désactivés dans les paramètres du téléphone.',
      inexact:
        'Les alarmes exactes sont désactivées\u00a0: les rappels peuvent avoir jusqu’à une heure de retard. Autorisez «\u00a0Alarmes et rappels\u00a0».',
      failed: 'Les rappels n’ont pas pu être programmés. Certains risquent de ne pas arriver.',
    },
  },
};
