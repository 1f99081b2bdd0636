import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { SearchField } from './SearchField';

const DEBOUNCE_MS = 300;

interface DebouncedSearchFieldProps {
  label: string;
  /** Called with the trimmed text when typing pauses. */
  onSearch: (search: string) => void;
}

/** Holds the text itself, so that typing neither renders a list nor sends a request per key. */
export function DebouncedSearchField({ label, onSearch }: DebouncedSearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timeout = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return <SearchField label={label} value={text} onChangeText={setText} />;
}
