import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { NumberMarker } from '../../components/NumberMarker';
import { Touchable } from '../../components/Touchable';
import { joinCaption } from '../../lib/text';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

import { UnreadIndicator } from './NotificationRow';
import { useNotificationSummary } from './queries';

const MAX_DISPLAYED_COUNT = 999;

/** Opens the notifications. It shows the unread comment count, or a dot for other unread kinds. */
export function NotificationsButton(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { data: summary } = useNotificationSummary();
  const count = summary?.unreadCommentCount ?? 0;
  const hasOtherUnread = count === 0 && Boolean(summary?.unreadCount);
  return (
    <Touchable
      aria-label={joinCaption(
        t('title'),
        count > 0 && t('unreadCommentCount', { count }),
        hasOtherUnread && t('unread'),
      )}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      <Icon name="chatbubble-outline" />
      {count > 0 && <NumberMarker variant="primary" value={Math.min(count, MAX_DISPLAYED_COUNT)} />}
      {hasOtherUnread && <UnreadIndicator />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.container,
  },
});
