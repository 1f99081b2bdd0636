import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { LocalRecord } from '../../state/records/localRecord';

import { useUploadPercentage } from './useUploadPercentage';

export function SyncBadge({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation('records');
  const { syncState } = record;
  const percentage = useUploadPercentage(record);
  if (syncState === 'synced') return null;
  return (
    <Badge
      tone={syncState === 'failed' ? 'error' : 'info'}
      label={percentage === undefined ? t(`syncState.${syncState}`) : t('sending', { percentage })}
    />
  );
}
