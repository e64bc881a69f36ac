import type { ValidationReason } from '../../diary/validation';

const getTabletNoun = (count: number): string => (count < 2 ? 'comprimé' : 'comprimés');

export const basics = {
  common: {
    pleaseWait: 'Veuillez patienter…',
    updatingDiary: 'Mise à jour du carnet…',
    appName: 'Dose Diary',
    save: 'Enregistrer',
    saved: 'Enregistré',
    // `cancel` and `undo` share dialogs, so neither can be the usual "Annuler".
    cancel: 'Retour',
    back: 'Retour',
    ok: 'OK',
    continue: 'Continuer',
    delete: 'Supprimer',
    undo: 'Annuler la saisie',
    notSet: 'Non défini',
    tryAgain: 'Réessayer',
    done: 'Terminé',
    period: 'Période',
    firstDay: 'Premier jour',
    lastDay: 'Dernier jour',
    showMore: (count: number) => `Voir plus (${count})`,
    becomes: (old: string, next: string) => `${old} devient ${next}`,
    labelled: (label: string, value: string) => `${label}\u00a0: ${value}`,
    clear: (label: string) => `Effacer\u00a0: ${label}`,
    increase: (label: string) => `Augmenter\u00a0: ${label}`,
    decrease: (label: string) => `Diminuer\u00a0: ${label}`,
    discardTitle: 'Quitter sans enregistrer\u00a0?',
    discard: 'Ne pas enregistrer',
    fieldFull: 'Ce champ est plein\u00a0: il n’accepte plus de texte.',
    keepEditing: 'Continuer la saisie',
    disclaimer:
      'Ce carnet ne donne aucun conseil sur les doses. Ne prenez que celles que votre médecin a prescrites.',
    onlyOnThisPhone:
      'Votre carnet se trouve uniquement sur ce téléphone. Rien n’est envoyé ailleurs\u00a0: c’est donc à vous de faire des sauvegardes.',
  },
  tabs: { Today: 'Aujourd’hui', Calendar: 'Calendrier', Inr: 'INR', Chart: 'Courbe', More: 'Plus' },
  amounts: {
    mg: 'mg',
    tablets: getTabletNoun,
    tabletsShort: 'cp',
    spokenMg: (figure: string, value: number) =>
      `${figure} ${value < 2 ? 'milligramme' : 'milligrammes'}`,
    spokenFraction(whole: number, quarters: 1 | 2 | 3): string {
      const fraction = { 1: 'un quart', 2: 'demi', 3: 'trois quarts' }[quarters];
      if (whole === 0) return quarters === 2 ? 'un demi-comprimé' : `${fraction} de comprimé`;
      const count = ['', 'un', 'deux', 'trois', 'quatre'][whole] ?? whole;
      return `${count} ${getTabletNoun(whole)} et ${fraction}`;
    },
    tabletsOf: (tablets: string, strength: string) => `${tablets} de ${strength}`,
    drugWithStrength: (drug: string, strength: string) => `${drug}, comprimés de ${strength}`,
    outdated: 'À ressaisir',
    outdatedWhy:
      'Cette dose était prévue pour d’autres comprimés que ceux que vous avez maintenant.',
    amount: 'Quantité',
    other: 'Autre quantité',
    typeIn: { tablet: 'Nombre de comprimés', mg: 'Quantité en mg' },
    highest: (limit: string) => `Limite de saisie\u00a0: ${limit}.`,
  },
  states: {
    planned: 'Prévue',
    // Without "Dose", "Prise à 18:00" also reads as a noun: an intake that is due at 18:00.
    taken: 'Dose prise',
    takenAt: (time: string) => `Dose prise à ${time}`,
    takenOn: (dayAndTime: string) => `Dose prise le ${dayAndTime}`,
    // "Oubliée" or "Manquée" would assert that the dose was not taken, which is unknown.
    missed: 'Sans réponse',
    notConfirmed: 'Non confirmée',
    notTaken: 'Non prise',
    skip: 'Pause',
    none: 'Aucune dose',
    late: 'Confirmée en retard',
    differentAmount: 'Quantité prise différente',
    hasNote: 'Avec une note',
  },
  failures: {
    storageFull:
      'Le téléphone n’a plus de place, donc rien n’a été enregistré. Supprimez des photos ou des applications, puis réessayez.',
    title: 'Cela n’a pas fonctionné',
    unexpected:
      'Votre carnet n’a pas changé. Réessayez, et vérifiez qu’il reste de la place sur le téléphone.',
    read: 'Impossible de lire le carnet pour le moment.',
    startTitle: 'L’application n’a pas pu démarrer',
    crashTitle: 'Cet écran ne fonctionne plus',
    crash: 'Tout ce que vous avez enregistré est toujours dans votre carnet.',
    crashWayBack: 'Retour au carnet',
  },
  validationErrors: {
    appointmentUnanswered: 'Choisissez la date de votre prochain contrôle.',
    editedDaysUnanswered: 'Choisissez si les jours modifiés un par un sont conservés.',
    dayPaused: 'Ce jour est dans une pause. Modifiez ou supprimez d’abord la pause.',
    noPause: 'Cette pause n’est plus dans le carnet.',
    pauseOverlaps:
      'Certains de ces jours sont déjà dans une pause. Ouvrez cette pause pour la modifier.',
    amountUnreadable:
      'Saisissez une seule quantité, par exemple «\u00a05\u00a0», «\u00a02,5\u00a0» ou «\u00a00,75\u00a0».',
    amountAmbiguous: 'Ce nombre peut se lire de deux façons. Écrivez-le sous la forme 1,5 ou 1500.',
    amountInexact: 'Une quantité peut avoir quatre décimales au plus.',
    amountOverLimit:
      'Cette quantité dépasse votre limite par jour. Si elle est exacte, modifiez «\u00a0Limite de saisie\u00a0» dans l’onglet «\u00a0Plus\u00a0».',
    amountMissing: 'Indiquez une quantité ou écrivez une note.',
    strengthInvalid: 'Saisissez le nombre de mg par comprimé, indiqué sur la boîte.',
    strengthListInvalid: 'Indiquez chaque dosage une seule fois, et 12 au plus.',
    currentStrengthMissing:
      'Enregistrez d’abord le dosage de vos comprimés actuels, dans «\u00a0Médicament et comprimés\u00a0».',
    severalStrengthsNeedMg: 'Avec plusieurs dosages, les doses sont indiquées en mg.',
    combinationMismatch:
      'Le total de ces comprimés ne correspond pas à la dose. Vérifiez votre ordonnance.',
    tabletCountInvalid: 'Saisissez un nombre de comprimés jusqu’à 2000, par exemple 28 ou 13,5.',
    doseTimingUnanswered: 'Indiquez si vous avez compté avant ou après la dose du jour.',
    stockNotCounted: 'Comptez d’abord ces comprimés.',
    limitInvalid:
      'Saisissez une quantité supérieure à 0, sans dépasser 40 comprimés ou 2000\u00a0mg.',
    drugMissing: 'Saisissez le nom de votre médicament.',
    medicineChanged:
      'Votre médicament ou vos comprimés ont changé. Saisissez à nouveau la quantité.',
    inrUnreadable: 'Saisissez un nombre, par exemple 2,5.',
    inrTooPrecise: 'Un INR a deux décimales au plus.',
    inrTooLow: 'Un INR inférieur à 0,5 ne peut pas être saisi.',
    inrTooHigh:
      'Un INR supérieur à 10 ne peut pas être saisi. Vérifiez la virgule. Un résultat plus élevé se note >10.',
    rangeInverted: 'La limite basse doit être inférieure à la limite haute.',
    dayOutOfReach: 'Choisissez une date à partir de 1940, et dans dix ans au plus tard.',
    futureDay: 'Un jour à venir ne peut pas être confirmé.',
    futureTime: 'Cette heure n’est pas encore passée.',
    questionUnanswered: 'Il faut d’abord votre réponse. Réessayez.',
    timeBeforeDose: 'Cette heure précède le jour de cette dose.',
    noDose: 'Cette dose ne figure plus à cette date.',
    skipNotConfirmable:
      'Ce jour est noté «\u00a0Pause\u00a0»\u00a0: il n’y a pas de dose à confirmer.',
    takenCannotBeSkip:
      'Une dose prise ne peut pas devenir une «\u00a0Pause\u00a0». Annulez d’abord sa confirmation.',
    dayAlreadyTaken:
      'La dose de ce jour-là est déjà prise. Pour la corriger, ouvrez ce jour dans l’onglet «\u00a0Calendrier\u00a0».',
    cycleLength: 'Un cycle dure de 1 à 28 jours.',
    cycleIncomplete:
      'Indiquez une quantité pour chaque jour. Pour un jour sans dose, appuyez sur «\u00a0Pause\u00a0».',
    endBeforeStart: 'Le dernier jour ne peut pas précéder le premier.',
    planNotApplied:
      'Le nouveau schéma n’a pas été appliqué\u00a0: chacun de ses jours a déjà une dose.',
    noPlan: 'À cette date, ce schéma est déjà terminé.',
    noteMissing: 'Écrivez d’abord votre note.',
    noNote: 'Cette note n’est plus dans le carnet.',
    noReading: 'Ce résultat n’est plus dans le carnet.',
    checkInPast: 'Le prochain contrôle ne peut pas être à une date passée.',
    checkNotAfterReading: 'Le prochain contrôle doit être après le jour de ce résultat.',
    takenAmountMissing: 'Indiquez la quantité que vous avez prise.',
    pauseTooLong:
      'Le carnet accepte une pause d’un an au plus. Au-delà, utilisez «\u00a0Arrêter le schéma\u00a0».',
    emptyPeriod: 'Aucune donnée pour cette période',
    textTooLong: 'Ce texte est trop long. Raccourcissez-le, puis enregistrez de nouveau.',
    undoExpired: 'Il n’est plus possible d’annuler, car le carnet a changé depuis.',
    notSetUp: 'Terminez d’abord la configuration.',
  } satisfies Record<ValidationReason, string>,
};
