import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useQueuedRecords } from '../../state/records/useRecords';
import { useSession } from '../../state/session';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { signOut } = useSession();
  const unsentCount = useQueuedRecords().length;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('common:signOut')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('signOutTitle')}
        message={unsentCount > 0 ? t('unsentMessage', { count: unsentCount }) : t('signOutMessage')}
        confirmLabel={t('common:signOut')}
        onConfirm={() => void signOut()}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
