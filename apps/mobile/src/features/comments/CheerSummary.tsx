import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommentResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { CheerButton } from '../../components/CheerButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../state/account';
import { useCheer } from '../../state/useCheer';
import { colors } from '../../theme/tokens';

interface CheerSummaryProps {
  recordId: string;
  cheers: CommentResponse[];
  canCheer: boolean;
}

/** Who has cheered a record, and the button with which to join them. */
export function CheerSummary({ recordId, cheers, canCheer }: CheerSummaryProps): ReactNode {
  const { t } = useTranslation('comments');
  const { userId } = useAccount();
  const { count, isCheered, error, toggleCheer } = useCheer(recordId, {
    cheerCount: cheers.length,
    ownCheerId: cheers.find((cheer) => cheer.authorId === userId)?.id ?? null,
  });
  if (!canCheer && count === 0) return null;

  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="bodyStrong">{t('cheerCount', { count })}</Text>
        {canCheer ? (
          <CheerButton isCountHidden count={count} isCheered={isCheered} onPress={toggleCheer} />
        ) : (
          <Icon name="heart" color={colors.primary} />
        )}
      </Row>
      {cheers.length > 0 && (
        <Text variant="label" tone="secondary">
          {cheers.map((cheer) => cheer.authorName).join(', ')}
        </Text>
      )}
      <ErrorNotice error={error} />
    </Card>
  );
}
