import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}

/** A labelled single choice. */
export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactNode {
  const { label, options, value, getOptionLabel, onSelect } = props;
  return (
    <Stack gap="sm">
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onSelect(option)}
          />
        ))}
      </Row>
    </Stack>
  );
}
