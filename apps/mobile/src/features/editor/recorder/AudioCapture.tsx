import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceServices';
import { formatDuration } from '../../../lib/mediaFormat';
import { colors, radii } from '../../../theme/tokens';
import { PhasePrompt } from '../PhasePrompt';

import { RecordButton } from './RecordButton';
import { RecorderPage, type RecorderStepProps } from './RecorderPage';
import { RecordingError } from './RecordingError';
import type { CaptureProps } from './useClipRecording';

const SILENT_LEVELS: number[] = Array(28).fill(0);

interface AudioCaptureProps extends CaptureProps, RecorderStepProps {
  skillId: string | null;
}

export function AudioCapture({
  recorderRef,
  recording,
  skillId,
  ...step
}: AudioCaptureProps): ReactNode {
  const { t } = useTranslation('recorder');
  const { Microphone } = useDevice();
  const { isRecording, remainingSec, startRecording, stopRecording } = recording;
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const appendLevel = useCallback(
    (level: number) => setLevels((previousLevels) => [...previousLevels.slice(1), level]),
    [],
  );

  return (
    <RecorderPage
      {...step}
      footer={
        <>
          <RecordingError error={recording.error} />
          <Text variant="label" tone="secondary" align="center">
            {t(isRecording ? 'audioRecordingHint' : 'audioIdleHint')}
          </Text>
          <RecordButton
            label={t(isRecording ? 'stop' : 'start')}
            isActive={isRecording}
            onPress={isRecording ? stopRecording : startRecording}
          />
        </>
      }
    >
      <Microphone ref={recorderRef} onLevelChange={appendLevel} />
      <Card variant="inverse">
        <PhasePrompt phase={step.phase} skillId={skillId} />
      </Card>
      <Card gap="sm">
        <Text role="timer" variant="largeNumber" align="center">
          {t('timeLeft', { time: formatDuration(remainingSec) })}
        </Text>
        <Row accessible role="img" aria-label={t('level')} gap="xs" style={styles.meter}>
          {(isRecording ? levels : SILENT_LEVELS).map((level, index) => (
            <View
              key={index}
              style={[styles.bar, isRecording && styles.activeBar, { height: `${level * 100}%` }]}
            />
          ))}
        </Row>
      </Card>
    </RecorderPage>
  );
}

const styles = StyleSheet.create({
  meter: { height: 72 },
  bar: { flex: 1, minHeight: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  activeBar: { backgroundColor: colors.primary },
});
