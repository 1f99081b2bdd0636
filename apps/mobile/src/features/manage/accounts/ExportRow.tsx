import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { NavigationRow } from '../../../components/NavigationRow';
import { Notice } from '../../../components/Notice';
import { useProfile } from '../../../state/profile';
import { useShareApiFile } from '../../../state/useShareApiFile';

export function ExportRow({ learner }: { learner: UserResponse }): ReactNode {
  const { t } = useTranslation('accounts');
  const { groupIds } = useProfile();
  const share = useShareApiFile();

  function exportData(): void {
    if (share.isPending) return;
    share.mutate({
      path: `/admin/users/${learner.id}/export`,
      fileName: `kotsu-${learner.loginId}.zip`,
      mimeType: 'application/zip',
    });
  }

  if (!learner.groups.some((group) => groupIds.includes(group.id))) {
    return <Notice tone="info" icon="lock-closed" message={t('exportUnavailable')} />;
  }
  return (
    <>
      <NavigationRow
        icon="share-outline"
        title={t('export')}
        subtitle={t(share.isPending ? 'exportPending' : 'exportHint')}
        onPress={exportData}
      />
      <ErrorNotice error={share.error} />
    </>
  );
}
