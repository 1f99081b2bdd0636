import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FeedItem, Phase, SkillResponse } from '../../api/generated/endpoints.schemas';
import { AuthorHeader } from '../../components/AuthorHeader';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { joinCaption } from '../../lib/text';
import { colors, spacing } from '../../theme/tokens';

import { FeedCardActions } from './FeedCardActions';
import { FeedPoster } from './FeedPoster';

function PhaseExcerpt({ phase, text }: { phase: Phase; text: string | null }): ReactNode {
  const { t } = useTranslation();
  if (text === null) return null;
  return (
    <Stack gap="none">
      <Text variant="overline" tone="secondary">
        {t(`phase.${phase}`)}
      </Text>
      <Text numberOfLines={2}>{text}</Text>
    </Stack>
  );
}

interface FeedCardProps {
  item: FeedItem;
  skill: SkillResponse | undefined;
  /** Marks the card whose detail is open beside the list. */
  isSelected: boolean;
  onOpen: () => void;
  onComment: () => void;
}

export function FeedCard({ item, skill, isSelected, onOpen, onComment }: FeedCardProps): ReactNode {
  const { t } = useTranslation(['common', 'media', 'records']);
  return (
    <Card gap="lg" style={isSelected && styles.selectedCard}>
      <Touchable accessibilityState={{ selected: isSelected }} onPress={onOpen} style={styles.body}>
        <AuthorHeader
          name={item.ownerName}
          instant={item.sharedAt}
          trailing={isSelected && <Icon name="arrow-forward-circle" color={colors.primary} />}
        />
        {item.videoMediaId !== null && <FeedPoster mediaId={item.videoMediaId} />}
        <Row>
          <Stack grow gap="none">
            <Text variant="number" maxFontSizeMultiplier={1.3}>
              {skill?.name ?? t('records:record')}
            </Text>
            <Text variant="caption" tone="secondary">
              {joinCaption(
                t(`taskType.${item.taskType}`),
                item.videoMediaId !== null && t('media:kind.video'),
                item.hasAudio && t('media:kind.audio'),
              )}
            </Text>
          </Stack>
          <Thumbnail source={skill?.clip.thumbnailUrl} />
        </Row>
        <PhaseExcerpt phase="before" text={item.beforeText} />
        <PhaseExcerpt phase="after" text={item.afterText} />
      </Touchable>
      {/* The key keeps a pending cheer or an error from moving with a recycled card. */}
      <FeedCardActions key={item.id} item={item} onComment={onComment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  selectedCard: { backgroundColor: colors.containerHigh },
});
