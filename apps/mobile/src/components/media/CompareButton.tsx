import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

/** Opens a learner's video beside the skill's model video. */
export function CompareButton({
  skillId,
  mediaId,
}: {
  skillId: string;
  mediaId: string;
}): ReactNode {
  const { t } = useTranslation('compare');
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="git-compare-outline"
      label={t('title')}
      onPress={() => navigation.navigate('Compare', { skillId, mediaId })}
    />
  );
}
