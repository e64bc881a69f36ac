export const clinic = {
  visit: {
    title: 'Your plan',
    question: 'What did your clinic say about your doses?',
    samePlan: 'Same as before',
    changedPlan: 'The plan has changed',
    notNow: 'Not now',
    skipToday: 'None today, then this plan',
    callClinic: 'Call the clinic',
  },
  pause: {
    title: 'Pause',
    intro: 'Enter the days on which your doctor or clinic told you to take no dose.',
    reason: 'Reason (optional)',
    suggestions: ['Surgery', 'Dental treatment', 'High INR'],
    days: 'Days of the pause',
    daysAfter: 'Planned after the pause',
    saved: 'Pause saved',
    upcoming: 'Pauses already entered',
    remove: 'Remove this pause',
    removeMessage:
      'These days go back to your plan. Their notes stay. An amount that you had entered for a single day does not come back.',
    removed: 'Pause removed',
  },
  takenAmount: {
    title: 'I took a different amount',
    timeQuestion: 'When did you last take some of it?',
    earlier: 'Earlier',
    total: 'Total taken that day',
  },
  doseSheet: {
    title: 'Large-print dose sheet',
    intro: 'The next four weeks on one page, with a box to tick each day.',
    heading: 'My doses',
    /** Letters, digits and hyphens only. */
    fileName: 'dose-sheet',
    replaceHint: 'When your plan or tablets change, throw this sheet away and print a new one.',
  },
  alertCard: {
    title: 'Alert card',
    heading: 'I take an anticoagulant',
    /** Letters, digits and hyphens only. */
    fileName: 'alert-card',
    edit: 'Edit details',
    allOptional: 'Every field is optional.',
    print: 'Print at wallet size',
    callContact: 'Call the emergency contact',
    printHint: 'Cut along the outer line and fold in the middle.',
    fields: {
      patientName: 'Name',
      treatmentReason: 'Reason for treatment',
      emergencyName: 'Emergency contact',
      emergencyPhone: 'Emergency contact’s number',
      clinicPhone: 'Clinic’s number',
    },
  },
};
