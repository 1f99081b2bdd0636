import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply, listRequests, mockServer } from '../../testing/mockServer';
import { buildCardBatch, buildUser, openManageTab } from '../../testing/openManage';
import { fillField, pressButton, pressControl } from '../../testing/renderApp';

async function openAccounts(profileOverrides = {}) {
  const app = await openManageTab(profileOverrides);
  await pressControl('tab', 'Accounts');
  return app;
}

async function submitNewAccount(loginId = 'hana') {
  await pressButton('New account');
  await fillField('Name', 'Hana');
  await fillField('Login ID', loginId);
  await pressButton('Create account');
}

it('sends the search and the filters to the server', async () => {
  await openAccounts();

  await fillField('Search by name or ID', 'han');
  await pressButton('Filter');
  await pressControl('radio', 'No group');

  await waitFor(() =>
    expect(listRequests('get', '/admin/users').at(-1).params).toEqual({
      search: 'han',
      hasGroup: false,
    }),
  );
});

it('shows the generated password of a new account', async () => {
  mockServer.onPost('/admin/users').reply(201, buildCardBatch());
  await openAccounts();

  await submitNewAccount();

  expect(await screen.findByText('kmtw34dfha')).toBeOnTheScreen();
  expect(listRequests('post', '/admin/users')[0].body.password).toBeNull();
});

it('refuses a login ID with a space', async () => {
  await openAccounts();

  await submitNewAccount('hana s');

  expect(await screen.findByText('A login ID cannot contain spaces.')).toBeOnTheScreen();
});

it('keeps the form when the login ID is taken', async () => {
  mockServer.onPost('/admin/users').reply(...buildErrorReply(409, 'login_id_taken'));
  await openAccounts();

  await submitNewAccount();

  expect(await screen.findByText(/already has that login ID/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hana');
});

it('saves a changed role and groups', async () => {
  mockServer.onPatch('/admin/users/user-hana').reply(200, buildUser());
  await openAccounts();
  await pressButton('Hana');
  await pressButton('Edit account');

  await pressControl('radio', 'Coach');
  await pressControl('checkbox', 'Class A');
  await pressButton('Save account');

  await screen.findByText('Account saved');
  expect(listRequests('patch', '/admin')[0].body).toMatchObject({
    role: 'instructor',
    groupIds: [],
  });
});

it('erases an account only after a confirmation', async () => {
  mockServer.onDelete('/admin/users/user-hana').reply(204);
  await openAccounts();
  await pressButton('Hana');

  await pressButton('Erase account');
  expect(listRequests('delete', '/admin')).toEqual([]);
  await pressButton('Erase');

  expect(await screen.findByText('Account erased')).toBeOnTheScreen();
});

it('downloads an export with a fresh access token', async () => {
  mockServer.onPost('/auth/refresh').reply(200, { accessToken: 'new', refreshToken: 'refresh-2' });
  const { device } = await openAccounts({ groupIds: ['group-a'] });
  await pressButton('Hana');

  await pressButton('Export data');

  await waitFor(() => expect(device.documents.shareDownload).toHaveBeenCalled());
  expect(device.documents.shareDownload.mock.calls[0][0]).toMatchObject({
    url: 'http://localhost/admin/users/user-hana/export',
    headers: { Authorization: 'Bearer new' },
  });
});

it('explains why an admin who does not instruct the learner cannot export', async () => {
  await openAccounts({ groupIds: [] });

  await pressButton('Hana');

  expect(await screen.findByText(/you must be a coach of one of their groups/)).toBeOnTheScreen();
});
