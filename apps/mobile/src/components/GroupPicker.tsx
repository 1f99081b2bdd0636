import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { GroupSummary } from '../api/generated/endpoints.schemas';

import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';

/** A long name must not hide the other groups. */
const MAX_CHIP_WIDTH = 200;

interface GroupPickerProps {
  groups: GroupSummary[];
  selectedId: string;
  onSelect: (groupId: string) => void;
}

/** Renders nothing unless there are several groups. */
export function GroupPicker({ groups, selectedId, onSelect }: GroupPickerProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  if (groups.length < 2) return null;
  return (
    <ChipScroller role="radiogroup" aria-label={t('tabs.Group')}>
      {groups.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          maxWidth={MAX_CHIP_WIDTH * fontScale}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
