import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { CompareButton } from '../../components/media/CompareButton';
import { useAccount } from '../../state/account';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import type { MediaEntry } from '../../state/records/localEntry';

import { removeEntry } from './draft';
import type { DraftProps } from './useDraftEditor';

export function DraftClip({
  draft,
  updateDraft,
  entry,
}: DraftProps & { entry: MediaEntry }): ReactNode {
  const { t } = useTranslation(['editor', 'errors']);
  const { kind, mediaId } = entry;
  const playerProps = useClipPlayerProps(entry);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const item = useStore(useAccount().syncQueue, (state) => state.itemsById[draft.recordId]);
  const refusalCode = item?.refusedMediaId === mediaId ? item.failureCode : undefined;

  return (
    <>
      {kind === 'video' && <ClipPlayer {...playerProps} />}
      <Row gap="sm">
        <Stack grow>
          {kind === 'audio' && <ClipPlayer {...playerProps} />}
          {kind === 'video' && draft.skillId !== null && (
            <CompareButton skillId={draft.skillId} mediaId={mediaId} />
          )}
        </Stack>
        <IconButton
          variant="secondary"
          icon="trash-outline"
          label={t(`removeClip.${kind}`)}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      <FieldError message={refusalCode && t(`errors:${refusalCode}`)} />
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
