export const rangeHistory = {
  rangeHistory: {
    question: 'Est-ce une nouvelle zone cible ou une correction\u00a0?',
    explanation:
      'Avec une nouvelle zone cible, les résultats antérieurs gardent celle qu’ils avaient.',
    isNew: 'Nouvelle à partir d’une date',
    correctSince: (day: string) => `Corriger depuis le ${day}`,
    correctAll: 'Corriger pour tous les résultats',
    firstDay: 'Premier jour de la nouvelle zone cible',
    since: (range: string, day: string) => `${range} depuis le ${day}`,
    until: (range: string, day: string) => `${range} jusqu’au ${day}`,
    formerTarget: (range: string) => `Zone cible à cette date\u00a0: ${range}`,
    title: 'Vos zones cibles',
    removeHint: 'Appuyez sur une zone saisie par erreur pour la supprimer.',
    remove: 'Supprimer cette zone',
    removeMessage: (range: string) =>
      `Si vous supprimez cette zone, ses jours prennent la zone ${range}. Aucun résultat n’est supprimé.`,
    removed: 'Zone cible supprimée',
  },
};
