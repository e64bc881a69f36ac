export const dataSafety = {
  restoreCheck: {
    otherDiary:
      'This backup is of a different diary from the one on this phone. It may be someone else’s: check the name and the plan.',
    otherDiaryQuestion: 'Replace your diary with another diary?',
    otherDiaryOwner: (name: string) => `The app will then show the doses of ${name}.`,
    otherDiaryUnnamed: 'This backup has no name. Continue only if you are sure that it is yours.',
    plan: 'Plan in this backup',
    changesDoses: 'This backup changes your doses in the next 7 days. Check them below.',
    week: 'The next 7 days',
    weekChanges: 'The next 7 days, before and after',
    weekUnchanged: 'Your doses for the next 7 days stay the same.',
    highAmounts: 'These planned amounts are unusually high. The file may be damaged.',
    futureIntakes:
      'These days were answered before they had come. The file may be damaged, or the clock was wrong.',
    unusualQuestion: 'Are these entries right?',
    removeUnusual: 'No, leave them out',
    keepUnusual: 'Yes, keep them',
    removedAmountsHint:
      'Those days get no dose, and a plan with such an amount is stopped. Enter your clinic’s doses afterwards.',
    missingEntries: (time: string) =>
      `Entries made after ${time} are missing, including any new plan or pause. You may already have taken a dose that is not marked as taken.`,
    understood: 'I understand',
    damagedEntry: (date: string) => `The entry for ${date} is damaged. Choose another backup.`,
  },
  backupPrompt: {
    title: 'Make a backup',
    postpone: 'Remind me in a month',
  },
  weeklyBackup: {
    title: 'Back up every week',
    hint: 'Choose a memory card, or a folder that is copied off this phone. The app saves a backup there once a week when you open it, and keeps the last four.',
    directory: 'Folder',
    failed: (name: string) =>
      `The weekly backup could not be saved to “${name}”. Check that the card or folder is there and has free space.`,
    change: 'Change folder',
  },
  lock: {
    actionWaits: 'Your answer to the reminder is recorded when you unlock.',
    title: 'App lock',
    enable: 'Lock the diary',
    on: 'On',
    off: 'Off',
    hint: 'The diary then opens with the face, fingerprint or code that unlocks this phone. If the phone’s lock is removed, the diary opens without one.',
    showsAlertCard: 'Alert card opens without the lock',
    showsAlertCardHint:
      'Anyone who opens the app can then read the card, for example in an emergency.',
    locked: 'Your diary is locked',
    unlock: 'Unlock the diary',
    noPhoneLock: 'This phone has no screen lock',
    noPhoneLockHint: 'Set a code in the phone’s settings first, then try again.',
  },
};
