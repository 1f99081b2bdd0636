import { screen } from '@testing-library/react-native';

import { buildProfile, TOKENS } from '../testing/builders';
import { buildErrorReply, listRequests, mockServer } from '../testing/mockServer';
import { fillField, pressButton, renderApp } from '../testing/renderApp';

async function submitCredentials(options) {
  await renderApp({ isSignedIn: false, ...options });
  await fillField('Club code', 'maple');
  await fillField('Login ID', 'hana');
  await fillField('Password', 'password');
  await pressButton('Sign in');
}

it('opens Home after signing in', async () => {
  mockServer.onPost('/auth/login').reply(200, TOKENS);

  await submitCredentials();

  expect(await screen.findByText('Choose a skill to start')).toBeOnTheScreen();
});

it('asks for a new password after signing in with a one-time password', async () => {
  mockServer.onPost('/auth/login').reply(200, TOKENS);

  await submitCredentials({ profile: buildProfile({ mustChangePassword: true }) });

  expect(await screen.findByRole('heading', { name: 'Set new password' })).toBeOnTheScreen();
});

it('reports wrong credentials', async () => {
  mockServer.onPost('/auth/login').reply(...buildErrorReply(401, 'invalid_credentials'));

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent('ID or password incorrect');
});

it('keeps the typed ID when there is no connection', async () => {
  mockServer.onPost('/auth/login').networkError();

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot connect/);
  expect(screen.getByLabelText('Login ID')).toHaveDisplayValue('hana');
});

it('sends no request while a field is empty', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(await screen.findByText('Type your club code.')).toBeOnTheScreen();
  expect(listRequests('post', '/auth/login')).toEqual([]);
});

it('signs a disabled account out with an explanation', async () => {
  mockServer.onGet('/home').reply(...buildErrorReply(403, 'account_disabled'));

  await renderApp();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Account disabled — contact your instructor',
  );
});
