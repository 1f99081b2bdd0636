import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NotificationResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { FadeIn } from '../../components/FadeIn';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/tokens';

import { NotificationContent } from './NotificationContent';
import { useNotificationSummary, usePreferences } from './queries';
import { useOpenNotification } from './useOpenNotification';

const BANNER_DURATION_MS = 8000;

interface NewNotification {
  notification: NotificationResponse | undefined;
  dismissNotification: () => void;
}

/** The notification that has just arrived. Those that exist at launch are only counted. */
function useNewNotification(): NewNotification {
  const { data: summary, isFetchedAfterMount } = useNotificationSummary();
  const newest = summary?.items[0];
  const newestTimeMs = newest ? Date.parse(newest.createdAt) : 0;
  const [dismissedTimeMs, setDismissedTimeMs] = useState<number>();
  if (isFetchedAfterMount && dismissedTimeMs === undefined) setDismissedTimeMs(newestTimeMs);

  const isNew = dismissedTimeMs !== undefined && newestTimeMs > dismissedTimeMs;
  useEffect(() => {
    if (!isNew) return undefined;
    const timeout = setTimeout(() => setDismissedTimeMs(newestTimeMs), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isNew, newestTimeMs]);

  return {
    notification: isNew ? newest : undefined,
    dismissNotification: () => setDismissedTimeMs(newestTimeMs),
  };
}

/** Shows a new notification above every screen, unless its kind is switched off. */
export function NotificationBanner(): ReactNode {
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const { notification, dismissNotification } = useNewNotification();
  const isMuted = usePreferences().data?.items.some(
    ({ kind, isBannerEnabled }) => kind === notification?.kind && !isBannerEnabled,
  );
  const title =
    notification && t(`kind.${notification.kind}.title`, { name: notification.actorName });

  useEffect(() => {
    if (title && !isMuted) AccessibilityInfo.announceForAccessibility(title);
  }, [title, isMuted]);

  if (!notification || isMuted) return null;
  return (
    <FadeIn role="status" style={[styles.frame, { top: insets.top }]}>
      <Card variant="inverse" gap="none" align="center" style={styles.card}>
        <Touchable
          style={styles.content}
          onPress={() => {
            dismissNotification();
            openNotification(notification);
          }}
        >
          <NotificationContent notification={notification} />
        </Touchable>
        <IconButton
          variant="inverse"
          icon="close"
          label={t('dismiss')}
          onPress={dismissNotification}
        />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    padding: spacing.sm,
  },
  card: { flexDirection: 'row', padding: spacing.xs },
  content: { flex: 1, padding: spacing.sm },
});
