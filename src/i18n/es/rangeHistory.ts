export const rangeHistory = {
  rangeHistory: {
    question: '¿Es un rango nuevo o una corrección?',
    explanation: 'Con un rango nuevo, los resultados anteriores conservan el que tenían.',
    isNew: 'Nuevo desde una fecha',
    correctSince: (day: string) => `Corregirlo desde el ${day}`,
    correctAll: 'Corregirlo en todos los resultados',
    firstDay: 'Primer día del rango nuevo',
    since: (range: string, day: string) => `${range} desde el ${day}`,
    until: (range: string, day: string) => `${range} hasta el ${day}`,
    formerTarget: (range: string) => `Rango de entonces: ${range}`,
    title: 'Sus rangos',
    removeHint: 'Si anotó un rango por error, púlselo para quitarlo.',
    remove: 'Quitar este rango',
    removeMessage: (range: string) =>
      `Si quita este rango, sus días pasan a tener el rango ${range}. No se elimina ningún resultado.`,
    removed: 'Rango quitado',
  },
};
