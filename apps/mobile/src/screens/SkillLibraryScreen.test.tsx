import { screen } from '@testing-library/react-native';

import { buildPage } from '../testing/builders';
import { fillField, pressButton, pressControl, renderApp } from '../testing/renderApp';

it('lists the skills of the selected apparatus with their progress', async () => {
  await renderApp({
    responses: { '/progress': buildPage([{ skillId: 'bar-pullover', state: 'achieved' }]) },
  });
  await pressControl('tab', 'Skills');

  await pressControl('tab', 'Bar');

  expect(await screen.findByRole('button', { name: 'Pullover' })).toHaveTextContent(/Achieved/);
  expect(screen.queryByRole('button', { name: 'Forward roll' })).toBeNull();
});

it.each(['PULL', '逆上がり', 'さかあがり'])('finds a skill by searching for %s', async (query) => {
  await renderApp();
  await pressControl('tab', 'Skills');
  await pressButton('Search skills');

  await fillField('Search skills', query);

  expect(await screen.findByRole('button', { name: 'Pullover' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Forward roll' })).toBeNull();
});
