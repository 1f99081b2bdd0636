import { onlineManager } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../lib/useIsOnline';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

/** Covers a video that did not load. A reconnection also calls `onRetry`. */
export function VideoError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['player', 'media', 'common']);
  const isOnline = useIsOnline();
  useEffect(
    () => onlineManager.subscribe((hasReconnected) => hasReconnected && onRetry()),
    [onRetry],
  );

  return (
    <Stack align="center" justify="center" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {!isOnline && <Icon name="cloud-offline-outline" size={28} />}
      <Text align="center" maxFontSizeMultiplier={1.4}>
        {t(isOnline ? 'loadFailed' : 'media:offlineMessage')}
      </Text>
      {isOnline && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
});
