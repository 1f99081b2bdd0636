import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '../../testing/appState';
import { buildMediaEntry, buildRecord } from '../../testing/builders';
import { audioPlayers } from '../../testing/mockExpoAudio';
import { pressButton, pressControl, renderApp, setOnline } from '../../testing/renderApp';

async function listAudioRecord() {
  await renderApp({
    records: [buildRecord({ entries: [buildMediaEntry({ kind: 'audio' })] })],
    responses: { '/media/media-1/url': { url: '/media/media-1?token=signed' } },
  });
  await pressControl('tab', 'Records');
  await screen.findByRole('button', { name: 'Pullover' });
}

it('plays a synced clip from its signed URL', async () => {
  await listAudioRecord();
  await pressButton('Pullover');

  await pressButton('Play audio');

  expect(audioPlayers.at(-1).source).toBe('http://localhost/media/media-1?token=signed');
  expect(await screen.findByRole('button', { name: 'Pause audio' })).toBeOnTheScreen();
});

it('replays finished audio from the start', async () => {
  await listAudioRecord();
  await pressButton('Pullover');
  await screen.findByRole('button', { name: 'Play audio' });
  const { status } = audioPlayers.at(-1);
  act(() => status.setState({ currentTime: 4 }));

  await pressButton('Play audio');

  expect(status.getState()).toMatchObject({ playing: true, currentTime: 0 });
});

it('keeps audio paused when the library resumes it after an app switch', async () => {
  await listAudioRecord();
  await pressButton('Pullover');
  await pressButton('Play audio');
  const player = audioPlayers.at(-1);
  await changeAppState('background');

  act(() => player.play());

  expect(player.status.getState().playing).toBe(false);
});

it('plays audio on request after an app switch', async () => {
  await listAudioRecord();
  await pressButton('Pullover');
  await pressButton('Play audio');
  await changeAppState('background');

  await pressButton('Play audio');

  expect(audioPlayers.at(-1).status.getState().playing).toBe(true);
});

it('says that a synced clip needs a connection', async () => {
  await listAudioRecord();
  setOnline(false);

  await pressButton('Pullover');

  expect(await screen.findByText('You can play this when you are back online.')).toBeOnTheScreen();
});
