export const transfer = {
  backup: {
    title: 'Crear copia de seguridad',
    intro: 'Un archivo con todos sus datos y ajustes. Guárdelo fuera de este teléfono.',
    last: 'Última copia',
    never: 'Ninguna aún',
    overdue: 'Hay 30 días o más sin copia de seguridad.',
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
      retry: 'Entre dos copias restauradas',
      upgrade: 'Antes de actualizar la aplicación',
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
    hint: 'Es posible hasta su próxima anotación',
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
