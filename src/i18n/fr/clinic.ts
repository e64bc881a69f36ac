export const clinic = {
  visit: {
    title: 'Votre schéma',
    question: 'Qu’a dit votre médecin au sujet de vos doses\u00a0?',
    samePlan: 'Rien ne change',
    changedPlan: 'Le schéma a changé',
    notNow: 'Plus tard',
    skipToday: 'Pause aujourd’hui, puis ce schéma',
    callClinic: 'Appeler le médecin',
  },
  pause: {
    title: 'Pause',
    intro: 'Indiquez les jours pour lesquels votre médecin vous a dit de ne prendre aucune dose.',
    reason: 'Motif (facultatif)',
    suggestions: ['Opération', 'Soins dentaires', 'INR élevé'],
    days: 'Jours de pause',
    daysAfter: 'Prévu après la pause',
    saved: 'Pause enregistrée',
    upcoming: 'Pauses déjà saisies',
    remove: 'Supprimer cette pause',
    removeMessage:
      'Ces jours suivront à nouveau votre schéma. Leurs notes sont conservées. Les quantités saisies pour un seul jour ne sont pas rétablies.',
    removed: 'Pause supprimée',
  },
  takenAmount: {
    title: 'J’ai pris une quantité différente',
    timeQuestion: 'Quand a eu lieu la dernière prise\u00a0?',
    earlier: 'Plus tôt',
    total: 'Total pris ce jour-là',
  },
  doseSheet: {
    title: 'Fiche des doses',
    intro:
      'Les quatre prochaines semaines sur une page, en gros caractères, avec une case à cocher par jour.',
    heading: 'Mes doses',
    fileName: 'fiche-des-doses',
    replaceHint:
      'Si votre schéma ou vos comprimés changent, jetez cette fiche et imprimez-en une nouvelle.',
  },
  alertCard: {
    title: 'Carte d’urgence',
    heading: 'Je prends un anticoagulant',
    fileName: 'carte-urgence',
    edit: 'Modifier la carte',
    allOptional: 'Tous les champs sont facultatifs.',
    print: 'Imprimer au format carte',
    callContact: 'Appeler la personne à prévenir',
    printHint: 'Découpez le long du trait extérieur et pliez au milieu.',
    fields: {
      patientName: 'Nom et prénom',
      treatmentReason: 'Motif du traitement',
      emergencyName: 'Personne à prévenir',
      emergencyPhone: 'Téléphone de la personne à prévenir',
      clinicPhone: 'Téléphone du médecin',
    },
  },
};
