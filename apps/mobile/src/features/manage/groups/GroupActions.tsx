import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { archiveGroup, restoreGroup } from '../../../api/generated/endpoints';
import type { GroupDetail } from '../../../api/generated/endpoints.schemas';
import { Button } from '../../../components/Button';
import { NavigationRow } from '../../../components/NavigationRow';
import { Notice } from '../../../components/Notice';
import { useProfile } from '../../../state/profile';
import { ConfirmedRequest } from '../ConfirmedRequest';
import { PasswordReset, type ShowCards } from '../cards/PasswordReset';

import { TransferRow } from './TransferRow';

export interface GroupProps {
  group: GroupDetail;
  onShowCards: ShowCards;
}

function RestoreNotice({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation('groups');
  return (
    <Notice tone="neutral" icon="archive" message={t('archivedNotice')}>
      <ConfirmedRequest
        title={t('restoreTitle', { group: group.name })}
        message={t('restoreMessage')}
        confirmLabel={t('restoreConfirm')}
        sendRequest={(api) => restoreGroup(group.id, api)}
      >
        {(openDialog) => <Button isCompact label={t('restore')} onPress={openDialog} />}
      </ConfirmedRequest>
    </Notice>
  );
}

function ArchiveRow({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation('groups');
  return (
    <ConfirmedRequest
      title={t('archiveTitle', { group: group.name })}
      message={t('archiveMessage')}
      confirmLabel={t('archiveConfirm')}
      sendRequest={(api) => archiveGroup(group.id, api)}
    >
      {(openDialog) => (
        <NavigationRow
          icon="archive-outline"
          title={t('archive')}
          subtitle={t('archiveHint')}
          onPress={openDialog}
        />
      )}
    </ConfirmedRequest>
  );
}

/** The actions that apply to a whole group. */
export function GroupActions({ group, onShowCards }: GroupProps): ReactNode {
  const { t } = useTranslation('groups');
  const isAdmin = useProfile().role === 'admin';
  const activeLearners = group.learners.filter((learner) => learner.active);
  const pendingLearners = activeLearners.filter((learner) => learner.mustChangePassword);

  if (group.isArchived) return <RestoreNotice group={group} />;
  return (
    <>
      <PasswordReset users={pendingLearners} onShowCards={onShowCards}>
        {(openDialog) => (
          <NavigationRow
            icon="id-card-outline"
            title={t('replaceUnused')}
            subtitle={t('replaceUnusedHint', { count: pendingLearners.length })}
            onPress={openDialog}
          />
        )}
      </PasswordReset>
      <PasswordReset users={activeLearners} onShowCards={onShowCards}>
        {(openDialog) => (
          <NavigationRow
            icon="key-outline"
            title={t('resetAll')}
            subtitle={t('resetAllHint')}
            onPress={openDialog}
          />
        )}
      </PasswordReset>
      {isAdmin && group.learnerCount > 0 && <TransferRow group={group} />}
      {isAdmin && <ArchiveRow group={group} />}
    </>
  );
}
