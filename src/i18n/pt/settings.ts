export const settings = {
  setup: {
    tagline: 'A sua dose diária e os seus resultados de INR, num só lugar.',
    start: 'Começar',
    drugTitle: 'O seu medicamento',
    finish: 'Concluir',
    reminder: 'Lembrete diário',
    reminderTime: 'Hora do lembrete',
  },
  drugPicker: {
    historical: 'Pouco usados hoje',
    search: 'Procure o nome que está na caixa',
    other: 'Outro',
    otherHint: 'Escreva um nome que não esteja na lista',
    otherName: 'Nome do medicamento',
    noMatch: 'Nenhum medicamento da lista tem esse nome.',
    notAntagonist: (drug: string) =>
      `${drug} não é um antagonista da vitamina K. Este diário não foi feito para esse medicamento.`,
  },
  medicine: {
    title: 'Medicamento e comprimidos',
    drug: 'Medicamento',
    unit: 'As minhas doses são indicadas em',
    units: { tablet: 'Comprimidos', mg: 'Miligramas' },
    strength: 'Miligramas por comprimido (opcional)',
    strengthHint: 'São os mg indicados na caixa.',
    unitWarningTitle: 'Mudar a unidade?',
    unitWarning:
      'Sem os mg por comprimido, as doses não podem ser convertidas. O histórico e o esquema mantêm a unidade original.',
    changeUnit: 'Mudar unidade',
    firstStrengthTitle: (strength: string) =>
      `As doses já anotadas também correspondem a comprimidos de ${strength}?`,
    firstStrengthYes: 'Sim, são os mesmos',
    firstStrengthNo: 'Não, estes são diferentes',
    whyTitle: 'O que mudou?',
    switched: 'Tenho comprimidos diferentes',
    mistaken: 'Errei ao anotar',
    removeTitle: 'Remover as doses previstas?',
    removeMessage:
      'O que estava previsto era para os comprimidos anteriores, e nada é recalculado. A seguir, anote o novo esquema da sua clínica. As doses passadas e os dias de pausa são mantidos.',
    remove: 'Remover e continuar',
    correctTitle: 'Corrigir o histórico?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `A partir de ${firstDay}, as doses anotadas como “${old}” mudam para “${next}”. As doses anteriores e as quantidades que anotou ficam iguais.`,
    correct: 'Corrigir histórico',
  },
  range: {
    title: 'Intervalo terapêutico do INR',
    hint: 'Use o intervalo que a sua clínica indicou.',
    low: 'Limite inferior',
    high: 'Limite superior',
  },
  limit: {
    title: 'Limite da dose diária',
    hint: 'O diário recusa quantidades maiores para evitar enganos ao escrever. Aumente este limite apenas se a sua prescrição exigir.',
  },
  language: { title: 'Idioma', system: 'Igual ao do telefone' },
  more: {
    doses: 'As suas doses',
    tablets: 'Os seus comprimidos',
    checks: 'Os seus exames de INR',
    documents: 'Para imprimir ou mostrar',
    settings: 'Configurações',
    files: 'Cópias e importação',
  },
};
