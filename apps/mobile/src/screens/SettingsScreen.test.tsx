import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../testing/renderApp';
import { setWindowSize } from '../testing/windowSize';

it('keeps the sign-out dialog open after a rotation', async () => {
  setWindowSize(390, 844);
  await renderApp();
  await pressButton('Settings');
  await pressButton('Sign out');

  setWindowSize(844, 390);

  expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
});
