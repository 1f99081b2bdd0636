import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '../api/errors';
import type { QueryState } from '../lib/queryState';

import { SkeletonBlocks, type SkeletonShape } from './SkeletonBlocks';
import { StatusMessage } from './StatusMessage';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: SkeletonShape[] | ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  if (query.isPaused) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title={t('errorTitle')}
        message={t(`errors:${getFailureCode(query.error)}`)}
        action={{ label: t('retry'), icon: 'refresh', onPress: () => void query.refetch() }}
      />
    );
  }
  return Array.isArray(skeleton) ? <SkeletonBlocks shapes={skeleton} /> : skeleton;
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever there is data, cached data included. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
