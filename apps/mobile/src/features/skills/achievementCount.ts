import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { useProfile } from '../../state/profile';
import { useSkillProgress } from '../../state/skills';

export interface AchievementCount {
  achievedCount: number;
  totalCount: number;
}

/** Undefined for an instructor. */
export function useAchievementCount(skills: SkillResponse[]): AchievementCount | undefined {
  const getProgressState = useSkillProgress();
  if (useProfile().role !== 'learner') return undefined;
  const achievedSkills = skills.filter((skill) => getProgressState(skill.id) === 'achieved');
  return { achievedCount: achievedSkills.length, totalCount: skills.length };
}
