export const readings = {
  inr: {
    name: 'INR',
    add: 'Ajouter',
    empty: 'Pas encore de résultat d’INR',
    emptyHint: 'Notez chaque résultat quand vous le recevez.',
    target: (range: string) => `Zone cible ${range}`,
    badge: { in: 'Dans la cible', high: 'Hors cible\u00a0: élevé', low: 'Hors cible\u00a0: bas' },
    positions: { in: 'Dans la cible', high: 'Élevé', low: 'Bas' },
    deleteTitle: 'Supprimer ce résultat\u00a0?',
    deleted: 'Résultat supprimé',
  },
  inrEditor: {
    title: 'Résultat d’INR',
    value: 'Valeur de l’INR',
    sign: 'Signe sur l’appareil',
    signs: { none: 'Aucun', '>': '> Supérieur', '<': '< Inférieur' },
    date: 'Date',
    time: 'Heure',
    comment: 'Commentaire (facultatif)',
    commentPrompt:
      'Ce résultat est hors de la zone cible. Y a-t-il quelque chose à signaler à votre médecin\u00a0?',
    suggestions: [
      'Aliments riches en vitamine\u00a0K',
      'Maladie',
      'Dose oubliée',
      'Nouveau médicament',
    ],
    saved: 'Résultat enregistré',
  },
  check: {
    title: 'Prochain contrôle',
    hint: 'Saisissez la date indiquée par votre médecin.',
    overdue: 'Date dépassée',
    inDays: (count: number): string =>
      count === 0 ? 'Aujourd’hui' : count === 1 ? 'Demain' : `Dans ${count} jours`,
    inWeeks: 'Semaines avant le prochain contrôle',
    weeks: (count: number) => `${count} ${count < 2 ? 'semaine' : 'semaines'}`,
    saved: 'Contrôle enregistré',
    remove: 'Supprimer ce contrôle',
    removeTitle: 'Supprimer le prochain contrôle\u00a0?',
    removed: 'Contrôle supprimé',
  },
};
