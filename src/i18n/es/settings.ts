export const settings = {
  setup: {
    tagline: 'Su dosis diaria y sus resultados de INR, en un solo lugar.',
    start: 'Empezar',
    drugTitle: 'Su medicamento',
    finish: 'Terminar',
    reminder: 'Recordatorio diario',
    reminderTime: 'Hora del recordatorio',
  },
  drugPicker: {
    historical: 'Poco usados hoy',
    search: 'Busque el nombre que figura en la caja',
    other: 'Otro',
    otherHint: 'Escriba un nombre que no esté en la lista',
    otherName: 'Nombre del medicamento',
    noMatch: 'Ningún medicamento de la lista tiene ese nombre.',
    notAntagonist: (drug: string) =>
      `${drug} no es un antagonista de la vitamina K. Este diario no está pensado para ese medicamento.`,
  },
  medicine: {
    title: 'Medicamento y comprimidos',
    drug: 'Medicamento',
    unit: 'Me indican las dosis en',
    units: { tablet: 'Comprimidos', mg: 'Miligramos' },
    strength: 'Miligramos por comprimido (opcional)',
    strengthHint: 'Son los mg que figuran en la caja.',
    unitWarningTitle: '¿Cambiar la unidad?',
    unitWarning:
      'Sin los mg por comprimido, las dosis no se pueden convertir. Su historial y su pauta conservan la unidad original.',
    changeUnit: 'Cambiar unidad',
    firstStrengthTitle: (strength: string) =>
      `¿Las dosis ya anotadas también corresponden a comprimidos de ${strength}?`,
    firstStrengthYes: 'Sí, son los mismos',
    firstStrengthNo: 'No, estos son distintos',
    whyTitle: '¿Qué ha cambiado?',
    switched: 'Tengo comprimidos distintos',
    mistaken: 'Lo anoté mal',
    removeTitle: '¿Quitar las dosis previstas?',
    removeMessage:
      'Lo previsto era para sus comprimidos anteriores y no se recalcula. A continuación, anote la nueva pauta de su centro médico. Las dosis pasadas y los días de pausa se conservan.',
    remove: 'Quitar y continuar',
    correctTitle: '¿Corregir su historial?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `Desde el ${firstDay}, las dosis anotadas como «${old}» figurarán como «${next}». Las dosis anteriores y las cantidades que anotó no cambian.`,
    correct: 'Corregir historial',
  },
  range: {
    title: 'Rango terapéutico de INR',
    hint: 'Use el rango que le indicó su centro médico.',
    low: 'Límite inferior',
    high: 'Límite superior',
  },
  limit: {
    title: 'Límite de dosis diaria',
    hint: 'El diario rechaza cantidades mayores para evitar errores al escribir. Suba este límite solo si la pauta que le han indicado lo requiere.',
  },
  language: { title: 'Idioma', system: 'El del teléfono' },
  more: {
    doses: 'Sus dosis',
    tablets: 'Sus comprimidos',
    checks: 'Sus controles de INR',
    documents: 'Para imprimir o mostrar',
    settings: 'Ajustes',
    files: 'Copias y archivos',
  },
};
