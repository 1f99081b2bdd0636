import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatLocalDate, parseLocalDate } from '../lib/dates';
import { colors } from '../theme/tokens';

import type { DatePickerProps } from './DeviceServices';

/** An inline calendar on iOS, and the system dialog on Android. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const { label, value, minDate, maxDate, onSelect, onDismiss } = props;
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="dark"
      accentColor={colors.primary}
      accessibilityLabel={label}
      value={value ? parseLocalDate(value) : new Date()}
      minimumDate={minDate ? parseLocalDate(minDate) : undefined}
      maximumDate={maxDate ? parseLocalDate(maxDate) : undefined}
      onValueChange={(_event, date) => onSelect(formatLocalDate(date))}
      onDismiss={onDismiss}
    />
  );
}
