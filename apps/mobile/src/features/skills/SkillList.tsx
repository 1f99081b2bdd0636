import type { ReactNode } from 'react';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { SkillRow } from '../../components/SkillRow';
import { useSkillProgress } from '../../state/skills';

export interface SkillListProps {
  skills: SkillResponse[];
  onOpenSkill: (skillId: string) => void;
}

export function SkillList({ skills, onOpenSkill }: SkillListProps): ReactNode {
  const getProgressState = useSkillProgress();
  return skills.map((skill) => (
    <SkillRow
      key={skill.id}
      skill={skill}
      progressState={getProgressState(skill.id)}
      onPress={() => onOpenSkill(skill.id)}
    />
  ));
}
