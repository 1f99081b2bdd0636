import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildRecord, buildTextEntry } from '../testing/builders';
import { listRequests } from '../testing/mockServer';
import { openEditor } from '../testing/openEditor';
import { fillField, pressButton, pressControl, setOnline } from '../testing/renderApp';

async function saveAndGetRequestBody() {
  await pressButton('Save record');
  await waitFor(() => expect(listRequests('put', '/records')).not.toEqual([]));
  return listRequests('put', '/records')[0].body;
}

async function replaceSkill(currentName, newName) {
  await pressButton(currentName);
  await pressButton(newName);
  await waitFor(() => expect(screen.queryByLabelText('Search skills')).toBeNull());
}

it('saves a private record without its blank fields', async () => {
  await openEditor();
  await fillField('Before text', 'Kick high.');

  expect(await saveAndGetRequestBody()).toMatchObject({
    skillId: 'bar-pullover',
    visibility: 'private',
    entries: [{ phase: 'before', text: 'Kick high.' }],
  });
});

it('shares with the groups that the editor names', async () => {
  await openEditor();
  await fillField('Before text', 'Kick high.');

  await pressControl('radio', 'My group');

  expect(screen.getByText('Everyone in Class A can see this record.')).toBeOnTheScreen();
  expect(await saveAndGetRequestBody()).toMatchObject({
    visibility: 'group',
    groupIds: ['group-a'],
  });
});

it('resets the task type when a skill replaces a drill', async () => {
  await openEditor();
  await fillField('Before text', 'Kick high.');
  await replaceSkill('Pullover', 'Chin hang');

  await replaceSkill('Chin hang', 'Pullover');

  expect(await saveAndGetRequestBody()).toMatchObject({ taskType: 'mainSkill' });
});

it('says that it resumes a stored draft', async () => {
  await openEditor();
  await fillField('Before text', 'Kick high.');
  await pressButton('Close');

  await pressButton('New record');

  expect(await screen.findByText(/draft that you started earlier/)).toBeOnTheScreen();
});

it('refuses a record without an entry', async () => {
  await openEditor();
  await fillField('Before text', '   ');

  await pressButton('Save record');

  expect(screen.getByRole('alert')).toHaveTextContent('Add something to Before, Attempt or After.');
});

it('names the phase of a text that is too long', async () => {
  await openEditor();
  await fillField('Before text', 'Kick high.');
  await fillField('After text', 'a'.repeat(2001));

  await pressButton('Save record');

  expect(screen.getByText('Your note in After is too long. Make it shorter.')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await openEditor();

  await fillField('Before text', '🤸'.repeat(2000));

  expect(screen.getByText('2000 / 2000')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('offers the last reflection on the skill as the intention', async () => {
  await openEditor({
    records: [buildRecord({ entries: [buildTextEntry('after', 'Chin in next time.')] })],
  });

  await pressButton('Use');

  expect(screen.getByLabelText('Before text')).toHaveDisplayValue('Chin in next time.');
});

it('lists a record saved offline as pending', async () => {
  await openEditor();
  setOnline(false);
  await fillField('Before text', 'Kick high.');

  await pressButton('Save record');

  await screen.findByRole('heading', { name: 'My records' });
  expect(await screen.findByRole('button', { name: 'Pullover' })).toHaveTextContent(/Pending/);
});

it('keeps the text when the device is full', async () => {
  await openEditor();
  await fillField('Before text', 'Kick high.');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save record');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This device is full/);
  expect(screen.getByLabelText('Before text')).toHaveDisplayValue('Kick high.');
});
