export const visit = {
  clinicAnswer: {
    notHeardYet: 'Noch keine Antwort erhalten',
    notEntered: 'Antwort der Praxis nicht eingetragen',
    same: 'Gleich',
    changed: 'Geändert',
    call: 'Anrufen',
    dismiss: 'Hinweis schließen',
    noNumber: 'Die Nummer Ihrer Praxis ist nicht eingetragen',
    addNumber: 'Nummer eintragen',
    reminder: 'Bitte öffnen Sie Ihr Tagebuch. Eine Antwort fehlt noch.',
  },
  continuePlan: {
    until: (day: string) => `Fortsetzen bis ${day}`,
    withNoEnd: 'Ohne Enddatum fortsetzen',
    decline: 'So lassen',
    needsNewPlan:
      'Dieser Plan lässt sich nicht wiederholen. Tragen Sie ein, was Ihre Praxis für die Tage danach verordnet.',
  },
  appointment: {
    time: 'Uhrzeit (freiwillig)',
    location: 'Ort (freiwillig)',
    earlyReminder: 'Bei einem frühen Termin zwei Stunden vorher.',
    wasThatCheck: (day: string) => `War das die Kontrolle für ${day}?`,
    yesThatCheck: 'Ja, der Termin ist erledigt',
    noOtherCheck: 'Nein, der Termin bleibt',
    whichDate: 'Es ist schon eine nächste Kontrolle eingetragen. Welcher Termin gilt?',
    keepDate: (day: string) => `${day} behalten`,
    changeDate: (day: string) => `Auf ${day} ändern`,
  },
};
