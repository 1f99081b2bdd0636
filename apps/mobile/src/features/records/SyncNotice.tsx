import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailureCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressMeter } from '../../components/ProgressMeter';
import { RetryNotice } from '../../components/media/RetryNotice';
import { useAccount } from '../../state/account';
import type { LocalRecord } from '../../state/records/localRecord';

import { useUploadPercentage } from './useUploadPercentage';

/** The server refuses the same file on every attempt, so a retry cannot succeed. */
const INVALID_CLIP_CODES: FailureCode[] = [
  'media_too_long',
  'media_too_large',
  'unsupported_media',
];

export function SyncNotice({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation(['records', 'errors']);
  const navigation = useNavigation();
  const { syncQueue, resumeSync } = useAccount();
  const percentage = useUploadPercentage(record);
  const { syncState, failureCode = 'unexpected_error' } = record;

  function retrySync(): void {
    void syncQueue.getState().retryItem(record.id).then(resumeSync);
  }

  if (syncState === 'synced') return null;
  if (syncState === 'failed') {
    const isClipInvalid = INVALID_CLIP_CODES.includes(failureCode);
    const isClipRefused = isClipInvalid || failureCode === 'media_not_uploaded';
    const messageKey = isClipRefused ? 'clipFailedMessage' : 'failedMessage';
    return (
      <RetryNotice
        message={t(messageKey, { reason: t(`errors:${failureCode}`) })}
        onRetry={isClipInvalid ? undefined : retrySync}
      >
        {isClipRefused && (
          <Button
            isCompact
            variant="inverse"
            label={t('fixRecord')}
            onPress={() => navigation.navigate('EditRecord', { recordId: record.id })}
          />
        )}
      </RetryNotice>
    );
  }
  if (percentage === undefined) {
    return <Notice tone="info" icon="cloud-upload-outline" message={t('pendingMessage')} />;
  }
  return (
    <Notice tone="info" icon="cloud-upload-outline" message={t('sendingMessage', { percentage })}>
      <ProgressMeter
        accessibilityLabel={t('sending', { percentage })}
        value={percentage}
        max={100}
      />
    </Notice>
  );
}
