export const reminders = {
  notifications: {
    names: {
      doses: 'Promemoria delle dosi',
      checks: 'Promemoria dei controlli',
      taken: 'L’ho presa',
      snooze: 'Avvisami tra 30 minuti',
    },
    dose: 'Apra il diario per verificare e confermare.',
    // `confirming.recordedAt` can precede this text, so an implied subject would be the wrong dose.
    unconfirmed: 'La dose di questo promemoria non è ancora confermata nel diario.',
    checkTitle: (day: string) => `Controllo ${day}`,
    checkBody: 'È la data segnata nel diario.',
    windowExpiring: {
      title: 'Per favore, apra il diario',
      body: 'Se non lo apre, tra pochi giorni i promemoria si fermeranno.',
    },
    windowExpired: {
      title: 'I promemoria si sono fermati',
      body: 'Apra il diario per riattivarli.',
    },
    planEnded: {
      title: 'Lo schema è terminato',
      body: 'Nel diario non è inserita una dose per oggi.',
    },
    test: { title: 'Promemoria di prova', body: 'I promemoria appaiono e suonano così.' },
  },
  reminders: {
    title: 'Promemoria',
    off: 'Disattivato',
    next: 'Prossimo promemoria',
    noneDue: 'Nessuno',
    followUp: 'Avvisami di nuovo se non confermo',
    minutes: (count: number) => `${count} min`,
    showAmount: 'Mostra la quantità',
    showAmountHint: 'Altre persone possono leggerla sulla schermata di blocco.',
    check: 'Promemoria del controllo',
    checkHint: (time: string) => `Il giorno prima, e il giorno stesso alle ${time}.`,
    checkTime: 'Orario del giorno prima',
    sendTest: 'Invia promemoria di prova',
    testSent: 'Arriva tra 5 secondi',
    snoozed: 'Promemoria impostato',
    openSettings: 'Apri Impostazioni',
    problems: {
      permission:
        'I promemoria sono disattivati: questa app non è autorizzata a inviare notifiche.',
      dosesMuted: 'I promemoria delle dosi sono disattivati nelle impostazioni del telefono.',
      checksMuted: 'I promemoria dei controlli sono disattivati nelle impostazioni del telefono.',
      inexact:
        'Le sveglie esatte sono disattivate, quindi i promemoria possono tardare fino a un’ora. Consenta «Sveglie e promemoria».',
      failed: 'Non è stato possibile programmare i promemoria. Alcuni potrebbero non arrivare.',
    },
  },
};
