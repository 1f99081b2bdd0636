import type { ReactNode } from 'react';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const HEADING_PREFIX = '## ';

/** Each paragraph is its own element, so a screen reader scrolls as it moves through them. */
export function DocumentBody({ body }: { body: string }): ReactNode {
  return (
    <Stack>
      {body.split(/\n{2,}/).map((paragraph, index) =>
        paragraph.startsWith(HEADING_PREFIX) ? (
          <Text key={index} variant="cardTitle" role="heading">
            {paragraph.slice(HEADING_PREFIX.length)}
          </Text>
        ) : (
          <Text key={index}>{paragraph}</Text>
        ),
      )}
    </Stack>
  );
}
