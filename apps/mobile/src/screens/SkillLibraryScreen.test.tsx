import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildSkill, SKILLS } from '../testing/builders';
import { listRequests, mockServer } from '../testing/mockServer';
import { fillField, pressButton, pressControl, renderApp, setOnline } from '../testing/renderApp';

it('lists the skills of the selected apparatus with their progress', async () => {
  await renderApp({
    responses: { '/progress': buildPage([{ skillId: 'bar-pullover', state: 'achieved' }]) },
  });
  await pressControl('tab', 'Skills');

  await pressControl('tab', 'Bar');

  expect(await screen.findByRole('button', { name: 'Pullover' })).toHaveTextContent(/Achieved/);
  expect(screen.queryByRole('button', { name: 'Forward roll' })).toBeNull();
});

it('shows the progress when the first visit is offline', async () => {
  await renderApp({
    responses: { '/progress': buildPage([{ skillId: 'mat-roll', state: 'achieved' }]) },
  });
  await waitFor(() => expect(listRequests('get', '/progress')).toHaveLength(1));
  setOnline(false);

  await pressControl('tab', 'Skills');

  expect(await screen.findByRole('button', { name: 'Forward roll' })).toHaveTextContent(/Achieved/);
});

it('shows no achievement count without the progress', async () => {
  mockServer.onGet('/progress').networkError();
  await renderApp();

  await pressControl('tab', 'Skills');

  await screen.findByRole('button', { name: 'Forward roll' });
  expect(screen.queryByText('Mat skills achieved')).toBeNull();
});

it.each(['PULL', '逆上がり', 'さかあがり'])('finds a skill by searching for %s', async (query) => {
  await renderApp();
  await pressControl('tab', 'Skills');
  await pressButton('Search skills');

  await fillField('Search skills', query);

  expect(await screen.findByRole('button', { name: 'Pullover' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Forward roll' })).toBeNull();
});

describe('with drills', () => {
  beforeEach(async () => {
    const drill = buildSkill({
      id: 'mat-rock',
      apparatus: 'mat',
      kind: 'drill',
      stage: 'elementary-1-2',
      name: 'Rock and roll',
      taskGroup: 'Rolling drills',
    });
    await renderApp({ skills: [...SKILLS, drill] });
    await pressControl('tab', 'Skills');
  });

  it('lists the collapsed drill group before the skills', async () => {
    const rows = await screen.findAllByRole('button', { name: /roll/i });

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Rolling drills/);
  });

  it('expands a drill group', async () => {
    await pressButton('Rolling drills');

    expect(screen.getByRole('button', { name: 'Rock and roll' })).toBeOnTheScreen();
  });

  it('applies the stage filter to every apparatus', async () => {
    await pressButton('Filter by grade');
    await pressControl('radio', 'Grades 1–2');
    expect(screen.queryByRole('button', { name: 'Forward roll' })).toBeNull();

    await pressControl('tab', 'Bar');

    expect(await screen.findByText('Nothing here for those grades')).toBeOnTheScreen();
  });
});
