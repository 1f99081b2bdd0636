import type { ReactNode } from 'react';

import { joinCaption } from '../lib/text';
import { useInstantFormatter } from '../lib/useInstantFormatter';

import { Avatar } from './Avatar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface AuthorHeaderProps {
  name: string;
  instant: string;
  roleLabel?: string;
  trailing?: ReactNode;
}

/** Who posted something, and when. */
export function AuthorHeader({ name, instant, roleLabel, trailing }: AuthorHeaderProps): ReactNode {
  const formatInstant = useInstantFormatter();
  return (
    <Row>
      <Avatar name={name} />
      <Stack grow gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinCaption(roleLabel, formatInstant(instant))}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
