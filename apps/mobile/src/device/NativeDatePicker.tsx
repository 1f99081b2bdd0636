import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { Button } from '../components/Button';
import { formatLocalDate, formatLongDate, getToday, parseLocalDate } from '../lib/dates';
import { colors } from '../theme/tokens';

import type { DatePickerProps } from './DeviceServices';

interface PickerOptions {
  mode: 'date';
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

/** The allowed date nearest to `value`, or to today. */
function getInitialDate({ value, minDate, maxDate }: DatePickerProps): string {
  const date = value ?? getToday();
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}

function buildPickerOptions(props: DatePickerProps): PickerOptions {
  const { minDate, maxDate, onSelect } = props;
  return {
    mode: 'date',
    value: parseLocalDate(getInitialDate(props)),
    minimumDate: minDate ? parseLocalDate(minDate) : undefined,
    maximumDate: maxDate ? parseLocalDate(maxDate) : undefined,
    onValueChange: (_event, date) => onSelect(formatLocalDate(date)),
  };
}

/** Opens once. The library's component would reset the dialog's selection on every render. */
function AndroidDateDialog(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildPickerOptions(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDateCalendar(props: DatePickerProps): ReactNode {
  const initialDate = getInitialDate(props);
  return (
    <>
      <DateTimePicker
        {...buildPickerOptions(props)}
        display="inline"
        themeVariant="dark"
        accentColor={colors.primary}
        accessibilityLabel={props.label}
      />
      {/* The calendar reports no tap on the date that it already highlights. */}
      {initialDate !== props.value && (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={formatLongDate(initialDate)}
          onPress={() => props.onSelect(initialDate)}
        />
      )}
    </>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <IosDateCalendar {...props} /> : <AndroidDateDialog {...props} />;
}
