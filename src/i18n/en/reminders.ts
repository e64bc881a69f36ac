export const reminders = {
  notifications: {
    names: {
      doses: 'Dose reminders',
      checks: 'Check reminders',
      taken: 'Taken',
      snooze: 'Remind me in 30 minutes',
    },
    dose: 'Open the diary to see this day’s dose.',
    unconfirmed: 'This day’s dose is not confirmed in your diary yet.',
    checkTitle: (day: string) => `Check on ${day}`,
    checkBody: 'This is the date in your diary.',
    windowExpiring: {
      title: 'Please open your diary',
      body: 'Reminders stop in a few days unless you open it.',
    },
    windowExpired: {
      title: 'Your reminders have stopped',
      body: 'Open your diary to start them again.',
    },
    planEnded: { title: 'Your plan has ended', body: 'The diary has no dose for today.' },
    test: { title: 'Test reminder', body: 'Your reminders look and sound like this.' },
  },
  reminders: {
    title: 'Reminders',
    off: 'Off',
    next: 'Next reminder',
    noneDue: 'None is due',
    followUp: 'Remind me again if not confirmed',
    minutes: (count: number) => `${count} min`,
    showAmount: 'Show the amount',
    showAmountHint: 'Others can read it on your lock screen.',
    check: 'Check reminder',
    checkHint: (time: string) => `The day before, and at ${time} on the day.`,
    checkTime: 'Time on the day before',
    sendTest: 'Send a test reminder',
    testSent: 'It comes in 5 seconds',
    snoozed: 'Reminder set',
    openSettings: 'Open system settings',
    problems: {
      permission: 'Reminders are off: this app is not allowed to send notifications.',
      dosesMuted: 'Reminders are off: dose reminders are muted in the phone’s settings.',
      checksMuted: 'Check reminders are muted in the phone’s settings.',
      inexact:
        'Exact alarms are off, so reminders can be up to an hour late. Allow “Alarms & reminders”.',
      failed: 'Reminders could not be scheduled, so some may not come.',
    },
  },
};
