import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '../../api/generated/endpoints.schemas';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { joinCaption } from '../../lib/text';
import { useInstantFormatter } from '../../lib/useInstantFormatter';
import { useLayout } from '../../lib/useLayout';
import { useSkillsById } from '../../state/skills';

interface NotificationContentProps {
  notification: NotificationResponse;
  trailing?: ReactNode;
}

/** What a list row and the banner both show. */
export function NotificationContent({
  notification,
  trailing,
}: NotificationContentProps): ReactNode {
  const { kind, actorName, skillId, text, createdAt, readAt } = notification;
  const { t } = useTranslation('notifications');
  const { isLargeText } = useLayout();
  const skill = useSkillsById().get(skillId);
  const formatInstant = useInstantFormatter();
  return (
    <Row>
      {!isLargeText && <Thumbnail source={skill?.clip.thumbnailUrl} />}
      <Stack grow gap="none">
        <Text variant={readAt === null ? 'bodyStrong' : 'body'}>
          {t(`kind.${kind}.title`, { name: actorName })}
        </Text>
        {text !== null && (
          <Text variant="label" numberOfLines={2}>
            {text}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {joinCaption(skill?.name, formatInstant(createdAt))}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
