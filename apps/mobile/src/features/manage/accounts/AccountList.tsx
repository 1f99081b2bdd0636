import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { StatusMessage } from '../../../components/StatusMessage';
import type { PagedQueryState } from '../../../lib/queryState';
import { joinCaption } from '../../../lib/text';

import { getUserStatus } from './userStatus';

const TONE_BY_STATUS = { pending: 'info', disabled: 'error' } as const;

interface AccountListProps {
  users: PagedQueryState<UserResponse>;
  header: ReactNode;
  selectedId?: string;
  onOpenAccount: (userId: string) => void;
  onClearFilters: () => void;
}

export function AccountList(props: AccountListProps): ReactNode {
  const { users, header, selectedId, onOpenAccount, onClearFilters } = props;
  const { t } = useTranslation(['accounts', 'settings']);

  function renderRow(user: UserResponse): ReactNode {
    const status = getUserStatus(user);
    return (
      <ListRow
        title={user.displayName}
        subtitle={joinCaption(
          user.loginId,
          user.role !== 'learner' && t(`settings:role.${user.role}`),
          ...user.groups.map((group) => group.name),
        )}
        leading={<Avatar name={user.displayName} />}
        badge={
          status !== 'active' && (
            <Badge label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />
          )
        }
        isSelected={user.id === selectedId}
        onPress={() => onOpenAccount(user.id)}
      />
    );
  }

  return (
    <PagedList
      query={users}
      rows={users.data ?? []}
      renderRow={renderRow}
      keyExtractor={(user) => user.id}
      header={header}
      skeleton={['row', 'row', 'row', 'row']}
      emptyState={
        <StatusMessage
          illustration="roll"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
          action={{ label: t('clearFilters'), onPress: onClearFilters }}
        />
      }
    />
  );
}
