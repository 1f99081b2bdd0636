import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceServices';
import { formatDuration } from '../../../lib/mediaFormat';
import { useLayout } from '../../../lib/useLayout';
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
  const { isLargeText } = useLayout();
  const { isRecording, remainingSec, startRecording, stopRecording } = recording;
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const appendLevel = useCallback(
    (level: number) => setLevels((previousLevels) => [...previousLevels.slice(1), level]),
    [],
  );

  const timer = (
    <Text role="timer" variant="largeNumber" align="center">
      {t('timeLeft', { time: formatDuration(remainingSec) })}
    </Text>
  );
  const hint = !recording.error && (
    <Text variant="label" tone="secondary" align="center">
      {t(isRecording ? 'audioRecordingHint' : 'audioIdleHint')}
    </Text>
  );

  return (
    <RecorderPage
      {...step}
      footer={
        <>
          <RecordingError error={recording.error} />
          {/* A large hint in the footer would push the timer out of view. */}
          {isLargeText ? timer : hint}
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
        {!isLargeText && timer}
        <Row accessible role="img" aria-label={t('level')} gap="xs" style={styles.meter}>
          {(isRecording ? levels : SILENT_LEVELS).map((level, index) => (
            <View
              key={index}
              style={[styles.bar, isRecording && styles.activeBar, { height: `${level * 100}%` }]}
            />
          ))}
        </Row>
        {isLargeText && hint}
      </Card>
    </RecorderPage>
  );
}

const styles = StyleSheet.create({
  meter: { height: 72 },
  bar: { flex: 1, minHeight: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  activeBar: { backgroundColor: colors.primary },
});
