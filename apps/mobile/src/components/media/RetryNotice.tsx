import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Notice } from '../Notice';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon="alert-circle" message={message}>
      <Button isCompact variant="dark" icon="refresh" label={t('retry')} onPress={onRetry} />
    </Notice>
  );
}
