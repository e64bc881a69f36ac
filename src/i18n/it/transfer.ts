export const transfer = {
  backup: {
    title: 'Esporta backup',
    intro:
      'Un solo file con una copia di tutti i dati e delle impostazioni. Lo conservi fuori da questo telefono.',
    last: 'Ultimo backup',
    never: 'Nessuno',
    overdue: 'Almeno 30 giorni non sono in nessun backup.',
    save: 'Salva in una cartella',
    share: 'Condividi',
    saved: 'Backup salvato',
    sharedQuestion: 'Ha inviato o salvato il backup?',
    sharedYes: 'Sì, l’ho fatto',
    sharedNo: 'Non questa volta',
    csvTitle: 'Esporta tabella',
    csvIntro:
      'Le dosi e i risultati INR in un file CSV. Non contiene lo schema né le impostazioni, quindi non è un backup.',
    csvSaved: 'Tabella salvata',
    doses: 'Dosi',
    readings: 'Risultati INR',
  },
  restore: {
    title: 'Ripristina backup',
    intro: 'Vedrà che cosa contiene il backup prima di qualsiasi sostituzione.',
    unreadable: 'Impossibile leggere il backup',
    copies: 'Copie di sicurezza su questo telefono',
    copyReasons: {
      retry: 'Tra due ripristini',
      upgrade: 'Prima di aggiornare l’app',
      weekly: 'Copia settimanale',
      import: 'Prima di importare',
      restore: 'Prima di ripristinare',
    },
    copyFailed:
      'Non è stato possibile fare la copia di sicurezza settimanale. Verifichi che sul telefono ci sia spazio libero.',
    whichTablets: 'Quali compresse ha adesso?',
    lostPause: (period: string) =>
      `La Sua pausa (${period}) non è in questo backup. La inserisca di nuovo dopo.`,
    madeOn: 'Data del backup',
    takenDoses: 'Dosi prese',
    lastEntry: 'Ultima voce',
    replaces:
      'Questo backup sostituisce tutto il diario. Prima viene fatta una copia di sicurezza.',
    lostEntries: (count: number) =>
      count === 1
        ? '1 voce più recente del diario non è in questo backup e sarà eliminata.'
        : `${count} voci più recenti del diario non sono in questo backup e saranno eliminate.`,
    keepRecentDoses: 'Mantieni le dosi confermate nelle ultime 48 ore',
    confirm: 'Ripristina',
    confirmReplace: 'Sostituisci il diario',
    inProgress: 'Ripristino in corso',
    complete: 'Backup ripristinato',
    planPrompt:
      'Questo schema proviene da un backup. È l’ultimo che Le ha dato il medico o il centro TAO?',
    reviewPlan: 'Vedi lo schema',
    planIsCurrent: 'Sì, è quello attuale',
  },
  undoTransfer: {
    import: 'Annulla importazione',
    restore: 'Annulla ripristino',
    hint: 'Possibile fino alla prossima voce',
    message: 'Il diario tornerà com’era prima.',
  },
  erase: {
    title: 'Cancella tutti i dati',
    question: 'Cancellare tutti i dati?',
    message:
      'Il diario, le impostazioni, le copie di sicurezza e i promemoria saranno cancellati da questo telefono. Non si potrà tornare indietro. I file che ha salvato o condiviso restano dove sono.',
    confirm: 'Cancella tutto',
    complete: 'Dati cancellati',
  },
  recovery: {
    title: 'Impossibile aprire il diario',
    damaged:
      'Il file del diario è danneggiato o illeggibile. Resta su questo telefono, anche se Lei ripristina un backup.',
    newer:
      'Il diario è stato salvato da una versione più recente di questa app. Aggiorni l’app per aprirlo. Il file resta su questo telefono, anche se Lei ripristina un backup.',
    startNew: 'Inizia un nuovo diario',
    startNewMessage: 'Il nuovo diario sarà vuoto. Non conterrà i dati inseriti finora.',
  },
};
