import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../testing/renderApp';

async function openSheet() {
  await renderApp();
  await pressControl('tab', 'Skills');
  await pressButton('Filter by grade');
}

function reportContentLayout(width, height) {
  fireEvent(screen.getByRole('radio', { name: 'All grades' }), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

// The sheet library's container has no role.
const getContainer = () => screen.getByTestId('AnimatedView');

it('keeps its height when its content shrinks', async () => {
  await openSheet();
  reportContentLayout(390, 200);

  reportContentLayout(390, 100);

  expect(getContainer()).toHaveStyle({ maxHeight: 225 });
});

it('fits its content again after a change of width', async () => {
  await openSheet();
  reportContentLayout(390, 200);

  reportContentLayout(600, 100);

  expect(getContainer()).toHaveStyle({ maxHeight: 125 });
});
