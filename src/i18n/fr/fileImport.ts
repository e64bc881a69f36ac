export const fileImport = {
  csvImport: {
    title: 'Importer',
    intro:
      'Importez des doses et des résultats d’INR depuis un tableau enregistré au format «\u00a0CSV UTF-8\u00a0», ou depuis un fichier exporté par MedTimer ou MyTherapy.',
    format:
      'Le tableau doit avoir une ligne par jour, avec les colonnes date, dose, unité, INR et commentaire. Vous verrez un aperçu avant d’importer.',
    chooseFile: 'Choisir un fichier',
    example: (line: number, value: string) => `La ligne ${line} contient «\u00a0${value}\u00a0».`,
    questions: {
      columns: 'Que contient chaque colonne\u00a0? Indiquez la date, ainsi que la dose ou l’INR.',
      medicine: 'Lequel de ces médicaments est votre anticoagulant\u00a0?',
      dateOrder: 'Ces dates commencent-elles par le jour ou par le mois\u00a0?',
      unit: 'Ces doses sont-elles en comprimés ou en mg\u00a0?',
      strength: 'Combien de mg contenait un de ces comprimés\u00a0?',
    },
    dateOrders: { dmy: 'Par le jour', mdy: 'Par le mois' },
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
      measuredAt: 'Heure de l’INR',
      drug: 'Médicament',
      strength: 'Dosage d’un comprimé',
      plannedDose: 'Dose prévue',
    },
    leftOut: 'Non importé',
    rowCounts: (valid: number, skipped: number) =>
      `Lignes\u00a0: ${valid} ${valid < 2 ? 'valide' : 'valides'}, ${skipped} ${skipped < 2 ? 'ignorée' : 'ignorées'}`,
    unchanged: 'Déjà dans votre carnet',
    entries: 'Données à importer',
    skipped: 'Lignes ignorées',
    line: (line: number, value: string) => `Ligne ${line}\u00a0: «\u00a0${value}\u00a0»`,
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
    extraCell: 'Cette cellule se trouve après la dernière colonne.',
    splitDecimal:
      'La virgule peut marquer une décimale ou séparer deux cellules. Dans ce fichier, écrivez les décimales avec un point.',
    conflictingDoses: 'Le fichier contient des doses différentes pour ce jour.',
  },
  fileErrors: {
    tooLarge: () => 'Le fichier dépasse la limite de 20\u00a0Mo.',
    tooManyRows: () => 'Le fichier dépasse la limite de 100\u00a0000 lignes.',
    notUtf8: () =>
      'Ce n’est pas un fichier CSV en UTF-8. Dans votre tableur, choisissez «\u00a0Enregistrer sous\u00a0», puis «\u00a0CSV UTF-8\u00a0». Si c’est un fichier zip, décompressez-le d’abord.',
    noRows: () => 'Aucune ligne à importer',
    unclosedQuote: (line: string) =>
      `Un guillemet n’est pas fermé à la ligne ${line}. Fermez-le ou supprimez-le.`,
    lineTooLong: (line: string) => `La ligne ${line} dépasse la limite de 100 000 caractères.`,
    secondHeader: (line: string) =>
      `Un tableau avec d’autres en-têtes commence à la ligne ${line}. Enregistrez chaque tableau dans son propre fichier.`,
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
