export const visit = {
  clinicAnswer: {
    notHeardYet: 'Ainda não tive resposta',
    notEntered: 'Resposta da clínica por anotar',
    same: 'Igual',
    changed: 'Mudou',
    call: 'Ligar',
    dismiss: 'Fechar este aviso',
    noNumber: 'O número da clínica não está no diário',
    addNumber: 'Anotar o número',
    reminder: 'Abra o seu diário. Falta anotar uma resposta.',
  },
  continuePlan: {
    until: (day: string) => `Continuar até ${day}`,
    withNoEnd: 'Continuar sem data final',
    decline: 'Deixar como está',
    needsNewPlan:
      'O diário não pode repetir este esquema. Anote as doses que a clínica indicar para os dias seguintes.',
  },
  appointment: {
    time: 'Hora (opcional)',
    location: 'Local (opcional)',
    earlyReminder: 'Se o exame for cedo, duas horas antes.',
    wasThatCheck: (day: string) => `Este foi o exame marcado para ${day}?`,
    yesThatCheck: 'Sim, esse exame está feito',
    noOtherCheck: 'Não, manter esse exame',
    whichDate: 'O diário já tem um próximo exame. Qual é a data certa?',
    keepDate: (day: string) => `Manter ${day}`,
    changeDate: (day: string) => `Mudar para ${day}`,
  },
};
