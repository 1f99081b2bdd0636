import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { statusColors } from '../theme/tokens';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="alert-circle" size={18} color={statusColors.error.foreground} />
      <Text grow role="alert" variant="label" color={statusColors.error.foreground}>
        {message}
      </Text>
    </Row>
  );
}
