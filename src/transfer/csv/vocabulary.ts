import { normalizeSearchText } from '../../diary/tablets/drugs';

// Terms in English, Spanish, Italian, German, French, Portuguese and Dutch. Each is written as
// `normalizeTerm` returns it: lower case, with no accents, spaces or punctuation.

const SEPARATORS = /[\s.,;:_*?!'’"°º/()[\]{}-]+/;

export const splitWords = (text: string): string[] =>
  normalizeSearchText(text).split(SEPARATORS).filter(Boolean);

export const normalizeTerm = (text: string): string => splitWords(text).join('');

const splitTerms = (terms: string) => terms.trim().split(/\s+/);

function createLookup<Key extends string>(termsByKey: Record<Key, string>): Map<string, Key> {
  const entries = Object.entries(termsByKey) as [Key, string][];
  return new Map(entries.flatMap(([key, terms]) => splitTerms(terms).map((term) => [term, key])));
}

export const HEADER_FIELDS = createLookup({
  date: `date fecha data datum datetime timestamp fechahora dataora datahora datumuhrzeit datumzeit
    dateheure datumtijd messdatum prikdatum`,
  time: 'time hora ora orario uhrzeit zeit heure horario tijd tijdstip',
  dose: `dose doses dosage amount quantity qty dosis cantidad dosaggio quantita dosierung tagesdosis
    menge posologie posologia quantite dosagem quantidade dosering dagdosis hoeveelheid`,
  unit: 'unit units doseunit unidad unidades unita einheit unite unidade eenheid',
  inr: 'inr rni rin ptinr',
  comment: `comment comments note notes remark remarks comentario comentarios nota notas observacion
    observaciones commento commenti osservazioni kommentar kommentare bemerkung bemerkungen notiz
    notizen anmerkung anmerkungen commentaire commentaires remarque remarques observations
    observacao observacoes obs opmerking opmerkingen notitie notities commentaar`,
  status: `status state taken estado tomado tomada stato assunta presa eingenommen genommen statut
    etat pris ingenomen`,
  takenAt: 'takenat timetaken takentime einnahmezeit',
  measuredAt: 'measuredat inrtime',
  drug: `drug drugname medicine medication medicamento farmaco medicinale medikament praparat
    medicament medicijn geneesmiddel`,
  strength:
    'strength concentracion concentrazione starke wirkstarke concentration concentracao sterkte',
  plannedDose: 'planneddose',
});

/** Used only for a field that no header in `HEADER_FIELDS` provides: "Day" may hold weekdays. */
export const FALLBACK_HEADER_FIELDS = createLookup({ date: 'day dia giorno tag jour dag' });

/** Words that do not change the meaning of a header, as in "INR value" or "Date (dd/mm/yyyy)". */
export const HEADER_STOP_WORDS = new Set(
  splitTerms(`of in per and de del della di da do du en em la le al pro par por y e et und
    daily day d diaria dia giornaliera giorno die tagliche tag quotidienne journaliere jour
    dagelijkse dag value result reading test level valor resultado valore risultato wert ergebnis
    valeur resultat waarde uitslag number numero nombre anzahl aantal
    dd mm yy yyyy tt jj jjjj aa aaaa gg hh`),
);

/** Headers of numeric columns that are known to hold neither a dose nor an INR. */
export const UNRELATED_HEADERS = new Set(
  splitTerms(`# id n no nr index row day week semana settimana woche kw semaine weight peso gewicht
    poids quick pt tp pulse`),
);

export const UNITS = createLookup({
  mg: `mg mgs milligram milligrams milligramme milligrammes miligramo miligramos milligrammo
    milligrammi milligramm miligrama miligramas`,
  tablet: `tablet tablets tab tabs tbl tabl pill pills comprimido comprimidos comp pastilla pastillas
    tableta tabletas compressa compresse compressae cpr cp pastiglia pastiglie pillola pillole
    tablette tabletten stuck stk comprime comprimes pilule pilules pil pillen`,
});

export const STATUSES = createLookup({
  taken: `taken confirmed done yes y true ok x 1 ✓ ✔ tomado tomada si verdadero presa preso assunta
    assunto vero eingenommen genommen ja j wahr pris prise doseprise
    oui vrai sim verdadeiro ingenomen waar`,
  takenLate: 'takenlate late',
  notTaken: `nottaken skip skipped rejected forgot forgotten no n false 0 notomado notomada falso
    nonpresa nonassunta nichteingenommen nichtgenommen vergessen nein falsch nonpris nonprise non
    faux naotomada naotomado nao nietingenomen vergeten nee onwaar`,
  unconfirmed: `planned missed notconfirmed unconfirmed autoskipped prevista previsto geplant prevue
    prevu gepland sinregistrar noconfirmada senzarisposta nonconfermata verpasst nichtbestatigt
    sansreponse nonconfirmee semresposta naoconfirmada gemist nietbevestigd`,
});

const MONTH_NAMES = [
  'january enero gennaio januar janner janvier janeiro januari',
  'february febrero febbraio februar fevrier fevereiro februari',
  'march marzo marz maerz mrz mars marco maart mrt',
  'april abril aprile avril',
  'may mayo maggio mai maio mei',
  'june junio giugno juni juin junho',
  'july julio luglio juli juillet julho',
  'august agosto aout augustus',
  'september septiembre setiembre settembre septembre setembro',
  'october octubre ottobre oktober octobre outubro',
  'november noviembre novembre novembro',
  'december diciembre dicembre dezember decembre dezembro',
].map(splitTerms);

/** Returns 1–12 for a name or abbreviation that fits exactly one month ("jui" fits two). */
export function findMonthNumber(word: string): number | null {
  const isMatch = (names: string[]) => names.some((name) => name.startsWith(word));
  const monthIndex = MONTH_NAMES.findIndex(isMatch);
  return monthIndex >= 0 && monthIndex === MONTH_NAMES.findLastIndex(isMatch)
    ? monthIndex + 1
    : null;
}

const WEEKDAY_NAMES = splitTerms(`monday tuesday wednesday thursday friday saturday sunday
  lunes martes miercoles jueves viernes sabado domingo
  lunedi martedi mercoledi giovedi venerdi sabato domenica
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  segunda terca quarta quinta sexta sabado domingo
  maandag dinsdag woensdag donderdag vrijdag zaterdag zondag`);

/** Returns the ISO numbers (Monday is 1) of the weekdays that `word` may name or abbreviate. */
export const findWeekdayNumbers = (word: string): number[] =>
  WEEKDAY_NAMES.flatMap((name, index) => (name.startsWith(word) ? (index % 7) + 1 : []));
