import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildProfile } from '../../testing/builders';
import { buildErrorReply, listRequests, mockServer } from '../../testing/mockServer';
import { buildCardBatch, buildUser, GROUP, openManageTab } from '../../testing/openManage';
import { fillField, pressButton, pressControl, renderApp } from '../../testing/renderApp';
import { setWindowSize } from '../../testing/windowSize';

beforeEach(() => setWindowSize(390, 844));

it('keeps the error of a group when the phone is rotated', async () => {
  mockServer.onGet('/groups/group-a').reply(...buildErrorReply(404, 'not_found'));
  await openManageTab();
  await pressButton('Class A');
  await screen.findByRole('button', { name: 'Retry' });

  setWindowSize(844, 390);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(listRequests('get', '/groups/group-a')).toHaveLength(1);
});

it('starts a rename from the current name', async () => {
  const { responses } = await openManageTab();
  await pressButton('Class A');
  await screen.findByRole('button', { name: 'Rename group' });
  responses['/groups/group-a'] = { ...GROUP, name: 'Class C' };
  mockServer.onDelete().reply(204);
  await pressButton('Remove Hana');
  await pressButton('Remove');
  await screen.findByRole('heading', { name: 'Class C' });

  await pressButton('Rename group');

  expect(await screen.findByLabelText('Group name')).toHaveDisplayValue('Class C');
});

it('offers a new account when there is nobody to add', async () => {
  mockServer.onGet('/admin/users').reply(200, buildPage([]));
  await openManageTab();
  await pressButton('Class A');
  await pressButton('Add learners');

  await pressButton('New account');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it('preselects the admin as the instructor of a new group', async () => {
  mockServer.onPost('/groups').reply(201, { id: 'group-a' });
  await openManageTab();

  await pressButton('New group');
  await fillField('Group name', 'Class B');
  await pressButton('Create group');

  await screen.findByRole('button', { name: 'Rename group' });
  expect(listRequests('post', '/groups')[0].body).toEqual({
    name: 'Class B',
    instructorIds: ['user-sato'],
  });
});

it('keeps the typed name when it is taken', async () => {
  mockServer.onPatch('/groups/group-a').reply(...buildErrorReply(409, 'group_name_taken'));
  await openManageTab();
  await pressButton('Class A');

  await pressButton('Rename group');
  await fillField('Group name', 'Class B');
  await pressButton('Save name');

  expect(await screen.findByText('Another group already has that name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Class B');
});

it('warns that moving to a group with learners merges the classes', async () => {
  await openManageTab();
  await pressButton('Class A');
  await pressButton('Move class');

  await fillField('Move to', 'year6');

  expect(screen.getByText(/already has 2 learners/)).toBeOnTheScreen();
});

it('offers an instructor no action that needs an admin', async () => {
  const profile = buildProfile({ id: 'user-mori', role: 'instructor' });
  mockServer.onGet('/groups/group-a/dashboard').reply(...buildErrorReply(404, 'not_found'));
  await renderApp({ profile, responses: { '/groups/group-a': GROUP } });

  await pressButton('Manage group');

  expect(await screen.findByRole('button', { name: 'Remove Hana' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Add|Move|Archive|Remove Mori)/ })).toEqual([]);
});

it('adds the selected learners', async () => {
  mockServer.onPost('/groups/group-a/members').reply(204);
  const { responses } = await openManageTab();
  responses['/admin/users'].items = [buildUser({ id: 'user-mei', displayName: 'Mei', groups: [] })];
  await pressButton('Class A');

  await pressButton('Add learners');
  await pressControl('checkbox', 'Mei');
  await pressButton('Add 1 person');

  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  expect(listRequests('post', '/groups')[0].body).toEqual({ userIds: ['user-mei'] });
});

it('replaces only the cards of learners who have not set a password', async () => {
  mockServer.onPost('/password-resets').reply(200, buildCardBatch());
  await openManageTab();
  await pressButton('Class A');

  await pressButton('Replace unused cards');
  await pressButton('Reset');

  await screen.findByText('kmtw34dfha');
  expect(listRequests('post', '/password-resets')[0].body).toEqual({ userIds: ['user-aoi'] });
});
