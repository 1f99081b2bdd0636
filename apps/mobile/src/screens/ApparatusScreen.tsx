import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Apparatus } from '../api/generated/endpoints.schemas';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScrollPane } from '../components/ScrollScreen';
import { ApparatusDownload } from '../features/downloads/ApparatusDownload';
import { ApparatusSkills } from '../features/skills/ApparatusSkills';
import { ApparatusSkillsSkeleton } from '../features/skills/SkillSkeletons';
import { useSkills } from '../state/skills';

export function ApparatusScreen({ route }: { route: { name: Apparatus } }): ReactNode {
  const navigation = useNavigation();
  const curriculum = useSkills();
  return (
    <ScrollPane refetch={curriculum.refetch}>
      <QueryBoundary query={curriculum} skeleton={<ApparatusSkillsSkeleton />}>
        {(skills) => (
          <ApparatusSkills
            apparatus={route.name}
            skills={skills.filter((skill) => skill.apparatus === route.name)}
            downloadControl={<ApparatusDownload apparatus={route.name} />}
            onOpenSkill={(skillId) => navigation.navigate('SkillDetail', { skillId })}
          />
        )}
      </QueryBoundary>
    </ScrollPane>
  );
}
