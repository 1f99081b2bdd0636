export const aboutStrings = {
  title: 'About Kotsu',
  version: 'Version {{version}}',
  name: {
    heading: 'The name',
    body: 'Kotsu is Japanese for the knack of a movement. You find it by noticing how the movement feels from inside.',
  },
  review: {
    heading: 'Your coach comes first',
    body: 'No gymnastics expert has reviewed the content yet. An AI model wrote the explanations and quizzes and made the animations. If your coach tells you something different, follow your coach.',
  },
  curriculum: {
    heading: 'Where the skills come from',
    body: 'The list follows the examples in the commentary on Japan’s Course of Study. The skills for junior high and above, and a few drills, have not been checked against it.',
  },
} as const;
