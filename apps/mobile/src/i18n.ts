import { createInstance } from 'i18next';

import { playerStrings } from './components/player/strings';
import { authStrings } from './features/auth/strings';
import { editorStrings } from './features/editor/strings';
import { homeStrings } from './features/home/strings';
import { recordsStrings } from './features/records/strings';
import { settingsStrings } from './features/settings/strings';
import { skillsStrings } from './features/skills/strings';
import { termsStrings } from './features/terms/strings';
import { commonStrings } from './lib/commonStrings';
import { errorStrings } from './lib/errorStrings';

const englishResources = {
  common: commonStrings,
  errors: errorStrings,
  auth: authStrings,
  editor: editorStrings,
  home: homeStrings,
  player: playerStrings,
  records: recordsStrings,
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
