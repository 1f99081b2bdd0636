import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../testing/builders';
import {
  buildErrorReply,
  createDeferred,
  listRequests,
  mockServer,
} from '../../testing/mockServer';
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

it('clears a search that matches nobody', async () => {
  mockServer
    .onGet('/admin/users', { params: expect.objectContaining({ search: 'nobody' }) })
    .reply(200, buildPage([]));
  await openAccounts();
  await fillField('Search by name or ID', 'nobody');

  await pressButton('Clear filters');

  expect(await screen.findByRole('button', { name: /Hana/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Search by name or ID')).toHaveDisplayValue('');
});

it('shows the generated password of a new account', async () => {
  mockServer.onPost('/admin/users').reply(201, buildCardBatch());
  await openAccounts();

  await submitNewAccount();

  expect(await screen.findByText('kmtw34dfha')).toBeOnTheScreen();
});

it('sends a null password when the field is empty', async () => {
  await openAccounts();

  await submitNewAccount();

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

it('restores the groups when a role change is undone', async () => {
  await openAccounts();
  await pressButton('Hana');
  await pressButton('Edit account');

  await pressControl('radio', 'Coach');
  await pressControl('radio', 'Learner');

  expect(await screen.findByRole('checkbox', { name: 'Class A' })).toBeChecked();
});

it('removes a learner who becomes an instructor from their groups', async () => {
  mockServer.onPatch('/admin/users/user-hana').reply(200, buildUser());
  await openAccounts();
  await pressButton('Hana');
  await pressButton('Edit account');

  await pressControl('radio', 'Coach');
  await pressButton('Save account');

  await screen.findByText('Account saved');
  expect(listRequests('patch', '/admin')[0].body).toMatchObject({
    role: 'instructor',
    groupIds: [],
  });
});

it('keeps a group that was added while the account was being edited', async () => {
  mockServer.onPatch('/admin/users/user-hana').reply(200, buildUser());
  const response = createDeferred();
  mockServer.onGet('/admin/users/user-hana').reply(() => response.promise);
  await openAccounts();
  await pressButton('Hana');
  await pressButton('Disable account');
  await pressButton(/^Disable$/);
  await pressButton('Edit account');
  await fillField('Name', 'Hanako');

  response.resolve([200, buildUser({ groups: [{ id: 'group-six', name: 'Year 6' }] })]);
  await screen.findByRole('checkbox', { name: 'Year 6', checked: true });
  await pressButton('Save account');

  await screen.findByText('Account saved');
  expect(listRequests('patch', '/admin').at(-1).body).toMatchObject({
    displayName: 'Hanako',
    groupIds: ['group-six'],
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
