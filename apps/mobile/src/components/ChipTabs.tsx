import type { ReactNode } from 'react';

import { useLayout } from '../lib/useLayout';

import { Chip } from './Chip';
import { Row } from './Stack';

interface ChipTabsProps<Value> {
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}

const MAX_WIDTH = 560;

/** Tabs that share the width of a row. With large text they wrap instead. */
export function ChipTabs<Value extends string>(props: ChipTabsProps<Value>): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <Row wrap={isLargeText} gap="sm" role="tablist" style={{ maxWidth: MAX_WIDTH }}>
      {props.options.map((option) => (
        <Chip
          grow
          key={option}
          role="tab"
          label={props.getOptionLabel(option)}
          isSelected={option === props.value}
          onPress={() => props.onSelect(option)}
        />
      ))}
    </Row>
  );
}
