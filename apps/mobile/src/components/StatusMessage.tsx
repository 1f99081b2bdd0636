import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IllustrationName } from '../theme/illustrations';
import { spacing } from '../theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';

interface StatusMessageProps {
  title: string;
  message?: string;
  /** An empty state has an illustration; an error or offline state has an icon. */
  illustration?: IllustrationName;
  icon?: IconName;
  action?: ButtonProps;
}

export function StatusMessage({
  title,
  message,
  illustration,
  icon,
  action,
}: StatusMessageProps): ReactNode {
  return (
    <Card gap="lg" align="center" style={styles.card}>
      {illustration && <Illustration name={illustration} maxWidth={360} />}
      {icon && <Thumbnail icon={icon} />}
      <Stack gap="xs">
        <Text variant="cardTitle" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxl },
});
