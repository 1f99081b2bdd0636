import type { LearnerOverview, ProgressState } from '../../api/generated/endpoints.schemas';

export function getSkillState(overview: LearnerOverview, skillId: string): ProgressState {
  return overview.progress.find((item) => item.skillId === skillId)?.state ?? 'notStarted';
}
