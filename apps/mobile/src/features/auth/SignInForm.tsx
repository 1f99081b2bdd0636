import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LoginRequest } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSession } from '../../state/session';

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export function SignInForm(): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);
  const { session, clubCode, signIn } = useSession();
  const [signInError, setSignInError] = useState<unknown>(null);
  const { control, handleSubmit, setFocus, formState } = useForm<LoginRequest>({
    defaultValues: { clubCode, loginId: '', password: '' },
    resolver: zodResolver(
      z.object({
        clubCode: z.string().trim().min(1, t('clubCodeRequired')),
        loginId: z.string().trim().min(1, t('loginIdRequired')),
        password: z.string().min(1, t('passwordRequired')),
      }),
    ),
  });

  const submitForm = handleSubmit(async (request) => {
    setSignInError(null);
    await signIn(request).catch(setSignInError);
  });

  const signOutReason =
    session.status === 'signedOut' && !formState.isSubmitted ? session.reason : undefined;
  return (
    <Stack gap="lg">
      {signOutReason && (
        <Notice tone="error" icon="lock-closed" message={t(`errors:${signOutReason}`)} />
      )}
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="clubCode"
        label={t('clubCode')}
        placeholder={t('clubCodeHint')}
        onSubmitEditing={() => setFocus('loginId')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="loginId"
        label={t('loginId')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        isPassword
        control={control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={signInError} />
      <Button label={t('signIn')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Text tone="secondary" align="center">
        {t('help')}
      </Text>
    </Stack>
  );
}
