import type { ReactNode } from 'react';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { SkillRow } from '../../components/SkillRow';
import { useSkillProgress } from '../../state/skills';

export interface SkillListProps {
  skills: SkillResponse[];
  /** For a list that mixes the apparatus, where names can repeat. */
  isApparatusShown?: boolean;
  onOpenSkill: (skillId: string) => void;
}

export function SkillList({ skills, isApparatusShown, onOpenSkill }: SkillListProps): ReactNode {
  const getProgressState = useSkillProgress();
  return skills.map((skill) => (
    <SkillRow
      key={skill.id}
      skill={skill}
      isApparatusShown={isApparatusShown}
      progressState={getProgressState(skill.id)}
      onPress={() => onOpenSkill(skill.id)}
    />
  ));
}
