import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ClipPlayer } from '../../../components/media/ClipPlayer';
import { useClipPlayerProps } from '../../../state/media/useClipPlayerProps';
import type { Clip } from '../../../state/records/localEntry';
import { breakpoints } from '../../../theme/tokens';

import { RecorderPage, type RecorderStepProps } from './RecorderPage';

interface ReviewStepProps extends RecorderStepProps {
  clip: Clip;
  onRetake: () => void;
}

export function ReviewStep({ clip, onRetake, ...step }: ReviewStepProps): ReactNode {
  const { t } = useTranslation('recorder');
  const playerProps = useClipPlayerProps(clip);
  return (
    <RecorderPage
      {...step}
      maxWidth={clip.kind === 'video' ? breakpoints.wide : undefined}
      footer={
        <Row wrap>
          <Button grow variant="secondary" icon="refresh" label={t('retake')} onPress={onRetake} />
          <Button grow label={t(`${clip.kind}.keep`)} onPress={step.onClose} />
        </Row>
      }
    >
      <Card>
        <Text variant="cardTitle">{t(`${clip.kind}.reviewPrompt`)}</Text>
        <ClipPlayer {...playerProps} />
      </Card>
    </RecorderPage>
  );
}
