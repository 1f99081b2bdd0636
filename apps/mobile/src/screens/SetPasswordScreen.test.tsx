import { screen } from '@testing-library/react-native';

import { buildProfile } from '../testing/builders';
import { fillField, pressButton, renderApp } from '../testing/renderApp';

it.each([
  ['seven77', 'seven77', 'Use at least 8 characters.'],
  ['long-enough', 'long-enougk', 'The two passwords are not the same.'],
])('refuses %s confirmed as %s', async (password, confirmation, expectedMessage) => {
  await renderApp({ profile: buildProfile({ mustChangePassword: true }) });
  await fillField('New password', password);
  await fillField('Type it again', confirmation);

  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
