export const visit = {
  clinicAnswer: {
    notHeardYet: 'Aún no me han dicho nada',
    notEntered: 'Respuesta del centro sin anotar',
    same: 'Igual',
    changed: 'Cambió',
    call: 'Llamar',
    dismiss: 'Cerrar este aviso',
    noNumber: 'El teléfono de su centro no está en el diario',
    addNumber: 'Anotar el teléfono',
    reminder: 'Abra su diario. Falta anotar una respuesta.',
  },
  continuePlan: {
    until: (day: string) => `Continuarla hasta el ${day}`,
    withNoEnd: 'Continuarla sin fecha de fin',
    decline: 'Dejarla como está',
    needsNewPlan:
      'El diario no puede repetir esta pauta. Anote las dosis que le indiquen para los días siguientes.',
  },
  appointment: {
    time: 'Hora (opcional)',
    location: 'Lugar (opcional)',
    earlyReminder: 'Si el control es temprano, dos horas antes.',
    wasThatCheck: (day: string) => `¿Era este el control del ${day}?`,
    yesThatCheck: 'Sí, ese control ya está hecho',
    noOtherCheck: 'No, mantener ese control',
    whichDate: 'Ya tiene anotado un próximo control. ¿Qué fecha es la correcta?',
    keepDate: (day: string) => `Mantener el ${day}`,
    changeDate: (day: string) => `Cambiar al ${day}`,
  },
};
