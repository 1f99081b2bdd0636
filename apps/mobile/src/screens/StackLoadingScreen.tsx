import type { ReactNode } from 'react';

import { QueryFallback } from '../components/QueryBoundary';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import type { QueryState } from '../lib/queryState';

/** The loading, error or offline state of a stack screen that cannot render without `query`. */
export function StackLoadingScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}): ReactNode {
  return (
    <ScrollScreen>
      <StackHeader title={title} />
      <QueryFallback query={query} skeleton={['row', 'card', 'card']} />
    </ScrollScreen>
  );
}
