export const visit = {
  clinicAnswer: {
    notHeardYet: 'Ik heb nog niets gehoord',
    notEntered: 'Antwoord van de trombose\u00addienst niet ingevuld',
    same: 'Gelijk',
    changed: 'Gewijzigd',
    call: 'Bellen',
    dismiss: 'Deze melding sluiten',
    noNumber: 'Het nummer van de trombose\u00addienst is niet ingevuld',
    addNumber: 'Nummer invullen',
    reminder: 'Open uw dagboek. Er ontbreekt nog een antwoord.',
  },
  continuePlan: {
    until: (day: string) => `Doorgaan tot en met ${day}`,
    withNoEnd: 'Doorgaan zonder einddatum',
    decline: 'Zo laten',
    needsNewPlan:
      'Dit schema kan niet worden herhaald. Vul de doses in die u voor de dagen erna krijgt.',
  },
  appointment: {
    time: 'Tijd (niet verplicht)',
    location: 'Plaats (niet verplicht)',
    earlyReminder: 'Bij een vroege controle twee uur van tevoren.',
    wasThatCheck: (day: string) => `Was dit de controle van ${day}?`,
    yesThatCheck: 'Ja, die controle is gedaan',
    noOtherCheck: 'Nee, die controle blijft staan',
    whichDate: 'Er staat al een volgende controle. Welke datum klopt?',
    keepDate: (day: string) => `${day} houden`,
    changeDate: (day: string) => `Wijzigen in ${day}`,
  },
};
