import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupSummary } from '../../api/generated/endpoints.schemas';
import { GroupPicker } from '../../components/GroupPicker';
import { SearchField } from '../../components/SearchField';

const SEARCH_DEBOUNCE_MS = 300;

interface FeedFiltersProps {
  groups: GroupSummary[];
  groupId: string;
  onSelectGroup: (groupId: string) => void;
  /** Called when typing pauses. It must be referentially stable. */
  onSearch: (search: string) => void;
}

/** Holds the search text itself, so that typing does not render the list. */
export function FeedFilters(props: FeedFiltersProps): ReactNode {
  const { groups, groupId, onSelectGroup, onSearch } = props;
  const { t } = useTranslation('feed');
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return (
    <>
      <GroupPicker groups={groups} selectedId={groupId} onSelect={onSelectGroup} />
      <SearchField label={t('search')} value={text} onChangeText={setText} />
    </>
  );
}
