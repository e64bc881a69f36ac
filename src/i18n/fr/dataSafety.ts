export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'Cette sauvegarde vient d’un autre carnet que celui de ce téléphone. C’est peut-être celle d’une autre personne\u00a0: vérifiez le nom et le schéma.',
    otherDiaryQuestion: 'Remplacer votre carnet par un autre\u00a0?',
    otherDiaryOwner: (name: string) =>
      `L’application affichera alors les doses de cette personne\u00a0: ${name}.`,
    otherDiaryUnnamed:
      'Cette sauvegarde ne porte aucun nom. Ne continuez que si c’est bien la vôtre.',
    plan: 'Schéma de cette sauvegarde',
    changesDoses:
      'Cette sauvegarde modifie vos doses des 7 prochains jours. Vérifiez-les plus bas.',
    week: 'Les 7 prochains jours',
    weekChanges: 'Les 7 prochains jours, avant et après',
    weekUnchanged: 'Vos doses des 7 prochains jours ne changent pas.',
    highAmounts:
      'Ces quantités prévues sont plus élevées que d’habitude. Le fichier est peut-être endommagé.',
    futureIntakes:
      'Ces jours ont reçu une réponse avant leur date. Le fichier est peut-être endommagé, ou l’horloge était déréglée.',
    unusualQuestion: 'Ces saisies sont-elles exactes\u00a0?',
    removeUnusual: 'Non, les écarter',
    keepUnusual: 'Oui, les garder',
    removedAmountsHint:
      'Ces jours restent sans dose, et un schéma contenant une telle quantité est arrêté. Saisissez ensuite les doses prescrites.',
    missingEntries: (time: string) =>
      `Les saisies faites après le ${time} manquent, y compris tout nouveau schéma ou toute pause. Vous avez peut-être déjà pris une dose qui n’est pas notée comme prise.`,
    understood: 'J’ai compris',
    damagedEntry: (date: string) =>
      `La saisie du ${date} est endommagée. Choisissez une autre sauvegarde.`,
  },
  backupPrompt: {
    title: 'Sauvegarder le carnet',
    postpone: 'Me le rappeler dans un mois',
  },
  weeklyBackup: {
    title: 'Sauvegarder chaque semaine',
    hint: 'Choisissez une carte mémoire ou un dossier copié hors de ce téléphone. À son ouverture, l’application y fait une sauvegarde par semaine et garde les quatre dernières.',
    directory: 'Dossier',
    failed: (name: string) =>
      `La sauvegarde de la semaine n’a pas pu être faite dans «\u00a0${name}\u00a0». Vérifiez que la carte ou le dossier est là et qu’il y reste de la place.`,
    change: 'Changer de dossier',
  },
  lock: {
    actionWaits: 'Votre réponse au rappel sera notée quand vous ouvrirez le carnet.',
    title: 'Verrou du carnet',
    enable: 'Verrouiller le carnet',
    on: 'Activé',
    off: 'Désactivé',
    hint: 'Le carnet s’ouvrira avec le visage, l’empreinte ou le code qui déverrouille ce téléphone. Si le téléphone n’a plus de verrou, le carnet s’ouvre sans.',
    showsAlertCard: 'Carte d’urgence visible sans le code',
    showsAlertCardHint:
      'Toute personne qui ouvre l’application pourra lire la carte, par exemple en cas d’urgence.',
    locked: 'Votre carnet est verrouillé',
    unlock: 'Ouvrir le carnet',
    noPhoneLock: 'Ce téléphone n’a pas de code',
    noPhoneLockHint: 'Choisissez d’abord un code dans les paramètres du téléphone, puis réessayez.',
  },
};
