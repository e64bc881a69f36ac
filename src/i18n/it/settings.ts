import { prependArticle } from './grammar';

export const settings = {
  setup: {
    tagline: 'La dose di ogni giorno e i risultati INR, in un unico diario.',
    start: 'Inizia',
    drugTitle: 'Il Suo farmaco',
    finish: 'Fine',
    reminder: 'Promemoria giornaliero',
    reminderTime: 'Ora del promemoria',
  },
  drugPicker: {
    historical: 'Oggi poco usati',
    search: 'Cerchi il nome scritto sulla confezione',
    other: 'Altro',
    otherHint: 'Scriva un nome che non è in elenco',
    otherName: 'Nome del farmaco',
    noMatch: 'Nessun farmaco in elenco ha questo nome.',
    notAntagonist: (drug: string) =>
      `${drug} non è un antagonista della vitamina K. Il diario non è adatto a questo farmaco.`,
  },
  medicine: {
    title: 'Farmaco e compresse',
    drug: 'Farmaco',
    unit: 'Le mie dosi sono indicate in',
    units: { tablet: 'Compresse', mg: 'Milligrammi' },
    strength: 'Milligrammi per compressa (facoltativo)',
    strengthHint: 'Sono indicati sulla confezione.',
    unitWarningTitle: 'Cambiare unità?',
    unitWarning:
      'Senza i mg per compressa, le dosi non si possono convertire. Lo storico e lo schema mantengono l’unità originale.',
    changeUnit: 'Cambia unità',
    firstStrengthTitle: (strength: string) =>
      `Anche le dosi già nel diario si riferiscono a compresse da ${strength}?`,
    firstStrengthYes: 'Sì, le stesse compresse',
    firstStrengthNo: 'No, queste compresse sono nuove',
    whyTitle: 'Che cosa è cambiato?',
    switched: 'Ho cambiato compresse',
    mistaken: 'Avevo sbagliato a scrivere',
    removeTitle: 'Eliminare le dosi previste?',
    removeMessage:
      'Queste dosi erano previste per le compresse di prima e non vengono ricalcolate. Inserisca poi il nuovo schema del medico o del centro TAO. Le dosi passate e i giorni di pausa restano.',
    remove: 'Elimina e continua',
    correctTitle: 'Correggere lo storico?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `A partire ${prependArticle('dal', firstDay)}, le dosi registrate come «${old}» diventano «${next}». Le dosi precedenti e le quantità che ha inserito non cambiano.`,
    correct: 'Correggi lo storico',
  },
  range: {
    title: 'Range terapeutico INR',
    hint: 'Inserisca il range indicato dal medico o dal centro TAO.',
    low: 'Limite inferiore',
    high: 'Limite superiore',
  },
  limit: {
    title: 'Limite di inserimento',
    hint: 'Il diario non accetta dosi giornaliere più alte, per evitare errori di battitura. Alzi questo limite solo se la prescrizione lo richiede.',
  },
  language: { title: 'Lingua', system: 'Quella del telefono' },
  more: {
    doses: 'Le Sue dosi',
    tablets: 'Le Sue compresse',
    checks: 'I Suoi controlli INR',
    documents: 'Da stampare o mostrare',
    settings: 'Impostazioni',
    files: 'Backup e file',
  },
};
