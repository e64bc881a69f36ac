import type { ValidationReason } from '../../diary/validation';

const SPOKEN_QUARTERS = { 1: 'een kwart tablet', 2: 'een halve tablet', 3: 'driekwart tablet' };

const SPOKEN_HALVES: Partial<Record<number, string>> = {
  1: 'anderhalve',
  2: 'tweeënhalve',
  3: 'drieënhalve',
  4: 'vierenhalve',
};

export const basics = {
  common: {
    pleaseWait: 'Even geduld…',
    updatingDiary: 'Dagboek wordt bijgewerkt…',
    appName: 'Dose Diary',
    save: 'Opslaan',
    saved: 'Opgeslagen',
    cancel: 'Annuleren',
    back: 'Terug',
    ok: 'OK',
    continue: 'Verder',
    delete: 'Verwijderen',
    undo: 'Ongedaan maken',
    notSet: 'Niet ingevuld',
    tryAgain: 'Opnieuw proberen',
    done: 'Klaar',
    period: 'Periode',
    firstDay: 'Eerste dag',
    lastDay: 'Laatste dag',
    showMore: (count: number) => `Meer tonen (${count})`,
    becomes: (old: string, next: string) => `was ${old}, wordt ${next}`,
    labelled: (label: string, value: string) => `${label}: ${value}`,
    clear: (label: string) => `Wissen: ${label}`,
    increase: (label: string) => `Verhogen: ${label}`,
    decrease: (label: string) => `Verlagen: ${label}`,
    discardTitle: 'Sluiten zonder opslaan?',
    discard: 'Niet opslaan',
    fieldFull: 'Dit veld is vol: er past geen tekst meer bij.',
    keepEditing: 'Verder invullen',
    disclaimer:
      'Dit dagboek geeft geen doseeradvies. Volg alleen het voorschrift van uw arts of trombose\u00addienst.',
    onlyOnThisPhone:
      'Uw dagboek staat alleen op deze telefoon. Er wordt niets verstuurd, dus u zorgt zelf voor een back-up.',
  },
  tabs: { Today: 'Vandaag', Calendar: 'Kalender', Inr: 'INR', Chart: 'Grafiek', More: 'Meer' },
  amounts: {
    mg: 'mg',
    /** A fractional `count` takes the singular, also above 1: "2½ tablet". */
    tablets: (count: number): string =>
      Number.isInteger(count) && count !== 1 ? 'tabletten' : 'tablet',
    tabletsShort: 'tab.',
    spokenMg: (figure: string) => `${figure} milligram`,
    spokenFraction(whole: number, quarters: 1 | 2 | 3): string {
      const fraction = SPOKEN_QUARTERS[quarters];
      if (whole === 0) return fraction;
      const halfNumeral = SPOKEN_HALVES[whole];
      if (quarters === 2 && halfNumeral) return `${halfNumeral} tablet`;
      const wholeTablets = whole === 1 ? 'één hele tablet' : `${whole} hele tabletten`;
      return `${wholeTablets} en ${fraction}`;
    },
    tabletsOf: (tablets: string, strength: string) => `${tablets} van ${strength}`,
    drugWithStrength: (drug: string, strength: string) => `${drug}, tabletten van ${strength}`,
    outdated: 'Opnieuw invullen',
    outdatedWhy: 'Deze dosis was gepland voor andere tabletten dan u nu hebt.',
    amount: 'Hoeveelheid',
    other: 'Andere hoeveelheid',
    typeIn: { tablet: 'Aantal tabletten', mg: 'Hoeveelheid in mg' },
    highest: (limit: string) => `U kunt hoogstens ${limit} invullen.`,
  },
  states: {
    planned: 'Gepland',
    taken: 'Ingenomen',
    takenAt: (time: string) => `Ingenomen om ${time}`,
    takenOn: (dayAndTime: string) => `Ingenomen op ${dayAndTime}`,
    missed: 'Gemist',
    notConfirmed: 'Niet bevestigd',
    notTaken: 'Niet ingenomen',
    skip: 'Pauze',
    none: 'Geen dosis',
    late: 'Achteraf bevestigd',
    differentAmount: 'Andere hoeveelheid ingenomen',
    hasNote: 'Met notitie',
  },
  failures: {
    storageFull:
      'Er is geen ruimte vrij op de telefoon, dus er is niets opgeslagen. Verwijder wat foto’s of apps en probeer het opnieuw.',
    title: 'Dat is niet gelukt',
    unexpected:
      'Uw dagboek is niet veranderd. Kijk of er nog ruimte vrij is op de telefoon en probeer het opnieuw.',
    read: 'Het dagboek kon even niet worden gelezen.',
    startTitle: 'De app kon niet starten',
    crashTitle: 'Dit scherm is vastgelopen',
    crash: 'Alles wat u hebt opgeslagen, staat nog in uw dagboek.',
    crashWayBack: 'Terug naar het dagboek',
  },
  validationErrors: {
    appointmentUnanswered: 'Kies welke datum uw volgende controle is.',
    editedDaysUnanswered: 'Kies of de dagen die u apart hebt gewijzigd zo blijven.',
    dayPaused: 'Deze dag valt in een pauze. Wijzig of verwijder eerst de pauze.',
    noPause: 'Deze pauze staat niet meer in het dagboek.',
    pauseOverlaps:
      'Sommige van deze dagen vallen al in een pauze. Open die pauze om haar te wijzigen.',
    amountUnreadable: 'Vul één hoeveelheid in, bijvoorbeeld 5 of 2,5 of 0,75.',
    amountAmbiguous:
      'Dit kan een kommagetal of een duizendtal zijn. Schrijf bijvoorbeeld 1,5 of 1500.',
    amountInexact: 'Een hoeveelheid heeft hoogstens vier cijfers achter de komma.',
    amountOverLimit:
      'Dit is meer dan uw hoogste dagdosis. Klopt de hoeveelheid? Wijzig dan onder ‘Meer’ de instelling ‘Hoogste dagdosis’.',
    amountMissing: 'Vul een hoeveelheid of een notitie in.',
    strengthInvalid: 'Vul in hoeveel mg er in één tablet zit. Dat staat op het doosje.',
    strengthListInvalid: 'Vul elke sterkte één keer in, en hoogstens 12.',
    currentStrengthMissing:
      'Sla eerst bij ‘Medicijn en tabletten’ de sterkte op van de tabletten die u al neemt.',
    severalStrengthsNeedMg: 'Bij meerdere sterktes staat de dosis in mg.',
    combinationMismatch: 'Deze tabletten zijn samen niet de dosis. Kijk het na op uw schema.',
    tabletCountInvalid: 'Vul een aantal tabletten tot 2000 in, zoals 28 of 13,5.',
    doseTimingUnanswered: 'Kies of u voor of na de dosis van vandaag hebt geteld.',
    stockNotCounted: 'Tel deze tabletten eerst.',
    limitInvalid: 'Vul een hoeveelheid boven 0 in. Dit veld gaat tot 40 tabletten of 2000 mg.',
    drugMissing: 'Vul de naam van uw medicijn in.',
    medicineChanged:
      'U hebt een ander medicijn of andere tabletten. Vul de hoeveelheid opnieuw in.',
    inrUnreadable: 'Vul een getal in, bijvoorbeeld 2,5.',
    inrTooPrecise: 'Een INR heeft hoogstens twee cijfers achter de komma.',
    inrTooLow: 'Een INR onder 0,5 kunt u niet invullen.',
    inrTooHigh:
      'Een INR boven 10 kunt u niet invullen. Kijk of de komma goed staat. Een hogere uitslag noteert u als >10.',
    rangeInverted: 'De ondergrens moet lager zijn dan de bovengrens.',
    dayOutOfReach: 'Kies een datum vanaf 1940 en hoogstens tien jaar vooruit.',
    futureDay: 'Een dag die nog moet komen, kunt u niet bevestigen.',
    futureTime: 'Dat tijdstip ligt in de toekomst.',
    questionUnanswered: 'Hiervoor is eerst uw antwoord nodig. Probeer het opnieuw.',
    timeBeforeDose: 'Dat tijdstip ligt vóór de dag van deze dosis.',
    noDose: 'Deze dosis staat niet meer bij deze dag.',
    skipNotConfirmable: 'Bij deze dag staat ‘Pauze’. Er is dus geen dosis om te bevestigen.',
    takenCannotBeSkip:
      'Een ingenomen dosis kunt u niet wijzigen in ‘Pauze’. Maak eerst de bevestiging ongedaan.',
    dayAlreadyTaken:
      'De dosis van die dag is al ingenomen. Wilt u iets wijzigen? Open die dag dan in ‘Kalender’.',
    cycleLength: 'Een schema kan zich na 1 tot en met 28 dagen herhalen.',
    cycleIncomplete:
      'Vul voor elke dag een hoeveelheid in. Tik voor een dag zonder dosis op ‘Pauze’.',
    endBeforeStart: 'De laatste dag kan niet vóór de eerste liggen.',
    planNotApplied: 'Het nieuwe schema is niet overgenomen: bij elke dag ervan staat al een dosis.',
    noPlan: 'Op die dag is dit schema al afgelopen.',
    noteMissing: 'Schrijf eerst uw notitie.',
    noNote: 'Deze notitie staat niet meer in het dagboek.',
    noReading: 'Deze uitslag staat niet meer in het dagboek.',
    checkInPast: 'De volgende controle kan niet in het verleden liggen.',
    checkNotAfterReading: 'De volgende controle moet na de dag van deze uitslag zijn.',
    takenAmountMissing: 'Vul in hoeveel u hebt ingenomen.',
    pauseTooLong:
      'U kunt een pauze van hoogstens een jaar invullen. Duurt de pauze langer? Kies dan ‘Schema stoppen’.',
    emptyPeriod: 'Er zijn geen gegevens over deze periode',
    textTooLong: 'Deze tekst is te lang. Maak hem korter en sla opnieuw op.',
    undoExpired: 'U kunt dit niet meer ongedaan maken, omdat het dagboek intussen is gewijzigd.',
    notSetUp: 'Rond eerst het instellen af.',
  } satisfies Record<ValidationReason, string>,
};
