import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { StorageWriteError } from '../../../lib/jsonStorage';

export function RecordingError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('recorder');
  if (error instanceof StorageWriteError) return <ErrorNotice error={error} />;
  return (
    error !== null && <Notice tone="error" icon="alert-circle" message={t('recordingFailed')} />
  );
}
