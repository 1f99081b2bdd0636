import type { ReactNode } from 'react';

import { type IllustrationName, illustrations } from '../theme/illustrations';

import { SequenceImage } from './SequenceImage';

interface IllustrationProps {
  name: IllustrationName;
  maxWidth?: number;
}

export function Illustration({ name, maxWidth }: IllustrationProps): ReactNode {
  return <SequenceImage source={illustrations[name]} accessibilityLabel="" maxWidth={maxWidth} />;
}
