export const rangeHistory = {
  rangeHistory: {
    question: 'Is this a new range, or a correction?',
    explanation: 'With a new range, earlier results keep the range that they had.',
    isNew: 'New from a date',
    correctSince: (day: string) => `Correct it for results since ${day}`,
    correctAll: 'Correct it for all results',
    firstDay: 'First day of the new range',
    since: (range: string, day: string) => `${range} since ${day}`,
    until: (range: string, day: string) => `${range} until ${day}`,
    formerTarget: (range: string) => `Target at the time: ${range}`,
    title: 'Your ranges',
    removeHint: 'Tap a range that you entered by mistake to remove it.',
    remove: 'Remove this range',
    removeMessage: (range: string) =>
      `If you remove this range, its days get the range ${range}. No result is deleted.`,
    removed: 'Range removed',
  },
};
