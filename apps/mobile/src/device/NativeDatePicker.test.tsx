import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from './NativeDatePicker';

it('reports the local date, not the UTC date, of the selection', () => {
  const onSelect = jest.fn();
  render(
    <NativeDatePicker label="From" value="2027-01-05" onSelect={onSelect} onDismiss={jest.fn()} />,
  );

  fireEvent(screen.getByLabelText('From'), 'change', {
    nativeEvent: { timestamp: Date.parse('2027-01-08T00:30:00+09:00') },
  });

  expect(onSelect).toHaveBeenCalledWith('2027-01-08');
});
