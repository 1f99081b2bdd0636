import { createInstance } from 'i18next';

import { mediaStrings } from './components/media/strings';
import { playerStrings } from './components/player/strings';
import { aboutStrings } from './features/about/strings';
import { authStrings } from './features/auth/strings';
import { commentsStrings } from './features/comments/strings';
import { compareStrings } from './features/compare/strings';
import { conditionStrings } from './features/condition/strings';
import { dashboardStrings } from './features/dashboard/strings';
import { downloadsStrings } from './features/downloads/strings';
import { recorderStrings } from './features/editor/recorder/strings';
import { editorStrings } from './features/editor/strings';
import { evaluationsStrings } from './features/evaluations/strings';
import { feedStrings } from './features/feed/strings';
import { goalsStrings } from './features/goals/strings';
import { homeStrings } from './features/home/strings';
import { learnerOverviewStrings } from './features/learnerOverview/strings';
import { accountsStrings } from './features/manage/accounts/strings';
import { cardsStrings } from './features/manage/cards/strings';
import { groupsStrings } from './features/manage/groups/strings';
import { rosterStrings } from './features/manage/roster/strings';
import { manageStrings } from './features/manage/strings';
import { notificationsStrings } from './features/notifications/strings';
import { pointsStrings } from './features/points/strings';
import { progressGridStrings } from './features/progressGrid/strings';
import { quizStrings } from './features/quiz/strings';
import { recordsStrings } from './features/records/strings';
import { reportStrings } from './features/report/strings';
import { reviewQueueStrings } from './features/reviewQueue/strings';
import { settingsStrings } from './features/settings/strings';
import { skillsStrings } from './features/skills/strings';
import { termsStrings } from './features/terms/strings';
import { commonStrings } from './lib/commonStrings';
import { errorStrings } from './lib/errorStrings';

const englishResources = {
  common: commonStrings,
  errors: errorStrings,
  about: aboutStrings,
  accounts: accountsStrings,
  auth: authStrings,
  cards: cardsStrings,
  comments: commentsStrings,
  compare: compareStrings,
  condition: conditionStrings,
  dashboard: dashboardStrings,
  downloads: downloadsStrings,
  editor: editorStrings,
  evaluations: evaluationsStrings,
  feed: feedStrings,
  goals: goalsStrings,
  groups: groupsStrings,
  home: homeStrings,
  learnerOverview: learnerOverviewStrings,
  manage: manageStrings,
  media: mediaStrings,
  notifications: notificationsStrings,
  player: playerStrings,
  points: pointsStrings,
  progressGrid: progressGridStrings,
  quiz: quizStrings,
  recorder: recorderStrings,
  records: recordsStrings,
  report: reportStrings,
  reviewQueue: reviewQueueStrings,
  roster: rosterStrings,
  settings: settingsStrings,
  skills: skillsStrings,
  terms: termsStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
