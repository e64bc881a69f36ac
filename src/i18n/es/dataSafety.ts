export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'Esta copia es de un diario distinto al de este teléfono. Puede ser de otra persona: compruebe el nombre y la pauta.',
    otherDiaryQuestion: '¿Sustituir su diario por otro distinto?',
    otherDiaryOwner: (name: string) => `La aplicación mostrará entonces las dosis de ${name}.`,
    otherDiaryUnnamed: 'Esta copia no tiene nombre. Continúe solo si sabe con certeza que es suya.',
    plan: 'Pauta de esta copia',
    changesDoses: 'Esta copia cambia sus dosis de los próximos 7 días. Revíselas más abajo.',
    week: 'Los próximos 7 días',
    weekChanges: 'Los próximos 7 días, antes y después',
    weekUnchanged: 'Sus dosis de los próximos 7 días no cambian.',
    highAmounts:
      'Estas cantidades previstas son más altas de lo habitual. El archivo puede estar dañado.',
    futureIntakes:
      'Estos días se marcaron antes de que llegaran. El archivo puede estar dañado, o el reloj iba mal.',
    unusualQuestion: '¿Son correctos estos datos?',
    removeUnusual: 'No, dejarlos fuera',
    keepUnusual: 'Sí, conservarlos',
    removedAmountsHint:
      'Esos días quedan sin dosis, y una pauta con esa cantidad se finaliza. Anote después las dosis de su centro médico.',
    missingEntries: (time: string) =>
      `Faltan las anotaciones posteriores al ${time}, incluida cualquier pauta o pausa nueva. Puede que ya haya tomado una dosis que no figura como tomada.`,
    understood: 'Entendido',
    damagedEntry: (date: string) => `La anotación del ${date} está dañada. Elija otra copia.`,
  },
  backupPrompt: {
    title: 'Hacer una copia',
    postpone: 'Avisarme en un mes',
  },
  weeklyBackup: {
    title: 'Hacer una copia cada semana',
    hint: 'Elija una tarjeta de memoria o una carpeta que se copie fuera de este teléfono. Al abrirla, la aplicación guarda allí una copia por semana y conserva las cuatro últimas.',
    directory: 'Carpeta',
    failed: (name: string) =>
      `No se ha podido guardar la copia semanal en «${name}». Compruebe que la tarjeta o carpeta sigue ahí y tiene espacio libre.`,
    change: 'Cambiar carpeta',
  },
  lock: {
    actionWaits: 'Su respuesta al recordatorio se anotará cuando abra el diario.',
    title: 'Bloqueo del diario',
    enable: 'Bloquear el diario',
    on: 'Activado',
    off: 'Desactivado',
    hint: 'El diario se abrirá con la cara, la huella o el código que desbloquea este teléfono. Si se quita el bloqueo del teléfono, el diario se abre sin él.',
    showsAlertCard: 'Abrir la tarjeta de alerta sin bloqueo',
    showsAlertCardHint:
      'Cualquiera que abra la aplicación podrá leer la tarjeta, por ejemplo en una urgencia.',
    locked: 'Su diario está bloqueado',
    unlock: 'Abrir el diario',
    noPhoneLock: 'Este teléfono no tiene bloqueo de pantalla',
    noPhoneLockHint: 'Ponga primero un código en los ajustes del teléfono y vuelva a intentarlo.',
  },
};
