import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Apparatus } from '../api/generated/endpoints.schemas';

import { Chip } from './Chip';
import { Row } from './Stack';

interface ApparatusTabsProps {
  value: Apparatus | undefined;
  onSelect: (apparatus: Apparatus) => void;
}

export function ApparatusTabs({ value, onSelect }: ApparatusTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" role="tablist">
      {Object.values(Apparatus).map((apparatus) => (
        <Chip
          grow
          key={apparatus}
          role="tab"
          label={t(`apparatus.${apparatus}`)}
          isSelected={apparatus === value}
          onPress={() => onSelect(apparatus)}
        />
      ))}
    </Row>
  );
}
