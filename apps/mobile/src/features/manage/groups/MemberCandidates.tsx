import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { DebouncedSearchField } from '../../../components/DebouncedSearchField';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback } from '../../../components/QueryBoundary';
import { Stack } from '../../../components/Stack';
import { StatusMessage } from '../../../components/StatusMessage';
import { Touchable } from '../../../components/Touchable';
import { joinCaption } from '../../../lib/text';
import { colors } from '../../../theme/tokens';
import { useUsers } from '../queries';
import { toggleId } from '../selection';

interface MemberCandidatesProps {
  groupId: string;
  isStaff: boolean;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onCreateAccount: () => void;
}

/** A searchable selection of the learners or staff who are not in `groupId`. */
export function MemberCandidates(props: MemberCandidatesProps): ReactNode {
  const { groupId, isStaff, selectedIds, onChange, onCreateAccount } = props;
  const { t } = useTranslation(['groups', 'accounts', 'manage']);
  const [search, setSearch] = useState('');
  const users = useUsers({ search, isStaff, status: 'active' });
  const candidates = users.data?.filter((user) => user.groups.every(({ id }) => id !== groupId));

  function renderCandidate(user: UserResponse): ReactNode {
    const isSelected = selectedIds.includes(user.id);
    return (
      <Touchable
        key={user.id}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(toggleId(selectedIds, user.id))}
      >
        <ListRow
          title={user.displayName}
          subtitle={joinCaption(user.loginId, ...user.groups.map((group) => group.name))}
          leading={<Avatar name={user.displayName} />}
          trailing={
            <Icon
              size={30}
              name={isSelected ? 'checkbox' : 'square-outline'}
              color={isSelected ? colors.primary : colors.textSecondary}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <>
      <DebouncedSearchField label={t('accounts:search')} onSearch={setSearch} />
      {candidates ? (
        <Stack gap="none">{candidates.map(renderCandidate)}</Stack>
      ) : (
        <QueryFallback query={users} skeleton={['row', 'row', 'row']} />
      )}
      {candidates?.length === 0 && !users.hasNextPage && (
        <StatusMessage
          illustration="roll"
          title={t('noCandidatesTitle')}
          message={t('noCandidatesMessage')}
          action={{ label: t('accounts:newTitle'), onPress: onCreateAccount }}
        />
      )}
      <ErrorNotice error={users.nextPageError} />
      {users.hasNextPage && (
        <Button variant="secondary" label={t('manage:showMore')} onPress={users.loadNextPage} />
      )}
    </>
  );
}
