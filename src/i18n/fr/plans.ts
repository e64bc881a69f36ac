export const plans = {
  scheduleEditor: {
    title: 'Schéma de prise',
    start: 'Date de début',
    end: 'Date de fin',
    noEnd: 'Aucune',
    cycleLength: 'Durée du cycle',
    days: (count: number) => `${count} ${count < 2 ? 'jour' : 'jours'}`,
    total: 'Total',
    weeklyTotal: (total: string) => `${total} par semaine`,
    averageWeeklyTotal: (total: string) => `${total} par semaine en moyenne`,
    noEndTitle: 'Enregistrer ce schéma sans date de fin\u00a0?',
    before: 'Avant',
    preview: 'Les 14 premiers jours',
    saved: 'Schéma enregistré',
  },
  scheduleReview: {
    replaceEditedDays: 'Non, suivre le nouveau schéma',
    keepEditedDays: 'Oui, les garder',
    editedDaysQuestion: 'Vous avez modifié ces jours un par un. Restent-ils ainsi\u00a0?',
    title: 'Vérifier le changement',
    question: 'Certains jours ont déjà une dose. Les doses déjà prises ne changent jamais.',
    replace: 'Remplacer les doses non confirmées',
    keep: 'Garder les doses actuelles',
    ifReplaced: 'Si vous remplacez',
    differences(count: number): string {
      if (count === 0) return 'Aucun jour ne change';
      return count === 1 ? '1 jour change' : `${count} jours changent`;
    },
    olderPlanEnds: (day: string) =>
      `Le nouveau schéma s’applique à partir du ${day}. L’ancien ne reprendra pas.`,
    nothingFollows: (day: string) => `Après le ${day}, aucune dose n’est prévue dans le carnet.`,
    follows: (day: string, dose: string) =>
      `Après le ${day}, la saisie suivante est celle du ${dose}.`,
    skipsStay: (days: string) =>
      `Les jours de pause que vous avez saisis sont conservés\u00a0: ${days}.`,
  },
  plan: {
    title: 'Schéma actuel',
    later: 'Schéma à venir',
    empty: 'Aucun schéma en cours',
    emptyHint: 'Saisissez les doses prescrites par votre médecin.',
    from: (day: string) => `À partir du ${day}, sans date de fin`,
    change: 'Modifier le schéma',
    stop: 'Arrêter le schéma',
    stopFrom: 'Premier jour sans ce schéma',
    stopTitle: (day: string) => `Arrêter ce schéma à partir du ${day}\u00a0?`,
    stopMessage:
      'À partir de ce jour-là, ses doses non confirmées et leurs rappels seront supprimés.',
    alsoStops: 'Ce schéma s’arrête aussi',
    remainingDoses: 'Ces doses ont été saisies une par une. Les supprimer aussi\u00a0?',
    removeRemaining: 'Les supprimer',
    keepRemaining: 'Les garder',
    stopped: 'Schéma arrêté',
  },
};
