export const transfer = {
  backup: {
    title: 'Export backup',
    intro: 'One file with all your entries and settings. Keep it somewhere other than this phone.',
    last: 'Last backup',
    never: 'None yet',
    overdue: '30 days or more are in no backup.',
    save: 'Save to a folder',
    share: 'Share',
    saved: 'Backup saved',
    sharedQuestion: 'Did you send or save the backup?',
    sharedYes: 'Yes, I did',
    sharedNo: 'Not this time',
    csvTitle: 'Export spreadsheet',
    csvIntro:
      'Your doses and INR results as a CSV file. It holds no plan or settings, so it is not a backup.',
    csvSaved: 'Spreadsheet saved',
    doses: 'Doses',
    readings: 'INR results',
  },
  restore: {
    title: 'Restore backup',
    intro: 'You see what the backup holds before anything is replaced.',
    unreadable: 'Backup could not be read',
    copies: 'Safety copies on this phone',
    copyReasons: {
      retry: 'Between two restores',
      upgrade: 'Before an app update',
      weekly: 'Weekly copy',
      import: 'Before an import',
      restore: 'Before a restore',
    },
    copyFailed: 'The weekly safety copy could not be made. Check that the phone has free space.',
    whichTablets: 'Which tablets do you have now?',
    lostPause: (period: string) =>
      `Your pause (${period}) is not in this backup. Enter it again afterwards.`,
    madeOn: 'Backup made',
    takenDoses: 'Doses taken',
    lastEntry: 'Last entry',
    replaces: 'This backup replaces your whole diary. A safety copy is kept first.',
    lostEntries: (count: number) =>
      count === 1
        ? '1 newer entry in your diary is not in this backup and will be removed.'
        : `${count} newer entries in your diary are not in this backup and will be removed.`,
    keepRecentDoses: 'Keep doses confirmed in the last 48 hours',
    confirm: 'Restore',
    confirmReplace: 'Replace my diary',
    inProgress: 'Restoring',
    complete: 'Backup restored',
    planPrompt: 'This plan comes from a backup. Is it still the plan that your clinic gave you?',
    reviewPlan: 'See the plan',
    planIsCurrent: 'Yes, it is current',
  },
  undoTransfer: {
    import: 'Undo import',
    restore: 'Undo restore',
    hint: 'Possible until your next entry',
    message: 'Your diary goes back to how it was before.',
  },
  erase: {
    title: 'Erase all data',
    question: 'Erase all data?',
    message:
      'This removes your diary, settings, safety copies and reminders from this phone. It cannot be undone. Files that you saved or shared stay where they are.',
    confirm: 'Erase everything',
    complete: 'All data erased',
  },
  recovery: {
    title: 'Your diary could not be opened',
    damaged:
      'The diary’s file is damaged or cannot be read. It is kept on this phone, also if you restore a backup.',
    newer:
      'The diary was saved by a newer version of this app. Update the app to open it. The file is kept on this phone, also if you restore a backup.',
    startNew: 'Start a new diary',
    startNewMessage: 'The new diary is empty. Your earlier entries will not be in it.',
  },
};
