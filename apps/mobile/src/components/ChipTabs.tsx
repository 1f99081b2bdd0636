import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Row } from './Stack';

interface ChipTabsProps<Value> {
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}

/** Tabs that share the width of a row. */
export function ChipTabs<Value extends string>(props: ChipTabsProps<Value>): ReactNode {
  return (
    <Row gap="sm" role="tablist">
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
