import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Apparatus } from '../api/generated/endpoints.schemas';

import { ChipTabs } from './ChipTabs';

interface ApparatusTabsProps {
  value: Apparatus | undefined;
  onSelect: (apparatus: Apparatus) => void;
}

export function ApparatusTabs({ value, onSelect }: ApparatusTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipTabs
      options={Object.values(Apparatus)}
      value={value}
      getOptionLabel={(apparatus) => t(`apparatus.${apparatus}`)}
      onSelect={onSelect}
    />
  );
}
