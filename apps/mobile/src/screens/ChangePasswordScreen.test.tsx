import { screen } from '@testing-library/react-native';

import { buildErrorReply, mockServer } from '../testing/mockServer';
import { fillField, pressButton, renderApp } from '../testing/renderApp';

const FIELD_LABEL_PATTERN = /^(Current password|New password|Type it again)$/;

function getLabelBefore(element) {
  const elements = screen.root.findAll(() => true);
  const labels = screen.getAllByText(FIELD_LABEL_PATTERN, { includeHiddenElements: true });
  return labels.findLast((label) => elements.indexOf(label) < elements.indexOf(element));
}

it.each([
  ['wrong_current_password', 'Current password'],
  ['password_unchanged', 'New password'],
  ['internal_error', 'Type it again'],
])('shows %s below the field "%s"', async (code, expectedLabel) => {
  mockServer.onAny(/password/).reply(() => buildErrorReply(400, code));
  await renderApp();
  await pressButton('Settings');
  await pressButton('Change password');
  await fillField('Current password', 'old-password');
  await fillField('New password', 'new-password');
  await fillField('Type it again', 'new-password');

  await pressButton('Save password');

  expect(getLabelBefore(await screen.findByRole('alert'))).toHaveTextContent(expectedLabel);
});
