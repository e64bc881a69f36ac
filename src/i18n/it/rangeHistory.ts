import { prependArticle } from './grammar';

export const rangeHistory = {
  rangeHistory: {
    question: 'È un nuovo range o una correzione?',
    explanation: 'Con un nuovo range, i risultati precedenti mantengono quello che avevano.',
    isNew: 'Nuovo da una certa data',
    correctSince: (day: string) => `Correggi a partire ${prependArticle('dal', day)}`,
    correctAll: 'Correggi per tutti i risultati',
    firstDay: 'Primo giorno del nuovo range',
    since: (range: string, day: string) => `${range} ${prependArticle('dal', day)}`,
    until: (range: string, day: string) => `${range} fino ${prependArticle('al', day)}`,
    formerTarget: (range: string) => `Range di allora: ${range}`,
    title: 'I Suoi range',
    removeHint: 'Se ha inserito un range per errore, lo tocchi per eliminarlo.',
    remove: 'Elimina questo range',
    removeMessage: (range: string) =>
      `Se elimina questo range, per i suoi giorni varrà il range ${range}. Nessun risultato viene eliminato.`,
    removed: 'Range eliminato',
  },
};
