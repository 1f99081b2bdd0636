import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { GroupSummary } from '../api/generated/endpoints.schemas';

import { Chip } from './Chip';
import { Row } from './Stack';

interface GroupPickerProps {
  groups: GroupSummary[];
  selectedId: string;
  onSelect: (groupId: string) => void;
}

/** Renders nothing unless there are several groups. */
export function GroupPicker({ groups, selectedId, onSelect }: GroupPickerProps): ReactNode {
  const { t } = useTranslation();
  if (groups.length < 2) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Row gap="sm" role="radiogroup" aria-label={t('tabs.Group')}>
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
