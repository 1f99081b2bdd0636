import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs } from '../../components/ChipTabs';

import { AccountsSection } from './AccountsSection';
import { GroupsSection } from './GroupsSection';

const SECTIONS = ['groups', 'accounts'] as const;

export function ManageScreen(): ReactNode {
  const { t } = useTranslation('manage');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('groups');
  const tabs = (
    <ChipTabs
      options={SECTIONS}
      value={section}
      getOptionLabel={(option) => t(`section.${option}`)}
      onSelect={(option) => setSection(option)}
    />
  );
  return section === 'groups' ? <GroupsSection tabs={tabs} /> : <AccountsSection tabs={tabs} />;
}
