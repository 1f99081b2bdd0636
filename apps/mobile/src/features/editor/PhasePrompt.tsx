import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Phase } from '../../api/generated/endpoints.schemas';
import { Text } from '../../components/Text';
import { useSkillProgress } from '../../state/skills';

interface PhasePromptProps {
  phase: Phase;
  skillId: string | null;
}

/** One question about feeling, which changes with the learner's progress in the skill. */
export function PhasePrompt({ phase, skillId }: PhasePromptProps): ReactNode {
  const { t } = useTranslation('editor');
  const getProgressState = useSkillProgress();
  const progressState = (skillId && getProgressState(skillId)) || 'notStarted';
  return (
    <Text variant="bodyStrong">
      {t(phase === 'attempt' ? 'prompt.attempt' : `prompt.${phase}.${progressState}`)}
    </Text>
  );
}
