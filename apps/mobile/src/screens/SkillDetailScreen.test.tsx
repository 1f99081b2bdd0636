import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildPage, buildProfile, buildRecord } from '../testing/builders';
import { videoPlayers } from '../testing/mockExpoVideo';
import { listRequests, mockServer } from '../testing/mockServer';
import { openSkillDetail } from '../testing/openEditor';
import { pressButton, pressControl, setOnline } from '../testing/renderApp';

const getPlayer = () => videoPlayers.at(-1);
const failPlayer = () => act(() => getPlayer().setStatus('error'));

describe('the model player', () => {
  beforeEach(() => openSkillDetail());

  it('keeps a paused video paused when the speed changes', async () => {
    await pressButton('Speed 1×');

    expect(getPlayer().playing).toBe(false);
  });

  it('plays at quarter speed', async () => {
    await pressButton('Speed 1×');
    await pressButton('Speed 0.5×');
    await pressButton('Play');

    expect(getPlayer()).toMatchObject({ playbackRate: 0.25, playing: true });
  });

  it('turns the loop off', async () => {
    await pressControl('switch', 'Loop');

    expect(getPlayer().loop).toBe(false);
  });

  it('pauses at a pressed key point', async () => {
    await pressButton('Play');
    await pressButton('Kick up.');

    expect(getPlayer()).toMatchObject({ currentTime: 2, playing: false });
  });

  it('highlights the key point that playback has reached', async () => {
    await pressButton('Play');
    act(() => getPlayer().advanceTo(2.4));

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Kick up/);
  });

  it('steps back one frame', async () => {
    await pressButton('Kick up.');
    await pressButton('Previous frame');

    expect(getPlayer().currentTime).toBeCloseTo(2 - 1 / 30);
  });

  it('keeps the position when the view changes', async () => {
    await pressButton('Kick up.');
    await pressButton('Change view: Side');

    expect(getPlayer()).toMatchObject({ source: expect.stringMatching(/oblique/), currentTime: 2 });
  });

  it('keeps the position in full screen', async () => {
    await pressButton('Kick up.');
    await pressButton('Full screen');

    expect(screen.getByRole('button', { name: 'Leave full screen' })).toBeOnTheScreen();
    expect(getPlayer().currentTime).toBe(2);
  });

  it('plays after a failed load is retried', async () => {
    failPlayer();
    await pressButton('Retry');
    await pressButton('Play');

    expect(getPlayer().playing).toBe(true);
  });

  it('says that a video which is not stored needs a connection', () => {
    setOnline(false);

    failPlayer();

    expect(screen.getByText('You can play this when you are back online.')).toBeOnTheScreen();
  });

  it('reloads a failed video on reconnection', async () => {
    setOnline(false);
    failPlayer();

    setOnline(true);
    await pressButton('Play');

    expect(getPlayer().playing).toBe(true);
  });

  it('keeps Pause available while the video waits for data', async () => {
    await pressButton('Play');

    act(() => getPlayer().stallPlayback());

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('releases its native player under another screen', async () => {
    const player = getPlayer();

    await pressButton('Chin hang');

    expect(player.isReleased).toBe(true);
  });

  it('keeps the position after a visit to another screen', async () => {
    await pressButton('Kick up.');
    await pressButton('Chin hang');

    await pressButton('Back');

    expect(getPlayer()).toMatchObject({
      source: expect.stringMatching(/pullover/),
      currentTime: 2,
    });
  });
});

it.each(['With your coach', '逆上がり', /animated model/])('shows %s', async (text) => {
  await openSkillDetail();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens a preparatory skill with its own video', async () => {
  await openSkillDetail();
  await pressButton('Chin hang');

  expect(getPlayer().source).toContain('bar-hang');
});

it('lists the recent records of the skill', async () => {
  await openSkillDetail({ records: [buildRecord(), buildRecord({ skillId: 'mat-roll' })] });

  expect(screen.getByRole('button', { name: 'Pullover' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Forward roll' })).toBeNull();
});

it('saves the check of a preparatory movement', async () => {
  mockServer.onPut().reply(204);
  const { responses } = await openSkillDetail();
  await waitFor(() => expect(listRequests('get', '/preparatory-checks')).toHaveLength(1));
  responses['/preparatory-checks'] = buildPage([{ skillId: 'bar-hang' }]);

  await pressControl('checkbox', 'I can do this');

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  expect(listRequests('put', '/preparatory-checks/bar-hang')).toHaveLength(1);
});

it('omits the "Not started" badge from a preparatory movement', async () => {
  await openSkillDetail();
  await screen.findAllByText('Not started');

  const checklistItem = within(screen.getByLabelText('Chin hang'));

  expect(checklistItem.queryByText('Not started')).toBeNull();
});

it('reverts a check that could not be saved', async () => {
  mockServer.onPut().networkError();
  await openSkillDetail();

  await pressControl('checkbox', 'I can do this');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot connect/);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

it('shows an instructor no learner action', async () => {
  await openSkillDetail({ profile: buildProfile({ role: 'instructor' }) });

  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Set goal' })).toBeNull();
});
