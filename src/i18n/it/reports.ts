const formatMonths = (count: number) => `${count} ${count === 1 ? 'mese' : 'mesi'}`;

export const reports = {
  chart: {
    empty: 'Inserisca dosi o risultati INR per vederne l’andamento',
    emptyRange: 'Nessun dato in questo periodo',
    months: formatMonths,
    year: '1 anno',
    allTime: 'Dall’inizio',
    shortMonths: formatMonths,
    shortYear: '1 anno',
    shortAllTime: 'Tutto',
    line: 'Linea: INR, scala a sinistra.',
    bars: {
      day: (unit: string) => `Barre: dose giornaliera in ${unit}, scala a destra.`,
      week: (unit: string) =>
        `Barre: dose giornaliera media di ogni settimana, in ${unit}, scala a destra.`,
      month: (unit: string) =>
        `Barre: dose giornaliera media di ogni mese, in ${unit}, scala a destra.`,
    },
    incomparable: (period: string) =>
      `${period}: solo INR, perché le dosi sono di un altro farmaco o non si possono convertire.`,
    spokenSummary: (count: number, lowest: string, highest: string, latest: string) =>
      `Numero di risultati INR: ${count}. Il più basso: ${lowest}. Il più alto: ${highest}. L’ultimo: ${latest}.`,
    previousDay: 'Giorno precedente',
    nextDay: 'Giorno successivo',
  },
  statistics: {
    timeInRange: 'Tempo nel range',
    positions: { low: 'Sotto il range', in: 'Nel range', high: 'Sopra il range' },
    daysCounted: 'Giorni considerati',
    notEnoughData: 'Dati insufficienti',
    method:
      'Metodo di Rosendaal: si suppone che l’INR vari in modo uniforme tra un risultato e il successivo. Gli intervalli di oltre 56 giorni sono esclusi.',
    readingsInRange: 'Risultati nel range',
    dosesConfirmed: 'Dosi confermate',
    countOfTotal: (count: number, total: number) => `${count} su ${total}`,
  },
  reportBuilder: {
    title: 'Riepilogo per il medico',
    customPeriod: 'Scegli le date',
    include: 'Da includere',
    sections: {
      doses: 'Tabella dosi',
      readings: 'Tabella INR',
      chart: 'Grafico',
      comments: 'Commenti',
      times: 'Orari di conferma',
    },
    name: 'Il Suo nome (facoltativo)',
    generate: 'Crea PDF',
    ready: 'Il PDF è pronto',
    preview: 'Anteprima',
    share: 'Condividi o stampa',
  },
  report: {
    title: 'Riepilogo della terapia anticoagulante',
    fileName: 'riepilogo-tao',
    page: (page: number, total: number) => `pagina ${page} di ${total}`,
    source: 'Tutti i dati sono stati inseriti dal paziente.',
    printedOn: (day: string) => `Data di stampa: ${day}.`,
    latestReadings: 'Ultimi risultati INR',
    position: 'Rispetto al range',
    totalBefore: 'Totale confermato dei 7 giorni precedenti',
    unconfirmedDays: (count: number) =>
      `${count} ${count === 1 ? 'giorno non confermato' : 'giorni non confermati'}`,
    daysWithoutEntry: (count: number) => `${count} ${count === 1 ? 'giorno' : 'giorni'} senza dati`,
    notes: 'Commenti e note',
    weekOf: 'Inizio settimana',
    daysOfWeek: (count: number) => `${count} giorni su 7`,
    weekTotal: 'Totale confermato',
    legend: {
      plain: 'Una quantità senza simboli è stata confermata come presa.',
      planned: 'Quantità prevista',
      skip: 'Giorno previsto senza dose',
      noEntry: 'Nessun dato',
    },
  },
};
