import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Comparison } from '../features/compare/Comparison';
import { useSkills } from '../state/skills';

import { StackLoadingScreen } from './StackLoadingScreen';

type CompareScreenProps = StaticScreenProps<{ skillId: string; mediaId: string }>;

export function CompareScreen({ route }: CompareScreenProps): ReactNode {
  const { t } = useTranslation('compare');
  const curriculum = useSkills();
  const skill = curriculum.data?.find(({ id }) => id === route.params.skillId);
  if (!skill) return <StackLoadingScreen title={t('title')} query={curriculum} />;
  return <Comparison skill={skill} mediaId={route.params.mediaId} />;
}
