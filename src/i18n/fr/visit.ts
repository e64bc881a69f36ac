export const visit = {
  clinicAnswer: {
    notHeardYet: 'Je n’ai pas encore de réponse',
    notEntered: 'Réponse du médecin non saisie',
    same: 'Pareil',
    changed: 'Changé',
    call: 'Appeler',
    dismiss: 'Fermer ce message',
    noNumber: 'Le numéro de votre médecin n’est pas dans le carnet',
    addNumber: 'Saisir le numéro',
    reminder: 'Ouvrez votre carnet. Une réponse reste à saisir.',
  },
  continuePlan: {
    until: (day: string) => `Le prolonger jusqu’au ${day}`,
    withNoEnd: 'Le prolonger sans date de fin',
    decline: 'Ne rien changer',
    needsNewPlan:
      'Le carnet ne peut pas répéter ce schéma. Saisissez les doses prescrites pour les jours suivants.',
  },
  appointment: {
    time: 'Heure (facultative)',
    location: 'Lieu (facultatif)',
    earlyReminder: 'Si le contrôle a lieu tôt, deux heures avant.',
    wasThatCheck: (day: string) => `Était-ce le contrôle prévu le ${day}\u00a0?`,
    yesThatCheck: 'Oui, ce contrôle est fait',
    noOtherCheck: 'Non, garder ce contrôle',
    whichDate: 'Votre carnet a déjà un prochain contrôle. Quelle date est la bonne\u00a0?',
    keepDate: (day: string) => `Garder le ${day}`,
    changeDate: (day: string) => `Remplacer par le ${day}`,
  },
};
