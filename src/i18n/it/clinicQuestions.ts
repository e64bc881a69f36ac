import { prependArticle } from './grammar';

export const clinicQuestions = {
  notes: {
    title: 'Note',
    editorTitle: 'Nota',
    add: 'Aggiungi nota',
    text: 'La Sua nota',
    suggestions: ['Antibiotico', 'Iniezioni di eparina'],
    duration: 'Quanto dura?',
    oneDay: 'Un giorno',
    severalDays: 'Più giorni',
    untilEnded: 'Finché non la chiudo',
    ongoing: (firstDay: string) => `A partire ${prependArticle('dal', firstDay)}, in corso`,
    endToday: 'Chiudi oggi',
    hint: 'La nota è per Lei e per il Suo centro. Il diario non ricorda e non controlla altri farmaci.',
    saved: 'Nota salvata',
    deleteTitle: 'Eliminare questa nota?',
    deleted: 'Nota eliminata',
    empty: 'Ancora nessuna nota',
    emptyHint:
      'Annoti un nuovo farmaco, una malattia o un sanguina\u00admento. Il medico lo chiederà.',
  },
  sinceInr: {
    title: 'Dal Suo ultimo INR',
    lastWeek: 'Gli ultimi 7 giorni',
    deviations: 'Dosi mancate o diverse',
    planChanges: 'Modifiche dello schema',
    nothing: 'Nulla di registrato',
    editedDay: 'Modifica del giorno',
    insteadOf: (actual: string, planned: string) => `${actual} invece di ${planned}`,
    unplanned: (actual: string) => `${actual}, senza dose prevista`,
    newPlan: 'Nuovo schema',
    share: 'Condividi come testo',
  },
  readingDetails: {
    source: 'Misurato con (facoltativo)',
    sources: { meter: 'Misuratore', lab: 'Laboratorio' },
    weekBefore: '7 giorni precedenti',
  },
  reportDetails: {
    optional: (label: string) => `${label} (dato facoltativo)`,
    birthDate: 'Data di nascita',
    patientNumber: 'Codice paziente',
    formerDrug: (drug: string, lastDay: string) => `${drug} fino ${prependArticle('al', lastDay)}`,
    newerReadings: (lastDay: string) =>
      `Questo periodo esclude risultati INR più recenti. Data dell’ultimo: ${lastDay}.`,
  },
};
