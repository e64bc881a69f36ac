export const intake = {
  intake: {
    momentAgo: 'hace un momento',
    minutesAgo: (count: number) => `hace ${count} minutos`,
    hoursAgo: (count: number) => `hace ${count} horas`,
    bothTimes: (first: string, second: string) => `${first} y ${second}`,
    alreadyDue: (ago: string) => `Esta dosis ya tocaba ${ago}.`,
    whenDue: (ago: string) => `Cuando tocaba, ${ago}`,
    mayBeRepeat: 'Puede que ya haya recibido este recordatorio.',
    remindersOff:
      'Los recordatorios de dosis están desactivados, así que no se ha programado ninguno.',
    didYouTake: (day: string) => `¿Ha tomado la dosis del ${day}?`,
    amountUnseen: 'Puede que el recordatorio mostrara otra cantidad.',
    dayNotBegun: 'Ese día ha empezado en su zona horaria anterior, pero aquí no.',
    recordToo: (day: string) => `¿Registrar también como tomada la dosis del ${day}?`,
    nearbyDose: 'Hay menos de 12 horas entre esa toma y la hora que ha indicado.',
    nightDose: 'Fue de madrugada y está registrada como la dosis de hoy.',
    futureDose: 'La fecha o la hora del teléfono estaba mal entonces, o lo está ahora.',
    futureRecord: (when: string) =>
      `Hay una dosis registrada en un momento que aún no ha llegado: ${when}.`,
    futureNotificationTitle: 'Revise su diario',
    futureNotificationBody:
      'Este día se rellenó cuando el reloj del teléfono marcaba otra fecha u hora.',
    whichMoment: '¿Qué día fue?',
    previousZone: 'zona horaria anterior',
    wasYesterdays: 'Era la dosis de ayer',
    moveTo: (day: string) => `Mover al ${day}`,
    moveTitle: (day: string) => `¿Registrarla como la dosis del ${day}?`,
    tookAmount: (amount: string) => `Tomé ${amount}`,
    planOrIntake: '¿Es lo previsto o lo que tomó?',
    planWas: (amount: string) => `Lo previsto era ${amount}`,
    planAndIntake: 'Ambas cosas',
    clockForward: (duration: string) =>
      `Nueva zona horaria: el reloj se ha adelantado ${duration}.`,
    clockBack: (duration: string) => `Nueva zona horaria: el reloj se ha atrasado ${duration}.`,
    formerReminder: (former: string, local: string) =>
      `La hora de su recordatorio allí (${former}) equivale aquí a: ${local}.`,
    passedOver: (day: string) =>
      `El ${day} quedó atrás con el cambio y su dosis no está confirmada.`,
    comesTwice: (day: string) => `El ${day} se repite: allí ya había terminado.`,
    mark: 'Marcar',
    olderDays: 'Los días anteriores aparecerán al marcar estos.',
    futureReading: (day: string) =>
      `Hay un INR con fecha ${day}, que aún no ha llegado. No cuenta como su último INR.`,
    futureDate: 'Fecha futura',
    correctDate: 'Corregir la fecha',
    unusualTitle: '¿Puede ser un error al escribir?',
    unusualStrength: (strength: string) =>
      `${strength} por comprimido es poco habitual. Compárelo con la caja.`,
    unusualRange: (range: string) =>
      `${range} es un rango terapéutico poco habitual. Compárelo con el que le indicó su centro.`,
    unusualIsRight: 'Es correcto',
    hours: (figure: string, value: number) => `${figure} ${value === 1 ? 'hora' : 'horas'}`,
    days: (count: number) => `${count} ${count === 1 ? 'día' : 'días'}`,
  },
};
