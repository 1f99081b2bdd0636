import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Thumbnail } from '../../components/Thumbnail';
import { formatMegabytes, sumSizes } from '../../lib/mediaFormat';
import { joinCaption } from '../../lib/text';
import { useAccount } from '../../state/account';

/** Shows and clears the space that model videos use. */
export function StorageSection(): ReactNode {
  const { t } = useTranslation('downloads');
  const { filesByName, deleteFiles } = useStore(useAccount().mediaFiles.modelVideos);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const files = Object.values(filesByName);
  const usage = joinCaption(
    t('videoCount', { count: files.length }),
    formatMegabytes(sumSizes(files)),
  );

  function clearVideos(): void {
    setIsDialogOpen(false);
    void deleteFiles(() => true);
  }

  return (
    <>
      <SectionHeading title={t('storageHeading')} />
      <ListRow
        title={t('storageTitle')}
        subtitle={files.length > 0 ? usage : t('storageEmpty')}
        leading={<Thumbnail icon="film-outline" />}
        trailing={
          files.length > 0 && (
            <Button
              isCompact
              variant="secondary"
              label={t('clear')}
              accessibilityLabel={t('clearLabel')}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('clearTitle')}
        message={t('clearMessage')}
        confirmLabel={t('clearConfirm')}
        onConfirm={clearVideos}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
