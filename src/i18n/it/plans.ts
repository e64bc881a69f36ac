import { prependArticle } from './grammar';

export const plans = {
  scheduleEditor: {
    title: 'Schema',
    start: 'Data di inizio',
    end: 'Data di fine',
    noEnd: 'Nessuna',
    cycleLength: 'Durata del ciclo',
    days: (count: number) => `${count} ${count === 1 ? 'giorno' : 'giorni'}`,
    total: 'Totale',
    weeklyTotal: (total: string) => `${total} a settimana`,
    averageWeeklyTotal: (total: string) => `${total} a settimana in media`,
    noEndTitle: 'Salvare questo schema senza data di fine?',
    before: 'Prima',
    preview: 'Primi 14 giorni',
    saved: 'Schema salvato',
  },
  scheduleReview: {
    replaceEditedDays: 'No, usa il nuovo schema',
    keepEditedDays: 'Sì, mantienili',
    editedDaysQuestion: 'Ha modificato questi giorni uno per uno. Restano così?',
    title: 'Verifica delle modifiche',
    question: 'Alcuni giorni hanno già una dose. Le dosi già prese non cambiano mai.',
    replace: 'Sostituisci le dosi non confermate',
    keep: 'Mantieni le dosi attuali',
    ifReplaced: 'Se sostituisce',
    olderPlanEnds: (day: string) =>
      `Il nuovo schema vale ${prependArticle('dal', day)}. Quello precedente non riprenderà.`,
    nothingFollows: (day: string) =>
      `Dopo ${prependArticle('il', day)} nel diario non è prevista alcuna dose.`,
    follows: (day: string, dose: string) =>
      `Dopo ${prependArticle('il', day)}, la voce successiva è ${dose}.`,
    skipsStay: (days: string) => `I giorni di pausa che ha inserito restano: ${days}.`,
  },
  plan: {
    title: 'Schema attuale',
    later: 'Schema successivo',
    empty: 'Nessuno schema in corso',
    emptyHint: 'Inserisca le dosi scritte sul foglio del medico o del centro TAO.',
    from: (day: string) => `A partire ${prependArticle('dal', day)}, senza data di fine`,
    change: 'Modifica schema',
    stop: 'Termina schema',
    stopFrom: 'Primo giorno senza questo schema',
    stopTitle: (day: string) => `Terminare questo schema a partire da ${day}?`,
    stopMessage:
      'Da quel giorno in poi, le dosi non confermate dello schema saranno eliminate, con i loro promemoria.',
    alsoStops: 'Termina anche questo schema',
    remainingDoses: 'Queste dosi sono state inserite una per una. Eliminare anche queste?',
    removeRemaining: 'Eliminale',
    keepRemaining: 'Mantienile',
    stopped: 'Schema terminato',
  },
};
