import type { ValidationReason } from '../../diary/validation';
import { formatAtTime } from './grammar';

export const basics = {
  common: {
    pleaseWait: 'Un momento…',
    updatingDiary: 'Actualizando el diario…',
    appName: 'Dose Diary',
    save: 'Guardar',
    saved: 'Guardado',
    cancel: 'Cancelar',
    back: 'Atrás',
    ok: 'Aceptar',
    continue: 'Continuar',
    delete: 'Eliminar',
    undo: 'Deshacer',
    notSet: 'Sin definir',
    tryAgain: 'Reintentar',
    done: 'Listo',
    period: 'Periodo',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    showMore: (count: number) => `Ver más (${count})`,
    becomes: (old: string, next: string) => `${old} pasa a ser ${next}`,
    labelled: (label: string, value: string) => `${label}: ${value}`,
    clear: (label: string) => `Borrar: ${label}`,
    increase: (label: string) => `Aumentar: ${label}`,
    decrease: (label: string) => `Disminuir: ${label}`,
    discardTitle: '¿Salir sin guardar?',
    discard: 'Descartar cambios',
    fieldFull: 'Este campo está lleno: no cabe más texto.',
    keepEditing: 'Seguir editando',
    disclaimer:
      'Este diario no da consejos sobre dosis. Tome solo las dosis que le haya indicado su médico o su centro.',
    onlyOnThisPhone:
      'Su diario solo está en este teléfono. No se envía nada a ningún sitio, así que las copias de seguridad dependen de usted.',
  },
  tabs: { Today: 'Hoy', Calendar: 'Calendario', Inr: 'INR', Chart: 'Gráfico', More: 'Más' },
  amounts: {
    mg: 'mg',
    tablets(count: number): string {
      if (count === 0.5 || count === 1) return 'comprimido';
      return count > 0 && count < 1 ? 'de comprimido' : 'comprimidos';
    },
    tabletsShort: 'comp',
    spokenMg: (figure: string, value: number) =>
      `${figure} ${value === 1 ? 'miligramo' : 'miligramos'}`,
    spokenFraction(whole: number, quarters: 1 | 2 | 3): string {
      const fraction = { 1: 'un cuarto', 2: 'medio', 3: 'tres cuartos' }[quarters];
      if (whole === 0) return quarters === 2 ? 'medio comprimido' : `${fraction} de comprimido`;
      const count = ['', 'un', 'dos', 'tres', 'cuatro'][whole] ?? whole;
      return `${count} ${whole === 1 ? 'comprimido' : 'comprimidos'} y ${fraction}`;
    },
    tabletsOf: (tablets: string, strength: string) => `${tablets} de ${strength}`,
    drugWithStrength: (drug: string, strength: string) => `${drug}, comprimidos de ${strength}`,
    outdated: 'Anotar de nuevo',
    outdatedWhy: 'Esta dosis estaba prevista para unos comprimidos distintos de los actuales.',
    amount: 'Cantidad',
    other: 'Otra cantidad',
    typeIn: { tablet: 'Número de comprimidos', mg: 'Cantidad en mg' },
    highest: (limit: string) => `Se puede anotar hasta ${limit}.`,
  },
  states: {
    planned: 'Prevista',
    taken: 'Tomada',
    takenAt: (time: string) => `Tomada ${formatAtTime(time)}`,
    takenOn: (dayAndTime: string) => `Tomada el ${dayAndTime}`,
    // The dose may have been taken, so "Olvidada" or "Pendiente" could prompt a double dose.
    missed: 'Sin registrar',
    notConfirmed: 'No confirmada',
    notTaken: 'No tomada',
    skip: 'Pausa',
    none: 'Sin dosis',
    late: 'Confirmada más tarde',
    differentAmount: 'Se tomó una cantidad distinta',
    hasNote: 'Con nota',
  },
  failures: {
    storageFull:
      'El teléfono no tiene espacio libre y no se ha guardado nada. Borre algunas fotos o aplicaciones y vuelva a intentarlo.',
    title: 'Algo ha fallado',
    unexpected:
      'Su diario no ha cambiado. Vuelva a intentarlo y compruebe que el teléfono tiene espacio libre.',
    read: 'No se ha podido leer el diario en este momento.',
    startTitle: 'No se ha podido abrir la aplicación',
    crashTitle: 'Esta pantalla ha fallado',
    crash: 'Todo lo que guardó sigue en su diario.',
    crashWayBack: 'Volver al diario',
  },
  validationErrors: {
    appointmentUnanswered: 'Elija la fecha de su próximo control.',
    editedDaysUnanswered: 'Elija si se mantienen los días que cambió uno a uno.',
    dayPaused: 'Este día está en una pausa. Cambie o quite antes la pausa.',
    noPause: 'Esta pausa ya no está en el diario.',
    pauseOverlaps: 'Algunos de estos días ya están en una pausa. Abra esa pausa para cambiarla.',
    amountUnreadable: 'Escriba una sola cantidad, por ejemplo «5», «2,5» o «0,75».',
    amountAmbiguous: 'No queda claro si son decimales o miles. Escríbalo como 1,5 o como 1500.',
    amountInexact: 'Una cantidad puede tener cuatro decimales como máximo.',
    amountOverLimit:
      'Esta cantidad supera su límite. Si es correcta, cambie el «Límite de dosis diaria» en «Más».',
    amountMissing: 'Indique una cantidad o escriba una nota.',
    strengthInvalid: 'Escriba los mg de un comprimido, tal como figuran en la caja.',
    strengthListInvalid: 'Anote cada tipo de comprimido una sola vez, y 12 como máximo.',
    currentStrengthMissing:
      'Guarde primero los mg de los comprimidos que ya toma, en «Medicamento y comprimidos».',
    severalStrengthsNeedMg: 'Con varios tipos de comprimido, las dosis se indican en mg.',
    combinationMismatch:
      'Estos comprimidos no suman la dosis. Compruebe la hoja de su centro médico.',
    tabletCountInvalid: 'Escriba un número de comprimidos de hasta 2000, como 28 o 13,5.',
    doseTimingUnanswered: 'Indique si contó antes o después de la dosis de hoy.',
    stockNotCounted: 'Cuente primero estos comprimidos.',
    limitInvalid: 'Escriba una cantidad mayor que 0, de hasta 40 comprimidos o 2000 mg.',
    drugMissing: 'Escriba el nombre de su medicamento.',
    medicineChanged:
      'Su medicamento o sus comprimidos han cambiado. Vuelva a escribir la cantidad.',
    inrUnreadable: 'Escriba un número, por ejemplo 2,5.',
    inrTooPrecise: 'Un INR tiene dos decimales como máximo.',
    inrTooLow: 'No se puede anotar un INR menor que 0,5.',
    inrTooHigh:
      'No se puede anotar un INR mayor que 10. Revise la coma decimal. Un resultado más alto se anota como >10.',
    rangeInverted: 'El límite inferior debe ser menor que el superior.',
    dayOutOfReach: 'Elija una fecha desde 1940 hasta dentro de diez años.',
    futureDay: 'No se puede confirmar un día que aún no ha llegado.',
    futureTime: 'Esa hora aún no ha llegado.',
    questionUnanswered: 'Antes hace falta su respuesta. Inténtelo de nuevo.',
    timeBeforeDose: 'Esa hora es anterior al día de esta dosis.',
    noDose: 'Esa dosis ya no figura en este día.',
    skipNotConfirmable: 'Es un día de pausa, así que no hay ninguna dosis que confirmar.',
    takenCannotBeSkip:
      'Una dosis tomada no se puede cambiar a «Pausa». Primero deshaga su confirmación.',
    dayAlreadyTaken:
      'La dosis de ese día ya figura como tomada. Para corregirla, abra ese día en «Calendario».',
    cycleLength: 'Un ciclo tiene de 1 a 28 días.',
    cycleIncomplete: 'Indique una cantidad para cada día. Para un día sin dosis, pulse «Pausa».',
    endBeforeStart: 'El último día no puede ser anterior al primero.',
    planNotApplied: 'La nueva pauta no se ha aplicado: todos sus días ya tienen dosis.',
    noPlan: 'En esa fecha, esta pauta ya ha terminado.',
    noteMissing: 'Escriba primero su nota.',
    noNote: 'Esta nota ya no está en el diario.',
    noReading: 'Este resultado ya no está en el diario.',
    checkInPast: 'El próximo control no puede tener una fecha pasada.',
    checkNotAfterReading: 'El próximo control debe ser posterior al día de este resultado.',
    takenAmountMissing: 'Indique la cantidad que tomó.',
    pauseTooLong:
      'Se puede anotar una pausa de un año como máximo. Si dura más, use «Finalizar pauta».',
    emptyPeriod: 'No hay datos de este periodo para el informe',
    textTooLong: 'Este texto es demasiado largo. Acórtelo y vuelva a guardar.',
    undoExpired: 'Ya no se puede deshacer, porque el diario ha cambiado desde entonces.',
    notSetUp: 'Primero termine la configuración.',
  } satisfies Record<ValidationReason, string>,
};
