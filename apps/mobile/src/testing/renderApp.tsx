import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../App';
import { saveClubCode, saveCredentials } from '../state/credentials';

import { buildPage, buildProfile, SKILLS, TOKENS } from './builders';
import { createFakeDevice } from './fakeDevice';
import { API_URL, mockServer } from './mockServer';

/**
 * Renders the whole app against `mockServer`, signed in unless `isSignedIn` is false.
 * A handler registered earlier takes precedence; any other GET answers an empty page.
 * The returned `responses` maps paths to bodies, and a test may change it.
 */
export async function renderApp({
  profile = buildProfile(),
  skills = SKILLS,
  records = [],
  responses = {},
  device = createFakeDevice(),
  isSignedIn = true,
} = {}) {
  const allResponses = {
    '/health': { status: 'ok' },
    '/me': profile,
    '/home': { points: 0, practiceDates: [] },
    '/skills': buildPage(skills),
    '/records': buildPage(records),
    ...Object.fromEntries(records.map((record) => [`/records/${record.id}`, record])),
    ...responses,
  };
  mockServer.onGet().reply(({ url }) => [200, allResponses[url] ?? buildPage([])]);
  if (isSignedIn) {
    await saveClubCode('maple');
    await saveCredentials(device.secureStorage, { userId: profile.id, tokens: TOKENS });
  }

  render(<App apiUrl={API_URL} device={device} />);
  await screen.findAllByRole('heading');
  return { responses: allResponses, device };
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}
