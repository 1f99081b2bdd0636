import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

const PAGE_SIZE = 50;

interface IncrementalListProps<Item> {
  items: Item[];
  /** Must set a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** Renders a long list inside a scroll view one page at a time. */
export function IncrementalList<Item>(props: IncrementalListProps<Item>): ReactNode {
  const { t } = useTranslation('manage');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {props.items.slice(0, visibleCount).map(props.renderItem)}
      {props.items.length > visibleCount && (
        <Button
          variant="container"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
