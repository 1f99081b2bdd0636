export const termsStrings = {
  title: { terms: 'Terms of use', privacy: 'Privacy policy' },
  overline: 'Before you start',
  version: 'Version {{version}}',
  agreedOn: 'Agreed on {{date}}',
  scrollHint: 'Scroll to the end, then tick the box.',
  checkbox: 'I have read this and I agree',
  agree: 'Agree',
  decline: 'Decline',
} as const;
