import type { ReactNode } from 'react';

import { useLayout } from '../lib/useLayout';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface SecondaryActionProps {
  label: string;
  /** Replaces `label` with large text, which leaves the width of the row to the primary button. */
  icon: IconName;
  onPress: () => void;
}

/** The button beside a primary button. */
export function SecondaryAction({ icon, ...props }: SecondaryActionProps): ReactNode {
  const { isLargeText } = useLayout();
  return isLargeText ? (
    <IconButton variant="secondary" icon={icon} {...props} />
  ) : (
    <Button variant="secondary" {...props} />
  );
}
