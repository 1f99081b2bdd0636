import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { useAccount } from '../../state/account';

interface OwnerActionsProps {
  recordId: string;
  onEdit: () => void;
  onDeleted?: () => void;
}

export function OwnerActions({ recordId, onEdit, onDeleted }: OwnerActionsProps): ReactNode {
  const { t } = useTranslation('records');
  const { syncQueue, drafts } = useAccount();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const enqueueDelete = useMutation({
    async mutationFn() {
      await syncQueue.getState().enqueueOperation(recordId, { type: 'deleteRecord' });
      await drafts.getState().removeDraft(recordId);
    },
    onSuccess() {
      showToast(t('deleted'));
      onDeleted?.();
    },
  });

  return (
    <Row gap="sm">
      <IconButton icon="create-outline" label={t('edit')} onPress={onEdit} />
      <IconButton icon="trash-outline" label={t('delete')} onPress={() => setIsDialogOpen(true)} />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        isLoading={enqueueDelete.isPending}
        error={enqueueDelete.error}
        onConfirm={enqueueDelete.mutate}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Row>
  );
}
