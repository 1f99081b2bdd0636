import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { CompactHeader } from '../../components/CompactHeader';
import { QueryFallback } from '../../components/QueryBoundary';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollPane } from '../../components/ScrollScreen';
import type { ShowCards } from '../../features/manage/cards/PasswordReset';
import { GroupActions } from '../../features/manage/groups/GroupActions';
import { GroupInstructors, GroupLearners } from '../../features/manage/groups/GroupMembers';
import { RenameGroupButton } from '../../features/manage/groups/RenameGroupButton';
import { useGroup } from '../../features/manage/queries';

interface GroupPaneProps {
  groupId: string;
  isEmbedded?: boolean;
}

export function GroupPane({ groupId, isEmbedded }: GroupPaneProps): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const query = useGroup(groupId);
  const group = query.data;
  const showCards: ShowCards = (batch) => navigation.navigate('SignInCards', { batch });

  return (
    <>
      <CompactHeader
        isEmbedded={isEmbedded}
        title={group?.name ?? t('group')}
        overline={group && t(group.isArchived ? 'archivedGroup' : 'group')}
        actions={group && <RenameGroupButton group={group} />}
      />
      <ScrollPane refetch={query.refetch}>
        {group ? (
          <Columns
            isSideBySide={isEmbedded ? false : undefined}
            start={
              <>
                <GroupActions group={group} onShowCards={showCards} />
                <GroupInstructors group={group} onShowCards={showCards} />
              </>
            }
            end={<GroupLearners group={group} onShowCards={showCards} />}
          />
        ) : (
          <QueryFallback query={query} skeleton={['row', 'row', 'heading', 'row', 'row']} />
        )}
      </ScrollPane>
    </>
  );
}

/** Open to admins, and to the group's instructors with fewer actions. */
export function ManageGroupScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactNode {
  return (
    <ScreenFrame>
      <GroupPane groupId={route.params.groupId} />
    </ScreenFrame>
  );
}
