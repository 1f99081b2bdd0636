import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildRecord } from '../testing/builders';
import { emitEvent } from '../testing/fakeWebSocket';
import { listRequests, mockServer } from '../testing/mockServer';
import { fillField, pressButton, renderApp } from '../testing/renderApp';
import { buildComment } from '../testing/socialBuilders';
import { setWindowSize } from '../testing/windowSize';

const sharedRecord = buildRecord({ visibility: 'group', groupIds: ['group-a'] });

async function openRecord(comments = [], record = sharedRecord) {
  mockServer
    .onGet('/comments')
    .reply(({ params }) => [200, buildPage(comments.filter(({ kind }) => kind === params.kind))]);
  await renderApp({ records: [record] });
  await pressButton('Pullover');
}

async function sendComment(text) {
  await fillField('Your comment', text);
  await pressButton('Send comment');
}

beforeEach(() => setWindowSize(390, 844));

it('sends a ready phrase and clears the field', async () => {
  mockServer.onPost('/comments').reply(201);
  await openRecord();

  await pressButton('Thank you!');
  await pressButton('Send comment');

  await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
  expect(listRequests('post', '/comments')[0].body.text).toBe('Thank you!');
});

it('keeps the text and explains the failure without a connection', async () => {
  mockServer.onPost('/comments').networkError();
  await openRecord();

  await sendComment('Nice!');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot connect/);
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Nice!');
});

it('resends a comment with the same id', async () => {
  mockServer.onPost('/comments').timeout();
  await openRecord();
  await sendComment('Nice!');
  await screen.findByRole('alert');

  await pressButton('Send comment');

  const [firstRequest, secondRequest] = listRequests('post', '/comments');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('keeps unsent text after leaving the screen', async () => {
  await openRecord();
  await fillField('Your comment', 'Nice!');

  await pressButton('Back');
  await pressButton('Pullover');

  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Nice!');
});

it('refuses more than 500 characters', async () => {
  await openRecord();

  await fillField('Your comment', 'a'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(/500 characters or fewer/);
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('shows a comment when its event arrives', async () => {
  const comments = [];
  await openRecord(comments);
  await screen.findByText(/No comments yet/);

  comments.push(buildComment());
  await emitEvent('comment.created', { recordId: sharedRecord.id });

  expect(await screen.findByText('So smooth!')).toBeOnTheScreen();
});

it('deletes a comment after a confirmation', async () => {
  mockServer.onDelete().reply(204);
  await openRecord([buildComment({ id: 'comment-1', canDelete: true })]);

  await pressButton('Delete comment by Yui');
  await pressButton('Delete');

  expect(listRequests('delete', '/comments/comment-1')).toHaveLength(1);
});

it('shows the earlier comments of a private record without a composer', async () => {
  await openRecord([buildComment()], buildRecord());

  expect(await screen.findByText('So smooth!')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your comment')).toBeNull();
});

it('shows the key points beside a hidden record on a tablet', async () => {
  setWindowSize(820, 1180);

  await openRecord([], { ...sharedRecord, isHidden: true });

  expect(await screen.findByRole('heading', { name: 'Key points' })).toBeOnTheScreen();
});

it('does not label a hidden record "My group"', async () => {
  await openRecord([], { ...sharedRecord, isHidden: true });

  expect(await screen.findByText(/Your coach hid this/)).toBeOnTheScreen();
  expect(screen.queryByText('My group')).toBeNull();
});
