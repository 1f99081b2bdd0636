import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { control, name, isPassword, ...fieldProps } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);

  const passwordProps: Partial<TextFieldProps> = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    // Devices are shared, so the system must not offer to save or fill a password.
    autoComplete: 'off',
    trailing: (
      <IconButton
        variant="plain"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'hidePassword' : 'showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <TextField
      {...(isPassword && passwordProps)}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
