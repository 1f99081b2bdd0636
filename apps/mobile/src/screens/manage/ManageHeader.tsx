import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TitleHeader } from '../../components/TitleHeader';
import { Touchable } from '../../components/Touchable';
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
      <Touchable onPress={() => navigation.navigate('ImportRoster')}>
        <Card variant="primary">
          <Row>
            <Stack grow gap="none">
              <Text variant="cardTitle">{t('roster:title')}</Text>
              <Text variant="label">{t('importHint')}</Text>
            </Stack>
            <Icon name="arrow-forward-circle" size={48} />
          </Row>
        </Card>
      </Touchable>
    </>
  );
}
