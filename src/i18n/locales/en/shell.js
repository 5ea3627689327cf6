export default {
  tabs: {
    index: 'Documents',
    tasks: 'Tasks',
    notes: 'Notes',
    shared: 'Shared',
    settings: 'Settings',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still here.',
    retry: 'Try again',
  },
  storage: {
    loadFailed: 'Your data didn’t load',
    unreadable_one: '{{count}} saved item couldn’t be read',
    unreadable_other: '{{count}} saved items couldn’t be read',
    advice: 'Nothing was erased, and everything else works as usual.',
  },
};
