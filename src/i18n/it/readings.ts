export const readings = {
  inr: {
    name: 'INR',
    add: 'Aggiungi',
    empty: 'Ancora nessun risultato INR',
    emptyHint: 'Aggiunga ogni risultato quando lo riceve.',
    target: (range: string) => `Range ${range}`,
    badge: { in: 'Nel range', high: 'Fuori range: alto', low: 'Fuori range: basso' },
    positions: { in: 'Nel range', high: 'Alto', low: 'Basso' },
    deleteTitle: 'Eliminare questo risultato?',
    deleted: 'Risultato eliminato',
  },
  inrEditor: {
    title: 'Risultato INR',
    value: 'Valore INR',
    sign: 'Segno sul misuratore',
    signs: { none: 'Nessuno', '>': '> Maggiore', '<': '< Minore' },
    date: 'Data',
    time: 'Ora',
    comment: 'Commento (facoltativo)',
    commentPrompt:
      'Questo risultato è fuori range. C’è qualcosa da segnalare al medico o al centro TAO?',
    suggestions: ['Cibi ricchi di vitamina K', 'Malattia', 'Dose dimenticata', 'Nuovo farmaco'],
    saved: 'Risultato salvato',
  },
  check: {
    title: 'Prossimo controllo',
    hint: 'Inserisca la data indicata dal medico o dal centro TAO.',
    overdue: 'Data superata',
    inDays: (count: number): string =>
      count === 0 ? 'Oggi' : count === 1 ? 'Domani' : `Tra ${count} giorni`,
    inWeeks: 'Settimane al prossimo controllo',
    weeks: (count: number) => `${count} ${count === 1 ? 'settimana' : 'settimane'}`,
    saved: 'Controllo salvato',
    remove: 'Elimina controllo',
    removeTitle: 'Eliminare il prossimo controllo?',
    removed: 'Controllo eliminato',
  },
};
