import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type FailureCode, getFailureCode } from '../../api/errors';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../api/limits';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Stack } from '../../components/Stack';

import { useChangePassword } from './queries';

interface PasswordFormValues {
  currentPassword: string;
  newPassword: string;
  confirmation: string;
}

const FIELD_BY_FAILURE_CODE: Partial<Record<FailureCode, keyof PasswordFormValues>> = {
  wrong_current_password: 'currentPassword',
  password_unchanged: 'newPassword',
};

function buildSchema(
  t: TFunction<'auth'>,
  requiresCurrentPassword: boolean,
): z.ZodType<PasswordFormValues, z.ZodTypeDef, PasswordFormValues> {
  const countCodePoints = (password: string): number => [...password.normalize('NFKC')].length;
  return z
    .object({
      currentPassword: z.string().min(requiresCurrentPassword ? 1 : 0, t('passwordRequired')),
      newPassword: z
        .string()
        .refine(
          (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
          t('passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
        )
        .refine(
          (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
          t('passwordTooLong', { maxLength: MAX_PASSWORD_LENGTH }),
        ),
      confirmation: z.string(),
    })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ['confirmation'],
      message: t('passwordMismatch'),
    });
}

interface PasswordFormProps {
  /** False for a one-time password, which the user has just typed to sign in. */
  requiresCurrentPassword: boolean;
  onSaved?: () => void;
}

export function PasswordForm({ requiresCurrentPassword, onSaved }: PasswordFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const { t: translateError } = useTranslation('errors');
  const changePassword = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm<PasswordFormValues>({
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
    resolver: zodResolver(buildSchema(t, requiresCurrentPassword)),
  });

  const hasFieldError = getFailureCode(changePassword.error) in FIELD_BY_FAILURE_CODE;

  function showFieldError(error: Error): void {
    const code = getFailureCode(error);
    const fieldName = FIELD_BY_FAILURE_CODE[code];
    if (fieldName) setError(fieldName, { message: translateError(code) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ currentPassword, newPassword }) =>
    changePassword.mutate(
      { currentPassword: currentPassword || null, newPassword },
      { onSuccess: onSaved, onError: showFieldError },
    ),
  );

  return (
    <Stack gap="lg">
      {requiresCurrentPassword && (
        <FormTextField
          isPassword
          control={control}
          name="currentPassword"
          label={t('currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <FormTextField
        isPassword
        control={control}
        name="newPassword"
        label={t('newPassword')}
        placeholder={t('newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormTextField
        isPassword
        control={control}
        name="confirmation"
        label={t('confirmPassword')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {!hasFieldError && <ErrorNotice error={changePassword.error} />}
      <Button label={t('savePassword')} isLoading={changePassword.isPending} onPress={submitForm} />
    </Stack>
  );
}
