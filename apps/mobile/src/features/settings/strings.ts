export const settingsStrings = {
  role: { learner: 'Learner', instructor: 'Coach', admin: 'Admin' },
  loginId: 'Login ID: {{loginId}}',
  information: 'Information',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need your ID, your password and Wi-Fi to sign in again.',
  unsentMessage_one:
    '{{count}} record is not sent yet. It stays on this device and will be sent when you next sign in here.',
  unsentMessage_other:
    '{{count}} records are not sent yet. They stay on this device and will be sent when you next sign in here.',
} as const;
