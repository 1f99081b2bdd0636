import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** An outlined fact under a title. It cannot be pressed. */
export function InfoChip({ label, icon }: { label: string; icon?: IconName }): ReactNode {
  return (
    <Row gap="sm" style={styles.chip}>
      {icon && <Icon name={icon} size={15} />}
      <Text variant="overline">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
