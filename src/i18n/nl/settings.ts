export const settings = {
  setup: {
    tagline: 'Uw dagelijkse dosis en uw INR-uitslagen bij elkaar.',
    start: 'Beginnen',
    drugTitle: 'Uw medicijn',
    finish: 'Klaar',
    reminder: 'Dagelijkse herinnering',
    reminderTime: 'Tijd van de herinnering',
  },
  drugPicker: {
    historical: 'Nu zelden gebruikt',
    search: 'Zoek de naam die op het doosje staat',
    other: 'Ander medicijn',
    otherHint: 'Typ een naam die niet in de lijst staat',
    otherName: 'Naam van uw medicijn',
    noMatch: 'In de lijst staat geen medicijn met die naam.',
    notAntagonist: (drug: string) =>
      `${drug} is geen vitamine K-antagonist. Dit dagboek is er niet voor bedoeld.`,
  },
  medicine: {
    title: 'Medicijn en tabletten',
    drug: 'Medicijn',
    unit: 'Mijn dosis staat vermeld in',
    units: { tablet: 'Tabletten', mg: 'Milligram' },
    strength: 'Sterkte van één tablet in mg (niet verplicht)',
    strengthHint: 'De sterkte staat op het doosje.',
    unitWarningTitle: 'Eenheid wijzigen?',
    unitWarning:
      'Zonder de sterkte van de tabletten is de dosis niet om te rekenen. Uw eerdere gegevens en uw schema houden de oude eenheid.',
    changeUnit: 'Eenheid wijzigen',
    firstStrengthTitle: (strength: string) =>
      `Ging het in uw dagboek tot nu toe ook om tabletten van ${strength}?`,
    firstStrengthYes: 'Ja, dezelfde tabletten',
    firstStrengthNo: 'Nee, deze tabletten zijn nieuw',
    whyTitle: 'Wat is er veranderd?',
    switched: 'Ik heb nu andere tabletten',
    mistaken: 'Ik had het verkeerd ingevuld',
    removeTitle: 'Geplande doses verwijderen?',
    removeMessage:
      'Deze hoeveelheden waren gepland voor uw vorige tabletten. Er wordt niets omgerekend. Vul hierna het nieuwe schema van de trombose\u00addienst in. Pauzes en eerdere dagen blijven staan.',
    remove: 'Verwijderen en doorgaan',
    correctTitle: 'Eerdere gegevens corrigeren?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `Vanaf ${firstDay} verandert bij elke dosis ‘${old}’ in ‘${next}’. Eerdere doses en de ingevulde hoeveelheden blijven gelijk.`,
    correct: 'Gegevens corrigeren',
  },
  range: {
    title: 'Streefgebied INR',
    hint: 'Vul de streefwaarden in die u van de trombose\u00addienst hebt gekregen.',
    low: 'Ondergrens',
    high: 'Bovengrens',
  },
  limit: {
    title: 'Hoogste dagdosis',
    hint: 'Grotere hoeveelheden kunt u niet invullen. Dat beschermt tegen typefouten. Verhoog deze grens alleen als uw voorschrift dat nodig maakt.',
  },
  language: { title: 'Taal', system: 'Taal van de telefoon' },
  more: {
    doses: 'Uw doses',
    tablets: 'Uw tabletten',
    checks: 'Uw INR-controles',
    documents: 'Afdrukken of laten zien',
    settings: 'Instellingen',
    files: 'Back-ups en bestanden',
  },
};
