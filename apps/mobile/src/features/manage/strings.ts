export const manageStrings = {
  section: { groups: 'Groups', accounts: 'Accounts' },
  importOverline: 'Add a whole class',
  importMessage: 'Turn a class list into sign-in cards.',
  showMore: 'Show more',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered here will be lost.',
  discardConfirm: 'Leave',
} as const;
