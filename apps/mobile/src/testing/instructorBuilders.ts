import { randomUUID } from 'expo-crypto';

import { buildPage, buildProfile } from './builders';
import { renderApp } from './renderApp';

export const DASHBOARD_PATH = '/groups/group-a/dashboard';

export function buildInstructorProfile(overrides = {}) {
  return buildProfile({ id: 'user-mori', displayName: 'Mori', role: 'instructor', ...overrides });
}

export function buildDashboardLearner(displayName, overrides = {}) {
  return {
    id: `user-${displayName.toLowerCase()}`,
    loginId: displayName.toLowerCase(),
    displayName,
    points: 0,
    latestRecordDate: null,
    unevaluatedRecordCount: 1,
    pain: null,
    painNote: null,
    painDate: null,
    ...overrides,
  };
}

export function buildOverview(overrides = {}) {
  return {
    learner: buildDashboardLearner('Hana'),
    progress: [],
    preparatoryChecks: [],
    conditionLogs: [],
    goals: [],
    quizAttempts: [],
    ...overrides,
  };
}

export function buildEvaluation(record, overrides = {}) {
  return {
    id: randomUUID(),
    recordId: record.id,
    skillId: record.skillId,
    instructorId: 'user-mori',
    instructorName: 'Mori',
    rating: 3,
    advice: 'Chin in.',
    mediaId: null,
    videoTimeSec: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Like `renderApp`, as the instructor of a group whose only learner is Hana. */
export function renderInstructorApp({ responses = {}, ...options } = {}) {
  return renderApp({
    profile: buildInstructorProfile(),
    responses: {
      [DASHBOARD_PATH]: buildPage([buildDashboardLearner('Hana')]),
      '/learners/user-hana': buildOverview(),
      ...responses,
    },
    ...options,
  });
}
