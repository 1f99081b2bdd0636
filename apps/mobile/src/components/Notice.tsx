import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, statusColors, type StatusTone } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  tone: StatusTone;
  icon: IconName;
  message: string;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({ tone, icon, message, children }: NoticeProps): ReactNode {
  const { foreground, background } = statusColors[tone];
  return (
    <Stack style={[styles.notice, { backgroundColor: background }]}>
      <Row>
        <Icon name={icon} size={20} color={foreground} />
        <Text
          grow
          role={tone === 'error' ? 'alert' : undefined}
          variant="label"
          color={colors.textPrimary}
        >
          {message}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.row },
});
