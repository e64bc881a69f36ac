export const rangeHistory = {
  rangeHistory: {
    question: 'É um intervalo novo ou uma correção?',
    explanation: 'Com um intervalo novo, os resultados anteriores mantêm o que tinham.',
    isNew: 'Novo a partir de uma data',
    correctSince: (day: string) => `Corrigir desde ${day}`,
    correctAll: 'Corrigir para todos os resultados',
    firstDay: 'Primeiro dia do novo intervalo',
    since: (range: string, day: string) => `${range} desde ${day}`,
    until: (range: string, day: string) => `${range} até ${day}`,
    formerTarget: (range: string) => `Alvo nessa data: ${range}`,
    title: 'Os seus intervalos',
    removeHint: 'Se anotou um intervalo por engano, toque nele para o remover.',
    remove: 'Remover este intervalo',
    removeMessage: (range: string) =>
      `Se remover este intervalo, os dias dele passam a ter o intervalo ${range}. Nenhum resultado é apagado.`,
    removed: 'Intervalo removido',
  },
};
