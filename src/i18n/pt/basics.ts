import type { ValidationReason } from '../../diary/validation';
import { formatAtTime } from './grammar';

export const basics = {
  common: {
    pleaseWait: 'Um momento…',
    updatingDiary: 'Atualização do diário…',
    appName: 'Dose Diary',
    save: 'Guardar',
    saved: 'Guardado',
    cancel: 'Cancelar',
    back: 'Voltar',
    ok: 'OK',
    continue: 'Continuar',
    delete: 'Apagar',
    undo: 'Desfazer',
    notSet: 'A definir',
    tryAgain: 'Tentar de novo',
    done: 'Concluir',
    period: 'Período',
    firstDay: 'Primeiro dia',
    lastDay: 'Último dia',
    showMore: (count: number) => `Ver mais (${count})`,
    becomes: (old: string, next: string) => `${old} passa a ser ${next}`,
    labelled: (label: string, value: string) => `${label}: ${value}`,
    clear: (label: string) => `Limpar: ${label}`,
    increase: (label: string) => `Aumentar: ${label}`,
    decrease: (label: string) => `Diminuir: ${label}`,
    discardTitle: 'Sair sem guardar?',
    discard: 'Descartar alterações',
    fieldFull: 'Este campo está cheio: não cabe mais texto.',
    keepEditing: 'Continuar a editar',
    disclaimer:
      'Este diário não dá conselhos sobre doses. Tome apenas as doses que o seu médico ou a sua clínica indicou.',
    onlyOnThisPhone:
      'O seu diário está apenas neste telefone. Nada é enviado para fora dele, por isso as cópias de segurança ficam por sua conta.',
  },
  tabs: { Today: 'Hoje', Calendar: 'Calendário', Inr: 'INR', Chart: 'Gráfico', More: 'Mais' },
  amounts: {
    mg: 'mg',
    tablets(count: number): string {
      if (count === 0.5 || count === 1) return 'comprimido';
      return count > 0 && count < 1 ? 'de comprimido' : 'comprimidos';
    },
    tabletsShort: 'comp',
    spokenMg: (figure: string, value: number) =>
      `${figure} ${value === 1 ? 'miligrama' : 'miligramas'}`,
    spokenFraction(whole: number, quarters: 1 | 2 | 3): string {
      const fraction = { 1: 'um quarto', 2: 'meio', 3: 'três quartos' }[quarters];
      if (whole === 0) return quarters === 2 ? 'meio comprimido' : `${fraction} de comprimido`;
      const count = ['', 'um', 'dois', 'três', 'quatro'][whole] ?? whole;
      return `${count} ${whole === 1 ? 'comprimido' : 'comprimidos'} e ${fraction}`;
    },
    tabletsOf: (tablets: string, strength: string) => `${tablets} de ${strength}`,
    drugWithStrength: (drug: string, strength: string) => `${drug}, comprimidos de ${strength}`,
    outdated: 'Anotar de novo',
    outdatedWhy: 'Esta dose estava prevista para comprimidos diferentes dos atuais.',
    amount: 'Quantidade',
    other: 'Outra quantidade',
    typeIn: { tablet: 'Número de comprimidos', mg: 'Quantidade em mg' },
    highest: (limit: string) => `É possível anotar até ${limit}.`,
  },
  states: {
    planned: 'Prevista',
    taken: 'Tomada',
    takenAt: (time: string) => `Tomada ${formatAtTime(time)}`,
    takenOn: (dayAndTime: string) => `Tomada: ${dayAndTime}`,
    // The dose may have been taken, so "Esquecida" or "Em falta" could prompt a double dose.
    missed: 'Sem resposta',
    notConfirmed: 'Não confirmada',
    notTaken: 'Não tomada',
    skip: 'Pausa',
    none: 'Sem dose',
    late: 'Confirmada mais tarde',
    differentAmount: 'Tomada em quantidade diferente',
    hasNote: 'Com nota',
  },
  failures: {
    storageFull:
      'O telefone não tem espaço livre, por isso nada foi guardado. Apague algumas fotos ou apps e tente de novo.',
    title: 'Ocorreu um erro',
    unexpected:
      'O seu diário não foi alterado. Tente de novo e verifique se o telefone tem espaço livre.',
    read: 'Não foi possível ler o diário neste momento.',
    startTitle: 'Não foi possível iniciar',
    crashTitle: 'Esta página parou de funcionar',
    crash: 'Tudo o que guardou continua no seu diário.',
    crashWayBack: 'Voltar ao diário',
  },
  validationErrors: {
    appointmentUnanswered: 'Escolha a data do seu próximo exame.',
    editedDaysUnanswered: 'Escolha se quer manter os dias que alterou um a um.',
    dayPaused: 'Este dia está numa pausa. Altere ou remova primeiro a pausa.',
    noPause: 'Esta pausa já não está no diário.',
    pauseOverlaps: 'Alguns destes dias já estão numa pausa. Abra essa pausa para alterá-la.',
    amountUnreadable: 'Escreva uma só quantidade, por exemplo “5”, “2,5” ou “0,75”.',
    amountAmbiguous: 'Não fica claro se são decimais ou milhares. Escreva no formato 1,5 ou 1500.',
    amountInexact: 'Uma quantidade pode ter no máximo quatro casas decimais.',
    amountOverLimit:
      'Esta quantidade ultrapassa o seu limite. Se estiver correta, altere o “Limite da dose diária” em “Mais”.',
    amountMissing: 'Indique uma quantidade ou escreva uma nota.',
    strengthInvalid: 'Escreva os mg de um comprimido, como indicado na caixa.',
    strengthListInvalid: 'Indique cada dosagem uma só vez, e no máximo 12.',
    currentStrengthMissing:
      'Guarde primeiro os mg dos comprimidos que já toma, em “Medicamento e comprimidos”.',
    severalStrengthsNeedMg: 'Com várias dosagens, as doses são indicadas em mg.',
    combinationMismatch: 'A soma destes comprimidos não dá a dose. Confira a folha da sua clínica.',
    tabletCountInvalid: 'Escreva um número de comprimidos até 2000, como 28 ou 13,5.',
    doseTimingUnanswered: 'Indique se contou antes ou depois da dose de hoje.',
    stockNotCounted: 'Conte primeiro estes comprimidos.',
    limitInvalid: 'Escreva uma quantidade maior que 0, até 40 comprimidos ou 2000 mg.',
    drugMissing: 'Escreva o nome do seu medicamento.',
    medicineChanged: 'O seu medicamento ou os comprimidos mudaram. Escreva a quantidade de novo.',
    inrUnreadable: 'Escreva um número, por exemplo 2,5.',
    inrTooPrecise: 'Um INR tem no máximo duas casas decimais.',
    inrTooLow: 'Não é possível anotar um INR abaixo de 0,5.',
    inrTooHigh:
      'Não é possível anotar um INR acima de 10. Verifique a vírgula. Um resultado mais alto é anotado como >10.',
    rangeInverted: 'O limite inferior deve ser menor que o superior.',
    dayOutOfReach: 'Escolha uma data desde 1940 até daqui a dez anos.',
    futureDay: 'Não é possível confirmar um dia que ainda não chegou.',
    futureTime: 'Essa hora ainda não chegou.',
    questionUnanswered: 'Primeiro falta a sua resposta. Tente de novo.',
    timeBeforeDose: 'Essa hora é anterior ao dia desta dose.',
    noDose: 'Essa dose já não está anotada neste dia.',
    skipNotConfirmable: 'É um dia de pausa, por isso não há dose para confirmar.',
    takenCannotBeSkip:
      'Uma dose tomada não pode mudar para “Pausa”. Primeiro desfaça a confirmação.',
    dayAlreadyTaken:
      'A dose desse dia já está marcada como tomada. Para corrigir, abra esse dia em “Calendário”.',
    cycleLength: 'Um ciclo tem de 1 a 28 dias.',
    cycleIncomplete:
      'Indique uma quantidade para cada dia. Nos dias em que não há dose, toque em “Pausa”.',
    endBeforeStart: 'O último dia não pode ser anterior ao primeiro.',
    planNotApplied: 'O novo esquema não foi aplicado: todos os dias dele já têm dose.',
    noPlan: 'Nessa data, este esquema já não está em vigor.',
    noteMissing: 'Escreva primeiro a sua nota.',
    noNote: 'Esta nota já não está no diário.',
    noReading: 'Este resultado já não está no diário.',
    checkInPast: 'O próximo exame não pode ter uma data passada.',
    checkNotAfterReading: 'O próximo exame deve ser depois do dia deste resultado.',
    takenAmountMissing: 'Indique a quantidade que tomou.',
    pauseTooLong:
      'É possível anotar uma pausa de um ano no máximo. Se durar mais, use “Terminar esquema”.',
    emptyPeriod: 'Não há dados deste período para o relatório',
    textTooLong: 'Este texto é longo demais. Encurte-o e guarde de novo.',
    undoExpired: 'Já não é possível desfazer, porque o diário foi alterado depois disso.',
    notSetUp: 'Primeiro conclua a configuração.',
  } satisfies Record<ValidationReason, string>,
};
