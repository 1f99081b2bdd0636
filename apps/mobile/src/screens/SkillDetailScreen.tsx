import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../components/QueryBoundary';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useSkills } from '../state/skills';

import { SkillDetailPanes } from './SkillDetailPanes';

export function SkillDetailScreen({ route }: StaticScreenProps<{ skillId: string }>): ReactNode {
  const { t } = useTranslation('skills');
  const curriculum = useSkills();
  const skill = curriculum.data?.find(({ id }) => id === route.params.skillId);
  if (skill) return <SkillDetailPanes key={skill.id} skill={skill} />;
  return (
    <ScrollScreen>
      <StackHeader title={t('skill')} />
      <QueryBoundary query={curriculum} skeleton={['largeCard', 'card']}>
        {() => <StatusMessage illustration="roll" title={t('missingTitle')} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}
