import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getToday } from '../lib/dates';

import { NativeDatePicker } from './NativeDatePicker';

const onSelect = jest.fn();

function buildPicker(props) {
  return <NativeDatePicker label="From" onSelect={onSelect} onDismiss={jest.fn()} {...props} />;
}

it('reports the local date, not the UTC date, of the selection', () => {
  render(buildPicker({ value: '2027-01-05' }));

  fireEvent(screen.getByLabelText('From'), 'change', {
    nativeEvent: { timestamp: Date.parse('2027-01-08T00:30:00+09:00') },
  });

  expect(onSelect).toHaveBeenCalledWith('2027-01-08');
});

it('offers the highlighted date as a button on iOS', async () => {
  render(buildPicker());

  await userEvent.press(screen.getByRole('button'));

  expect(onSelect).toHaveBeenCalledWith(getToday());
});

it('highlights no date after maxDate', async () => {
  render(buildPicker({ maxDate: '2020-03-01' }));

  await userEvent.press(screen.getByRole('button'));

  expect(onSelect).toHaveBeenCalledWith('2020-03-01');
});

describe('on Android', () => {
  let platform;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  });
  afterEach(() => platform.restore());

  it('does not reopen the dialog on a later render', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
