import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../lib/useLayout';
import { colors, spacing } from '../theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { ScreenFrame, useBottomPadding } from './ScreenFrame';
import { Row, Stack } from './Stack';
import { Text } from './Text';

function DetailPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const marginBottom = useBottomPadding();
  return (
    <Card grow gap="sm" align="center" justify="center" style={[styles.card, { marginBottom }]}>
      <Icon name="reader-outline" size={40} color={colors.outline} />
      <Text variant="label" tone="secondary" align="center">
        {t('detailPlaceholder')}
      </Text>
    </Card>
  );
}

interface SplitScreenProps {
  /** The list. */
  children: ReactNode;
  /** Rendered on a wide screen only. While it is falsy, a placeholder keeps the list's width. */
  detail: ReactNode;
}

export function SplitScreen({ children, detail }: SplitScreenProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <ScreenFrame>
      <Row grow gap="none" align="stretch">
        <Stack grow>{children}</Stack>
        {isWide && (
          <Stack grow gap="none">
            {detail || <DetailPlaceholder />}
          </Stack>
        )}
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xl, marginHorizontal: spacing.xl },
});
