import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Apparatus } from '../../api/generated/endpoints.schemas';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Thumbnail } from '../../components/Thumbnail';
import { formatMegabytes } from '../../lib/mediaFormat';
import { joinCaption } from '../../lib/text';

import { useApparatusDownload } from './useApparatusDownload';

export function ApparatusDownload({ apparatus }: { apparatus: Apparatus }): ReactNode {
  const { t } = useTranslation(['downloads', 'common']);
  const download = useApparatusDownload(apparatus);
  const { storedCount, totalCount } = download;
  const names = { apparatus: t(`common:apparatus.${apparatus}`) };

  if (totalCount === 0) return null;
  if (download.isDownloading) {
    const message = joinCaption(
      t('downloading'),
      t('downloadProgress', { storedCount, totalCount }),
    );
    return (
      <Notice tone="info" icon="cloud-download-outline" message={message}>
        <ProgressMeter accessibilityLabel={t('downloading')} value={storedCount} max={totalCount} />
      </Notice>
    );
  }
  if (storedCount === totalCount) {
    return <Notice tone="success" icon="checkmark-circle" message={t('downloaded', names)} />;
  }
  return (
    <>
      {/* First, because the space below the row can be behind the tab bar. */}
      <ErrorNotice error={download.error} />
      <ListRow
        title={t('download', names)}
        subtitle={joinCaption(t('downloadHint'), formatMegabytes(download.missingBytes))}
        leading={<Thumbnail icon="cloud-download-outline" />}
        onPress={download.startDownload}
      />
    </>
  );
}
