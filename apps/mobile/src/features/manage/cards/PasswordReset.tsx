import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resetPasswords } from '../../../api/generated/endpoints';
import type { SignInCardBatch, UserSummary } from '../../../api/generated/endpoints.schemas';
import { ConfirmedRequest, type RenderTrigger } from '../ConfirmedRequest';
import { extendTimeout } from '../queries';

export type ShowCards = (batch: SignInCardBatch) => void;

interface PasswordResetProps {
  users: UserSummary[];
  onShowCards: ShowCards;
  children: RenderTrigger;
}

/** Renders nothing while `users` is empty. */
export function PasswordReset({ users, onShowCards, children }: PasswordResetProps): ReactNode {
  const { t } = useTranslation('cards');
  const count = users.length;
  const userIds = users.map((user) => user.id);
  const [firstUser] = users;
  if (!firstUser) return null;
  return (
    <ConfirmedRequest
      title={t('resetTitle', { count, name: firstUser.displayName })}
      message={t('resetMessage', { count })}
      confirmLabel={t('resetConfirm')}
      sendRequest={(api) => resetPasswords({ userIds }, extendTimeout(api))}
      onSuccess={onShowCards}
    >
      {children}
    </ConfirmedRequest>
  );
}
