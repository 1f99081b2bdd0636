import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createDeferred, listRequests, mockServer } from '../../testing/mockServer';
import { buildCardBatch, buildUser, GROUP, openManageTab } from '../../testing/openManage';
import { fillField, pressButton } from '../../testing/renderApp';

function mockPreview(errors = []) {
  const row = { rowNumber: 2, loginId: '001', displayName: 'Hana', role: null, groupName: null };
  mockServer.onPost('/admin/rosters/preview').reply(200, {
    rows: [{ ...row, sheetName: null, existingName: null, errors }],
    newGroupNames: [],
    ignoredHeadings: [],
    ignoredSheetNames: [],
  });
}

async function checkPastedRoster() {
  const app = await openManageTab();
  await pressButton('Import roster');
  await fillField('Or paste rows', '001,Hana');
  await pressButton('Check roster');
  return app;
}

async function importPastedRoster(user = buildUser()) {
  mockPreview();
  mockServer.onPost('/admin/rosters/import').reply(200, buildCardBatch(user));
  const app = await checkPastedRoster();
  await pressButton('Import 1 person');
  await screen.findByText('kmtw34dfha');
  return app;
}

it('names the error of a row and offers no import', async () => {
  mockPreview(['duplicateLoginId']);

  await checkPastedRoster();

  expect(await screen.findByText('An earlier row has the same login ID.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 1 person' })).toBeNull();
});

it('keeps the pasted rows without a connection', async () => {
  mockServer.onPost('/admin/rosters/preview').networkError();

  await checkPastedRoster();

  expect(await screen.findByText(/cannot connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Or paste rows')).toHaveDisplayValue('001,Hana');
});

it('goes back from the preview to the pasted rows', async () => {
  mockPreview();
  await checkPastedRoster();

  await pressButton('Back');

  expect(await screen.findByLabelText('Or paste rows')).toHaveDisplayValue('001,Hana');
});

it('shows the cards although Back is pressed during the import', async () => {
  const response = createDeferred();
  mockPreview();
  mockServer.onPost('/admin/rosters/import').reply(() => response.promise);
  await checkPastedRoster();
  await pressButton('Import 1 person');

  await pressButton('Back');
  response.resolve([200, buildCardBatch()]);

  expect(await screen.findByText('kmtw34dfha')).toBeOnTheScreen();
});

it('preselects the empty group from which the import is opened', async () => {
  const { responses } = await openManageTab();
  responses['/groups/group-a'] = { ...GROUP, learnerCount: 0, learners: [] };
  await pressButton('Class A');

  await pressButton('Import learners');

  expect(await screen.findByLabelText('Group for rows without one')).toHaveDisplayValue('Class A');
});

it('refuses a file over 2 MB without reading it', async () => {
  const { device } = await openManageTab();
  const file = { name: 'video.mov', sizeBytes: 2_100_000, readBase64: jest.fn() };
  device.documents.pickFile.mockResolvedValue(file);
  await pressButton('Import roster');

  await pressButton('Choose a file');
  await screen.findByText(/The limit is 2 MB/);
  await pressButton('Check roster');

  expect(file.readBase64).not.toHaveBeenCalled();
});

it('asks for the file again after its rows had errors', async () => {
  mockPreview(['missingName']);
  const { device } = await openManageTab();
  const file = { name: 'class.csv', sizeBytes: 3, readBase64: async () => 'MDAx' };
  device.documents.pickFile.mockResolvedValue(file);
  await pressButton('Import roster');
  await pressButton('Choose a file');
  await screen.findByText('class.csv');
  await pressButton('Check roster');

  await pressButton('Change roster');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('imports the rows that were previewed', async () => {
  await importPastedRoster();

  expect(listRequests('post', '/admin/rosters/import')[0].body).toEqual({
    text: '001,Hana',
    defaultGroupName: null,
    shouldInstructNewGroups: true,
  });
});

it('prints a name that contains markup as text', async () => {
  const { device } = await importPastedRoster(buildUser({ displayName: '<b>Hana' }));

  await pressButton('Print');

  expect(device.documents.printHtml.mock.calls[0][0]).toContain('<h2>&#60;b&#62;Hana</h2>');
});

it('asks before the passwords are left', async () => {
  await importPastedRoster();

  await pressButton('Done');

  expect(await screen.findByText(/The passwords cannot be shown again/)).toBeOnTheScreen();
});

it('stores no password on the device', async () => {
  await importPastedRoster();

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedItems)).not.toContain('kmtw34dfha');
});
