import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeGroupMember } from '../../../api/generated/endpoints';
import type { UserSummary } from '../../../api/generated/endpoints.schemas';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { joinCaption } from '../../../lib/text';
import { useProfile } from '../../../state/profile';
import { ConfirmedRequest } from '../ConfirmedRequest';
import { getUserStatus } from '../accounts/userStatus';
import { PasswordReset } from '../cards/PasswordReset';

import type { GroupProps } from './GroupActions';

export function MemberRow(props: GroupProps & { member: UserSummary }): ReactNode {
  const { group, member, onShowCards } = props;
  const { t } = useTranslation(['groups', 'accounts']);
  const isAdmin = useProfile().role === 'admin';
  const isLearner = member.role === 'learner';
  const name = member.displayName;
  const status = getUserStatus(member);

  const actions = (
    <Row gap="sm">
      {isLearner && member.active && (
        <PasswordReset users={[member]} onShowCards={onShowCards}>
          {(openDialog) => (
            <IconButton
              variant="secondary"
              icon="key-outline"
              label={t('resetMember', { name })}
              onPress={openDialog}
            />
          )}
        </PasswordReset>
      )}
      <ConfirmedRequest
        title={t('removeTitle', { name, group: group.name })}
        message={t(isLearner ? 'removeLearnerMessage' : 'removeInstructorMessage')}
        confirmLabel={t('removeConfirm')}
        sendRequest={(api) => removeGroupMember(group.id, member.id, api)}
      >
        {(openDialog) => (
          <IconButton
            variant="secondary"
            icon="person-remove-outline"
            label={t('remove', { name })}
            onPress={openDialog}
          />
        )}
      </ConfirmedRequest>
    </Row>
  );

  return (
    <ListRow
      title={name}
      subtitle={joinCaption(member.loginId, status !== 'active' && t(`accounts:status.${status}`))}
      trailing={!group.isArchived && (isLearner || isAdmin) && actions}
    />
  );
}
