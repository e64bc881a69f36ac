export const transfer = {
  csvImport: {
    title: 'Importar',
    intro:
      'Importe doses e resultados de INR de uma tabela no formato “CSV UTF-8” ou de uma exportação do MedTimer ou do MyTherapy.',
    format:
      'A tabela deve ter uma linha por dia, com as colunas data, dose, unidade, INR e comentário. Os dados são mostrados antes de serem guardados.',
    chooseFile: 'Escolher arquivo',
    example: (line: number, value: string) => `A linha ${line} contém “${value}”.`,
    questions: {
      columns: 'O que há em cada coluna? Escolha a data e também a dose ou o INR.',
      medicine: 'Qual destes é o seu anticoagulante?',
      dateOrder: 'Nestas datas, vem primeiro o dia ou o mês?',
      unit: 'Estas doses estão em comprimidos ou em mg?',
      strength: 'Quantos mg tinha cada um destes comprimidos?',
    },
    dateOrders: { dmy: 'Primeiro o dia', mdy: 'Primeiro o mês' },
    noMedicine: 'Nenhum destes',
    strengthInMg: 'Miligramas por comprimido',
    unknownStrength: 'Não sei',
    chooseColumns: 'Escolher colunas',
    column: (position: number) => `Coluna ${position}`,
    fields: {
      date: 'Data',
      time: 'Hora',
      dose: 'Dose',
      unit: 'Unidade',
      inr: 'INR',
      comment: 'Comentário',
      status: 'Tomada ou não',
      takenAt: 'Hora em que tomou',
      measuredAt: 'Hora do INR',
      drug: 'Medicamento',
      strength: 'Miligramas por comprimido',
      plannedDose: 'Dose prevista',
    },
    leftOut: 'Fica de fora',
    rowCounts: (valid: number, skipped: number) =>
      `Linhas: ${valid} ${valid === 1 ? 'válida' : 'válidas'}, ${skipped} ${skipped === 1 ? 'ignorada' : 'ignoradas'}`,
    unchanged: 'Já no seu diário',
    entries: 'Dados a importar',
    skipped: 'Linhas ignoradas',
    line: (line: number, value: string) => `Linha ${line}: “${value}”`,
    markPastTaken: 'Marcar as doses passadas como tomadas',
    markPastTakenHint:
      'A hora não é anotada. Com esta opção desativada, aparecem como “Sem resposta”.',
    upcoming: 'De hoje em diante',
    includeUpcoming: 'Anotar como doses previstas',
    duplicates: 'Datas que já estão no diário',
    skipDuplicates: 'Não importar',
    overwriteDuplicates: 'Substituir',
    overwriteHint: 'Se substituir, muda o seguinte:',
    confirm: 'Importar',
    inProgress: 'Importação em curso',
    complete: 'Importação concluída',
  },
  rowProblems: {
    dateInvalid: 'Não é uma data do calendário.',
    timeInvalid: 'Não é uma hora válida para esse dia.',
    unitInvalid: 'A unidade deve ser mg ou comprimidos.',
    statusInvalid: 'O estado deve ser “tomada”, “não tomada” ou “prevista”.',
    otherMedicine: 'Não é o nome do seu anticoagulante.',
    doseMissing: 'Falta a quantidade nesta linha.',
    extraCell: 'Esta célula está depois da última coluna.',
    splitDecimal:
      'A vírgula pode ser decimal ou separar duas células. No arquivo, escreva os decimais com ponto.',
    conflictingDoses: 'A tabela tem doses diferentes para este dia.',
  },
  fileErrors: {
    tooLarge: () => 'O arquivo ultrapassa o limite de 20 MB.',
    tooManyRows: () => 'O arquivo ultrapassa o limite de 100 mil linhas.',
    notUtf8: () =>
      'Não é um arquivo CSV em UTF-8. No programa da tabela, escolha “Guardar Como” ou “Salvar como” e depois “CSV UTF-8”. Se for um zip, extraia primeiro o conteúdo.',
    noRows: () => 'Não há linhas para importar',
    unclosedQuote: (line: string) =>
      `Na linha ${line} há aspas que não foram fechadas. Feche ou remova essas aspas.`,
    lineTooLong: (line: string) => `A linha ${line} ultrapassa o limite de 100 000 caracteres.`,
    secondHeader: (line: string) =>
      `Na linha ${line} começa uma tabela com outros cabeçalhos. Guarde cada tabela num arquivo separado.`,
    notBackup: () => 'O arquivo não é uma cópia de segurança deste diário ou está incompleto.',
    unsupportedVersion: (version: string) =>
      `O arquivo usa a versão ${version} do formato, que este diário não consegue ler. Instale a atualização do diário.`,
    invalidField: (path: string) => `Um valor está ausente ou incorreto: ${path}`,
    duplicateDose: (day: string) => `O arquivo tem duas doses com a data ${day}.`,
    readBackMismatch: () => 'O arquivo não foi guardado por inteiro. Tente outra pasta.',
  },
  backup: {
    title: 'Criar cópia de segurança',
    intro: 'Um arquivo com todos os seus dados e configurações. Guarde-o fora deste telefone.',
    last: 'Última cópia',
    never: 'Ainda nenhuma',
    overdue: 'O seu diário tem mais de 30 dias sem cópia de segurança. Quer fazer uma?',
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
    hint: 'É possível até fazer outra alteração',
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
