export const compareStrings = {
  title: 'Compare',
  attempt: 'This try',
  model: 'Model',
  ownAttempt: 'Me · {{day}} {{time}}',
  reference: 'Compare with',
  hint: 'Slide each video to the same moment, then play them together.',
  position: '{{label}} position',
} as const;
