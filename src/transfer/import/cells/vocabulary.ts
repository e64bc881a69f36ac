import { normalizeSearchText } from '../../../diary/tablets/drugs';

// Terms in English, Spanish, Italian, German, French, Portuguese and Dutch. Each is written as
// `normalizeTerm` returns it: lower case, with no accents, spaces or punctuation.

const SEPARATORS = /[\s.,;:_*?!'’"°º/()[\]{}-]+/;

/** Longer than any term. Unicode normalization can make a text 18 times longer. */
export const MAX_TERM_LENGTH = 100;

export const splitWords = (text: string): string[] =>
  normalizeSearchText(text.trim().slice(0, MAX_TERM_LENGTH))
    .slice(0, MAX_TERM_LENGTH)
    .split(SEPARATORS)
    .filter(Boolean);

export const normalizeTerm = (text: string): string => splitWords(text).join('');

export const splitTerms = (terms: string) => terms.trim().split(/\s+/);

export function createLookup<Key extends string>(
  termsByKey: Record<Key, string>,
): Map<string, Key> {
  const entries = Object.entries(termsByKey) as [Key, string][];
  return new Map(entries.flatMap(([key, terms]) => splitTerms(terms).map((term) => [term, key])));
}

export const UNITS = createLookup({
  mg: `mg mgs milligram milligrams milligramme milligrammes miligramo miligramos milligrammo
    milligrammi milligramm miligrama miligramas мг 毫克`,
  tablet: `tablet tablets tab tabs tbl tabl pill pills piece pieces comprimido comprimidos comp
    pastilla pastillas tableta tabletas compressa compresse compressae cpr cp pastiglia pastiglie
    pillola pillole pillolae tablette tabletten stuck stk comprime comprimes pilule pilules pilula
    pilulas pil pille pillen tablett tabletter tabletka tabletki таблетка таблетки таб 片 錠 정`,
});

/** As in "5 mg/day" or "1 comprimé par jour". */
export const DAILY_WORDS = new Set(
  splitTerms(`a al per pro par por daily day d dia diario diaria die giorno tag taglich tgl jour j dag
    dagelijks`),
);

/** In a dose cell, these mean that a dose was due and was not taken. */
const FORGOTTEN_TERMS = `forgot forgotten forgotdose misseddose nottaken olvidada olvidado olvido
  olvide dosisolvidada notomada notomado dimenticata dimenticato dosedimenticata scordata nonpresa
  nonassunta vergessen nichtgenommen nichteingenommen oublie oubliee oubli doseoubliee nonpris
  nonprise esquecida esquecido esqueci esquecime esquecimento doseesquecida naotomada naotomado
  naotomei vergeten nietingenomen`;

export const DOSE_WORDS = createLookup({
  pause: `pause paused hold held onhold withheld stop stopped suspended pausa pausado pausada
    suspendido suspendida suspender descanso sospeso sospesa sospendere sospensione pausiert
    pausieren aussetzen ausgesetzt stopp arret arrete suspendu suspendue suspenso suspensa pauze
    gestopt stoppen`,
  noDose: `none nil nothing zero nodose skip skipped omit omitted off nada ninguna ninguno cero
    sindosis notomar omitir omitida nessuna nessuno nessunadose niente nulla saltare saltata keine
    kein nichts keinedosis keineeinnahme keinetablette auslassen ausgelassen aucun aucune aucunedose
    rien pasdedose pasdeprise sauter saute sautee nenhuma nenhum nenhumadose semdose naotomar geen
    niets niks nul geendosis geeninname overslaan overgeslagen`,
  forgotten: `${FORGOTTEN_TERMS} missed verpasst gemist manque manquee perdida`,
});

export const STATUSES = createLookup({
  taken: `taken confirmed autoconfirmed confirmedtimeunknown done yes y true ok x 1 ✓ ✔ ✔\ufe0f ✅ tomado
    tomada confirmado confirmada si verdadero presa preso assunta assunto confermato confermata vero
    eingenommen genommen bestatigt ja j wahr pris prise doseprise confirme confirmee oui vrai sim
    verdadeiro ingenomen bevestigd waar`,
  takenLate: 'takenlate late',
  notTaken: `${FORGOTTEN_TERMS} skip skipped rejected no n false 0 omitido saltado falso saltato
    ubersprungen nein falsch ignore ignoree non faux pulado ignorado nao nee onwaar`,
  unconfirmed: `planned missed notconfirmed unconfirmed autoskipped notinteracted notlogged snoozed
    unspecified notificationnotsent prevista previsto geplant prevue prevu gepland sinregistrar
    noconfirmada perdido perdida senzarisposta nonconfermata mancato mancata verpasst nichtbestatigt
    sansreponse nonconfirmee manque manquee semresposta naoconfirmada gemist nietbevestigd`,
});

export const SOURCES = createLookup({
  meter: `meter home self selftest coaguchek fingerstick capillary poc medidor coagulometro autocontrol
    casa domicilio capilar autotest capillare misuratore gerat messgerat selbst selbstmessung
    selbsttest zuhause heim kapillar automesure domicile maison lecteur appareil capillaire aparelho
    thuis zelf zelfmeting thuismeting vingerprik finger prick fingerprick eigenmessung`,
  lab: `lab laboratory venous laboratorio venoso labor laborwert venos labo laboratoire veineux
    laboratorium veneus`,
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

/** Monday first, in each language. */
export const WEEKDAY_NAMES = [
  'monday tuesday wednesday thursday friday saturday sunday',
  'lunes martes miercoles jueves viernes sabado domingo',
  'lunedi martedi mercoledi giovedi venerdi sabato domenica',
  'montag dienstag mittwoch donnerstag freitag samstag sonntag',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'segunda terca quarta quinta sexta sabado domingo',
  'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
].map(splitTerms);

/** Returns the ISO numbers (Monday is 1) of the weekdays that `word` may name or abbreviate. */
export const findWeekdayNumbers = (word: string): number[] =>
  WEEKDAY_NAMES.flat().flatMap((name, index) => (name.startsWith(word) ? (index % 7) + 1 : []));
