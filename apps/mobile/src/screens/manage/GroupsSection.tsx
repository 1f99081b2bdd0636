import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { BottomSheetHandle } from '../../components/BottomSheet';
import { SplitScreen } from '../../components/SplitScreen';
import { GroupList } from '../../features/manage/groups/GroupList';
import { NewGroupSheet } from '../../features/manage/groups/NewGroupSheet';
import { useGroups } from '../../features/manage/queries';

import { GroupPane } from './ManageGroupScreen';
import { ManageHeader } from './ManageHeader';
import { useDetailSelection } from './useDetailSelection';

export function GroupsSection({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const groups = useGroups();
  const { detailId, openItem } = useDetailSelection(groups.data, (groupId) =>
    navigation.navigate('ManageGroup', { groupId }),
  );
  const openNewGroupSheet = (): void => sheetRef.current?.open();

  return (
    <SplitScreen detail={detailId && <GroupPane key={detailId} isEmbedded groupId={detailId} />}>
      <GroupList
        groups={groups}
        selectedId={detailId}
        onOpenGroup={openItem}
        onCreateGroup={openNewGroupSheet}
        header={
          <ManageHeader tabs={tabs} createLabel={t('newTitle')} onCreate={openNewGroupSheet} />
        }
      />
      <NewGroupSheet ref={sheetRef} onCreated={openItem} />
    </SplitScreen>
  );
}
