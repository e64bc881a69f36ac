export const settings = {
  setup: {
    tagline: 'Votre dose du jour et vos résultats d’INR, au même endroit.',
    start: 'Commencer',
    drugTitle: 'Votre médicament',
    finish: 'Terminer',
    reminder: 'Rappel quotidien',
    reminderTime: 'Heure du rappel',
  },
  drugPicker: {
    historical: 'Rarement utilisés aujourd’hui',
    search: 'Chercher le nom écrit sur la boîte',
    other: 'Autre',
    otherHint: 'Saisir un nom absent de la liste',
    otherName: 'Nom de votre médicament',
    noMatch: 'Aucun médicament de la liste ne porte ce nom.',
    notAntagonist: (drug: string) =>
      `${drug} n’est pas un antivitamine\u00a0K (AVK). Ce carnet n’est pas conçu pour ce médicament.`,
  },
  medicine: {
    title: 'Médicament et comprimés',
    drug: 'Médicament',
    unit: 'Mes doses sont indiquées en',
    units: { tablet: 'Comprimés', mg: 'Milligrammes' },
    strength: 'Dosage d’un comprimé en mg (facultatif)',
    strengthHint: 'Il est indiqué sur la boîte.',
    unitWarningTitle: 'Changer d’unité\u00a0?',
    unitWarning:
      'Sans le dosage des comprimés, les doses ne peuvent pas être converties. Votre historique et votre schéma gardent leur unité d’origine.',
    changeUnit: 'Changer d’unité',
    firstStrengthTitle: (strength: string) =>
      `Les doses déjà dans votre carnet concernent-elles aussi des comprimés de ${strength}\u00a0?`,
    firstStrengthYes: 'Oui, les mêmes comprimés',
    firstStrengthNo: 'Non, ceux-ci sont nouveaux',
    whyTitle: 'Qu’est-ce qui a changé\u00a0?',
    switched: 'J’ai changé de comprimés',
    mistaken: 'C’était une erreur de saisie',
    removeTitle: 'Supprimer les doses prévues\u00a0?',
    removeMessage:
      'Ces doses étaient prévues pour vos anciens comprimés, et rien n’est recalculé. Saisissez ensuite le nouveau schéma donné par votre médecin. Les doses passées et les jours de pause sont conservés.',
    remove: 'Supprimer et continuer',
    correctTitle: 'Corriger votre historique\u00a0?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `À partir du ${firstDay}, chaque dose notée «\u00a0${old}\u00a0» devient «\u00a0${next}\u00a0». Les doses antérieures et les quantités que vous avez saisies ne changent pas.`,
    correct: 'Corriger l’historique',
  },
  range: {
    title: 'Zone cible de l’INR',
    hint: 'Saisissez la zone cible indiquée par votre médecin.',
    low: 'Limite basse',
    high: 'Limite haute',
  },
  limit: {
    title: 'Limite de saisie',
    hint: 'Le carnet refuse une dose quotidienne plus élevée, pour éviter les fautes de frappe. N’augmentez cette limite que si votre ordonnance l’exige.',
  },
  language: { title: 'Langue', system: 'Celle du téléphone' },
  more: {
    doses: 'Vos doses',
    tablets: 'Vos comprimés',
    checks: 'Vos contrôles d’INR',
    documents: 'À imprimer ou à montrer',
    settings: 'Réglages',
    files: 'Sauvegardes et fichiers',
  },
};
