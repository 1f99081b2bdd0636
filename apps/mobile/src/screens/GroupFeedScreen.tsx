import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupSummary } from '../api/generated/endpoints.schemas';
import { DebouncedSearchField } from '../components/DebouncedSearchField';
import { GroupPicker } from '../components/GroupPicker';
import { ScrollScreen } from '../components/ScrollScreen';
import { StatusMessage } from '../components/StatusMessage';
import { TitleHeader } from '../components/TitleHeader';
import { FeedEmptyState } from '../features/feed/FeedEmptyState';
import { FeedList } from '../features/feed/FeedList';
import { useFeed } from '../features/feed/useFeed';
import { NotificationsButton } from '../features/notifications/NotificationsButton';
import { joinCaption } from '../lib/text';
import { useLayout } from '../lib/useLayout';
import { useProfile } from '../state/profile';

import type { RecordDetailParams } from './RecordDetailPane';
import { RecordSplitView } from './RecordSplitView';

function FeedHeader({ groupName }: { groupName?: string }): ReactNode {
  const { t } = useTranslation('feed');
  return (
    <TitleHeader
      title={t('title')}
      overline={joinCaption(groupName, t('overline'))}
      maxLineCount={2}
      actions={<NotificationsButton />}
    />
  );
}

function GroupFeed({ defaultGroup }: { defaultGroup: GroupSummary }): ReactNode {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { groups } = useProfile();
  const [groupId, setGroupId] = useState<string>();
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState<RecordDetailParams>();
  const group = groups.find(({ id }) => id === groupId) ?? defaultGroup;
  const feed = useFeed(group.id, search);

  const selectedItem = feed.data?.find(({ id }) => id === selection?.recordId);
  const detailRecordId = isWide ? (selectedItem ?? feed.data?.[0])?.id : undefined;

  function openRecord(recordId: string, shouldFocusComposer: boolean): void {
    if (isWide) setSelection({ recordId, shouldFocusComposer });
    else navigation.navigate('RecordDetail', { recordId, shouldFocusComposer });
  }

  return (
    <RecordSplitView
      recordId={detailRecordId}
      shouldFocusComposer={selectedItem && selection?.shouldFocusComposer}
    >
      <FeedList
        feed={feed}
        selectedRecordId={detailRecordId}
        onOpenRecord={openRecord}
        header={
          <>
            <FeedHeader groupName={group.name} />
            <GroupPicker groups={groups} selectedId={group.id} onSelect={setGroupId} />
            <DebouncedSearchField label={t('search')} onSearch={setSearch} />
          </>
        }
        emptyState={
          <FeedEmptyState
            isSearching={search !== ''}
            onCreateRecord={() => navigation.navigate('NewRecord', {})}
          />
        }
      />
    </RecordSplitView>
  );
}

export function GroupFeedScreen(): ReactNode {
  const { t } = useTranslation('feed');
  const [defaultGroup] = useProfile().groups;
  if (defaultGroup) return <GroupFeed defaultGroup={defaultGroup} />;
  return (
    <ScrollScreen>
      <FeedHeader />
      <StatusMessage illustration="vault" title={t('noGroupTitle')} message={t('noGroupMessage')} />
    </ScrollScreen>
  );
}
