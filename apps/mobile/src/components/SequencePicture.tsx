import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../api/generated/endpoints.schemas';

import { SequenceImage } from './SequenceImage';

interface SequencePictureProps {
  skill: SkillResponse;
  maxWidth?: number;
}

export function SequencePicture({ skill, maxWidth = 384 }: SequencePictureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SequenceImage
      accessible
      source={skill.clip.sequenceUrl}
      // Offline, the thumbnail may be the only cached picture.
      placeholder={skill.clip.thumbnailUrl}
      placeholderContentFit="contain"
      cachePolicy="memory-disk"
      accessibilityLabel={t('sequencePicture', { skillName: skill.name })}
      maxWidth={maxWidth}
    />
  );
}
