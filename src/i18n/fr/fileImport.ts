export const fileImport = {
  csvImport: {
    pauseQuestion: (dates: string) =>
      `Le fichier contient une pause qui n’est pas dans votre carnet (${dates}). Est-elle toujours valable\u00a0?`,
    title: 'Importer',
    intro:
      'Importez des doses et des résultats d’INR depuis un tableau (Excel, LibreOffice ou CSV), ou depuis un fichier exporté par une application comme MedTimer ou MyTherapy.',
    format:
      'Le tableau doit avoir une colonne de dates et, à côté, des doses ou des INR. Vous verrez un aperçu avant d’importer.',
    chooseFile: 'Choisir un fichier',
    chooseSheet: 'Choisir une autre feuille',
    reading: 'Lecture du fichier',
    unreadable: 'Impossible de lire le fichier',
    comparing: 'Comparaison avec votre carnet',
    isBackup: 'Ce fichier est une sauvegarde',
    isSpreadsheet: 'Ce fichier est un tableau, pas une sauvegarde',
    setUpFirst:
      'Configurez d’abord votre carnet. Choisissez ensuite le fichier dans Plus, Importer.',
    example: (line: number, value: string) => `La ligne ${line} contient «\u00a0${value}\u00a0».`,
    questions: {
      columns: 'Que contient chaque colonne\u00a0? Indiquez la date, ainsi que la dose ou l’INR.',
      medicine: 'Lequel de ces médicaments est votre anticoagulant\u00a0?',
      medicineColumn: 'Cette colonne indique-t-elle le médicament de chaque ligne\u00a0?',
      amountColumn: 'S’agit-il des doses de votre anticoagulant\u00a0?',
      doseMeaning:
        'Ces doses ne sont pas sur des jours qui se suivent. Que représente chacune\u00a0?',
      dateOrder: 'Ces dates commencent-elles par le jour ou par le mois\u00a0?',
      unit: 'Ces doses sont-elles en comprimés ou en mg\u00a0?',
      strength: 'Combien de mg contenait un de ces comprimés\u00a0?',
    },
    dateOrders: { dmy: 'Par le jour', mdy: 'Par le mois' },
    doseMeanings: {
      day: { label: 'La dose de ce jour-là' },
      'until-next': {
        label: 'La dose de chaque jour, jusqu’à la ligne suivante',
        detail: 'La dernière ligne ne vaut que pour son jour.',
      },
      weekly: {
        label: 'Le total d’une semaine',
        detail: 'Il est gardé sous forme de texte. Aucune dose quotidienne n’est ajoutée.',
      },
    },
    yes: 'Oui',
    no: 'Non',
    noMedicine: 'Aucun',
    strengthInMg: 'Dosage d’un comprimé en mg',
    unknownStrength: 'Je ne sais pas',
    chooseColumns: 'Choisir les colonnes',
    column: (position: number) => `Colonne ${position}`,
    fields: {
      date: 'Date',
      time: 'Heure',
      dose: 'Dose',
      unit: 'Unité',
      inr: 'INR',
      comment: 'Commentaire',
      status: 'Prise ou non',
      takenAt: 'Heure de la prise',
      earlierTimes: 'Heures des prises précédentes',
      measuredAt: 'Heure de l’INR',
      drug: 'Médicament',
      strength: 'Dosage d’un comprimé',
      scheduledTime: 'Heure prévue',
      weekdayDose: 'Dose de ce jour de la semaine',
      weeklyTotal: 'Total de la semaine',
      source: 'Appareil ou laboratoire',
      noteUntil: 'Dernier jour de la note',
      pauseReason: 'Motif de la pause',
      plannedDose: 'Dose prévue',
    },
    leftOut: 'Non importé',
    leftOutKinds: {
      columns: 'Colonnes',
      sheets: 'Feuilles et fichiers',
      names: 'Autres médicaments et données',
    },
    rowCounts: (valid: number, skipped: number) =>
      `Lignes\u00a0: ${valid} ${valid < 2 ? 'valide' : 'valides'}, ${skipped} ${skipped < 2 ? 'ignorée' : 'ignorées'}`,
    notes: 'Notes',
    summed: 'Jours additionnés à partir de plusieurs lignes',
    differenceCount: (count: number) =>
      count === 1
        ? 'Ce fichier et votre carnet diffèrent sur 1 donnée.'
        : `Ce fichier et votre carnet diffèrent sur ${count} données.`,
    answered: 'Jours renseignés par le fichier',
    answeredHint:
      'Ces jours sont sans réponse dans votre carnet. Celle du fichier est donc reprise.',
    contradictions: 'Jours qui ne changent pas',
    contradictionsHint: 'Une importation ne supprime jamais une dose prise ni une pause.',
    inDiary: 'Carnet',
    inFile: 'Fichier',
    unchanged: 'Déjà dans votre carnet',
    entries: 'Données à importer',
    skipped: 'Lignes ignorées',
    line: (line: number, value: string) => `Ligne ${line}\u00a0: «\u00a0${value}\u00a0»`,
    lineNumber: (line: number) => `Ligne ${line}`,
    markPastTaken: 'Noter les doses passées comme prises',
    markPastTakenHint:
      'Aucune heure n’est ajoutée. Si l’option est désactivée, elles sont notées «\u00a0Sans réponse\u00a0».',
    upcoming: 'À partir d’aujourd’hui',
    includeUpcoming: 'Importer comme doses prévues',
    duplicates: 'Dates déjà dans votre carnet',
    skipDuplicates: 'Ignorer',
    overwriteDuplicates: 'Remplacer',
    overwriteHint: 'Ce qui serait remplacé\u00a0:',
    confirm: 'Importer',
    inProgress: 'Importation en cours',
    complete: 'Importation terminée',
  },
  rowProblems: {
    dateInvalid: 'Ce n’est pas une date valide.',
    timeInvalid: 'Ce n’est pas une heure valide pour ce jour.',
    unitInvalid: 'L’unité doit être «\u00a0mg\u00a0» ou «\u00a0comprimés\u00a0».',
    statusInvalid:
      'Le statut doit être «\u00a0prise\u00a0», «\u00a0non prise\u00a0» ou «\u00a0prévue\u00a0».',
    otherMedicine: 'Ce n’est pas le nom de votre anticoagulant.',
    doseMissing: 'La ligne n’indique aucune quantité.',
    doseIncomplete:
      'Une autre ligne de ce jour a été ignorée. La dose entière n’est donc pas connue.',
    notMeasured: 'L’application n’indique pas que cette mesure a été faite.',
    cutOff: 'Cette ligne est coupée. Le fichier est peut-être incomplet.',
    extraCell: 'Cette cellule se trouve après la dernière colonne.',
    splitDecimal:
      'La virgule peut marquer une décimale ou séparer deux cellules. Dans ce fichier, écrivez les décimales avec un point.',
    conflictingDoses: 'Le fichier contient des doses différentes pour ce jour.',
  },
  fileErrors: {
    tooManySheets: () => 'Le fichier dépasse la limite de 1\u00a0000 feuilles.',
    tooLarge: () => 'Le fichier dépasse la limite de 20\u00a0Mo.',
    tooManyRows: () => 'Le fichier dépasse la limite de 100\u00a0000 lignes.',
    tooLargeUnpacked: () => 'Une fois décompressé, le fichier dépasse la limite de 20\u00a0Mo.',
    tooManyCells: () => 'Une ligne dépasse la limite de 100\u00a0000 cellules ou guillemets.',
    unreadableWorkbook: () =>
      'Ce classeur ou fichier zip est endommagé ou protégé par un mot de passe. Enregistrez-le de nouveau sans mot de passe.',
    noSpreadsheetInZip: () =>
      'Ce fichier ne contient aucun tableau. Enregistrez le vôtre au format .xlsx, .ods ou CSV.',
    notUtf8: () =>
      'Ce n’est pas un fichier CSV en UTF-8. Choisissez le classeur lui-même, ou enregistrez-le au format «\u00a0CSV UTF-8\u00a0».',
    noRows: () => 'Aucune ligne à importer',
    unclosedQuote: (line: string) =>
      `Un guillemet n’est pas fermé à la ligne ${line}. Fermez-le ou supprimez-le.`,
    secondHeader: (line: string) =>
      `Un tableau avec d’autres en-têtes commence à la ligne ${line}. Enregistrez chaque tableau dans son propre fichier.`,
    severalPatients: (column: string) =>
      `La colonne « ${column} » désigne plusieurs personnes. Enregistrez une copie avec vos seules lignes et sans cette colonne.`,
    notBackup: () => 'Le fichier n’est pas une sauvegarde de ce carnet, ou il est incomplet.',
    unsupportedVersion: (version: string) =>
      `Cette application ne peut pas lire le format du fichier (version ${version}). Mettez-la à jour.`,
    invalidField: (path: string) => `Une valeur est absente ou incorrecte\u00a0: ${path}`,
    duplicateDose: (day: string) =>
      `Le fichier contient deux doses pour la même date\u00a0: ${day}.`,
    readBackMismatch: () =>
      'Le fichier n’a pas été enregistré en entier. Essayez un autre dossier.',
  },
};
