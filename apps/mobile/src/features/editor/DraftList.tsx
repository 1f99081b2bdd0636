import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Thumbnail } from '../../components/Thumbnail';
import { useAccount } from '../../state/account';
import { useSkillsById } from '../../state/skills';

/** Skill ids by record id. They stay the same while the learner types, so the list does not render. */
function useDraftSkillIds(): Record<string, string | null> {
  return useStore(
    useAccount().drafts,
    useShallow(({ draftsByRecordId }) =>
      Object.fromEntries(
        Object.values(draftsByRecordId).map((draft) => [draft.recordId, draft.skillId]),
      ),
    ),
  );
}

export function DraftList({ onOpenDraft }: { onOpenDraft: (recordId: string) => void }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const skillsById = useSkillsById();
  const drafts = Object.entries(useDraftSkillIds());
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('drafts')} />
      {drafts.map(([recordId, skillId]) => {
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
