import type { SkillResponse } from '../api/generated/endpoints.schemas';

import { matchesSearch } from './text';

export function searchSkills(skills: SkillResponse[], query: string): SkillResponse[] {
  return skills.filter((skill) =>
    matchesSearch(query, [skill.name, skill.japaneseName, skill.japaneseReading]),
  );
}
