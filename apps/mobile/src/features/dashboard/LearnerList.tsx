import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { PagedList } from '../../components/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import { Row, Stack } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { type PagedQueryState, type QueryState, replaceQueryData } from '../../lib/queryState';
import { joinCaption, matchesSearch } from '../../lib/text';

import { BacklogCard } from './BacklogCard';
import { LearnerRow, PainRow } from './LearnerRows';
import { SortButton } from './SortButton';
import { listFlaggedLearners, sortLearners, type SortOrder } from './learnerOrder';

interface LearnerListProps {
  dashboard: QueryState<DashboardLearner[]>;
  header: ReactNode;
  /** Shown while the group has no learners. */
  emptyState: ReactElement;
  selectedId: string | undefined;
  onOpenLearner: (learner: DashboardLearner, isPainReport: boolean) => void;
  onStartReview: () => void;
}

export function LearnerList(props: LearnerListProps): ReactNode {
  const { dashboard, header, emptyState, selectedId, onOpenLearner, onStartReview } = props;
  const { t } = useTranslation('dashboard');
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<SortOrder>('name');
  const isSearching = useKeyboardState((state) => state.isVisible) || search !== '';

  const learners = useMemo(
    () =>
      sortLearners(dashboard.data ?? [], order).filter(({ displayName, loginId }) =>
        matchesSearch(search, [displayName, loginId]),
      ),
    [dashboard.data, order, search],
  );
  const hasLearners = Boolean(dashboard.data?.length);
  const flaggedLearners = listFlaggedLearners(learners);
  const singlePage: PagedQueryState<DashboardLearner> = {
    ...replaceQueryData(dashboard, dashboard.data),
    hasNextPage: false,
    nextPageError: null,
    loadNextPage: () => undefined,
  };

  // Hidden during a search, which moves the field and the results above the keyboard.
  const summary = !isSearching && (
    <>
      <BacklogCard learners={learners} onStartReview={onStartReview} />
      {flaggedLearners.length > 0 && <SectionHeading title={t('painHeading')} />}
      {flaggedLearners.map((learner) => (
        <PainRow
          key={learner.id}
          learner={learner}
          isSelected={learner.id === selectedId}
          onPress={() => onOpenLearner(learner, true)}
        />
      ))}
    </>
  );
  const controls = hasLearners && (
    <>
      <SectionHeading
        title={joinCaption(t('learners'), order !== 'name' && t(`sortOrder.${order}`))}
      />
      <Row gap="sm">
        <Stack grow>
          <DebouncedSearchField label={t('search')} onSearch={setSearch} />
        </Stack>
        <SortButton value={order} onSelect={setOrder} />
      </Row>
    </>
  );

  return (
    <PagedList
      query={singlePage}
      rows={learners}
      keyExtractor={(learner) => learner.id}
      skeleton={['card', 'heading', 'row', 'row', 'row']}
      header={
        <>
          {header}
          {summary}
          {controls}
        </>
      }
      renderRow={(learner) => (
        <LearnerRow
          learner={learner}
          isSelected={learner.id === selectedId}
          onPress={() => onOpenLearner(learner, false)}
        />
      )}
      emptyState={
        hasLearners ? (
          <StatusMessage
            illustration="roll"
            title={t('noMatchTitle')}
            message={t('noMatchMessage')}
          />
        ) : (
          emptyState
        )
      }
    />
  );
}
