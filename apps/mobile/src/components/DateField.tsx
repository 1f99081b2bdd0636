import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { type DatePickerProps, useDevice } from '../device/DeviceServices';
import { formatShortDate } from '../lib/dates';
import { colors, radii, sizes, spacing } from '../theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends Omit<DatePickerProps, 'onSelect' | 'onDismiss'> {
  onChange: (date: string | undefined) => void;
}

/** An optional local date, chosen with the platform's picker. */
export function DateField({ onChange, ...pickerProps }: DateFieldProps): ReactNode {
  const { label, value } = pickerProps;
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatShortDate(value) : t('chooseDate');

  function togglePicker(): void {
    // The keyboard would cover the inline calendar of iOS.
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: string | undefined): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Stack gap="sm">
      <Text variant="overline" tone="secondary" aria-hidden>
        {label}
      </Text>
      <Row gap="none" style={styles.frame}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="calendar-outline" size={20} color={colors.textSecondary} />
          <Text tone={value ? 'primary' : 'secondary'}>{valueText}</Text>
        </Touchable>
        {value !== undefined && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('clearField', { label })}
            onPress={() => selectDate(undefined)}
          />
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          {...pickerProps}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input, backgroundColor: colors.containerHigh },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
