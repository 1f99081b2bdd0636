import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { AuthLayout } from '../features/auth/AuthLayout';
import { SignInForm } from '../features/auth/SignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      illustration="cartwheel"
      header={
        <Stack gap="none">
          <Text variant="overline" tone="secondary">
            {t('tagline')}
          </Text>
          <Text variant="largeNumber" role="heading">
            {t('appName')}
          </Text>
        </Stack>
      }
    >
      <SignInForm />
    </AuthLayout>
  );
}
