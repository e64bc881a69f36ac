export const visit = {
  clinicAnswer: {
    notHeardYet: 'I haven’t heard yet',
    notEntered: 'Clinic’s answer not entered',
    same: 'Same',
    changed: 'Changed',
    call: 'Call',
    dismiss: 'Dismiss this notice',
    noNumber: 'Your clinic’s number is not in the diary',
    addNumber: 'Add the number',
    reminder: 'Please open your diary. It is waiting for an answer.',
  },
  continuePlan: {
    until: (day: string) => `Continue it until ${day}`,
    withNoEnd: 'Continue it, with no end',
    decline: 'Leave it as it is',
    needsNewPlan:
      'The diary cannot repeat this plan. Enter the doses that your clinic gives you for the days after it.',
  },
  appointment: {
    time: 'Time (optional)',
    location: 'Place (optional)',
    earlyReminder: 'For an early check, two hours before it.',
    wasThatCheck: (day: string) => `Was this your check for ${day}?`,
    yesThatCheck: 'Yes, that check is done',
    noOtherCheck: 'No, keep that check',
    whichDate: 'Your diary already has a next check. Which date is right?',
    keepDate: (day: string) => `Keep ${day}`,
    changeDate: (day: string) => `Change to ${day}`,
  },
};
