import type {
  LearnerProgress,
  ProgressState,
  SkillResponse,
} from '../../api/generated/endpoints.schemas';
import { groupBy } from '../../lib/collections';

export function getCellState(learner: LearnerProgress, skillId: string): ProgressState {
  if (learner.achievedSkillIds.includes(skillId)) return 'achieved';
  return learner.practisingSkillIds.includes(skillId) ? 'practising' : 'notStarted';
}

/** The task group in which the most skills are being practised; the first one on a tie. */
export function findMostPractisedTaskGroup(
  skills: SkillResponse[],
  learners: LearnerProgress[],
): string | undefined {
  const practisedSkillIds = learners.flatMap((learner) => learner.practisingSkillIds);
  const counts = [...groupBy(skills, (skill) => skill.taskGroup)].map(([name, groupSkills]) => {
    const skillIds = new Set(groupSkills.map(({ id }) => id));
    return { name, count: practisedSkillIds.filter((id) => skillIds.has(id)).length };
  });
  return counts.sort((first, second) => second.count - first.count)[0]?.name;
}
