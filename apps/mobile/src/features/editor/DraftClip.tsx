import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { CompareButton } from '../../components/media/CompareButton';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import type { MediaEntry } from '../../state/records/localEntry';

import { removeEntry } from './draft';
import type { DraftProps } from './useDraftEditor';

export function DraftClip({
  draft,
  updateDraft,
  entry,
}: DraftProps & { entry: MediaEntry }): ReactNode {
  const { t } = useTranslation('editor');
  const playerProps = useClipPlayerProps(entry);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ClipPlayer {...playerProps} />
      {entry.kind === 'video' && draft.skillId !== null && (
        <CompareButton skillId={draft.skillId} mediaId={entry.mediaId} />
      )}
      <Button
        isCompact
        variant="plain"
        icon="trash-outline"
        label={t(`removeClip.${entry.kind}`)}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('removeClipTitle')}
        message={t('removeClipMessage')}
        confirmLabel={t('removeClipConfirm')}
        onConfirm={() => updateDraft(removeEntry(draft, entry.id))}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
