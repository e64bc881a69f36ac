import { createLookup, splitTerms } from './vocabulary';

// Each term is written as `normalizeTerm` returns it, without the words of `HEADER_STOP_WORDS`.

const createSet = (terms: string) => new Set(splitTerms(terms));

/** These head the sums of a bank statement as well as doses. */
const AMOUNT_TERMS = `amount quantity qty cantidad quantita menge quantite quantidade hoeveelheid`;
export const AMOUNT_HEADERS = createSet(AMOUNT_TERMS);

export const HEADER_FIELDS = createLookup({
  date: `date fecha data datum datetime timestamp fechahora dataora datahora datumuhrzeit datumzeit
    dateheure datumtijd messdatum prikdatum inrdate visitdate`,
  time: 'time hora ora orario uhrzeit zeit heure horario tijd tijdstip',
  scheduledTime: `scheduled scheduledat scheduledfor scheduledtime timescheduled scheduleddate
    plannedtime planneddate due duetime reminded reminder remindertime programada horaprogramada
    fechaprogramada horaprevista fechaprevista oraprevista orarioprevisto oraprogrammata dataprevista
    geplantum geplantezeit geplanteuhrzeit erinnert erinnerung heureprevue dateprevue rappel
    horarioprevisto horaagendada geplandetijd geplandedatum geplandom`,
  takenAt: `takenat timetaken takentime datetaken takendate takenon timeconfirmed confirmedat
    actualtime actualdate intaketime horatoma horatomada horaconfirmada horaconfirmacion
    oraassunzione orarioassunzione oraconferma einnahmezeit uhrzeiteinnahme eingenommenum genommenum
    eingenommenam bestatigtum zeitbestatigt heureprise heureconfirmee heureconfirmation horaquetomou
    bestatigungszeit horaconfirmacao horarioconfirmado innametijd tijdinname ingenomenom tijdbevestigd`,
  earlierTimes: 'earliertimes',
  measuredAt: 'measuredat inrtime',
  dose: `${AMOUNT_TERMS} dose doses dosage dosetaken takendose actualdose dosis dosistomada dosaggio
    doseassunta dosierung tagesdosis posologie posologia dosagem dosering dagdosis`,
  plannedDose: `planneddose scheduleddose scheduleddosage dosisprevista doseprevista geplantedosis
    doseprevue geplandedosis`,
  weeklyTotal: `weeklytotal totalweekly weektotal totalweek twd totalsemanal totalesettimanale
    wochendosis wochensumme totalhebdomadaire weekdosis weekdosering weektotaal`,
  unit: 'unit units doseunit unidad unidades unita einheit unite unidade eenheid',
  status: `status state taken estado tomado tomada stato assunta assunto presa preso eingenommen
    genommen statut etat pris ingenomen`,
  drug: `drug drugname medicine medicinename medication medicationname medicamento farmaco medicinale
    medikament praparat medicament medicijn geneesmiddel`,
  strength:
    'strength concentracion concentrazione starke wirkstarke concentration concentracao sterkte',
  inr: 'inr rni rin ptinr',
  comment: `comment comments note notes remark remarks comentario comentarios nota notas observacion
    observaciones commento commenti osservazioni kommentar kommentare bemerkung bemerkungen notiz
    notizen anmerkung anmerkungen commentaire commentaires remarque remarques observations
    observacao observacoes obs opmerking opmerkingen notitie notities commentaar`,
  noteUntil: 'noteuntil',
  pauseReason: 'pausereason',
});

/** Used only for a field that no header in `HEADER_FIELDS` provides: "Day" may hold weekdays. */
export const FALLBACK_HEADER_FIELDS = createLookup({ date: 'day dia giorno tag jour dag' });

/** Over a column of times these mean the scheduled time, and over amounts the planned dose. */
export const PLANNED_HEADERS = createSet(`planned prevista previsto programado programmato geplant
  prevu prevue agendado gepland`);

/** Words that do not change the meaning of a header, as in "INR value" or "Date (dd/mm/yyyy)". */
export const HEADER_STOP_WORDS = createSet(`of in per and de del della di da do du en em la le al a
  pro par por y e et und der van zu daily day d diaria dia giornaliera giorno die tagliche tag
  quotidienne journaliere jour dagelijkse dag value result reading test level valor resultado valore
  risultato wert ergebnis valeur resultat waarde uitslag number count numero nombre anzahl aantal
  dd mm yy yyyy tt jj jjjj aa aaaa gg hh`);

/** Beside "INR", these tell two columns of results apart without saying whether meter or lab. */
export const INR_QUALIFIERS =
  createSet(`at # 1 2 3 #1 #2 #3 2nd second repeat retest my own measured
  tested blood clinic hospital doctor gp surgery pharmacy centro salud clinica consulta ambulatorio
  ospedale farmacia arzt hausarzt praxis klinik gemessen messung kontrolle hopital medecin cabinet
  huisarts ziekenhuis trombosedienst`);

export const WEEK_WORDS = createSet(`week weekly wk sem semana semanal settimana settimanale woche
  wochentlich wochentliche semaine hebdomadaire hebdo wekelijks wekelijkse`);

/** A numeric column headed only by these words holds neither a dose nor an INR. */
export const UNRELATED_HEADERS =
  createSet(`# id n no nr index row day week semana settimana woche kw
  semaine weight peso gewicht poids quick pt tp pulse`);

/** A column with one of these words in its header holds targets or statistics, not results. */
export const DERIVED_VALUE_WORDS = createSet(`target goal range min max low high lower upper limit
  average avg mean change difference previous next objetivo rango minimo maximo media obiettivo
  massimo ziel zielwert zielbereich soll untergrenze obergrenze mittelwert cible objectif moyenne
  alvo meta streef streefwaarde doel gemiddelde proximo proxima prossimo prossima nachste nachster
  nachstes prochain prochaine volgende`);

/** A "Status" column with one of these words in its cells is about the INR, not the dose. */
export const RANGE_WORDS = createSet(`range high low above below therapeutic normal rango alto bajo
  basso zielbereich bereich hoch niedrig cible haut bas eleve baixo alvo hoog laag`);

/** A column with one of these words in its header may name each row's medicine. */
export const NAME_WORDS = createSet(`name med meds drug medicine medication product item brand
  substance treatment therapy anticoagulant nombre medicina medicacion medicamento producto
  tratamiento anticoagulante nome farmaco prodotto terapia bezeichnung medikament arzneimittel mittel
  wirkstoff produkt nom medicament produit traitement remedio medicacao produto tratamento naam
  middel medicatie medicijn`);

const PATIENT_TERMS = `patient person user paciente persona paziente patientin patientenname patiente
  personne utente pessoa persoon patientnaam`;

export const PATIENT_WORDS = createSet(PATIENT_TERMS);

/** Beside one of `PATIENT_WORDS`, these leave a header that only identifies the patient. */
export const IDENTITY_WORDS =
  createSet(`name id number no nr s nombre numero del nome nummer des nom du
  do da naam`);

export const PERSON_WORDS = createSet(`${PATIENT_TERMS} doctor nurse clinic first last medico arzt
  medecin arts`);
