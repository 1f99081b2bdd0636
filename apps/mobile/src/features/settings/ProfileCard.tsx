import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { joinCaption } from '../../lib/text';
import { useLayout } from '../../lib/useLayout';
import { useProfile } from '../../state/profile';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { displayName, organisationName, loginId, role, groups } = useProfile();
  const { isLargeText } = useLayout();
  return (
    <Card variant="inverse" overline={organisationName}>
      <Row gap="lg" align="flex-start">
        {!isLargeText && <Avatar name={displayName} />}
        <Stack grow gap="none">
          <Text variant="cardTitle" numberOfLines={3}>
            {displayName}
          </Text>
          <Text variant="label" tone="secondary">
            {joinCaption(t(`role.${role}`), ...groups.map((group) => group.name))}
          </Text>
          <Text variant="label" tone="secondary">
            {t('loginId', { loginId })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
