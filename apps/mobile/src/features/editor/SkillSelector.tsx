import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkillField } from '../../components/SkillField';
import { useSkillProgress, useSkills } from '../../state/skills';

import { selectSkill } from './draft';
import type { DraftProps } from './useDraftEditor';

export function SkillSelector({ draft, updateDraft }: DraftProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { data: skills = [] } = useSkills();
  const getProgressState = useSkillProgress();
  const skill = skills.find(({ id }) => id === draft.skillId);
  return (
    <SkillField
      value={skill}
      subtitle={skill ? t(`common:taskType.${draft.taskType}`) : t('chooseSkillHint')}
      skills={skills}
      getProgressState={getProgressState}
      onSelect={(selectedSkill) => updateDraft(selectSkill(draft, selectedSkill, skill))}
    />
  );
}
