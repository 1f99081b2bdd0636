import { saveLastOfferDate } from '../features/condition/offerStorage';
import { getToday } from '../lib/dates';

import { buildProfile } from './builders';
import { pressButton, pressControl, renderApp } from './renderApp';

/** Renders the app with `options` and opens the pullover's Skill detail. */
export async function openSkillDetail(options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Skills');
  await pressControl('tab', 'Bar');
  await pressButton('Pullover');
  return app;
}

/** Opens a new pullover record, on a date whose condition check was already skipped. */
export async function openEditor(options) {
  await saveLastOfferDate(buildProfile().id, getToday());
  const app = await openSkillDetail(options);
  await pressButton('New record');
  return app;
}
