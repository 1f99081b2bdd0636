import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { FeedItem } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FadeIn } from '../../components/FadeIn';
import { PagedList } from '../../components/PagedList';
import { useBottomPadding } from '../../components/ScreenFrame';
import { useSkillsById } from '../../state/skills';

import { FeedCard } from './FeedCard';
import type { Feed } from './useFeed';

/** Floats above the list, so that announcing new records moves nothing. */
function NewRecordsButton({ onPress }: { onPress: () => void }): ReactNode {
  const label = useTranslation('feed').t('newRecords');
  const bottom = useBottomPadding();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return (
    <FadeIn style={[styles.newRecordsButton, { bottom }]}>
      <Button isCompact variant="inverse" icon="arrow-up" label={label} onPress={onPress} />
    </FadeIn>
  );
}

interface FeedListProps {
  feed: Feed;
  header: ReactNode;
  emptyState: ReactElement;
  selectedRecordId?: string;
  onOpenRecord: (recordId: string, shouldFocusComposer: boolean) => void;
}

export function FeedList(props: FeedListProps): ReactNode {
  const { feed, header, emptyState, selectedRecordId, onOpenRecord } = props;
  const skillsById = useSkillsById();
  const listRef = useRef<FlashListRef<FeedItem>>(null);

  async function showNewRecords(): Promise<void> {
    await feed.refetch();
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={feed}
        rows={feed.data ?? []}
        keyExtractor={(item) => item.id}
        skeleton={['largeCard', 'largeCard']}
        emptyState={emptyState}
        header={
          <>
            {header}
            <ErrorNotice error={feed.refreshError} />
          </>
        }
        renderRow={(item) => (
          <FeedCard
            item={item}
            skill={skillsById.get(item.skillId)}
            isSelected={item.id === selectedRecordId}
            onOpen={() => onOpenRecord(item.id, false)}
            onComment={() => onOpenRecord(item.id, true)}
          />
        )}
      />
      {feed.hasNewerItems && <NewRecordsButton onPress={showNewRecords} />}
    </>
  );
}

const styles = StyleSheet.create({
  newRecordsButton: { position: 'absolute', alignSelf: 'center' },
});
