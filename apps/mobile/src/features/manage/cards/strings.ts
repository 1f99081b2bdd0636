export const cardsStrings = {
  title_one: 'Sign-in card',
  title_other: 'Sign-in cards',
  ready_one: 'card is ready',
  ready_other: 'cards are ready',
  shownOnce_one: 'This password is shown only once. Print it or write it down now.',
  shownOnce_other: 'These passwords are shown only once. Print them before you leave.',
  password: 'One-time password',
  instructions: 'Open Kotsu and type these in. Then choose a password that only you know.',
  print: 'Print',
  done: 'Done',
  leaveTitle: 'Finished with the cards?',
  leaveMessage: 'The passwords cannot be shown again. If a card is lost, reset that password.',
  leaveConfirm: 'Finish',
  resetTitle_one: 'Reset the password of {{name}}?',
  resetTitle_other: 'Reset {{count}} passwords?',
  resetMessage_one:
    'The old password stops working and they are signed out everywhere. You get a new sign-in card.',
  resetMessage_other:
    'The old passwords stop working and these learners are signed out everywhere. You get new sign-in cards.',
  resetConfirm: 'Reset',
} as const;
