import { act, screen } from '@testing-library/react-native';

import { buildPage, buildProfile } from '../testing/builders';
import { emitEvent, getLatestSocket } from '../testing/fakeWebSocket';
import { buildErrorReply, createDeferred, listRequests, mockServer } from '../testing/mockServer';
import { fillField, pressButton, pressControl, renderApp } from '../testing/renderApp';
import { buildFeedItem } from '../testing/socialBuilders';

const FEED_PATH = '/groups/group-a/feed';
const item = buildFeedItem();
const otherItem = buildFeedItem({ ownerName: 'Yui' });

/** Returns the feed's request handler, whose reply a test may change. */
async function openFeed(options, items = [item]) {
  const feedHandler = jest.fn(() => [200, buildPage(items)]);
  mockServer.onGet(FEED_PATH).reply(feedHandler);
  await renderApp(options);
  await pressControl('tab', 'Group');
  await screen.findByText('Ren');
  return feedHandler;
}

async function shareOtherItem(feedHandler) {
  feedHandler.mockImplementation(({ params }) =>
    params.sharedUntil === item.sharedAt
      ? [200, { ...buildPage([item]), hasNewerItems: true }]
      : [200, buildPage([otherItem, item])],
  );
  await emitEvent('record.shared', { recordId: otherItem.id });
}

it('announces a new record without adding it to the list', async () => {
  await shareOtherItem(await openFeed());

  expect(await screen.findByRole('button', { name: 'New records' })).toBeOnTheScreen();
  expect(screen.queryByText('Yui')).toBeNull();
});

it('shows new records when the announcement is pressed', async () => {
  await shareOtherItem(await openFeed());

  await pressButton('New records');

  expect(await screen.findByText('Yui')).toBeOnTheScreen();
});

it('refetches the feed when the socket connects', async () => {
  (await openFeed()).mockReturnValue([200, buildPage([{ ...item, commentCount: 3 }])]);

  await act(async () => getLatestSocket().acceptConnection());

  expect(await screen.findByRole('button', { name: '3 comments' })).toBeOnTheScreen();
});

it('removes cached records once the user has left the group', async () => {
  (await openFeed()).mockReturnValue(buildErrorReply(404, 'not_found'));

  await emitEvent('record.unshared');

  expect(await screen.findByText(/not shared with you/)).toBeOnTheScreen();
  expect(screen.queryByText('Ren')).toBeNull();
});

it('shows a cheer before the server has answered', async () => {
  mockServer.onPost('/comments').reply(() => createDeferred().promise);
  await openFeed();

  await pressButton('Cheer · No cheers yet');

  expect(await screen.findByLabelText('Cheered · 1 cheer')).toBeOnTheScreen();
});

it('undoes a cheer that fails and says why', async () => {
  mockServer.onPost('/comments').networkError();
  await openFeed();

  await pressButton('Cheer · No cheers yet');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot connect/);
  expect(screen.getByLabelText('Cheer · No cheers yet')).toBeOnTheScreen();
});

it('deletes a cheer on a second tap', async () => {
  mockServer.onDelete().reply(204);
  await openFeed({}, [{ ...item, cheerCount: 1, ownCheerId: 'cheer-1' }]);

  await pressButton('Cheered · 1 cheer');

  expect(listRequests('delete', '/comments/cheer-1')).toHaveLength(1);
});

it('sends a search to the server', async () => {
  const feedHandler = await openFeed();
  feedHandler.mockReturnValue([200, buildPage([])]);

  await fillField('Search by name or skill', ' vault ');

  expect(await screen.findByRole('heading', { name: 'No records match' })).toBeOnTheScreen();
  expect(feedHandler.mock.lastCall[0].params.search).toBe('vault');
});

it('switches between several groups', async () => {
  const groups = [...buildProfile().groups, { id: 'group-b', name: 'Class B' }];
  await openFeed({
    profile: buildProfile({ groups }),
    responses: { '/groups/group-b/feed': buildPage([otherItem]) },
  });

  await pressControl('radio', 'Class B');

  expect(await screen.findByText('Yui')).toBeOnTheScreen();
});
