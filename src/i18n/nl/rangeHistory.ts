export const rangeHistory = {
  rangeHistory: {
    question: 'Is dit een nieuw streefgebied of een correctie?',
    explanation: 'Bij een nieuw streefgebied houden eerdere uitslagen het gebied dat toen gold.',
    isNew: 'Nieuw vanaf een datum',
    correctSince: (day: string) => `Corrigeren vanaf ${day}`,
    correctAll: 'Corrigeren voor alle uitslagen',
    firstDay: 'Eerste dag van het nieuwe streefgebied',
    since: (range: string, day: string) => `${range} sinds ${day}`,
    until: (range: string, day: string) => `${range} t/m ${day}`,
    formerTarget: (range: string) => `Streefgebied toen: ${range}`,
    title: 'Uw streef\u00adgebieden',
    removeHint: 'Tik op een verkeerd ingevuld streefgebied om het te verwijderen.',
    remove: 'Streefgebied verwijderen',
    removeMessage: (range: string) =>
      `Als u dit streefgebied verwijdert, geldt voor die dagen ${range}. Alle uitslagen blijven bewaard.`,
    removed: 'Streefgebied verwijderd',
  },
};
