export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'Esta cópia é de um diário diferente do que está neste telefone. Pode ser de outra pessoa: verifique o nome e o esquema.',
    otherDiaryQuestion: 'Substituir o seu diário por outro?',
    otherDiaryOwner: (name: string) => `Passará a ver as doses de ${name}.`,
    otherDiaryUnnamed: 'Esta cópia não tem nome. Continue apenas se tiver a certeza de que é sua.',
    plan: 'Esquema desta cópia',
    changesDoses: 'Esta cópia altera as suas doses dos próximos 7 dias. Verifique-as abaixo.',
    week: 'Os próximos 7 dias',
    weekChanges: 'Os próximos 7 dias, antes e depois',
    weekUnchanged: 'As suas doses dos próximos 7 dias não mudam.',
    highAmounts:
      'Estas quantidades previstas são mais altas do que o habitual. O arquivo pode estar danificado.',
    futureIntakes:
      'Estes dias foram marcados antes de chegarem. O arquivo pode estar danificado, ou o relógio estava errado.',
    unusualQuestion: 'Estes dados estão certos?',
    removeUnusual: 'Não, deixar de fora',
    keepUnusual: 'Sim, manter',
    removedAmountsHint:
      'Esses dias ficam sem dose, e um esquema com essa quantidade é interrompido. Anote depois as doses da sua clínica.',
    missingEntries: (time: string) =>
      `Faltam as anotações feitas depois de ${time}, incluindo qualquer novo esquema ou pausa. Pode já ter tomado uma dose que não está marcada como tomada.`,
    understood: 'Entendi',
    damagedEntry: (date: string) => `A anotação de ${date} está danificada. Escolha outra cópia.`,
  },
  backupPrompt: {
    title: 'Fazer uma cópia',
    postpone: 'Lembrar daqui a um mês',
  },
  weeklyBackup: {
    title: 'Fazer uma cópia por semana',
    hint: 'Escolha um cartão de memória ou uma pasta que seja copiada para fora deste telefone. Ao ser aberto, o diário guarda lá uma cópia por semana e mantém as quatro últimas.',
    directory: 'Pasta',
    failed: (name: string) =>
      `Não foi possível guardar a cópia semanal em “${name}”. Verifique se o cartão ou a pasta existe e tem espaço livre.`,
    change: 'Mudar de pasta',
  },
  lock: {
    actionWaits: 'A sua resposta ao lembrete será anotada quando abrir o diário.',
    title: 'Bloqueio do diário',
    enable: 'Bloquear o diário',
    on: 'Ativado',
    off: 'Desativado',
    hint: 'O diário passa a abrir com o rosto, a impressão digital ou o código deste telefone. Se o bloqueio do telefone for removido, o diário abre sem ele.',
    showsAlertCard: 'Abrir o cartão de alerta sem bloqueio',
    showsAlertCardHint:
      'Qualquer pessoa que abra o diário poderá ler o cartão, por exemplo numa emergência.',
    locked: 'O seu diário está bloqueado',
    unlock: 'Abrir o diário',
    noPhoneLock: 'Este telefone não tem bloqueio',
    noPhoneLockHint: 'Defina primeiro um código nas configurações do telefone e tente de novo.',
  },
};
