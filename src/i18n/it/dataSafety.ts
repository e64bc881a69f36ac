export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'Questo backup è di un diario diverso da quello su questo telefono. Potrebbe essere di un’altra persona: controlli il nome e lo schema.',
    otherDiaryQuestion: 'Sostituire il diario con un altro?',
    otherDiaryOwner: (name: string) => `L’app mostrerà le dosi di ${name}.`,
    otherDiaryUnnamed:
      'Questo backup non ha un nome. Continui solo se ha la certezza che sia il Suo.',
    plan: 'Schema in questo backup',
    changesDoses: 'Questo backup cambia le dosi dei prossimi 7 giorni. Le controlli qui sotto.',
    week: 'I prossimi 7 giorni',
    weekChanges: 'I prossimi 7 giorni, prima e dopo',
    weekUnchanged: 'Le dosi dei prossimi 7 giorni non cambiano.',
    highAmounts:
      'Queste quantità previste sono più alte del solito. Il file potrebbe essere danneggiato.',
    futureIntakes:
      'Questi giorni risultano segnati prima di arrivare. Il file potrebbe essere danneggiato, o l’orologio era sbagliato.',
    unusualQuestion: 'Queste voci sono corrette?',
    removeUnusual: 'No, escludile',
    keepUnusual: 'Sì, mantienile',
    removedAmountsHint:
      'Quei giorni restano senza dose e uno schema con quella quantità viene terminato. Inserisca poi le dosi prescritte.',
    missingEntries: (time: string) =>
      `Mancano le voci inserite dopo il giorno ${time}, compresi eventuali nuovi schemi o pause. Potrebbe aver già preso una dose che non risulta presa.`,
    understood: 'Ho capito',
    damagedEntry: (date: string) =>
      `La voce del giorno ${date} è danneggiata. Scelga un altro backup.`,
  },
  backupPrompt: {
    title: 'Fai un backup',
    postpone: 'Avvisami tra un mese',
  },
  weeklyBackup: {
    title: 'Backup ogni settimana',
    hint: 'Scelga una scheda di memoria o una cartella che viene copiata fuori da questo telefono. Quando la apre, l’app vi salva un backup a settimana e tiene gli ultimi quattro.',
    directory: 'Cartella',
    failed: (name: string) =>
      `Non è stato possibile salvare il backup settimanale in «${name}». Verifichi che la scheda o la cartella ci sia e abbia spazio libero.`,
    change: 'Cambia cartella',
  },
  lock: {
    actionWaits: 'La risposta al promemoria sarà registrata quando sblocca il diario.',
    title: 'Blocco dell’app',
    enable: 'Blocca il diario',
    on: 'Attivo',
    off: 'Non attivo',
    hint: 'Il diario si aprirà con il volto, l’impronta o il codice che sblocca questo telefono. Se il blocco del telefono viene tolto, il diario si apre senza.',
    showsAlertCard: 'Tessera di emergenza senza blocco',
    showsAlertCardHint:
      'Chiunque apra l’app potrà leggere la tessera, per esempio in caso di emergenza.',
    locked: 'Il diario è bloccato',
    unlock: 'Sblocca il diario',
    noPhoneLock: 'Questo telefono non ha un blocco schermo',
    noPhoneLockHint: 'Imposti prima un codice nelle impostazioni del telefono, poi riprovi.',
  },
};
