import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterRow } from '../../../api/generated/endpoints.schemas';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { joinCaption } from '../../../lib/text';

export function RosterRowItem({ row }: { row: RosterRow }): ReactNode {
  const { loginId, displayName, role, groupName, existingName, errors } = row;
  const { t } = useTranslation(['roster', 'settings']);

  if (errors.length > 0) {
    const location = joinCaption(row.sheetName, t('rowNumber', { number: row.rowNumber }));
    return (
      <Card gap="xs" overline={location}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {joinCaption(loginId, displayName, groupName)}
        </Text>
        {errors.map((error) => (
          <IconText
            key={error}
            icon="alert-circle"
            tone="error"
            text={t(`rowError.${error}`, { existingName })}
          />
        ))}
      </Card>
    );
  }

  const isNew = existingName === null;
  const roleLabel = role && role !== 'learner' && t(`settings:role.${role}`);
  return (
    <ListRow
      title={displayName}
      subtitle={joinCaption(loginId, roleLabel, groupName)}
      badge={<Badge label={t(isNew ? 'new' : 'existing')} tone={isNew ? 'success' : 'neutral'} />}
    />
  );
}
