import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '../../components/StatusMessage';

import type { OverviewSection } from './SectionTabs';

export function EmptySection(props: { section: OverviewSection }): ReactNode {
  const { t } = useTranslation('learnerOverview');
  return (
    <StatusMessage
      illustration="roll"
      title={t(`emptyTitle.${props.section}`)}
      message={t(`emptyMessage.${props.section}`)}
    />
  );
}
