import { type ReactNode, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useIsOnline } from '../lib/useIsOnline';
import { colors } from '../theme/tokens';

interface PullToRefreshProps extends ViewProps {
  refetch: () => Promise<unknown>;
}

/** The `refreshControl` of a scroll view, which on Android passes in `children` and `style`. */
export function PullToRefresh({ refetch, ...props }: PullToRefreshProps): ReactNode {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    // Offline, a refetch waits for the connection, and the spinner would never stop.
    await (isOnline && refetch());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.containerHigh}
    />
  );
}
