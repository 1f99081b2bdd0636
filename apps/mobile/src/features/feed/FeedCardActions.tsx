import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedItem } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { CheerButton } from '../../components/CheerButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { InfoChip } from '../../components/InfoChip';
import { Row } from '../../components/Stack';
import { useAccount } from '../../state/account';
import { useCheer } from '../../state/useCheer';

interface FeedCardActionsProps {
  item: FeedItem;
  onComment: () => void;
}

export function FeedCardActions({ item, onComment }: FeedCardActionsProps): ReactNode {
  const { t } = useTranslation(['feed', 'comments']);
  const isOwner = useAccount().userId === item.userId;
  const { count, isCheered, error, toggleCheer } = useCheer(item.id, item);
  return (
    <>
      <Row wrap gap="sm" justify="space-between">
        {isOwner ? (
          <InfoChip icon="heart" label={t('comments:cheerCount', { count })} />
        ) : (
          <CheerButton count={count} isCheered={isCheered} onPress={toggleCheer} />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="chatbubble-outline"
          label={String(item.commentCount)}
          accessibilityLabel={t('commentCount', { count: item.commentCount })}
          onPress={onComment}
        />
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
