import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '../../components/NavigationRow';

import { useLastAttempt } from './queries';

export function QuizRow({ skillId, onPress }: { skillId: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation('quiz');
  const attempt = useLastAttempt(skillId);
  return (
    <NavigationRow
      icon="help-circle-outline"
      title={t('rowTitle')}
      subtitle={attempt ? t('lastScore', { ...attempt }) : t('rowHint')}
      onPress={onPress}
    />
  );
}
