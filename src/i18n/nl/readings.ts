export const readings = {
  inr: {
    name: 'INR',
    add: 'Invullen',
    empty: 'Nog geen INR-uitslagen',
    emptyHint: 'Vul elke uitslag in zodra u die krijgt.',
    target: (range: string) => `Streefgebied ${range}`,
    badge: { in: 'In streefgebied', high: 'Boven streefgebied', low: 'Onder streefgebied' },
    positions: { in: 'In streefgebied', high: 'Hoog', low: 'Laag' },
    deleteTitle: 'Deze uitslag verwijderen?',
    deleted: 'Uitslag verwijderd',
  },
  inrEditor: {
    title: 'INR-uitslag',
    value: 'INR-waarde',
    sign: 'Teken op de meter',
    signs: { none: 'Geen', '>': '> Boven', '<': '< Onder' },
    date: 'Datum',
    time: 'Tijd',
    comment: 'Opmerking (niet verplicht)',
    commentPrompt:
      'Deze uitslag ligt buiten het streefgebied. Is er iets wat de trombose\u00addienst moet weten?',
    suggestions: ['Voeding met veel vitamine K', 'Ziekte', 'Dosis vergeten', 'Nieuw medicijn'],
    saved: 'Uitslag opgeslagen',
  },
  check: {
    title: 'Volgende controle',
    hint: 'Vul de datum in die u van de trombose\u00addienst hebt gekregen.',
    overdue: 'Datum verstreken',
    inDays: (count: number): string =>
      count === 0 ? 'Vandaag' : count === 1 ? 'Morgen' : `Over ${count} dagen`,
    inWeeks: 'Weken tot de volgende controle',
    weeks: (count: number) => `${count} ${count === 1 ? 'week' : 'weken'}`,
    saved: 'Volgende controle opgeslagen',
    remove: 'Controle verwijderen',
    removeTitle: 'Volgende controle verwijderen?',
    removed: 'Controle verwijderd',
  },
};
