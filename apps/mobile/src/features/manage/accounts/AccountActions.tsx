import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseUser, updateUser } from '../../../api/generated/endpoints';
import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import { Button } from '../../../components/Button';
import { NavigationRow } from '../../../components/NavigationRow';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../state/account';
import { ConfirmedRequest } from '../ConfirmedRequest';
import { PasswordReset, type ShowCards } from '../cards/PasswordReset';

import { ExportRow } from './ExportRow';

interface AccountActionsProps {
  user: UserResponse;
  onShowCards: ShowCards;
  onErased: () => void;
}

export function AccountActions({ user, onShowCards, onErased }: AccountActionsProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { userId } = useAccount();
  const name = user.displayName;
  const statusAction = user.active ? 'disable' : 'enable';

  if (user.id === userId) {
    return <Notice tone="info" icon="information-circle" message={t('ownAccountNotice')} />;
  }
  return (
    <>
      {user.active && (
        <PasswordReset users={[user]} onShowCards={onShowCards}>
          {(openDialog) => (
            <NavigationRow
              icon="key-outline"
              title={t('resetPassword')}
              subtitle={t('resetHint')}
              onPress={openDialog}
            />
          )}
        </PasswordReset>
      )}
      <ConfirmedRequest
        title={t(`${statusAction}Title`, { name })}
        message={t(`${statusAction}Message`)}
        confirmLabel={t(`${statusAction}Confirm`)}
        sendRequest={(api) => updateUser(user.id, { active: !user.active }, api)}
      >
        {(openDialog) => (
          <NavigationRow
            icon={user.active ? 'ban-outline' : 'checkmark-circle-outline'}
            title={t(statusAction)}
            subtitle={t(`${statusAction}Hint`)}
            onPress={openDialog}
          />
        )}
      </ConfirmedRequest>
      {user.role === 'learner' && <ExportRow learner={user} />}
      <ConfirmedRequest
        title={t('eraseTitle', { name })}
        message={t(user.role === 'learner' ? 'eraseLearnerMessage' : 'eraseStaffMessage')}
        confirmLabel={t('eraseConfirm')}
        sendRequest={(api) => eraseUser(user.id, api)}
        onSuccess={onErased}
      >
        {(openDialog) => (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('erase')}
            onPress={openDialog}
          />
        )}
      </ConfirmedRequest>
    </>
  );
}
