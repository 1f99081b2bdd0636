import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';

export function SequencePicture({ skill }: { skill: SkillResponse }): ReactNode {
  const { t } = useTranslation('skills');
  return (
    <Image
      accessible
      source={skill.clip.sequenceUrl}
      cachePolicy="memory-disk"
      accessibilityLabel={t('sequencePicture', { skillName: skill.name })}
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', maxWidth: 384, aspectRatio: 2.7, alignSelf: 'center' },
});
