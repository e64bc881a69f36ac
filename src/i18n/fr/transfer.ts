export const transfer = {
  backup: {
    title: 'Faire une sauvegarde',
    intro:
      'Un seul fichier avec toutes vos données et vos réglages. Gardez-le ailleurs que sur ce téléphone.',
    last: 'Dernière sauvegarde',
    never: 'Aucune',
    overdue: '30 jours ou plus ne sont dans aucune sauvegarde.',
    save: 'Enregistrer dans un dossier',
    share: 'Partager',
    saved: 'Sauvegarde enregistrée',
    sharedQuestion: 'Avez-vous envoyé ou enregistré la sauvegarde\u00a0?',
    sharedYes: 'Oui, c’est fait',
    sharedNo: 'Pas cette fois',
    csvTitle: 'Exporter un tableau',
    csvIntro:
      'Vos doses et vos résultats d’INR dans un fichier CSV. Il ne contient ni schéma ni réglages\u00a0: ce n’est donc pas une sauvegarde.',
    csvSaved: 'Tableau enregistré',
    doses: 'Doses',
    readings: 'Résultats d’INR',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    intro: 'Vous verrez le contenu de la sauvegarde avant tout remplacement.',
    unreadable: 'Sauvegarde illisible',
    copies: 'Copies de secours sur ce téléphone',
    copyReasons: {
      retry: 'Entre deux restaurations',
      upgrade: 'Avant une mise à jour',
      weekly: 'Copie hebdomadaire',
      import: 'Avant une importation',
      restore: 'Avant une restauration',
    },
    copyFailed:
      'La copie de secours hebdomadaire n’a pas pu être faite. Vérifiez qu’il reste de la place sur le téléphone.',
    whichTablets: 'Quels comprimés avez-vous actuellement\u00a0?',
    lostPause: (period: string) =>
      `Votre pause (${period}) n’est pas dans cette sauvegarde. Saisissez-la de nouveau ensuite.`,
    madeOn: 'Date de la sauvegarde',
    takenDoses: 'Doses prises',
    lastEntry: 'Dernière saisie',
    replaces: 'Cette sauvegarde remplace tout votre carnet. Une copie de secours est faite avant.',
    lostEntries: (count: number) =>
      count < 2
        ? `${count} saisie plus récente de votre carnet n’est pas dans cette sauvegarde et sera supprimée.`
        : `${count} saisies plus récentes de votre carnet ne sont pas dans cette sauvegarde et seront supprimées.`,
    keepRecentDoses: 'Garder les doses confirmées ces dernières 48 heures',
    confirm: 'Restaurer',
    confirmReplace: 'Remplacer mon carnet',
    inProgress: 'Restauration en cours',
    complete: 'Sauvegarde restaurée',
    planPrompt:
      'Ce schéma provient d’une sauvegarde. Est-ce bien le dernier que votre médecin vous a donné\u00a0?',
    reviewPlan: 'Voir le schéma',
    planIsCurrent: 'Oui, il est à jour',
  },
  undoTransfer: {
    import: 'Annuler l’importation',
    restore: 'Annuler la restauration',
    hint: 'Possible jusqu’à votre prochaine saisie',
    message: 'Votre carnet redeviendra comme avant.',
  },
  erase: {
    title: 'Effacer toutes les données',
    question: 'Effacer toutes les données\u00a0?',
    message:
      'Votre carnet, vos réglages, vos copies de secours et vos rappels seront effacés de ce téléphone. C’est définitif. Les fichiers que vous avez enregistrés ou partagés restent là où ils sont.',
    confirm: 'Tout effacer',
    complete: 'Données effacées',
  },
  recovery: {
    title: 'Impossible d’ouvrir votre carnet',
    damaged:
      'Le fichier du carnet est endommagé ou illisible. Il reste sur ce téléphone, même si vous restaurez une sauvegarde.',
    newer:
      'Le carnet a été enregistré par une version plus récente de cette application. Mettez-la à jour pour l’ouvrir. Le fichier reste sur ce téléphone, même si vous restaurez une sauvegarde.',
    startNew: 'Créer un nouveau carnet',
    startNewMessage: 'Le nouveau carnet sera vide. Vos anciennes données n’y figureront pas.',
  },
};
