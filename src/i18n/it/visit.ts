export const visit = {
  clinicAnswer: {
    notHeardYet: 'Non ho ancora avuto risposta',
    notEntered: 'Risposta del centro non inserita',
    same: 'Uguale',
    changed: 'Cambiato',
    call: 'Chiama',
    dismiss: 'Chiudi questo avviso',
    noNumber: 'Il numero del centro non è nel diario',
    addNumber: 'Inserisci il numero',
    reminder: 'Apra il diario. Manca una risposta.',
  },
  continuePlan: {
    until: (day: string) => `Continua fino a ${day}`,
    withNoEnd: 'Continua senza data di fine',
    decline: 'Lascia così',
    needsNewPlan:
      'Il diario non può ripetere questo schema. Inserisca le dosi che Le indicano per i giorni successivi.',
  },
  appointment: {
    time: 'Ora (facoltativa)',
    location: 'Luogo (facoltativo)',
    earlyReminder: 'Se il controllo è presto, due ore prima.',
    wasThatCheck: (day: string) => `Era il controllo previsto per ${day}?`,
    yesThatCheck: 'Sì, quel controllo è fatto',
    noOtherCheck: 'No, mantieni quel controllo',
    whichDate: 'Nel diario c’è già un prossimo controllo. Qual è la data giusta?',
    keepDate: (day: string) => `Mantieni ${day}`,
    changeDate: (day: string) => `Sposta a ${day}`,
  },
};
