import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedQueryState } from '../lib/queryState';
import { useIsOnline } from '../lib/useIsOnline';
import { spacing } from '../theme/tokens';

import { PullToRefresh } from './PullToRefresh';
import { QueryFallback } from './QueryBoundary';
import { useBottomPadding } from './ScreenFrame';
import type { SkeletonShape } from './SkeletonBlocks';
import { Stack } from './Stack';

interface PagedListProps<Row> extends Pick<FlashListProps<Row>, 'keyExtractor' | 'getItemType'> {
  query: PagedQueryState<unknown>;
  /** The query's items, or rows derived from them. */
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  header: ReactNode;
  emptyState: ReactElement;
  skeleton: SkeletonShape[] | ReactElement;
  ref?: Ref<FlashListRef<Row>>;
}

function NextPageStatus({ query }: { query: PagedQueryState<unknown> }): ReactNode {
  const nextPageQuery = {
    data: undefined,
    error: query.nextPageError,
    isPaused: !useIsOnline(),
    refetch: async () => query.loadNextPage(),
  };
  return query.hasNextPage && <QueryFallback query={nextPageQuery} skeleton={['row']} />;
}

/** A recycled list with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Row>(props: PagedListProps<Row>): ReactNode {
  const { query, rows, renderRow, header, emptyState, skeleton, ...listProps } = props;
  const bottomPadding = useBottomPadding();
  const loadedEmptyState = query.hasNextPage ? null : emptyState;
  return (
    <FlashList
      {...listProps}
      data={rows}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
      ListEmptyComponent={
        query.data ? loadedEmptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={query.loadNextPage}
      // Otherwise a row inserted at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh refetch={query.refetch} />}
      contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});
