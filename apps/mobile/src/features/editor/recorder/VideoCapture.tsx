import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import { RetryNotice } from '../../../components/media/RetryNotice';
import { useDevice } from '../../../device/DeviceServices';
import type { CameraProps } from '../../../device/capture';
import { useLayout } from '../../../lib/useLayout';
import { sizes } from '../../../theme/tokens';

import { RecordButton } from './RecordButton';
import { RecordingError } from './RecordingError';
import { CountdownNumber, RemainingTime, ViewfinderOverlay } from './ViewfinderOverlay';
import type { CaptureProps } from './useClipRecording';
import { COUNTDOWN_SEC, useCountdown } from './useCountdown';

interface CameraOptions {
  facing: CameraProps['facing'];
  isCountdownEnabled: boolean;
}

export const DEFAULT_CAMERA_OPTIONS: CameraOptions = { facing: 'back', isCountdownEnabled: false };

interface VideoCaptureProps extends CaptureProps {
  options: CameraOptions;
  onChangeOptions: (options: CameraOptions) => void;
  isMuted: boolean;
  onClose: () => void;
}

export function VideoCapture(props: VideoCaptureProps): ReactNode {
  const { recorderRef, recording, options, onChangeOptions, isMuted, onClose } = props;
  const { facing, isCountdownEnabled } = options;
  const { t } = useTranslation(['recorder', 'common']);
  const { Camera } = useDevice();
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const countdown = useCountdown(recording.startRecording);
  const handleReady = useCallback(() => setCameraStatus('ready'), []);
  const isActive = recording.isRecording || countdown.remainingSec !== undefined;

  // Android fixes the rotation of its videos when the camera is mounted.
  const { isLandscape } = useLayout();
  const [isCameraLandscape, setIsCameraLandscape] = useState(isLandscape);
  if (isCameraLandscape !== isLandscape && !isActive) {
    setIsCameraLandscape(isLandscape);
    setCameraStatus('starting');
  }

  function flipCamera(): void {
    setCameraStatus('starting');
    onChangeOptions({ ...options, facing: facing === 'back' ? 'front' : 'back' });
  }

  function getMainAction(): { label: string; onPress: () => void } {
    if (recording.isRecording) return { label: t('stop'), onPress: recording.stopRecording };
    if (isActive) return { label: t('cancelCountdown'), onPress: countdown.cancel };
    return {
      label: t('start'),
      onPress: isCountdownEnabled ? countdown.start : recording.startRecording,
    };
  }

  const controls = (
    <>
      <IconButton
        role="switch"
        aria-checked={isCountdownEnabled}
        variant={isCountdownEnabled ? 'primary' : 'container'}
        icon="timer-outline"
        label={t('countdown', { seconds: COUNTDOWN_SEC })}
        disabled={isActive}
        onPress={() => onChangeOptions({ ...options, isCountdownEnabled: !isCountdownEnabled })}
      />
      <RecordButton {...getMainAction()} isActive={isActive} disabled={cameraStatus !== 'ready'} />
      <IconButton
        icon="camera-reverse-outline"
        label={t('flip')}
        disabled={isActive}
        onPress={flipCamera}
      />
    </>
  );

  return (
    <>
      {cameraStatus !== 'failed' && (
        <Camera
          // iOS reports readiness once per mount, so a flip remounts the camera.
          key={`${facing}/${isCameraLandscape}`}
          ref={recorderRef}
          facing={facing}
          isMuted={isMuted}
          onReady={handleReady}
          onError={() => setCameraStatus('failed')}
        />
      )}
      <ViewfinderOverlay controls={controls}>
        <Row justify="space-between">
          <RemainingTime {...recording} />
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </Row>
        <Stack grow style={styles.messages}>
          <Stack grow justify="center">
            {countdown.remainingSec !== undefined && (
              <CountdownNumber value={countdown.remainingSec} />
            )}
            {cameraStatus === 'failed' && (
              <RetryNotice
                message={t('cameraFailed')}
                onRetry={() => setCameraStatus('starting')}
              />
            )}
          </Stack>
          <RecordingError error={recording.error} />
          {isMuted && <Notice tone="warning" icon="mic-off-outline" message={t('muted')} />}
          {isCountdownEnabled && !isActive && (
            <Notice
              tone="neutral"
              icon="timer-outline"
              message={t('countdownHint', { seconds: COUNTDOWN_SEC })}
            />
          )}
        </Stack>
      </ViewfinderOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  messages: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
});
