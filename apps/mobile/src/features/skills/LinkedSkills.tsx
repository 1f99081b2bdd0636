import type { ReactNode } from 'react';

import { SectionHeading } from '../../components/SectionHeading';
import { useSkillsById } from '../../state/skills';

import { SkillList } from './SkillList';

interface LinkedSkillsProps {
  title: string;
  skillIds: string[];
  onOpenSkill: (skillId: string) => void;
}

export function LinkedSkills({ title, skillIds, onOpenSkill }: LinkedSkillsProps): ReactNode {
  const skillsById = useSkillsById();
  const skills = skillIds.flatMap((skillId) => skillsById.get(skillId) ?? []);
  if (skills.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <SkillList skills={skills} onOpenSkill={onOpenSkill} />
    </>
  );
}
