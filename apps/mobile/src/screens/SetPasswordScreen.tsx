import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Illustration } from '../components/Illustration';
import { ScrollScreen } from '../components/ScrollScreen';
import { Text } from '../components/Text';
import { TitleHeader } from '../components/TitleHeader';
import { PasswordForm } from '../features/auth/PasswordForm';
import { useSession } from '../state/session';
import { sizes } from '../theme/tokens';

export function SetPasswordScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { signOut } = useSession();
  return (
    <ScrollScreen isCentred maxWidth={sizes.formWidth}>
      <Illustration name="vault" />
      <TitleHeader
        variant="stackTitle"
        overline={t('setPasswordOverline')}
        title={t('setPasswordTitle')}
      />
      <Text tone="secondary">{t('setPasswordHelp')}</Text>
      <PasswordForm requiresCurrentPassword={false} />
      <Button variant="plain" label={t('common:signOut')} onPress={() => void signOut()} />
    </ScrollScreen>
  );
}
