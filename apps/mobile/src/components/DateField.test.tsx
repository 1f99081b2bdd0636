import { Keyboard } from 'react-native';

import { pressButton, pressControl, renderApp } from '../testing/renderApp';

it('closes the keyboard when the picker opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  await pressControl('tab', 'Goals');
  await pressButton('Set goal');

  await pressButton(/^Target date/);

  expect(dismissKeyboard).toHaveBeenCalled();
});
