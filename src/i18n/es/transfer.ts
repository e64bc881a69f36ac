export const transfer = {
  csvImport: {
    title: 'Importar',
    intro:
      'Importe dosis y resultados de INR desde una hoja de cálculo guardada como «CSV UTF-8» o desde un archivo exportado de MedTimer o MyTherapy.',
    format:
      'La hoja de cálculo debe tener una fila por día, con las columnas fecha, dosis, unidad, INR y comentario. Podrá revisar los datos antes de guardarlos.',
    chooseFile: 'Elegir archivo',
    example: (line: number, value: string) => `La línea ${line} contiene «${value}».`,
    questions: {
      columns: '¿Qué contiene cada columna? Elija la fecha y, además, la dosis o el INR.',
      medicine: '¿Cuál de estos es su anticoagulante?',
      dateOrder: 'En estas fechas, ¿va primero el día o el mes?',
      unit: '¿Estas dosis están en comprimidos o en mg?',
      strength: '¿Cuántos mg tenía cada uno de estos comprimidos?',
    },
    dateOrders: { dmy: 'Primero el día', mdy: 'Primero el mes' },
    noMedicine: 'Ninguno',
    strengthInMg: 'Miligramos por comprimido',
    unknownStrength: 'No lo sé',
    chooseColumns: 'Elegir columnas',
    column: (position: number) => `Columna ${position}`,
    fields: {
      date: 'Fecha',
      time: 'Hora',
      dose: 'Dosis',
      unit: 'Unidad',
      inr: 'INR',
      comment: 'Comentario',
      status: 'Tomada o no',
      takenAt: 'Hora de la toma',
      measuredAt: 'Hora del INR',
      drug: 'Medicamento',
      strength: 'Miligramos por comprimido',
      plannedDose: 'Dosis prevista',
    },
    leftOut: 'Sin incluir',
    rowCounts: (valid: number, skipped: number) =>
      `Filas: ${valid} ${valid === 1 ? 'válida' : 'válidas'}, ${skipped} ${skipped === 1 ? 'omitida' : 'omitidas'}`,
    unchanged: 'Ya en su diario',
    entries: 'Datos que se importarán',
    skipped: 'Filas omitidas',
    line: (line: number, value: string) => `Línea ${line}: «${value}»`,
    markPastTaken: 'Registrar las dosis pasadas como tomadas',
    markPastTakenHint: 'No se añade la hora. Si lo desactiva, aparecerán como «Sin registrar».',
    upcoming: 'De hoy en adelante',
    includeUpcoming: 'Anotarlas como dosis previstas',
    duplicates: 'Fechas que ya están en su diario',
    skipDuplicates: 'No importar',
    overwriteDuplicates: 'Sustituir',
    overwriteHint: 'Al sustituir, cambiaría esto:',
    confirm: 'Importar',
    inProgress: 'Importando',
    complete: 'Importación terminada',
  },
  rowProblems: {
    dateInvalid: 'No es una fecha del calendario.',
    timeInvalid: 'No es una hora válida para ese día.',
    unitInvalid: 'La unidad debe ser mg o comprimidos.',
    statusInvalid: 'El estado debe ser «tomada», «no tomada» o «prevista».',
    otherMedicine: 'No es el nombre de su anticoagulante.',
    doseMissing: 'Falta la cantidad en esta fila.',
    extraCell: 'Esta celda está más allá de la última columna.',
    splitDecimal:
      'La coma puede ser decimal o separar dos celdas. En el archivo, escriba los decimales con punto.',
    conflictingDoses: 'El archivo tiene dosis distintas para este día.',
  },
  fileErrors: {
    tooLarge: () => 'El archivo supera el límite de 20 MB.',
    tooManyRows: () => 'El archivo supera el límite de 100\u00a0000 filas.',
    notUtf8: () =>
      'No es un archivo CSV en UTF-8. En su hoja de cálculo, elija «Guardar como» y luego «CSV UTF-8». Si es un archivo zip, descomprímalo antes.',
    noRows: () => 'No hay filas que importar',
    unclosedQuote: (line: string) =>
      `En la línea ${line} hay unas comillas sin cerrar. Ciérrelas o quítelas.`,
    lineTooLong: (line: string) => `La línea ${line} supera el límite de 100 000 caracteres.`,
    secondHeader: (line: string) =>
      `En la línea ${line} empieza una tabla con otros encabezados. Guarde cada tabla en un archivo distinto.`,
    notBackup: () => 'El archivo no es una copia de seguridad de este diario o está incompleto.',
    unsupportedVersion: (version: string) =>
      `El archivo usa la versión ${version} del formato, que esta aplicación no puede leer. Actualice la aplicación.`,
    invalidField: (path: string) => `Falta un valor o es incorrecto: ${path}`,
    duplicateDose: (day: string) => `El archivo tiene dos dosis con la fecha ${day}.`,
    readBackMismatch: () => 'El archivo no se ha guardado entero. Pruebe con otra carpeta.',
  },
  backup: {
    title: 'Crear copia de seguridad',
    intro: 'Un archivo con todos sus datos y ajustes. Guárdelo fuera de este teléfono.',
    last: 'Última copia',
    never: 'Ninguna aún',
    overdue: 'Hay más de 30 días de su diario sin copia de seguridad. ¿Quiere hacer una?',
    save: 'Guardar en una carpeta',
    share: 'Compartir',
    saved: 'Copia guardada',
    sharedQuestion: '¿Ha enviado o guardado la copia?',
    sharedYes: 'Sí, lo he hecho',
    sharedNo: 'Esta vez no',
    csvTitle: 'Exportar hoja de cálculo',
    csvIntro:
      'Sus dosis y resultados de INR en un archivo CSV. No incluye la pauta ni los ajustes, así que no es una copia de seguridad.',
    csvSaved: 'Hoja de cálculo guardada',
    doses: 'Dosis',
    readings: 'Resultados de INR',
  },
  restore: {
    title: 'Restaurar copia',
    intro: 'Verá qué contiene la copia de seguridad antes de que se sustituya nada.',
    unreadable: 'No se ha podido leer la copia',
    copies: 'Copias automáticas en este teléfono',
    copyReasons: {
      weekly: 'Copia semanal',
      import: 'Antes de importar',
      restore: 'Antes de restaurar',
    },
    copyFailed:
      'No se ha podido hacer la copia automática semanal. Compruebe que el teléfono tiene espacio libre.',
    whichTablets: '¿Qué comprimidos tiene ahora?',
    lostPause: (period: string) =>
      `Su pausa (${period}) no está en esta copia. Anótela de nuevo después.`,
    madeOn: 'Fecha de la copia',
    takenDoses: 'Dosis tomadas',
    lastEntry: 'Última anotación',
    replaces:
      'Esta copia sustituye todo su diario. Antes se guarda una copia automática del actual.',
    lostEntries: (count: number) =>
      count === 1
        ? 'Su diario tiene 1 anotación más reciente que no está en esta copia y se eliminará.'
        : `Su diario tiene ${count} anotaciones más recientes que no están en esta copia y se eliminarán.`,
    keepRecentDoses: 'Conservar las dosis confirmadas en las últimas 48 horas',
    confirm: 'Restaurar',
    confirmReplace: 'Sustituir mi diario',
    inProgress: 'Restaurando',
    complete: 'Copia restaurada',
    planPrompt:
      'Esta pauta viene de una copia de seguridad. ¿Es la última que le ha dado su centro médico?',
    reviewPlan: 'Ver la pauta',
    planIsCurrent: 'Sí, es la actual',
  },
  undoTransfer: {
    import: 'Deshacer importación',
    restore: 'Deshacer restauración',
    hint: 'Es posible hasta que haga otro cambio',
    message: 'Su diario volverá a estar como antes.',
  },
  erase: {
    title: 'Borrar todos los datos',
    question: '¿Borrar todos los datos?',
    message:
      'Se borrarán de este teléfono su diario, los ajustes, las copias automáticas y los recordatorios. No se puede deshacer. Los archivos que haya guardado o compartido seguirán donde están.',
    confirm: 'Borrar todo',
    complete: 'Se han borrado todos los datos',
  },
  recovery: {
    title: 'No se ha podido abrir su diario',
    damaged:
      'El archivo del diario está dañado o no se puede leer. Se conserva en este teléfono, aunque restaure una copia de seguridad.',
    newer:
      'El diario se guardó con una versión más reciente de esta aplicación. Actualícela para abrirlo. El archivo se conserva en este teléfono, aunque restaure una copia de seguridad.',
    startNew: 'Empezar un diario nuevo',
    startNewMessage: 'El diario nuevo estará vacío. No incluirá sus anotaciones anteriores.',
  },
};
