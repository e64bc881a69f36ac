export const plans = {
  scheduleEditor: {
    title: 'Dosierungs\u00adplan',
    start: 'Erster Tag',
    end: 'Letzter Tag',
    noEnd: 'Ohne Enddatum',
    cycleLength: 'Wiederholt sich nach',
    /** Dative, because the value completes `cycleLength`. */
    days: (count: number) => `${count} ${count === 1 ? 'Tag' : 'Tagen'}`,
    typeHint: 'Tippen Sie auf eine Menge, um eine andere einzutragen.',
    total: 'Summe',
    weeklyTotal: (total: string) => `${total} pro Woche`,
    averageWeeklyTotal: (total: string) => `${total} pro Woche im Schnitt`,
    noEndTitle: 'Plan ohne Enddatum speichern?',
    before: 'Bisher',
    preview: 'Die ersten 14 Tage',
    saved: 'Plan gespeichert',
  },
  scheduleReview: {
    title: 'Änderung prüfen',
    question:
      'Für einige Tage ist schon eine Dosis eingetragen. Was als genommen eingetragen ist, bleibt immer unverändert.',
    replace: 'Unbestätigte ersetzen',
    keep: 'Bisherige behalten',
    keepExplanation:
      'Wenn Sie die bisherigen behalten, gilt der neue Plan nur für Tage ohne Eintrag.',
    ifReplaced: 'Wenn Sie ersetzen',
    differences: (count: number) => `${count} ${count === 1 ? 'Tag weicht' : 'Tage weichen'} ab`,
    olderPlanEnds: (day: string) =>
      `Ab dem ${day} gilt der neue Plan. Der alte wird auch später nicht fortgesetzt.`,
    nothingFollows: (day: string) => `Nach dem ${day} ist keine Dosis eingetragen.`,
    follows: (day: string, dose: string) => `Der nächste Eintrag nach dem ${day} ist am ${dose}.`,
    skipsStay: (days: string) => `Ihre eingetragenen Pausen bleiben bestehen: ${days}.`,
  },
  plan: {
    title: 'Aktueller Plan',
    later: 'Späterer Plan',
    empty: 'Kein aktueller Plan',
    emptyHint: 'Tragen Sie den Dosierungs\u00adplan Ihrer Praxis ein.',
    from: (day: string) => `Ab ${day}, ohne Enddatum`,
    change: 'Plan ändern',
    stop: 'Plan beenden',
    stopFrom: 'Erster Tag ohne diesen Plan',
    stopTitle: (day: string) => `Plan ab ${day}, beenden?`,
    stopMessage:
      'Ab diesem Tag wird jede unbestätigte Dosis dieses Plans gelöscht, ebenso die Erinnerungen dazu.',
    alsoStops: 'Auch dieser Plan endet',
    remainingDoses: 'Diese Tage wurden einzeln eingetragen. Auch sie löschen?',
    removeRemaining: 'Ja, löschen',
    keepRemaining: 'Nein, behalten',
    stopped: 'Plan beendet',
  },
};
