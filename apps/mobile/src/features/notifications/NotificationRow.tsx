import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationResponse } from '../../api/generated/endpoints.schemas';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';

import { NotificationContent } from './NotificationContent';

interface NotificationRowProps {
  notification: NotificationResponse;
  /** Marks the row whose record is open beside the list. */
  isSelected: boolean;
  onPress: () => void;
}

export function UnreadIndicator(): ReactNode {
  const { t } = useTranslation('notifications');
  return <View accessible role="img" aria-label={t('unread')} style={styles.unreadIndicator} />;
}

export function NotificationRow({
  notification,
  isSelected,
  onPress,
}: NotificationRowProps): ReactNode {
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <NotificationContent
        notification={notification}
        trailing={notification.readAt === null && <UnreadIndicator />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.container },
  selectedRow: { backgroundColor: colors.containerHighest },
  unreadIndicator: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
