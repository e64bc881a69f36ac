export const transfer = {
  csvImport: {
    title: 'Importa',
    intro:
      'Può importare dosi e risultati INR da un foglio di calcolo salvato come «CSV UTF-8», oppure da un file esportato da MedTimer o MyTherapy.',
    format:
      'Il foglio di calcolo deve avere una riga per ogni giorno, con le colonne data, dose, unità, INR e commento. Prima di salvare vedrà un’anteprima.',
    chooseFile: 'Scegli un file',
    example: (line: number, value: string) => `La riga ${line} contiene «${value}».`,
    questions: {
      columns: 'Che cosa contiene ogni colonna? Indichi la data, e poi la dose o l’INR.',
      medicine: 'Quale di questi è il Suo anticoagulante?',
      dateOrder: 'In queste date viene prima il giorno o il mese?',
      unit: 'Queste dosi sono in compresse o in mg?',
      strength: 'Quanti mg conteneva una di queste compresse?',
    },
    dateOrders: { dmy: 'Prima il giorno', mdy: 'Prima il mese' },
    noMedicine: 'Nessuno di questi',
    strengthInMg: 'Milligrammi per compressa',
    unknownStrength: 'Non lo so',
    chooseColumns: 'Scegli le colonne',
    column: (position: number) => `Colonna ${position}`,
    fields: {
      date: 'Data',
      time: 'Ora',
      dose: 'Dose',
      unit: 'Unità',
      inr: 'INR',
      comment: 'Commento',
      status: 'Presa o no',
      takenAt: 'Ora di assunzione',
      measuredAt: 'Ora dell’INR',
      drug: 'Farmaco',
      strength: 'Milligrammi per compressa',
      plannedDose: 'Dose prevista',
    },
    leftOut: 'Da non importare',
    rowCounts: (valid: number, skipped: number) =>
      `Righe: ${valid} ${valid === 1 ? 'valida' : 'valide'}, ${skipped} ${skipped === 1 ? 'ignorata' : 'ignorate'}`,
    unchanged: 'Già nel diario',
    entries: 'Voci da importare',
    skipped: 'Righe ignorate',
    line: (line: number, value: string) => `Riga ${line}: «${value}»`,
    markPastTaken: 'Segna le dosi passate come prese',
    markPastTakenHint:
      'Non viene aggiunto un orario. Se l’opzione è disattivata, risultano «Senza risposta».',
    upcoming: 'Da oggi in poi',
    includeUpcoming: 'Importa come dosi previste',
    duplicates: 'Date già nel diario',
    skipDuplicates: 'Ignora',
    overwriteDuplicates: 'Sostituisci',
    overwriteHint: 'Che cosa verrebbe sostituito:',
    confirm: 'Importa',
    inProgress: 'Importazione in corso',
    complete: 'Importazione completata',
  },
  rowProblems: {
    dateInvalid: 'Non è una data valida.',
    timeInvalid: 'Non è un orario valido per quel giorno.',
    unitInvalid: 'L’unità deve essere «mg» o «compresse».',
    statusInvalid: 'Lo stato deve essere «presa», «non presa» o «prevista».',
    otherMedicine: 'Non è il nome del suo anticoagulante.',
    doseMissing: 'Nella riga manca la quantità.',
    extraCell: 'Questa cella si trova oltre l’ultima colonna.',
    splitDecimal:
      'La virgola può indicare i decimali o separare due celle. In questo file scriva i decimali con il punto.',
    conflictingDoses: 'Il file contiene dosi diverse per questo giorno.',
  },
  fileErrors: {
    tooLarge: () => 'Il file supera il limite di 20 MB.',
    tooManyRows: () => 'Il file supera il limite di 100.000 righe.',
    notUtf8: () =>
      'Questo non è un file CSV in UTF-8. Nel foglio di calcolo scelga «Salva con nome» e poi «CSV UTF-8». Se è un file zip, prima lo estragga.',
    noRows: () => 'Nessuna riga da importare',
    unclosedQuote: (line: string) =>
      `Alla riga ${line} ci sono virgolette non chiuse. Le chiuda o le tolga.`,
    lineTooLong: (line: string) => `La riga ${line} supera il limite di 100.000 caratteri.`,
    secondHeader: (line: string) =>
      `Alla riga ${line} inizia una tabella con altre intestazioni. Salvi ogni tabella in un file a parte.`,
    notBackup: () => 'Il file non è un backup di questo diario, oppure è incompleto.',
    unsupportedVersion: (version: string) =>
      `Questa app non può leggere il formato del file (versione ${version}). Aggiorni l’app.`,
    invalidField: (path: string) => `Un valore manca o è errato: ${path}`,
    duplicateDose: (day: string) => `Il file contiene due dosi per la stessa data: ${day}.`,
    readBackMismatch: () => 'Il file non è stato salvato per intero. Provi con un’altra cartella.',
  },
  backup: {
    title: 'Esporta backup',
    intro:
      'Un solo file con una copia di tutti i dati e delle impostazioni. Lo conservi fuori da questo telefono.',
    last: 'Ultimo backup',
    never: 'Nessuno',
    overdue: 'Più di 30 giorni del diario non sono in nessun backup. Vuole farne uno?',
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
      weekly: 'Copia settimanale',
      import: 'Prima di importare',
      restore: 'Prima di ripristinare',
    },
    copyFailed:
      'Non è stato possibile fare la copia di sicurezza settimanale. Verifichi che sul telefono ci sia spazio libero.',
    whichTablets: 'Quali compresse ha adesso?',
    lostPause: (period: string) =>
      `La sua pausa (${period}) non è in questa copia. La inserisca di nuovo dopo.`,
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
    hint: 'Possibile fino alla prossima modifica',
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
