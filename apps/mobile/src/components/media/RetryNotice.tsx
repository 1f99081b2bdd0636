import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Stack';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
  /** Further buttons, before Retry. */
  children?: ReactNode;
}

export function RetryNotice({ message, onRetry, children }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon="alert-circle" message={message}>
      <Row wrap gap="sm" justify="flex-end">
        {children}
        <Button isCompact variant="dark" icon="refresh" label={t('retry')} onPress={onRetry} />
      </Row>
    </Notice>
  );
}
