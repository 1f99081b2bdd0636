import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Stack';

interface RetryNoticeProps {
  message: string;
  /** Undefined hides Retry. */
  onRetry: (() => void) | undefined;
  /** Further buttons, before Retry. */
  children?: ReactNode;
}

export function RetryNotice({ message, onRetry, children }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon="alert-circle" message={message}>
      <Row wrap gap="sm" justify="flex-end">
        {children}
        {onRetry && (
          <Button isCompact variant="dark" icon="refresh" label={t('retry')} onPress={onRetry} />
        )}
      </Row>
    </Notice>
  );
}
