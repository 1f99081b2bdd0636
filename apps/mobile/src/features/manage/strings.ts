export const manageStrings = {
  section: { groups: 'Groups', accounts: 'Accounts' },
  importHint: 'Sign-in cards for a class',
  showMore: 'Show more',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered here will be lost.',
  discardConfirm: 'Leave',
} as const;
