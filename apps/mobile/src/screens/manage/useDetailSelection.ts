import { useState } from 'react';

import { useLayout } from '../../lib/useLayout';

interface DetailSelection {
  /** The item shown beside the list. Undefined on a narrow screen. */
  detailId: string | undefined;
  openItem: (id: string) => void;
}

/** Opens an item beside the list on a wide screen, and otherwise with `navigateToItem`. */
export function useDetailSelection(
  items: { id: string }[] | undefined,
  navigateToItem: (id: string) => void,
): DetailSelection {
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState<string>();
  if (!isWide) return { detailId: undefined, openItem: navigateToItem };
  const selectedItem = items?.find(({ id }) => id === selectedId) ?? items?.[0];
  return { detailId: selectedItem?.id, openItem: setSelectedId };
}
