import type { ReactNode } from 'react';

import { StackHeader } from './StackHeader';
import { TitleHeader, type TitleHeaderProps } from './TitleHeader';

interface PaneHeaderProps extends Omit<TitleHeaderProps, 'variant'> {
  /** The pane is beside a list, so it has no back button. */
  isEmbedded?: boolean;
}

export function PaneHeader({ isEmbedded, ...props }: PaneHeaderProps): ReactNode {
  return isEmbedded ? (
    <TitleHeader variant="compactTitle" {...props} />
  ) : (
    <StackHeader {...props} />
  );
}
