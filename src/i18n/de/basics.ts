import type { ValidationReason } from '../../diary/validation';

const SPOKEN_QUARTERS = {
  1: 'eine Vierteltablette',
  2: 'eine halbe Tablette',
  3: 'eine Dreivierteltablette',
};

const SPOKEN_HALVES: Partial<Record<number, string>> = {
  1: 'eineinhalb',
  2: 'zweieinhalb',
  3: 'dreieinhalb',
  4: 'viereinhalb',
};

export const basics = {
  common: {
    pleaseWait: 'Bitte warten…',
    updatingDiary: 'Tagebuch wird aktualisiert…',
    appName: 'Dose Diary',
    save: 'Speichern',
    saved: 'Gespeichert',
    cancel: 'Abbrechen',
    back: 'Zurück',
    ok: 'OK',
    continue: 'Weiter',
    delete: 'Löschen',
    undo: 'Rückgängig',
    notSet: 'Keine Angabe',
    tryAgain: 'Erneut versuchen',
    done: 'Fertig',
    period: 'Zeitraum',
    firstDay: 'Erster Tag',
    lastDay: 'Letzter Tag',
    showMore: (count: number) => `Mehr anzeigen (${count})`,
    becomes: (old: string, next: string) => `bisher ${old}, neu ${next}`,
    labelled: (label: string, value: string) => `${label}: ${value}`,
    clear: (label: string) => `Leeren: ${label}`,
    increase: (label: string) => `Erhöhen: ${label}`,
    decrease: (label: string) => `Verringern: ${label}`,
    discardTitle: 'Ohne Speichern verlassen?',
    discard: 'Nicht speichern',
    fieldFull: 'Dieses Feld ist voll: Mehr Text passt nicht hinein.',
    keepEditing: 'Weiter bearbeiten',
    disclaimer:
      'Dieses Tagebuch empfiehlt keine Dosis. Halten Sie sich nur an die ärztlich verordnete Dosierung.',
    onlyOnThisPhone:
      'Ihr Tagebuch ist nur auf diesem Handy gespeichert. Es wird nichts verschickt. Für eine Sicherung müssen Sie daher selbst sorgen.',
  },
  tabs: { Today: 'Heute', Calendar: 'Kalender', Inr: 'INR', Chart: 'Verlauf', More: 'Mehr' },
  amounts: {
    mg: 'mg',
    tablets: (count: number): string => (count > 0 && count <= 1 ? 'Tablette' : 'Tabletten'),
    tabletsShort: 'Tbl.',
    spokenMg: (figure: string, value: number) => `${value === 1 ? 'ein' : figure} Milligramm`,
    spokenFraction(whole: number, quarters: 1 | 2 | 3): string {
      const fraction = SPOKEN_QUARTERS[quarters];
      if (whole === 0) return fraction;
      const halfNumeral = SPOKEN_HALVES[whole];
      if (quarters === 2 && halfNumeral) return `${halfNumeral} Tabletten`;
      // Two phrases, because "eindreiviertel Tabletten" (1.75) sounds like the phrase for 0.75.
      const wholeTablets = whole === 1 ? 'eine ganze Tablette' : `${whole} ganze Tabletten`;
      return `${wholeTablets} und ${fraction}`;
    },
    tabletsOf: (tablets: string, strength: string) => `${tablets} zu ${strength}`,
    drugWithStrength: (drug: string, strength: string) => `${drug}, Tabletten zu ${strength}`,
    outdated: 'Neu eintragen',
    outdatedWhy: 'Diese Dosis war für andere Tabletten geplant als Ihre jetzigen.',
    amount: 'Menge',
    other: 'Andere Menge',
    typeIn: { tablet: 'Anzahl der Tabletten', mg: 'Menge in mg' },
    highest: (limit: string) => `Eingabe bis ${limit} möglich.`,
  },
  states: {
    planned: 'Geplant',
    taken: 'Genommen',
    takenAt: (time: string) => `Genommen um ${time}`,
    takenOn: (dayAndTime: string) => `Genommen am ${dayAndTime}`,
    missed: 'Verpasst',
    notConfirmed: 'Nicht bestätigt',
    notTaken: 'Nicht genommen',
    skip: 'Pause',
    none: 'Keine Dosis',
    late: 'Nachträglich bestätigt',
    differentAmount: 'Andere Menge genommen',
    hasNote: 'Mit Notiz',
  },
  failures: {
    storageFull:
      'Auf dem Handy ist kein Speicher frei, deshalb wurde nichts gespeichert. Löschen Sie einige Fotos oder Apps und versuchen Sie es erneut.',
    title: 'Das hat nicht geklappt',
    unexpected:
      'Ihr Tagebuch ist unverändert. Prüfen Sie, ob auf dem Handy Speicher frei ist, und versuchen Sie es erneut.',
    read: 'Das Tagebuch konnte gerade nicht gelesen werden.',
    startTitle: 'Die App konnte nicht starten',
    crashTitle: 'Auf dieser Seite gab es einen Fehler',
    crash: 'Alles, was Sie gespeichert haben, steht noch in Ihrem Tagebuch.',
    crashWayBack: 'Zurück zum Tagebuch',
  },
  validationErrors: {
    appointmentUnanswered: 'Wählen Sie, welcher Termin gilt.',
    editedDaysUnanswered: 'Wählen Sie, ob die einzeln geänderten Tage bleiben sollen.',
    dayPaused: 'Dieser Tag liegt in einer Pause. Ändern oder löschen Sie zuerst die Pause.',
    noPause: 'Diese Pause steht nicht mehr im Tagebuch.',
    pauseOverlaps:
      'Einige dieser Tage liegen schon in einer Pause. Öffnen Sie diese Pause, um sie zu ändern.',
    amountUnreadable: 'Tragen Sie genau eine Menge ein, zum Beispiel 5 oder 2,5 oder 0,75.',
    amountAmbiguous:
      'Das kann eine Kommazahl oder eine Tausenderzahl sein. Schreiben Sie zum Beispiel 1,5 oder 1500.',
    amountInexact: 'Eine Menge kann höchstens vier Stellen nach dem Komma haben.',
    amountOverLimit:
      'Diese Menge liegt über Ihrer höchsten Tagesdosis. Wenn die Menge stimmt, ändern Sie unter „Mehr“ die Einstellung „Höchste Tagesdosis“.',
    amountMissing: 'Tragen Sie eine Menge oder eine Notiz ein.',
    strengthInvalid: 'Tragen Sie ein, wie viel mg eine Tablette laut Packung enthält.',
    strengthListInvalid: 'Tragen Sie jede Stärke nur einmal ein, und höchstens 12.',
    currentStrengthMissing:
      'Speichern Sie zuerst unter „Medikament und Tabletten“ die Stärke Ihrer bisherigen Tabletten.',
    severalStrengthsNeedMg: 'Bei mehreren Stärken wird die Dosis in mg angegeben.',
    combinationMismatch:
      'Diese Tabletten ergeben nicht die Dosis. Sehen Sie im Plan Ihrer Praxis nach.',
    tabletCountInvalid: 'Tragen Sie eine Anzahl bis 2000 ein, zum Beispiel 28 oder 13,5.',
    doseTimingUnanswered: 'Wählen Sie, ob Sie vor oder nach der heutigen Dosis gezählt haben.',
    stockNotCounted: 'Zählen Sie diese Tabletten zuerst.',
    limitInvalid:
      'Tragen Sie eine Menge über 0 ein. Das Feld erlaubt bis zu 40 Tabletten oder 2000 mg.',
    drugMissing: 'Tragen Sie den Namen Ihres Medikaments ein.',
    medicineChanged:
      'Ihr Medikament oder Ihre Tabletten haben sich geändert. Tragen Sie die Menge neu ein.',
    inrUnreadable: 'Tragen Sie eine Zahl ein, zum Beispiel 2,5.',
    inrTooPrecise: 'Ein INR-Wert hat höchstens zwei Stellen nach dem Komma.',
    inrTooLow: 'Ein INR-Wert unter 0,5 lässt sich nicht eintragen.',
    inrTooHigh:
      'Ein INR-Wert über 10 lässt sich nicht eintragen. Prüfen Sie das Komma. Ein höherer Wert wird als >10 eingetragen.',
    rangeInverted: 'Die untere Grenze muss kleiner sein als die obere.',
    dayOutOfReach: 'Wählen Sie ein Datum ab 1940 und höchstens zehn Jahre im Voraus.',
    futureDay: 'Ein Tag in der Zukunft lässt sich nicht bestätigen.',
    futureTime: 'Diese Uhrzeit liegt in der Zukunft.',
    questionUnanswered: 'Dafür fehlt noch Ihre Antwort. Versuchen Sie es erneut.',
    timeBeforeDose: 'Dieser Zeitpunkt liegt vor dem Tag dieser Dosis.',
    noDose: 'Diese Dosis ist für diesen Tag nicht mehr eingetragen.',
    skipNotConfirmable:
      'Für diesen Tag ist „Pause“ eingetragen. Es gibt keine Dosis zu bestätigen.',
    takenCannotBeSkip:
      'Eine genommene Dosis lässt sich nicht in „Pause“ ändern. Machen Sie zuerst die Bestätigung rückgängig.',
    dayAlreadyTaken:
      'Die Dosis dieses Tages wurde schon genommen. Um den Eintrag zu ändern, öffnen Sie den Tag unter „Kalender“.',
    cycleLength: 'Ein Plan kann sich nach 1 bis 28 Tagen wiederholen.',
    cycleIncomplete:
      'Tragen Sie für jeden Tag eine Menge ein. Für einen Tag ohne Dosis tippen Sie auf „Pause“.',
    endBeforeStart: 'Der letzte Tag kann nicht vor dem ersten liegen.',
    planNotApplied:
      'Der neue Plan wurde nicht übernommen: Für jeden seiner Tage ist schon eine Dosis eingetragen.',
    noPlan: 'An diesem Tag ist der Plan schon zu Ende.',
    noteMissing: 'Schreiben Sie zuerst Ihre Notiz.',
    noNote: 'Diese Notiz steht nicht mehr im Tagebuch.',
    noReading: 'Dieser Wert steht nicht mehr im Tagebuch.',
    checkInPast: 'Die nächste Kontrolle kann nicht in der Vergangenheit liegen.',
    checkNotAfterReading: 'Die nächste Kontrolle muss nach dem Tag dieser Messung liegen.',
    takenAmountMissing: 'Tragen Sie ein, wie viel Sie genommen haben.',
    pauseTooLong:
      'Eine Pause lässt sich für höchstens ein Jahr eintragen. Dauert sie länger, wählen Sie „Plan beenden“.',
    emptyPeriod: 'Für diesen Zeitraum gibt es keine Einträge',
    textTooLong: 'Dieser Text ist zu lang. Kürzen Sie ihn, und speichern Sie erneut.',
    undoExpired:
      'Das lässt sich nicht mehr rückgängig machen, weil das Tagebuch inzwischen geändert wurde.',
    notSetUp: 'Schließen Sie zuerst die Einrichtung ab.',
  } satisfies Record<ValidationReason, string>,
};
