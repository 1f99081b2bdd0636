import { screen } from '@testing-library/react-native';

import { videoPlayers } from '../testing/mockExpoVideo';
import { pressButton, pressControl, renderApp } from '../testing/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControl('tab', 'Skills');
  await pressControl('tab', 'Bar');
  await pressButton('Pullover');
});

it('says that the skill needs a coach', () => {
  expect(screen.getByText('With your coach')).toBeOnTheScreen();
});

it('opens a preparatory skill with its own video', async () => {
  await pressButton('Chin hang');

  expect(videoPlayers.at(-1).source).toContain('/bar-hang/side.mp4');
});

it('keeps a paused video paused when the speed changes', async () => {
  await pressButton('Speed 1×');

  expect(videoPlayers.at(-1).playing).toBe(false);
});

it('turns the loop off', async () => {
  await pressControl('switch', 'Loop');

  expect(videoPlayers.at(-1).loop).toBe(false);
});
