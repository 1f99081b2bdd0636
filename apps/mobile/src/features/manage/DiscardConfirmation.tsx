import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveConfirmation } from '../../components/LeaveConfirmation';

export function DiscardConfirmation({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const { t } = useTranslation('manage');
  return (
    <LeaveConfirmation
      hasUnsavedInput={hasUnsavedInput}
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discardConfirm')}
    />
  );
}
