import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../lib/useIsOnline';
import { radii, spacing, statusColors } from '../theme/tokens';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row gap="sm" justify="center" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color={statusColors.info.foreground} />
      <Text variant="label">{t('offlineBanner')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginVertical: spacing.sm,
    marginHorizontal: spacing.xl,
    padding: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: statusColors.info.background,
  },
});
