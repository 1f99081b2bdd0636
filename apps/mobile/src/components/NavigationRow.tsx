import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Thumbnail } from './Thumbnail';

interface NavigationRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A menu row that opens another screen or a sheet. */
export function NavigationRow({ icon, ...props }: NavigationRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      leading={<Thumbnail icon={icon} />}
      trailing={<Icon name="chevron-forward" size={18} />}
    />
  );
}
