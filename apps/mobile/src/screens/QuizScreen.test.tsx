import { screen } from '@testing-library/react-native';

import { buildErrorReply, listRequests, mockServer } from '../testing/mockServer';
import { openSkillDetail } from '../testing/openEditor';
import { pressButton, pressControl } from '../testing/renderApp';

const QUESTIONS = [
  { prompt: 'Your elbows?', options: ['Bent', 'Straight', 'Loose'] },
  { prompt: 'Your kick?', options: ['Up', 'Forward', 'Sideways'] },
];
const RESULT = {
  score: 1,
  total: 2,
  isPassed: false,
  pointsEarned: 0,
  questions: [
    { ...QUESTIONS[0], answerIndex: 0, correctIndex: 0, reason: 'The bar stays close.' },
    { ...QUESTIONS[1], answerIndex: 2, correctIndex: 0, reason: 'It lifts your hips.' },
  ],
};

async function submitAnswers() {
  await pressControl('radio', 'Bent');
  await pressButton('Next');
  await pressControl('radio', 'Sideways');
  await pressButton('See my score');
}

beforeEach(async () => {
  await openSkillDetail({
    responses: { '/quizzes/bar-pullover': { skillId: 'bar-pullover', questions: QUESTIONS } },
  });
  await pressButton('Take the quiz');
});

it('requires an answer before the next question', async () => {
  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});

it('submits the original indexes of the shuffled options', async () => {
  mockServer.onPost().reply(201, RESULT);

  await submitAnswers();

  await screen.findByRole('heading', { name: '1 out of 2' });
  expect(listRequests('post', '/quizzes')[0].body.answerIndexes).toEqual([0, 2]);
});

it('explains a wrong answer', async () => {
  mockServer.onPost().reply(201, RESULT);

  await submitAnswers();

  expect(await screen.findByText('You chose: Sideways')).toBeOnTheScreen();
  expect(screen.getByText('It lifts your hips.')).toBeOnTheScreen();
});

it('resends the same attempt after a failed submit', async () => {
  mockServer.onPost().replyOnce(...buildErrorReply(500, 'internal_error'));
  mockServer.onPost().reply(201, RESULT);
  await submitAnswers();
  await screen.findByRole('alert');

  await pressButton('See my score');

  await screen.findByRole('heading', { name: '1 out of 2' });
  const [firstRequest, secondRequest] = listRequests('post', '/quizzes');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('asks before discarding answers', async () => {
  await pressControl('radio', 'Bent');

  await pressButton('Close');
  await pressButton('Leave');

  expect(await screen.findByRole('button', { name: 'Take the quiz' })).toBeOnTheScreen();
});
