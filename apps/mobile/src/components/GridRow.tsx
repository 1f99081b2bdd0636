import type { ReactElement, ReactNode } from 'react';

import { Row, Stack } from './Stack';

interface GridRowProps {
  columnCount: number;
  /** At most `columnCount` cells. The remaining columns stay empty. */
  children: ReactElement[];
}

export function GridRow({ columnCount, children }: GridRowProps): ReactNode {
  return (
    <Row align="stretch">
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack grow key={index}>
          {children[index]}
        </Stack>
      ))}
    </Row>
  );
}
