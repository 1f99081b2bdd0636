import type { ReactNode } from 'react';

import { Row } from './Stack';
import { Text } from './Text';

export function CountHeadline({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <Row accessible role="heading" aria-label={`${count} ${label}`} align="baseline">
      <Text variant="largeNumber">{count}</Text>
      <Text variant="bodyStrong">{label}</Text>
    </Row>
  );
}
