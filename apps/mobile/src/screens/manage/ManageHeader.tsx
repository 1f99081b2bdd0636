import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TitleHeader } from '../../components/TitleHeader';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../state/profile';
import { SettingsButton } from '../SettingsButton';

function ImportCard(): ReactNode {
  const { t } = useTranslation(['manage', 'roster']);
  const navigation = useNavigation();
  return (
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
  );
}

interface ManageHeaderProps {
  tabs: ReactNode;
  createLabel: string;
  onCreate: () => void;
}

export function ManageHeader({ tabs, createLabel, onCreate }: ManageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { organisationName } = useProfile();
  // Without the card, the account search and its results fit above the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      <TitleHeader
        title={t('tabs.Manage')}
        overline={organisationName}
        maxLineCount={2}
        actions={
          <>
            <IconButton icon="add" label={createLabel} onPress={onCreate} />
            <SettingsButton />
          </>
        }
      />
      {tabs}
      {!isKeyboardVisible && <ImportCard />}
    </>
  );
}
