import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '../lib/text';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { typography } from '../theme/typography';

import { FieldError } from './FieldError';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const BORDER_WIDTH = 2;
const COUNTER_THRESHOLD_RATIO = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shows a counter and an error. Input is not cut off, which would break Japanese input on iOS. */
  maxLength?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    errorMessage,
    maxLength = Infinity,
    trailing,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(props.value);

  return (
    <Stack gap="sm">
      {!isLabelHidden && (
        <Text variant="overline" tone="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="none"
        align={props.multiline ? 'flex-start' : 'center'}
        style={[styles.frame, isFocused && styles.focusedFrame]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {trailing}
      </Row>
      {length >= maxLength * COUNTER_THRESHOLD_RATIO && (
        <Text variant="caption" tone="secondary" align="right">
          {t('characterCount', { length, maxLength })}
        </Text>
      )}
      <FieldError message={length > maxLength ? t('textTooLong', { maxLength }) : errorMessage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.containerHigh,
    backgroundColor: colors.containerHigh,
  },
  focusedFrame: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 76, maxHeight: 220, textAlignVertical: 'top' },
});
