export const transfer = {
  backup: {
    title: 'Criar cópia de segurança',
    intro: 'Um arquivo com todos os seus dados e configurações. Guarde-o fora deste telefone.',
    last: 'Última cópia',
    never: 'Ainda nenhuma',
    overdue: 'Há 30 dias ou mais sem cópia de segurança.',
    save: 'Guardar numa pasta',
    share: 'Enviar',
    saved: 'Cópia guardada',
    sharedQuestion: 'Enviou ou guardou a cópia?',
    sharedYes: 'Sim',
    sharedNo: 'Desta vez não',
    csvTitle: 'Exportar tabela',
    csvIntro:
      'As suas doses e resultados de INR numa tabela CSV. Não inclui o esquema nem as configurações, por isso não é uma cópia de segurança.',
    csvSaved: 'Tabela guardada',
    doses: 'Doses',
    readings: 'Resultados de INR',
  },
  restore: {
    title: 'Restaurar cópia',
    intro: 'O conteúdo da cópia de segurança é mostrado antes de qualquer substituição.',
    unreadable: 'Não foi possível ler a cópia',
    copies: 'Cópias automáticas neste telefone',
    copyReasons: {
      retry: 'Entre duas restaurações',
      upgrade: 'Antes de uma atualização',
      weekly: 'Cópia semanal',
      import: 'Antes de importar',
      restore: 'Antes de restaurar',
    },
    copyFailed:
      'Não foi possível fazer a cópia automática semanal. Verifique se o telefone tem espaço livre.',
    whichTablets: 'Que comprimidos tem agora?',
    lostPause: (period: string) =>
      `A sua pausa (${period}) não está nesta cópia. Anote-a de novo depois.`,
    madeOn: 'Data da cópia',
    takenDoses: 'Doses tomadas',
    lastEntry: 'Última anotação',
    replaces:
      'Esta cópia substitui todo o seu diário. Antes, é feita uma cópia automática do atual.',
    lostEntries: (count: number) =>
      count === 1
        ? 'O seu diário tem 1 anotação mais recente que não está nesta cópia e será removida.'
        : `O seu diário tem ${count} anotações mais recentes que não estão nesta cópia e serão removidas.`,
    keepRecentDoses: 'Manter as doses confirmadas nas últimas 48 horas',
    confirm: 'Restaurar',
    confirmReplace: 'Substituir o meu diário',
    inProgress: 'Restauração em curso',
    complete: 'Cópia restaurada',
    planPrompt:
      'Este esquema vem de uma cópia de segurança. É o mais recente que a sua clínica indicou?',
    reviewPlan: 'Ver o esquema',
    planIsCurrent: 'Sim, é o atual',
  },
  undoTransfer: {
    import: 'Desfazer importação',
    restore: 'Desfazer restauração',
    hint: 'É possível até à próxima anotação',
    message: 'O seu diário volta a ficar como estava.',
  },
  erase: {
    title: 'Apagar todos os dados',
    question: 'Apagar todos os dados?',
    message:
      'O seu diário, as configurações, as cópias automáticas e os lembretes serão apagados deste telefone. Não é possível desfazer. Os arquivos que guardou ou enviou ficam onde estão.',
    confirm: 'Apagar tudo',
    complete: 'Todos os dados foram apagados',
  },
  recovery: {
    title: 'Não foi possível abrir o diário',
    damaged:
      'O arquivo do diário está danificado ou não pode ser lido. Fica guardado neste telefone, mesmo que restaure uma cópia de segurança.',
    newer:
      'Os dados foram guardados por uma versão mais recente do diário. Instale a atualização para poder abri-los. O arquivo fica guardado neste telefone, mesmo que restaure uma cópia de segurança.',
    startNew: 'Começar um novo diário',
    startNewMessage: 'O novo diário começa vazio, sem as suas anotações anteriores.',
  },
};
