import { formatAtTime } from './grammar';

export const reminders = {
  notifications: {
    names: {
      doses: 'Lembretes de dose',
      checks: 'Lembretes de exame',
      taken: 'Já tomei',
      snooze: 'Lembrar em 30 min',
    },
    dose: 'Abra o diário para ver e confirmar a dose deste lembrete.',
    unconfirmed: 'A dose deste lembrete ainda não está confirmada no seu diário.',
    checkTitle: (day: string) => `Exame: ${day}`,
    checkBody: 'É a data anotada no seu diário.',
    windowExpiring: {
      title: 'Abra o seu diário, por favor',
      body: 'Se não o abrir, os lembretes param daqui a poucos dias.',
    },
    windowExpired: {
      title: 'Os seus lembretes pararam',
      body: 'Abra o seu diário para voltar a recebê-los.',
    },
    planEnded: { title: 'O esquema anotado terminou', body: 'O diário não tem dose para hoje.' },
    test: { title: 'Lembrete de teste', body: 'Os seus lembretes aparecem e tocam assim.' },
  },
  reminders: {
    title: 'Lembretes',
    off: 'Sem aviso',
    next: 'Próximo lembrete',
    noneDue: 'Nenhum',
    followUp: 'Lembrar de novo se eu não confirmar',
    minutes: (count: number) => `${count} min`,
    showAmount: 'Mostrar a quantidade',
    showAmountHint: 'Fica visível para outras pessoas, mesmo com o telefone bloqueado.',
    check: 'Lembrete de exame',
    checkHint: (time: string) => `Um na véspera e outro ${formatAtTime(time)} no dia do exame.`,
    checkTime: 'Hora do lembrete da véspera',
    sendTest: 'Testar um lembrete',
    testSent: 'Chega em 5 segundos',
    snoozed: 'Lembrete agendado',
    openSettings: 'Abrir configurações',
    problems: {
      permission: 'Não vai receber lembretes: o diário não tem permissão para enviar notificações.',
      dosesMuted:
        'Não vai receber lembretes de dose: estão silenciados nas configurações do telefone.',
      checksMuted: 'Os lembretes de exame estão silenciados nas configurações do telefone.',
      inexact:
        'Os alarmes exatos estão desativados e os lembretes podem chegar até uma hora mais tarde. Ative a permissão “Alarmes e lembretes”.',
      failed: 'Não foi possível agendar os lembretes. Alguns podem não chegar.',
    },
  },
};
