export default {
  title: 'Settings',
  sections: { reminders: 'Reminders', device: 'This phone', about: 'About', account: 'Account' },
  sync: {
    synced: 'Everything is synced',
    syncing: 'Syncing…',
    offline: 'You’re offline',
    failed: 'Couldn’t sync',
    waiting: 'Waiting to sync',
    rejected_one: '{{count}} change couldn’t be synced',
    rejected_other: '{{count}} changes couldn’t be synced',
    pendingChanges_one: '{{count}} change waiting',
    pendingChanges_other: '{{count}} changes waiting',
    pendingFiles_one: '{{count}} file to upload',
    pendingFiles_other: '{{count}} files to upload',
    lastSynced: 'Last synced: {{time}}',
  },
  appLock: {
    title: 'App lock',
    subtitle: 'Ask each time Valise opens',
    unlockPrompt: 'Unlock Valise',
    enablePrompt: 'Turn on app lock',
    disablePrompt: 'Turn off app lock',
    lockedTitle: 'Valise is locked',
    lockedMessage: 'Use your face, fingerprint or passcode.',
    failedMessage: 'That didn’t work. Try again, or use your phone’s passcode.',
    unlock: 'Unlock',
    unavailableTitle: 'App lock can’t work',
    unavailableMessage:
      'This phone has no screen lock that Valise can use. Set one up, then turn app lock back on in Settings.',
    continueWithoutLock: 'Continue without app lock',
    screenLockMissingTitle: 'Set up a screen lock first',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    systemDescription: 'Follows your phone',
    light: 'Light',
    dark: 'Dark',
  },
  storage: {
    title: 'Offline storage',
    used: '{{size}} used',
    unknown: 'Couldn’t be measured',
    clearLabel: 'Clear offline storage',
    confirmTitle: 'Clear offline storage?',
    confirmMessage:
      'Pinned files, files for the next two weeks’ plans and files waiting to upload stay on this phone. The rest download again when you open them.',
    cleared: 'Offline storage cleared',
  },
  version: 'Version',
  signOut: {
    title: 'Sign out',
    confirmTitle: 'Sign out?',
    confirmMessage:
      'Your documents, tasks and notes are erased from this phone and its reminders stop. Whatever has synced comes back when you sign in.',
    unsyncedChanges_one: '{{count}} change hasn’t synced',
    unsyncedChanges_other: '{{count}} changes haven’t synced',
    unuploadedFiles_one: '{{count}} file hasn’t uploaded',
    unuploadedFiles_other: '{{count}} files haven’t uploaded',
    lossMessage: 'Anything that’s only on this phone will be lost for good.',
    confirmAnyway: 'Sign out anyway',
  },
  deleteAccount: {
    title: 'Delete my account and data',
    header: 'Delete account',
    warningTitle: 'This can’t be undone',
    warningMessage: 'You’re about to delete the account {{email}}.',
    consequences: {
      data: {
        title: 'Everything is deleted',
        body: 'Documents, files, tasks, notes and comments are removed from our servers within 30 days.',
      },
      sharing: {
        title: 'Sharing stops at once',
        body: 'Public links stop working, and people you shared with lose access.',
      },
      devices: {
        title: 'You’re signed out',
        body: 'Your data leaves this phone now, and your other phones when they next connect.',
      },
    },
    confirmationLabel: 'Type {{word}} to confirm',
    offline: 'You’re offline, so nothing was deleted. Connect and try again.',
    deleted: 'Your account has been deleted',
  },
  privacy: {
    title: 'Your data and privacy',
    heroLabel: 'In short',
    heroTitle: 'Private until you share',
    heroMessage: 'No ads and no tracking.',
    storageSection: 'What is stored where',
    accessSection: 'Who can read it',
    topics: {
      device: {
        title: 'On this phone',
        body: 'Documents, files, tasks and notes are encrypted with a key kept in the phone’s secure storage. Signing out erases them. Reminders and shortcuts show titles, never document numbers.',
      },
      server: {
        title: 'On our servers',
        body: 'A copy of them, with your name and e-mail address, is kept on Google’s Firebase so your other phones stay in sync. It always travels encrypted.',
      },
      crashReports: {
        title: 'Crash reports',
        body: 'Technical details of errors go to Sentry, without your name or anything you’ve saved.',
      },
      operator: {
        title: 'The people who run Valise',
        body: 'The server’s copy isn’t end-to-end encrypted, so they could technically read it, apart from the text of locked notes.',
      },
      lockedNotes: {
        title: 'Locked notes: only you',
        body: 'Their text is encrypted on your phone with your password, which nobody can recover. Titles and tags stay visible.',
      },
      recipients: {
        title: 'People you share with',
        body: 'They see your name and e-mail address and that document’s file, details and comments, but not your folders or tags.',
      },
      publicLinks: {
        title: 'Anyone with a public link',
        body: 'They see the title, type and file until the link expires or you revoke it. A copy they’ve downloaded stays with them.',
      },
    },
  },
  errors: {
    'authentication-failed': 'We couldn’t confirm it’s you. Please try again.',
    'screen-lock-missing':
      'App lock uses your phone’s passcode, fingerprint or face. Add one in your phone’s settings, then try again.',
  },
};
