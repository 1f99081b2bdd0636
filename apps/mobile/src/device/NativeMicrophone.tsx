import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';

import type { MicrophoneProps } from './capture';

// LOW_QUALITY would record AMR on Android, which the server refuses.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

/** Both platforms report a stop, the duration limit and an error through this one event. */
function waitForRecordedUri(recorder: AudioRecorder): Promise<string> {
  return new Promise((resolve, reject) => {
    const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished) return;
      subscription.remove();
      if (status.url) resolve(status.url);
      else reject(new Error(`The audio recording failed: ${status.error}`));
    });
  });
}

/** Renders nothing. It holds the recorder, and keeps the screen awake, while it is mounted. */
export function NativeMicrophone({ ref, onLevelChange }: MicrophoneProps): ReactNode {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isRecording, setIsRecording] = useState(false);
  useKeepAwake();

  useEffect(() => {
    if (!isRecording) return undefined;
    const interval = setInterval(() => {
      const { metering = SILENCE_DECIBELS } = recorder.getStatus();
      onLevelChange(Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS)));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRecording, recorder, onLevelChange]);

  useImperativeHandle(ref, () => ({
    async recordClip(maxDurationSec) {
      // iOS resets every field that a call omits.
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      try {
        // Without options, iOS overwrites the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record({ forDuration: maxDurationSec });
        setIsRecording(true);
        return await waitForRecordedUri(recorder);
      } finally {
        setIsRecording(false);
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      }
    },
    stopRecording() {
      if (isRecording) void recorder.stop();
    },
  }));

  return null;
}
