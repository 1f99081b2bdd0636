import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TitleHeader } from '../components/TitleHeader';
import { AuthLayout } from '../features/auth/AuthLayout';
import { PasswordForm } from '../features/auth/PasswordForm';
import { useSession } from '../state/session';

export function SetPasswordScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { signOut } = useSession();
  return (
    <AuthLayout
      illustration="vault"
      header={
        <Stack>
          <TitleHeader
            variant="stackTitle"
            overline={t('setPasswordOverline')}
            title={t('setPasswordTitle')}
          />
          <Text tone="secondary">{t('setPasswordHelp')}</Text>
        </Stack>
      }
    >
      <PasswordForm requiresCurrentPassword={false} />
      <Button variant="plain" label={t('common:signOut')} onPress={() => void signOut()} />
    </AuthLayout>
  );
}
