import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { SequenceImage } from '../../components/SequenceImage';

export function SequencePicture({ skill }: { skill: SkillResponse }): ReactNode {
  const { t } = useTranslation('skills');
  return (
    <SequenceImage
      accessible
      source={skill.clip.sequenceUrl}
      cachePolicy="memory-disk"
      accessibilityLabel={t('sequencePicture', { skillName: skill.name })}
      maxWidth={384}
    />
  );
}
