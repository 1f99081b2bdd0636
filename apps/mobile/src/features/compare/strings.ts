export const compareStrings = {
  title: 'Compare',
  attempt: 'This try',
  model: 'Model',
  reference: 'Compare with',
  hint: 'Slide each video to the same moment, then play them together.',
  position: '{{label}} position',
  missingTitle: 'This video is not here any more',
} as const;
