import type { ValidationReason } from '../../diary/validation';

const getTabletNoun = (count: number): string =>
  count > 0 && count <= 1 ? 'compressa' : 'compresse';

export const basics = {
  common: {
    pleaseWait: 'Un momento…',
    updatingDiary: 'Aggiornamento del diario…',
    appName: 'Dose Diary',
    save: 'Salva',
    saved: 'Salvato',
    // `cancel` and `undo` share dialogs, so neither can be the usual "Annulla".
    cancel: 'Indietro',
    back: 'Indietro',
    ok: 'OK',
    continue: 'Continua',
    delete: 'Elimina',
    undo: 'Annulla inserimento',
    notSet: 'Non indicato',
    tryAgain: 'Riprova',
    done: 'Fine',
    period: 'Periodo',
    firstDay: 'Primo giorno',
    lastDay: 'Ultimo giorno',
    showMore: (count: number) => `Mostra altro (${count})`,
    becomes: (old: string, next: string) => `da ${old} a ${next}`,
    labelled: (label: string, value: string) => `${label}: ${value}`,
    clear: (label: string) => `Cancella: ${label}`,
    increase: (label: string) => `Aumenta: ${label}`,
    decrease: (label: string) => `Diminuisci: ${label}`,
    discardTitle: 'Uscire senza salvare?',
    discard: 'Esci senza salvare',
    fieldFull: 'Questo campo è pieno: non entra altro testo.',
    keepEditing: 'Continua a modificare',
    disclaimer:
      'Questo diario non dà consigli sulle dosi. Prenda solo quelle prescritte dal medico o dal centro TAO.',
    onlyOnThisPhone:
      'Il diario si trova solo su questo telefono. Nessun dato viene inviato, quindi spetta a Lei fare i backup.',
  },
  tabs: { Today: 'Oggi', Calendar: 'Calendario', Inr: 'INR', Chart: 'Grafico', More: 'Altro' },
  amounts: {
    mg: 'mg',
    tablets: getTabletNoun,
    tabletsShort: 'cpr',
    spokenMg: (figure: string, value: number) =>
      value === 1 ? 'un milligrammo' : `${figure} milligrammi`,
    spokenFraction(whole: number, quarters: 1 | 2 | 3): string {
      const fraction = { 1: 'un quarto', 2: 'mezza', 3: 'tre quarti' }[quarters];
      if (whole === 0) return quarters === 2 ? 'mezza compressa' : `${fraction} di compressa`;
      const count = ['', 'una', 'due', 'tre', 'quattro'][whole] ?? whole;
      return `${count} ${getTabletNoun(whole)} e ${fraction}`;
    },
    tabletsOf: (tablets: string, strength: string) => `${tablets} da ${strength}`,
    drugWithStrength: (drug: string, strength: string) => `${drug}, compresse da ${strength}`,
    outdated: 'Da reinserire',
    outdatedWhy: 'Questa dose era prevista per compresse diverse da quelle che ha ora.',
    amount: 'Quantità',
    other: 'Altra quantità',
    typeIn: { tablet: 'Numero di compresse', mg: 'Quantità in mg' },
    highest: (limit: string) => `Limite di inserimento: ${limit}.`,
  },
  states: {
    planned: 'Prevista',
    taken: 'Presa',
    takenAt: (time: string) => `Presa alle ${time}`,
    takenOn: (dayAndTime: string) => `Presa ${dayAndTime}`,
    // "Dimenticata" or "Saltata" would assert that the dose was not taken, which is unknown.
    missed: 'Senza risposta',
    notConfirmed: 'Non confermata',
    notTaken: 'Non presa',
    skip: 'Pausa',
    none: 'Nessuna dose',
    late: 'Confermata in ritardo',
    differentAmount: 'Presa una quantità diversa',
    hasNote: 'Con una nota',
  },
  failures: {
    storageFull:
      'Il telefono non ha spazio libero, quindi non è stato salvato nulla. Elimini alcune foto o app e riprovi.',
    title: 'Operazione non riuscita',
    unexpected:
      'Il diario non è cambiato. Riprovi e verifichi che sul telefono ci sia spazio libero.',
    read: 'Al momento non è possibile leggere il diario.',
    startTitle: 'Impossibile avviare l’app',
    crashTitle: 'Questa schermata si è bloccata',
    crash: 'Tutto ciò che ha salvato è ancora nel diario.',
    crashWayBack: 'Torna al diario',
  },
  validationErrors: {
    appointmentUnanswered: 'Scelga la data del prossimo controllo.',
    editedDaysUnanswered: 'Scelga se mantenere i giorni modificati uno per uno.',
    dayPaused: 'Questo giorno è in una pausa. Prima modifichi o elimini la pausa.',
    noPause: 'Questa pausa non è più nel diario.',
    pauseOverlaps:
      'Alcuni di questi giorni sono già in una pausa. Apra quella pausa per modificarla.',
    amountUnreadable: 'Inserisca una sola quantità, ad esempio «5», «2,5» o «0,75».',
    amountAmbiguous:
      'Questo numero si può leggere in due modi. Lo scriva nella forma 1,5 oppure 1500.',
    amountInexact: 'Una quantità può avere al massimo quattro decimali.',
    amountOverLimit:
      'Questa quantità supera il limite giornaliero impostato. Se è corretta, modifichi «Limite di inserimento» in «Altro».',
    amountMissing: 'Indichi una quantità o scriva una nota.',
    strengthInvalid: 'Inserisca i mg di una compressa, come indicato sulla confezione.',
    strengthListInvalid: 'Indichi ogni dosaggio una sola volta, e al massimo 12.',
    currentStrengthMissing:
      'Salvi prima i mg delle compresse che già prende, in «Farmaco e compresse».',
    severalStrengthsNeedMg: 'Con più dosaggi, le dosi si indicano in mg.',
    combinationMismatch:
      'La somma di queste compresse non corrisponde alla dose. Controlli lo schema del medico.',
    tabletCountInvalid: 'Scriva un numero di compresse fino a 2000, ad esempio 28 o 13,5.',
    doseTimingUnanswered: 'Indichi se ha contato prima o dopo la dose di oggi.',
    stockNotCounted: 'Conti prima queste compresse.',
    limitInvalid: 'Inserisca una quantità maggiore di 0, fino a 40 compresse o 2000 mg.',
    drugMissing: 'Inserisca il nome del farmaco.',
    medicineChanged: 'Il farmaco o le compresse sono cambiati. Inserisca di nuovo la quantità.',
    inrUnreadable: 'Inserisca un numero, ad esempio 2,5.',
    inrTooPrecise: 'Un INR ha al massimo due decimali.',
    inrTooLow: 'Non si può inserire un INR inferiore a 0,5.',
    inrTooHigh:
      'Non si può inserire un INR superiore a 10. Verifichi la virgola. Un risultato più alto si registra come >10.',
    rangeInverted: 'Il limite inferiore deve essere più basso di quello superiore.',
    dayOutOfReach: 'Scelga una data dal 1940 in poi, non oltre dieci anni da oggi.',
    futureDay: 'Non si può confermare un giorno futuro.',
    futureTime: 'Quest’ora non è ancora arrivata.',
    questionUnanswered: 'Prima serve la Sua risposta. Riprovi.',
    timeBeforeDose: 'Quest’ora precede il giorno della dose.',
    noDose: 'In questo giorno la dose non risulta più.',
    skipNotConfirmable: 'Questo è un giorno di «Pausa»: non c’è una dose da confermare.',
    takenCannotBeSkip: 'Una dose presa non può diventare una «Pausa». Prima annulli la conferma.',
    dayAlreadyTaken:
      'La dose di quel giorno è già stata presa. Per correggerla, apra quel giorno in «Calendario».',
    cycleLength: 'Un ciclo dura da 1 a 28 giorni.',
    cycleIncomplete:
      'Indichi una quantità per ogni giorno. Per un giorno senza dose, tocchi «Pausa».',
    endBeforeStart: 'L’ultimo giorno non può precedere il primo.',
    planNotApplied: 'Il nuovo schema non è stato applicato: tutti i giorni hanno già una dose.',
    noPlan: 'In quella data lo schema è già terminato.',
    noteMissing: 'Scriva prima la nota.',
    noNote: 'Questa nota non è più nel diario.',
    noReading: 'Questo risultato non è più nel diario.',
    checkInPast: 'Il prossimo controllo non può avere una data passata.',
    checkNotAfterReading: 'Il prossimo controllo deve essere dopo il giorno di questo risultato.',
    takenAmountMissing: 'Indichi la quantità che ha preso.',
    pauseTooLong:
      'Il diario accetta pause di un anno al massimo. Per periodi più lunghi, usi «Termina schema».',
    emptyPeriod: 'Nessun dato in questo periodo',
    textTooLong: 'Questo testo è troppo lungo. Lo accorci e salvi di nuovo.',
    undoExpired: 'Non è più possibile annullare, perché nel frattempo il diario è cambiato.',
    notSetUp: 'Prima completi la configurazione.',
  } satisfies Record<ValidationReason, string>,
};
