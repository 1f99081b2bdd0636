import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useAccount } from '../../state/account';

interface DiscardDraftButtonProps {
  recordId: string;
  onDiscarded: () => void;
}

/** Renders nothing until the draft is stored. */
export function DiscardDraftButton({ recordId, onDiscarded }: DiscardDraftButtonProps): ReactNode {
  const { t } = useTranslation('editor');
  const { draftsByRecordId, removeDraft } = useStore(useAccount().drafts);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const draft = draftsByRecordId[recordId];
  if (!draft) return null;
  return (
    <>
      <Button
        variant="plain"
        icon="trash-outline"
        label={t('discard')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('discardTitle')}
        message={t(draft.original ? 'discardEditMessage' : 'discardNewMessage')}
        confirmLabel={t('discardConfirm')}
        onConfirm={() => void removeDraft(recordId).then(onDiscarded)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
