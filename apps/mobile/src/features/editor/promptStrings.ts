export const promptStrings = {
  prompt: {
    before: {
      notStarted: 'Which part will you try first?',
      practising: 'Which feeling do you want again?',
      achieved: 'What will you change or link it to?',
    },
    attempt: 'What happened?',
    after: {
      notStarted: 'What did you see or feel? What next time?',
      practising: 'What was different when it worked? What next time?',
      achieved: 'How would you tell a friend the knack? What next time?',
    },
  },
  suggestions: '{{phase}} ideas',
  nextTime: 'Next time: {{keyPoint}}',
} as const;
