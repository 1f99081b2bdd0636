import { pressButton, pressControl, renderApp } from './renderApp';

/** Renders the app with `options` and opens a new pullover record. */
export async function openEditor(options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Skills');
  await pressControl('tab', 'Bar');
  await pressButton('Pullover');
  await pressButton('New record');
  return app;
}
