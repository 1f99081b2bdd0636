import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../components/ScrollScreen';
import { StatusMessage } from '../components/StatusMessage';
import { TitleHeader } from '../components/TitleHeader';
import { useProfile } from '../state/profile';

import { SettingsButton } from './SettingsButton';

/** Replaces an instructor tab while the user instructs no group. */
export function NoGroupScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { role, organisationName } = useProfile();
  const managementAction = {
    label: t('openManagement'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Manage' }),
  };
  return (
    <ScrollScreen>
      <TitleHeader overline={organisationName} title={title} actions={<SettingsButton />} />
      <StatusMessage
        illustration="vault"
        title={t('noGroupTitle')}
        message={t(role === 'admin' ? 'adminNoGroupMessage' : 'noGroupMessage')}
        action={role === 'admin' ? managementAction : undefined}
      />
    </ScrollScreen>
  );
}
