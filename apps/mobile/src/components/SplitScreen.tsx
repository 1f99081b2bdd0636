import type { ReactNode } from 'react';

import { ScreenFrame } from './ScreenFrame';
import { Row, Stack } from './Stack';

interface SplitScreenProps {
  /** The list. It takes the whole width while there is no `detail`. */
  children: ReactNode;
  detail: ReactNode;
}

export function SplitScreen({ children, detail }: SplitScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <Row grow gap="none" align="stretch">
        <Stack grow>{children}</Stack>
        {detail ? (
          <Stack grow gap="none">
            {detail}
          </Stack>
        ) : null}
      </Row>
    </ScreenFrame>
  );
}
