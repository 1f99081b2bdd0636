import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { useSkillProgress } from '../../state/skills';

export interface AchievementCount {
  achievedCount: number;
  totalCount: number;
}

/** Undefined for an instructor, and until the learner's progress is loaded. */
export function useAchievementCount(skills: SkillResponse[]): AchievementCount | undefined {
  const getProgressState = useSkillProgress();
  const states = skills.map((skill) => getProgressState(skill.id));
  if (states.includes(undefined)) return undefined;
  const achievedCount = states.filter((state) => state === 'achieved').length;
  return { achievedCount, totalCount: skills.length };
}
