import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TitleHeader } from '../../components/TitleHeader';
import { useProfile } from '../../state/profile';
import { SettingsButton } from '../SettingsButton';

interface ManageHeaderProps {
  createLabel: string;
  onCreate: () => void;
}

export function ManageHeader({ createLabel, onCreate }: ManageHeaderProps): ReactNode {
  const { t } = useTranslation(['manage', 'roster', 'common']);
  const navigation = useNavigation();
  const { organisationName } = useProfile();
  return (
    <>
      <TitleHeader
        title={t('common:tabs.Manage')}
        overline={organisationName}
        actions={
          <>
            <IconButton icon="add" label={createLabel} onPress={onCreate} />
            <SettingsButton />
          </>
        }
      />
      <Card variant="primary" gap="sm" overline={t('importOverline')}>
        <Text variant="bodyStrong">{t('importMessage')}</Text>
        <Button
          variant="dark"
          icon="document-attach-outline"
          label={t('roster:title')}
          onPress={() => navigation.navigate('ImportRoster')}
        />
      </Card>
    </>
  );
}
