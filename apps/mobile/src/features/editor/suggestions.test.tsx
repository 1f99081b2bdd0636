import { screen } from '@testing-library/react-native';

import { buildPage } from '../../testing/builders';
import { openEditor } from '../../testing/openEditor';
import { fillField, pressControl } from '../../testing/renderApp';

it.each([
  ['notStarted', 'Which part will you try first?'],
  ['practising', 'Which feeling do you want again?'],
  ['achieved', 'What will you change or link it to?'],
])('prompts for a skill in state %s', async (state, expectedPrompt) => {
  await openEditor({ responses: { '/progress': buildPage([{ skillId: 'bar-pullover', state }]) } });

  expect(await screen.findByText(expectedPrompt)).toBeOnTheScreen();
});

it('appends suggestions to the typed text as sentences', async () => {
  await openEditor();
  await fillField('After text', 'Nearly!');

  await pressControl('checkbox', 'Next time: Kick up.');

  expect(screen.getByLabelText('After text')).toHaveDisplayValue('Nearly! Next time: Kick up.');
});

it('removes only the suggestion that is pressed again', async () => {
  await openEditor();
  await pressControl('checkbox', 'Kick up.');
  await pressControl('checkbox', 'Turn your wrists.');

  await pressControl('checkbox', 'Kick up.');

  expect(screen.getByLabelText('Before text')).toHaveDisplayValue('Turn your wrists.');
});
