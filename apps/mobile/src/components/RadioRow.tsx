import type { ReactNode } from 'react';

import { colors } from '../theme/tokens';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onPress: () => void;
}

/** One option of a single choice in a sheet. */
export function RadioRow({ isChecked, onPress, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isChecked ? 'radio-button-on' : 'radio-button-off'}
            color={isChecked ? colors.primary : colors.textSecondary}
          />
        }
      />
    </Touchable>
  );
}
