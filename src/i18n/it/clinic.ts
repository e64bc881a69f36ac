export const clinic = {
  visit: {
    title: 'Il Suo schema',
    question: 'Che cosa ha detto il medico o il centro TAO sulle Sue dosi?',
    samePlan: 'Come prima',
    changedPlan: 'Lo schema è cambiato',
    notNow: 'Non ora',
    callClinic: 'Chiama il centro TAO',
  },
  pause: {
    title: 'Pausa',
    intro:
      'Indichi i giorni per i quali il medico o il centro TAO Le ha detto di non prendere la dose.',
    reason: 'Motivo (facoltativo)',
    suggestions: ['Intervento chirurgico', 'Cure dentistiche', 'INR alto'],
    days: 'Giorni di pausa',
    daysAfter: 'Previsto dopo la pausa',
    saved: 'Pausa salvata',
    upcoming: 'Pause già inserite',
    remove: 'Elimina questa pausa',
    removeMessage: 'Questi giorni tornano com’erano prima della pausa.',
    removed: 'Pausa eliminata',
  },
  takenAmount: {
    title: 'Ho preso una quantità diversa',
    timeQuestion: 'Quando è stata l’ultima assunzione?',
    earlier: 'Prima',
    total: 'Totale preso quel giorno',
  },
  doseSheet: {
    title: 'Foglio delle dosi',
    intro:
      'Le prossime quattro settimane su una pagina, a caratteri grandi, con una casella da spuntare ogni giorno.',
    heading: 'Le mie dosi',
    fileName: 'foglio-dosi',
    replaceHint:
      'Se cambiano lo schema o le compresse, butti via questo foglio e ne stampi uno nuovo.',
  },
  alertCard: {
    title: 'Tessera di emergenza',
    heading: 'Sono in terapia anticoagulante',
    fileName: 'tessera-emergenza',
    edit: 'Modifica dati',
    allOptional: 'Tutti i campi sono facoltativi.',
    print: 'Stampa in formato tessera',
    callContact: 'Chiama il contatto di emergenza',
    printHint: 'Ritagli lungo la linea esterna e pieghi a metà.',
    fields: {
      patientName: 'Nome e cognome',
      treatmentReason: 'Motivo della terapia',
      emergencyName: 'Contatto di emergenza',
      emergencyPhone: 'Telefono del contatto di emergenza',
      clinicPhone: 'Telefono del centro TAO',
    },
  },
};
