import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';
import { matchesSearch } from '../../../lib/text';
import { useCurrentGroups } from '../queries';

const MAX_SUGGESTION_COUNT = 8;

interface GroupSuggestionsProps {
  typedName: string;
  excludedGroupId?: string;
  onSelect: (name: string) => void;
}

/** Completes a typed group name with the names of the current groups. */
export function GroupSuggestions(props: GroupSuggestionsProps): ReactNode {
  const { typedName, excludedGroupId, onSelect } = props;
  const { data: groups = [] } = useCurrentGroups();
  const suggestions = groups
    .filter(({ id, name }) => id !== excludedGroupId && matchesSearch(typedName, [name]))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {suggestions.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={name === typedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </Row>
  );
}
