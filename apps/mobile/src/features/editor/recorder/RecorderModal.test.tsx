import { screen, waitFor } from '@testing-library/react-native';

import { loadDraftStore } from '../../../state/drafts';
import { changeAppState } from '../../../testing/appState';
import { createFakePermissions, FakeCamera } from '../../../testing/fakeCapture';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { buildErrorReply, listRequests } from '../../../testing/mockServer';
import { mockUploads, stallAfterFirstChunk } from '../../../testing/mockUploads';
import { openEditor } from '../../../testing/openEditor';
import { fillField, pressButton, pressControl } from '../../../testing/renderApp';
import { setWindowSize } from '../../../testing/windowSize';

async function openCamera(permissionStates) {
  const device = createFakeDevice({ permissions: createFakePermissions(permissionStates) });
  await openEditor({ device });
  await fillField('Before text', 'Kick high.');
  await pressButton('Film your attempt');
  return device;
}

async function recordClip() {
  await pressButton('Start recording');
  await pressButton('Stop recording');
}

async function saveVideoRecord() {
  await openCamera();
  await recordClip();
  await pressButton('Use video');
  await pressButton('Save record');
  await screen.findByRole('heading', { name: 'My records' });
}

beforeEach(() => setWindowSize(390, 844));

it('asks for the camera and the microphone after an explanation', async () => {
  const device = await openCamera({ camera: 'undetermined', microphone: 'undetermined' });

  await pressButton('Continue');

  expect(device.permissions.states).toEqual({ camera: 'granted', microphone: 'granted' });
});

it('opens the camera when the permission was granted in Settings', async () => {
  const { permissions } = await openCamera({ camera: 'denied' });
  permissions.openSettings.mockImplementation(() => (permissions.states.camera = 'granted'));

  await pressButton('Open Settings');
  await changeAppState('active');

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('films without sound when only the microphone is denied', async () => {
  await openCamera({ microphone: 'denied' });

  await screen.findByText('The microphone is off, so this video has no sound.');

  expect(screen.UNSAFE_getByType(FakeCamera).props.isMuted).toBe(true);
});

it.each([
  ['Film your attempt', '1:00 left'],
  ['Add audio to Attempt', '3:00 left'],
])('starts "%s" at the duration limit of the server', async (buttonName, expectedText) => {
  await openEditor();

  await pressButton(buttonName);

  expect(await screen.findByRole('timer')).toHaveTextContent(expectedText);
});

it('starts recording at the end of the countdown', async () => {
  await openCamera();
  await pressControl('switch', '5 second timer');

  await pressButton('Start recording');

  expect(screen.getByRole('button', { name: 'Cancel timer' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Stop recording', {}, { interval: 1000 })).toBeOnTheScreen();
});

it('stores an interrupted recording in the draft', async () => {
  await openCamera();
  await pressButton('Start recording');

  await changeAppState('background');

  await screen.findByRole('button', { name: 'Use video' });
  const [draft] = Object.values((await loadDraftStore('user-hana')).getState().draftsByRecordId);
  expect(draft.entries.at(-1)).toMatchObject({ phase: 'attempt', kind: 'video' });
});

it('remounts the camera when the device rotates before a recording', async () => {
  await openCamera();
  await screen.findByRole('button', { name: 'Start recording' });
  const portraitCamera = screen.UNSAFE_getByType(FakeCamera);

  setWindowSize(844, 390);

  expect(screen.UNSAFE_getByType(FakeCamera) === portraitCamera).toBe(false);
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it.each([
  ['Film your attempt', 'Use video'],
  ['Add audio to Attempt', 'Use audio'],
])('keeps recording after "%s" when the device rotates', async (buttonName, reviewButtonName) => {
  await openEditor();
  await pressButton(buttonName);
  await pressButton('Start recording');

  setWindowSize(844, 390);
  await pressButton('Stop recording');

  expect(await screen.findByRole('button', { name: reviewButtonName })).toBeOnTheScreen();
});

it('deletes the file of a clip that is retaken', async () => {
  const { files } = await openCamera();
  await recordClip();

  await pressButton('Retake');

  expect(await files.listFiles('accounts/user-hana/clips')).toEqual([]);
});

it('refuses to record on a full device and keeps the text', async () => {
  const { files } = await openCamera();
  files.freeBytes = 1_000_000;

  await pressButton('Start recording');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This device is full/);
  expect(screen.getByLabelText('Before text')).toHaveDisplayValue('Kick high.');
});

it('replaces the audio hint with the error on a full device', async () => {
  const device = createFakeDevice();
  await openEditor({ device });
  device.files.freeBytes = 1_000_000;
  await pressButton('Add audio to Attempt');
  await screen.findByText('Tap the red button, then speak.');

  await pressButton('Start recording');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This device is full/);
  expect(screen.queryByText('Tap the red button, then speak.')).toBeNull();
});

it('offers Retry for a clip that the server has not received', async () => {
  mockUploads().replyToChunk = () => buildErrorReply(422, 'media_not_uploaded');
  await saveVideoRecord();

  await pressButton('Failed');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows the progress of the upload in My records', async () => {
  stallAfterFirstChunk(mockUploads());

  await saveVideoRecord();

  expect(await screen.findByText('Sending 43%')).toBeOnTheScreen();
});

describe('a record with a refused clip', () => {
  beforeEach(async () => {
    mockUploads().replyToChunk = () => buildErrorReply(413, 'media_too_long');
    await saveVideoRecord();
    await pressButton('Failed');
  });

  it('names the reason', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(/A clip is too long/);
  });

  it('offers no Retry for a clip over the limit', async () => {
    await screen.findByRole('button', { name: 'Fix it' });

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('sends its text once the clip is removed', async () => {
    await pressButton('Fix it');
    await pressButton('Remove video');
    await pressButton('Remove');
    await pressButton('Save record');

    await waitFor(() => expect(listRequests('put', '/records')).not.toEqual([]));
    expect(listRequests('put', '/records')[0].body.entries).toMatchObject([{ text: 'Kick high.' }]);
  });
});
