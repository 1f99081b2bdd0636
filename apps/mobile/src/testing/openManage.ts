import { buildPage, buildProfile } from './builders';
import { pressControl, renderApp } from './renderApp';

export function buildUser(overrides = {}) {
  return {
    id: 'user-hana',
    loginId: 'hana',
    displayName: 'Hana',
    role: 'learner',
    active: true,
    mustChangePassword: false,
    groups: [{ id: 'group-a', name: 'Class A' }],
    ...overrides,
  };
}

export function buildCardBatch(user = buildUser()) {
  const cards = [{ user, password: 'kmtw34dfha' }];
  return { organisationName: 'Maple School', clubCode: 'maple', cards };
}

export const GROUP = {
  id: 'group-a',
  name: 'Class A',
  isArchived: false,
  instructors: [buildUser({ id: 'user-mori', displayName: 'Mori', role: 'instructor' })],
  learnerCount: 2,
  learners: [
    buildUser(),
    buildUser({ id: 'user-aoi', displayName: 'Aoi', mustChangePassword: true }),
  ],
};

/** Opens the Manage tab as an admin. The organisation has two groups, and lists one learner. */
export async function openManageTab(profileOverrides = {}) {
  const app = await renderApp({
    profile: buildProfile({ id: 'user-sato', role: 'admin', groups: [], ...profileOverrides }),
    responses: {
      '/groups': buildPage([GROUP, { ...GROUP, id: 'group-six', name: 'Year 6' }]),
      '/groups/group-a': GROUP,
      '/admin/users': buildPage([buildUser()]),
      '/admin/users/user-hana': buildUser(),
    },
  });
  await pressControl('tab', 'Manage');
  return app;
}
