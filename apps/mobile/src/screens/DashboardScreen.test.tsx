import { screen } from '@testing-library/react-native';

import { getToday } from '../lib/dates';
import { buildPage } from '../testing/builders';
import { emitEvent } from '../testing/fakeWebSocket';
import {
  buildDashboardLearner,
  buildInstructorProfile,
  buildOverview,
  DASHBOARD_PATH,
  renderInstructorApp,
} from '../testing/instructorBuilders';
import { listRequests, mockServer } from '../testing/mockServer';
import { fillField, pressButton, pressControl } from '../testing/renderApp';
import { setWindowSize } from '../testing/windowSize';

function openDashboard(...learners) {
  return renderInstructorApp({ responses: { [DASHBOARD_PATH]: buildPage(learners) } });
}

async function openOverviewSection(name, overview) {
  await renderInstructorApp({ responses: { '/learners/user-hana': buildOverview(overview) } });
  await pressButton('Hana');
  await pressControl('tab', name);
}

beforeEach(() => setWindowSize(390, 844));

it('lists a learner in pain first, with the note', async () => {
  const report = { pain: 4, painNote: 'Wrist', painDate: getToday() };
  await openDashboard(buildDashboardLearner('Hana'), buildDashboardLearner('Ren', report));

  const [firstRow] = await screen.findAllByRole('button', { name: /Hana|Ren/ });

  expect(firstRow).toHaveTextContent(/Ren.*Wrist.*Pain 4/);
});

it('finds a learner by login ID', async () => {
  await openDashboard(
    buildDashboardLearner('Hana'),
    buildDashboardLearner('Ren', { loginId: '007' }),
  );

  await fillField('Search learners', '007');

  expect(await screen.findByRole('button', { name: /Hana|Ren/ })).toHaveTextContent(/Ren/);
});

it('updates when a record arrives', async () => {
  const { responses } = await openDashboard(buildDashboardLearner('Hana'));
  await screen.findByText('1 waiting');
  responses[DASHBOARD_PATH].items[0].unevaluatedRecordCount = 2;

  await emitEvent('record.created');

  expect(await screen.findByText('2 waiting')).toBeOnTheScreen();
});

it('switches to another group', async () => {
  const groups = ['A', 'B'].map((name) => ({ id: `group-${name.toLowerCase()}`, name }));
  await renderInstructorApp({
    profile: buildInstructorProfile({ groups }),
    responses: { '/groups/group-b/dashboard': buildPage([buildDashboardLearner('Mei')]) },
  });

  await pressControl('radio', 'B');

  expect(await screen.findByRole('button', { name: 'Mei' })).toBeOnTheScreen();
});

it('tells an instructor without a group what to do', async () => {
  await renderInstructorApp({ profile: buildInstructorProfile({ groups: [] }) });

  expect(screen.getByRole('heading', { name: 'You have no group yet' })).toBeOnTheScreen();
});

it('keeps the detail pane of a tablet while the group is empty', async () => {
  setWindowSize(1180, 820);

  await openDashboard();

  await screen.findByRole('heading', { name: 'No learners yet' });
  expect(screen.getByText('Details will show here')).toBeOnTheScreen();
});

it('reads out the condition trend from oldest to newest', async () => {
  const conditionLogs = [
    { id: 'new', date: '2020-03-02', pain: 4, fatigue: 1, motivation: 3 },
    { id: 'old', date: '2020-03-01', pain: 1, fatigue: 1, motivation: 3 },
  ];

  await openOverviewSection('Condition', { conditionLogs });

  expect(await screen.findByLabelText('Pain · 1 Mar 2020: 1 · 2 Mar 2020: 4')).toBeOnTheScreen();
});

it('shows a preparatory check of a skill that is not started', async () => {
  await openOverviewSection('Skills', { preparatoryChecks: [{ skillId: 'bar-hang' }] });

  expect(await screen.findByText(/Not started · Learner ticked/)).toBeOnTheScreen();
});

it('reverts an achieved skill', async () => {
  mockServer.onDelete().reply(204);
  await openOverviewSection('Skills', { progress: [{ skillId: 'mat-roll', state: 'achieved' }] });

  await pressControl('checkbox', 'Forward roll achieved');

  expect(listRequests('delete', '/learners/user-hana/achievements/mat-roll')).toHaveLength(1);
});

it('explains an empty skills section', async () => {
  await openOverviewSection('Skills', { progress: [], preparatoryChecks: [] });

  expect(await screen.findByRole('heading', { name: 'No skills started yet' })).toBeOnTheScreen();
});

it('labels an open goal as overdue after its target date', async () => {
  const goal = {
    id: 'goal-1',
    skillId: 'mat-roll',
    text: 'Three in a row',
    state: 'open',
    targetDate: '2020-03-01',
  };

  await openOverviewSection('Goals', { goals: [goal] });

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});
