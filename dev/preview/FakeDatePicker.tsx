import type { CSSProperties, ReactNode } from 'react';

import type { DatePickerProps } from '@kotsu/mobile/src/device/DeviceServices';
import { colors, radii, spacing } from '@kotsu/mobile/src/theme/tokens';
import { typography } from '@kotsu/mobile/src/theme/typography';

const inputStyle: CSSProperties = {
  colorScheme: 'dark',
  background: colors.containerHigh,
  border: 'none',
  borderRadius: radii.input,
  padding: spacing.lg,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

export function FakeDatePicker(props: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      required
      aria-label={props.label}
      defaultValue={props.value}
      // The minimum keeps a partly typed year, such as 0002, from being selected.
      min={props.minDate ?? '2000-01-01'}
      max={props.maxDate}
      onChange={({ target }) => target.validity.valid && props.onSelect(target.value)}
      style={inputStyle}
    />
  );
}
