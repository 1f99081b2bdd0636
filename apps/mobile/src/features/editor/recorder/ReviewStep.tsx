import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { ClipCard } from '../../../components/media/ClipCard';
import { useClipPlayerProps } from '../../../state/media/useClipPlayerProps';
import type { Clip } from '../../../state/records/localEntry';
import { breakpoints } from '../../../theme/tokens';
import { PhasePrompt } from '../PhasePrompt';

import { RecorderPage, type RecorderStepProps } from './RecorderPage';

interface ReviewStepProps extends RecorderStepProps {
  clip: Clip;
  skillId: string | null;
  onRetake: () => void;
}

export function ReviewStep({ clip, skillId, onRetake, ...step }: ReviewStepProps): ReactNode {
  const { t } = useTranslation('recorder');
  const playerProps = useClipPlayerProps(clip);
  return (
    <RecorderPage
      {...step}
      title={t(`${clip.kind}.reviewPrompt`)}
      maxWidth={clip.kind === 'video' ? breakpoints.wide : undefined}
      footer={
        <Row wrap>
          <Button grow variant="secondary" icon="refresh" label={t('retake')} onPress={onRetake} />
          <Button grow label={t(`${clip.kind}.keep`)} onPress={step.onClose} />
        </Row>
      }
    >
      {clip.kind === 'audio' && (
        <Card variant="inverse">
          <PhasePrompt phase={step.phase} skillId={skillId} />
        </Card>
      )}
      <ClipCard {...playerProps} />
    </RecorderPage>
  );
}
