export const reportStrings = {
  title: 'Term report',
  period: 'Cover the past',
  preset: { month: 'Month', term: '4 months', year: 'Year' },
  fromDate: 'From',
  toDate: 'To',
  contents: 'One Excel file, three sheets',
  sheet: {
    summary: 'Summary: each learner’s records, ratings, quizzes and points',
    skills: 'Skills: who has achieved what',
    reflections: 'Reflections: what learners wrote, with your advice',
  },
  privacy: 'The file includes private records. Share it with staff only.',
  share: 'Share report',
  validation: {
    dateMissing: 'Choose both dates.',
    invalidLength: 'Choose a period of one day to one year.',
  },
} as const;
