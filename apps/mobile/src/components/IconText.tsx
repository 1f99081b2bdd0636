import type { ReactNode } from 'react';

import { statusColors, type StatusTone } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  tone: StatusTone;
  text: string;
}

/** A line of body text with a coloured icon as its bullet. */
export function IconText({ icon, tone, text }: IconTextProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} color={statusColors[tone].foreground} />
      <Text grow>{text}</Text>
    </Row>
  );
}
