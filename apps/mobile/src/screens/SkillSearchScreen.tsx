import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../components/QueryBoundary';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { SkillSearch } from '../features/skills/SkillSearch';
import { useSkills } from '../state/skills';
import { sizes } from '../theme/tokens';

export function SkillSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen maxWidth={sizes.readingWidth}>
      <StackHeader isEditor title={t('searchSkills')} />
      <QueryBoundary query={useSkills()} skeleton={['row', 'row', 'row']}>
        {(skills) => (
          <SkillSearch
            skills={skills}
            onOpenSkill={(skillId) => navigation.navigate('SkillDetail', { skillId })}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
