import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ProgressBadge } from '../components/ProgressBadge';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { SkillDetail } from '../features/skills/SkillDetail';
import { joinCaption } from '../lib/text';
import { useProfile } from '../state/profile';
import { useSkillProgress, useSkills } from '../state/skills';

export function SkillDetailScreen({ route }: StaticScreenProps<{ skillId: string }>): ReactNode {
  const { skillId } = route.params;
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useNavigation();
  const isLearner = useProfile().role === 'learner';
  const getProgressState = useSkillProgress();
  const curriculum = useSkills();
  const skill = curriculum.data?.find(({ id }) => id === skillId);

  if (!skill) {
    return (
      <ScrollScreen>
        <StackHeader title={t('skill')} />
        <QueryBoundary query={curriculum} skeleton={['largeCard', 'card']}>
          {() => <StatusMessage illustration="roll" title={t('missingTitle')} />}
        </QueryBoundary>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        isLearner && (
          <Button
            label={t('common:newRecord')}
            onPress={() => navigation.navigate('NewRecord', { skillId })}
          />
        )
      }
    >
      <StackHeader
        overline={joinCaption(t(`common:apparatus.${skill.apparatus}`), skill.taskGroup)}
        title={skill.name}
        actions={<ProgressBadge state={getProgressState(skillId)} />}
      />
      <SkillDetail
        skill={skill}
        onOpenSkill={(linkedId) =>
          navigation.dispatch(StackActions.push('SkillDetail', { skillId: linkedId }))
        }
      />
    </ScrollScreen>
  );
}
