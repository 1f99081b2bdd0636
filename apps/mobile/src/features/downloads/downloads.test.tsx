import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeDevice } from '../../testing/fakeDevice';
import { videoPlayers } from '../../testing/mockExpoVideo';
import { mockServer } from '../../testing/mockServer';
import { pressButton, pressControl, renderApp, setOnline } from '../../testing/renderApp';
import { setWindowSize } from '../../testing/windowSize';

const SIDE_VIDEO_PATH = 'model-videos/mat-roll-side-mp4-v-1.mp4';
const HANG_THUMBNAIL_URL = 'http://localhost/content/media/bar-hang/thumbnail.webp?v=1';
let device;

const listFilePaths = () => [...device.files.contentsByPath.keys()].sort();

async function openLibrary(contentType = 'video/mp4') {
  mockServer
    .onGet(/\.mp4/)
    .reply(() => [200, new ArrayBuffer(1000), { 'content-type': contentType }]);
  await renderApp({ device });
  await pressControl('tab', 'Skills');
}

beforeEach(() => {
  device = createFakeDevice();
  setWindowSize(750, 1334);
});

it("downloads an apparatus's videos and deletes replaced ones", async () => {
  await device.files.writeFile('model-videos/mat-roll-side-mp4-v-0.mp4', new ArrayBuffer(1));
  await openLibrary();

  await pressButton('Download Mat videos');

  await screen.findByText('Mat videos work with no Wi-Fi');
  expect(listFilePaths()).toEqual(['model-videos/mat-roll-oblique-mp4-v-1.mp4', SIDE_VIDEO_PATH]);
});

it('does not store the page of a captive portal as a video', async () => {
  await openLibrary('text/html');

  await pressButton('Download Mat videos');

  await screen.findByRole('alert');
  expect(listFilePaths()).toEqual([]);
});

it('keeps a download error after a rotation', async () => {
  await openLibrary('text/html');
  await pressButton('Download Mat videos');
  await screen.findByRole('alert');

  setWindowSize(1334, 750);

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

it('stores a watched video', async () => {
  await openLibrary();

  await pressButton('Forward roll');

  await waitFor(() => expect(listFilePaths()).toEqual([SIDE_VIDEO_PATH]));
});

it('keeps streaming a video whose copy is stored during playback', async () => {
  await openLibrary();

  await pressButton('Forward roll');
  await waitFor(() => expect(listFilePaths()).toEqual([SIDE_VIDEO_PATH]));

  expect(videoPlayers.at(-1).source).toBe('http://localhost/content/media/mat-roll/side.mp4?v=1');
});

it('switches from the stream to the stored copy when the connection is lost', async () => {
  await openLibrary();
  await pressButton('Forward roll');
  await waitFor(() => expect(listFilePaths()).toEqual([SIDE_VIDEO_PATH]));

  setOnline(false);

  await waitFor(() => expect(videoPlayers.at(-1).source).toContain(SIDE_VIDEO_PATH));
});

it('plays the stored copy of a video', async () => {
  await device.files.writeFile(SIDE_VIDEO_PATH, new ArrayBuffer(1));
  await openLibrary();

  await pressButton('Forward roll');

  expect(videoPlayers.at(-1).source).toBe(`file:///documents/${SIDE_VIDEO_PATH}`);
});

it('caches the thumbnails of skills that were never shown', async () => {
  await openLibrary();

  await waitFor(() => expect(Image.prefetch).toHaveBeenCalledWith(HANG_THUMBNAIL_URL, 'disk'));
});

it('caches the thumbnails again after a reconnect', async () => {
  await openLibrary();
  await screen.findByRole('button', { name: 'Forward roll' });
  setOnline(false);
  Image.prefetch.mockClear();

  setOnline(true);

  await waitFor(() => expect(Image.prefetch).toHaveBeenCalledWith(HANG_THUMBNAIL_URL, 'disk'));
});

it('shows and clears the used space in Settings', async () => {
  await device.files.writeFile(SIDE_VIDEO_PATH, new ArrayBuffer(2_500_000));
  await renderApp({ device });
  await pressButton('Settings');
  await screen.findByText('1 video · 2.5 MB');

  await pressButton('Clear model videos');
  await pressButton('Clear videos');

  expect(listFilePaths()).toEqual([]);
});
