import { screen, waitFor } from '@testing-library/react-native';

import { buildMediaEntry, buildPage, buildRecord } from '../testing/builders';
import { buildEvaluation, renderInstructorApp } from '../testing/instructorBuilders';
import { videoPlayers } from '../testing/mockExpoVideo';
import { listRequests, mockServer } from '../testing/mockServer';
import { pressButton, pressControl, renderApp, setOnline } from '../testing/renderApp';

const record = buildRecord({
  entries: [buildMediaEntry()],
  visibility: 'group',
  groupIds: ['group-a'],
});
const evaluation = buildEvaluation(record, { mediaId: 'media-1', videoTimeSec: 2.5 });

describe('as the learner', () => {
  beforeEach(() =>
    renderApp({ records: [record], responses: { '/evaluations': buildPage([evaluation]) } }),
  );

  it('shows the advice on a record that is first opened offline', async () => {
    await screen.findByText('Chin in.');
    setOnline(false);

    await pressButton('Advice from Mori');

    await screen.findByRole('button', { name: 'Edit record' });
    expect(screen.getByText('Chin in.')).toBeOnTheScreen();
  });

  it('offers no correction', async () => {
    await pressButton('Advice from Mori');

    await screen.findByRole('button', { name: 'See it at 2.5 s' });
    expect(screen.queryByRole('button', { name: 'Correct evaluation' })).toBeNull();
  });

  it('opens the video at the moment of the advice', async () => {
    await pressButton('Advice from Mori');

    await pressButton('See it at 2.5 s');

    await waitFor(() => expect(videoPlayers.at(-1).currentTime).toBe(2.5));
  });
});

describe('as the instructor', () => {
  beforeEach(async () => {
    mockServer.onPut().reply(200, {});
    await renderInstructorApp({
      responses: {
        '/learners/user-hana/records': buildPage([record]),
        [`/records/${record.id}`]: record,
        '/evaluations': buildPage([evaluation]),
      },
    });
    await pressButton('Hana');
    await pressButton('Pullover');
  });

  it('corrects the rating and keeps the rest of the evaluation', async () => {
    await pressButton('Correct evaluation');
    await pressControl('radio', '5 out of 5');

    await pressButton('Save evaluation');

    const [{ body }] = listRequests('put', `/evaluations/${evaluation.id}`);
    expect(body).toMatchObject({ rating: 5, advice: 'Chin in.', videoTimeSec: 2.5 });
  });

  it('starts a correction at the moment of the advice', async () => {
    await pressButton('Correct evaluation');

    await waitFor(() => expect(videoPlayers.at(-1).currentTime).toBe(2.5));
  });

  it('hides a shared record', async () => {
    await pressButton('Hide from group');

    expect(listRequests('put', `/records/${record.id}/hidden`)).toHaveLength(1);
  });
});
