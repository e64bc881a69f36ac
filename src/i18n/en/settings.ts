export const settings = {
  setup: {
    tagline: 'Your daily dose and your INR results, in one place.',
    start: 'Get started',
    drugTitle: 'Your drug',
    finish: 'Finish setup',
    reminder: 'Daily reminder',
    reminderTime: 'Reminder time',
  },
  drugPicker: {
    historical: 'Rarely used now',
    search: 'Search by the name on the box',
    other: 'Other',
    otherHint: 'Type a name that is not listed',
    otherName: 'Name of your drug',
    noMatch: 'No drug in the list has that name.',
    notAntagonist: (drug: string) =>
      `${drug} is not a vitamin K antagonist. This diary is not made for it.`,
  },
  medicine: {
    title: 'Drug and tablets',
    drug: 'Drug',
    unit: 'My doses are given in',
    units: { tablet: 'Tablets', mg: 'Milligrams' },
    strength: 'Tablet strength in mg (optional)',
    strengthHint: 'It is printed on the box.',
    unitWarningTitle: 'Change the unit?',
    unitWarning:
      'With no tablet strength, doses cannot be converted. Your history and plan keep their original unit.',
    changeUnit: 'Change unit',
    firstStrengthTitle: (strength: string) =>
      `Are the doses already in your diary also for ${strength} tablets?`,
    firstStrengthYes: 'Yes, the same tablets',
    firstStrengthNo: 'No, these tablets are new',
    whyTitle: 'What has changed?',
    switched: 'I have new tablets',
    mistaken: 'I entered it wrong',
    removeTitle: 'Remove the planned doses?',
    removeMessage:
      'These were planned for your former tablets, and nothing is recalculated. Enter your clinic’s new plan next. Past doses and Skip days stay.',
    remove: 'Remove and continue',
    correctTitle: 'Correct your history?',
    correctMessage: (old: string, next: string, firstDay: string) =>
      `From ${firstDay} on, doses recorded as “${old}” become “${next}”. Earlier doses, and the amounts that you entered, stay.`,
    correct: 'Correct history',
  },
  range: {
    title: 'Target INR range',
    hint: 'Use the range that your clinic gave you.',
    low: 'Lower limit',
    high: 'Upper limit',
  },
  limit: {
    title: 'Highest daily dose',
    hint: 'Larger amounts are refused, to catch typing mistakes. Raise it only if your prescription needs it.',
  },
  language: { title: 'Language', system: 'Same as the phone' },
  more: {
    doses: 'Your doses',
    tablets: 'Your tablets',
    checks: 'Your INR checks',
    documents: 'To print or show',
    settings: 'Settings',
    files: 'Backups and files',
  },
};
