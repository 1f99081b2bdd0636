import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '../../../components/StatusMessage';
import { useProfile } from '../../../state/profile';

/** The empty state of a group without learners. An admin can import its roster from here. */
export function EmptyGroupMessage({ groupName }: { groupName: string }): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  const importAction = {
    label: t('importLearners'),
    onPress: () => navigation.navigate('ImportRoster', { groupName }),
  };
  return (
    <StatusMessage
      illustration="cartwheel"
      title={t('noLearners')}
      message={t(isAdmin ? 'importLearnersHint' : 'adminAddsLearners')}
      action={isAdmin ? importAction : undefined}
    />
  );
}
