import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../state/account';
import type { LocalRecord } from '../../state/records/localRecord';

export function SyncNotice({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation(['records', 'common', 'errors']);
  const { syncQueue, resumeSync } = useAccount();
  const { syncState, failureCode = 'unexpected_error' } = record;

  if (syncState === 'synced') return null;
  if (syncState === 'pending')
    return <Notice tone="info" icon="cloud-upload-outline" message={t('pendingMessage')} />;
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={t('failedMessage', { reason: t(`errors:${failureCode}`) })}
    >
      <Button
        isCompact
        variant="dark"
        icon="refresh"
        label={t('common:retry')}
        onPress={() => void syncQueue.getState().retryItem(record.id).then(resumeSync)}
      />
    </Notice>
  );
}
