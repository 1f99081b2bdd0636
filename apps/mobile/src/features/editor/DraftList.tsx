import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Thumbnail } from '../../components/Thumbnail';
import { useAccount } from '../../state/account';
import { useSkillsById } from '../../state/skills';

export function DraftList({ onOpenDraft }: { onOpenDraft: (recordId: string) => void }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const skillsById = useSkillsById();
  const drafts = Object.values(useStore(useAccount().drafts).draftsByRecordId);
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('drafts')} />
      {drafts.map(({ recordId, skillId }) => {
        const skill = skillId ? skillsById.get(skillId) : undefined;
        return (
          <ListRow
            key={recordId}
            title={skill?.name ?? t('common:newRecord')}
            subtitle={t('draftHint')}
            leading={<Thumbnail source={skill?.clip.thumbnailUrl} icon="create-outline" />}
            badge={<Badge tone="warning" label={t('draft')} />}
            onPress={() => onOpenDraft(recordId)}
          />
        );
      })}
    </>
  );
}
