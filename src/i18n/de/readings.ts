export const readings = {
  inr: {
    name: 'INR',
    add: 'Eintragen',
    empty: 'Noch keine INR-Werte',
    emptyHint: 'Tragen Sie jeden Wert ein, sobald Sie ihn erhalten.',
    target: (range: string) => `Zielbereich ${range}`,
    badge: { in: 'Im Zielbereich', high: 'Über dem Zielbereich', low: 'Unter dem Zielbereich' },
    positions: { in: 'Im Zielbereich', high: 'Hoch', low: 'Niedrig' },
    deleteTitle: 'Diesen Wert löschen?',
    deleted: 'Wert gelöscht',
  },
  inrEditor: {
    title: 'INR-Messung',
    value: 'INR-Wert',
    sign: 'Zeichen auf dem Messgerät',
    signs: { none: 'Keines', '>': '> Über', '<': '< Unter' },
    date: 'Datum',
    time: 'Uhrzeit',
    comment: 'Bemerkung (freiwillig)',
    commentPrompt:
      'Dieser Wert liegt außerhalb des Zielbereichs. Gibt es etwas, das Ihre Praxis wissen sollte?',
    suggestions: ['Essen mit viel Vitamin K', 'Krankheit', 'Dosis vergessen', 'Neues Medikament'],
    saved: 'Wert gespeichert',
  },
  check: {
    title: 'Nächste Kontrolle',
    hint: 'Tragen Sie den Termin ein, den Ihre Praxis Ihnen genannt hat.',
    overdue: 'Überfällig',
    inDays: (count: number): string =>
      count === 0 ? 'Heute' : count === 1 ? 'Morgen' : `In ${count} Tagen`,
    inWeeks: 'Wochen bis zur nächsten Kontrolle',
    weeks: (count: number) => `${count} ${count === 1 ? 'Woche' : 'Wochen'}`,
    saved: 'Termin gespeichert',
    remove: 'Termin löschen',
    removeTitle: 'Termin der nächsten Kontrolle löschen?',
    removed: 'Termin gelöscht',
  },
};
