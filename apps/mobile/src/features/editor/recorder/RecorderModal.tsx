import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '../../../components/FullScreenModal';
import type { Recorder } from '../../../device/capture';
import type { MediaEntry } from '../../../state/records/localEntry';
import { addEntry, createMediaEntry, removeEntry } from '../draft';
import type { DraftProps } from '../useDraftEditor';

import { AudioCapture } from './AudioCapture';
import { PermissionStep } from './PermissionStep';
import type { RecorderStepProps } from './RecorderPage';
import { ReviewStep } from './ReviewStep';
import { DEFAULT_CAMERA_OPTIONS, VideoCapture } from './VideoCapture';
import { useClipRecording } from './useClipRecording';
import { usePermission } from './usePermission';

/** Permission, capture and review. A clip enters the draft before its review, so none is lost. */
export function RecorderModal(props: RecorderStepProps & DraftProps): ReactNode {
  const { kind, phase, draft, updateDraft } = props;
  const { t } = useTranslation('recorder');
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const recorderRef = useRef<Recorder>(null);
  // Held here, so that a retake keeps them.
  const [cameraOptions, setCameraOptions] = useState(DEFAULT_CAMERA_OPTIONS);
  const [recordedEntry, setRecordedEntry] = useState<MediaEntry>();
  const recording = useClipRecording(kind, recorderRef, (clip) => {
    const entry = createMediaEntry(phase, clip);
    updateDraft(addEntry(draft, entry));
    setRecordedEntry(entry);
  });
  // Unmounting a recorder would discard the recording.
  const onClose = recording.isRecording ? recording.stopRecording : props.onClose;
  const step = { kind, phase, onClose };

  async function requestPermissions(): Promise<void> {
    if (kind === 'audio' || (await camera.request())) await microphone.request();
  }

  function discardEntry(entry: MediaEntry): void {
    updateDraft(removeEntry(draft, entry.id));
    setRecordedEntry(undefined);
  }

  function renderStep(): ReactNode {
    if (recordedEntry) {
      return (
        <ReviewStep
          {...step}
          clip={recordedEntry}
          skillId={draft.skillId}
          onRetake={() => discardEntry(recordedEntry)}
        />
      );
    }
    if (!camera.state || !microphone.state) return null;
    const { state } = kind === 'video' ? camera : microphone;
    if (state !== 'granted' || microphone.state === 'undetermined') {
      return (
        <PermissionStep {...step} isDenied={state === 'denied'} onRequest={requestPermissions} />
      );
    }
    return kind === 'audio' ? (
      <AudioCapture
        {...step}
        skillId={draft.skillId}
        recorderRef={recorderRef}
        recording={recording}
      />
    ) : (
      <VideoCapture
        recorderRef={recorderRef}
        recording={recording}
        isMuted={microphone.state !== 'granted'}
        options={cameraOptions}
        onChangeOptions={setCameraOptions}
        onClose={onClose}
      />
    );
  }

  return (
    <FullScreenModal accessibilityLabel={t(`${kind}.title`)} onClose={onClose}>
      {renderStep()}
    </FullScreenModal>
  );
}
