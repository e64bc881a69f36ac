import { formatAtTime } from './grammar';

export const reminders = {
  notifications: {
    names: {
      doses: 'Recordatorios de dosis',
      checks: 'Recordatorios de control',
      taken: 'Ya la he tomado',
      snooze: 'Avisar en 30 min',
    },
    dose: 'Abra el diario para ver y confirmar la dosis de este aviso.',
    unconfirmed: 'La dosis de este aviso aún no está confirmada en su diario.',
    checkTitle: (day: string) => `Control el ${day}`,
    checkBody: 'Es la fecha anotada en su diario.',
    windowExpiring: {
      title: 'Abra su diario, por favor',
      body: 'Si no lo abre, los recordatorios dejarán de llegar en unos días.',
    },
    windowExpired: {
      title: 'Sus recordatorios se han detenido',
      body: 'Abra su diario para volver a recibirlos.',
    },
    planEnded: {
      title: 'La pauta anotada ha terminado',
      body: 'El diario no tiene dosis para hoy.',
    },
    test: { title: 'Recordatorio de prueba', body: 'Así se ven y suenan sus recordatorios.' },
  },
  reminders: {
    title: 'Recordatorios',
    off: 'Sin aviso',
    next: 'Próximo recordatorio',
    noneDue: 'Ninguno',
    followUp: 'Avisarme otra vez si no confirmo',
    minutes: (count: number) => `${count} min`,
    showAmount: 'Mostrar la cantidad',
    showAmountHint: 'Otras personas pueden leerla en la pantalla de bloqueo.',
    check: 'Recordatorio de control',
    checkHint: (time: string) =>
      `Un aviso el día anterior y otro ${formatAtTime(time)} el día del control.`,
    checkTime: 'Hora de aviso el día anterior',
    sendTest: 'Probar un recordatorio',
    testSent: 'Llegará en 5 segundos',
    snoozed: 'Recordatorio programado',
    openSettings: 'Abrir ajustes del teléfono',
    problems: {
      permission:
        'No recibirá recordatorios: esta aplicación no tiene permiso para enviar notificaciones.',
      dosesMuted:
        'No recibirá recordatorios de dosis: están silenciados en los ajustes del teléfono.',
      checksMuted: 'Los recordatorios de control están silenciados en los ajustes del teléfono.',
      inexact:
        'Las alarmas exactas están desactivadas y los recordatorios pueden retrasarse hasta una hora. Active el permiso «Alarmas y recordatorios».',
      failed: 'No se han podido programar los recordatorios. Puede que algunos no lleguen.',
    },
  },
};
