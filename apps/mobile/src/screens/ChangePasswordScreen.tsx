import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { Text } from '../components/Text';
import { useToast } from '../components/ToastProvider';
import { PasswordForm } from '../features/auth/PasswordForm';
import { sizes } from '../theme/tokens';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const showToast = useToast();

  function handleSaved(): void {
    showToast(t('passwordSaved'));
    navigation.goBack();
  }

  return (
    <ScrollScreen maxWidth={sizes.formWidth}>
      <StackHeader title={t('changePasswordTitle')} />
      <Text tone="secondary">{t('changePasswordHelp')}</Text>
      <PasswordForm requiresCurrentPassword onSaved={handleSaved} />
    </ScrollScreen>
  );
}
