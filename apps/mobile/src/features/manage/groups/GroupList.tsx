import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupResponse } from '../../../api/generated/endpoints.schemas';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { StatusMessage } from '../../../components/StatusMessage';
import { Thumbnail } from '../../../components/Thumbnail';
import type { PagedQueryState } from '../../../lib/queryState';
import { joinCaption } from '../../../lib/text';

function GroupBadge({ group }: { group: GroupResponse }): ReactNode {
  const { t } = useTranslation('groups');
  if (group.isArchived) return <Badge label={t('archived')} tone="neutral" />;
  return group.instructors.length === 0 && <Badge label={t('noInstructor')} tone="warning" />;
}

interface GroupListProps {
  groups: PagedQueryState<GroupResponse>;
  header: ReactNode;
  selectedId?: string;
  onOpenGroup: (groupId: string) => void;
  onCreateGroup: () => void;
}

export function GroupList(props: GroupListProps): ReactNode {
  const { groups, header, selectedId, onOpenGroup, onCreateGroup } = props;
  const { t } = useTranslation('groups');
  return (
    <PagedList
      query={groups}
      rows={groups.data ?? []}
      keyExtractor={(group) => group.id}
      header={header}
      skeleton={['row', 'row', 'row']}
      renderRow={(group) => (
        <ListRow
          title={group.name}
          subtitle={joinCaption(
            t('learnerCount', { count: group.learnerCount }),
            ...group.instructors.map((instructor) => instructor.displayName),
          )}
          leading={<Thumbnail icon={group.isArchived ? 'archive-outline' : 'people-outline'} />}
          badge={<GroupBadge group={group} />}
          isSelected={group.id === selectedId}
          onPress={() => onOpenGroup(group.id)}
        />
      )}
      emptyState={
        <StatusMessage
          illustration="cartwheel"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('createFirst'), onPress: onCreateGroup }}
        />
      }
    />
  );
}
