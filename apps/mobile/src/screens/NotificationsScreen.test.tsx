import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildRecord } from '../testing/builders';
import { emitEvent } from '../testing/fakeWebSocket';
import { listRequests, mockServer } from '../testing/mockServer';
import { pressButton, pressControl, renderApp } from '../testing/renderApp';
import { buildNotification, buildNotificationPage } from '../testing/socialBuilders';

const UNREAD_BUTTON_NAME = 'Notifications · 1 unread comment';
const record = buildRecord();
const notification = buildNotification({ recordId: record.id });

function renderWithNotifications(notifications, isBannerEnabled = true) {
  return renderApp({
    records: [record],
    responses: {
      '/notifications': buildNotificationPage(notifications),
      '/notifications/preferences': buildPage([{ kind: 'comment', isBannerEnabled }]),
    },
  });
}

async function receiveNotification({ responses }) {
  await screen.findByRole('button', { name: 'Pullover' });
  responses['/notifications'] = buildNotificationPage([notification]);
  await emitEvent('notification.created');
  await screen.findByRole('button', { name: UNREAD_BUTTON_NAME });
}

it('counts a notification from before the launch without a banner', async () => {
  await renderWithNotifications([notification]);

  expect(await screen.findByRole('button', { name: UNREAD_BUTTON_NAME })).toBeOnTheScreen();
  expect(screen.queryByText('Ren commented')).toBeNull();
});

it('opens the record from the banner', async () => {
  await receiveNotification(await renderWithNotifications([]));

  await pressButton('Ren commented');

  expect(await screen.findByRole('button', { name: 'Edit record' })).toBeOnTheScreen();
});

it('shows no banner for a kind that is switched off', async () => {
  await receiveNotification(await renderWithNotifications([], false));

  expect(screen.queryByText('Ren commented')).toBeNull();
});

it.each([
  ['record', notification, { recordId: record.id }],
  ['skill', { ...notification, recordId: null }, { notificationId: notification.id }],
])('marks a notification as read when its %s is opened', async (_subject, item, expectedBody) => {
  await renderWithNotifications([item]);
  await pressButton(UNREAD_BUTTON_NAME);

  await pressButton('Ren commented');

  await waitFor(() =>
    expect(listRequests('post', '/notifications/read')[0].body).toEqual(expectedBody),
  );
});

it('marks all notifications as read', async () => {
  mockServer.onPost('/notifications/read', {}).reply(204);
  const { responses } = await renderWithNotifications([notification]);
  await pressButton(UNREAD_BUTTON_NAME);
  await screen.findByLabelText('Unread');

  responses['/notifications'] = buildNotificationPage([
    { ...notification, readAt: notification.createdAt },
  ]);
  await pressButton('Mark all read');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('saves a switch in Settings', async () => {
  await renderWithNotifications([]);
  await pressButton('Settings');

  await pressControl('switch', 'Comments');

  expect(listRequests('put', '/notifications/preferences')[0].body).toEqual({
    kind: 'comment',
    isBannerEnabled: false,
  });
});
