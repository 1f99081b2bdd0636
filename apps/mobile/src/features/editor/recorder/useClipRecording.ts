import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type RefObject, useCallback, useEffect, useState } from 'react';

import type { MediaKind } from '../../../api/generated/endpoints.schemas';
import { MAX_DURATION_SEC_BY_KIND } from '../../../api/limits';
import { useDevice } from '../../../device/DeviceServices';
import type { Recorder } from '../../../device/capture';
import { StorageWriteError } from '../../../lib/jsonStorage';
import { useInterruption } from '../../../lib/useInterruption';
import { useAccount } from '../../../state/account';
import { buildClipName } from '../../../state/media/clipFiles';
import type { Clip } from '../../../state/records/localEntry';

const CLOCK_INTERVAL_MS = 250;
/** About twice the size of the longest clip, which leaves room to store the record as well. */
const REQUIRED_FREE_BYTES_BY_KIND = { audio: 3_000_000, video: 30_000_000 };

export interface CaptureProps {
  recorderRef: RefObject<Recorder | null>;
  recording: ClipRecording;
}

export interface ClipRecording {
  isRecording: boolean;
  remainingSec: number;
  error: Error | null;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Records a clip and stores its file. An interruption ends the recording and keeps the clip. */
export function useClipRecording(
  kind: MediaKind,
  recorderRef: RefObject<Recorder | null>,
  onRecorded: (clip: Clip) => void,
): ClipRecording {
  const { files } = useDevice();
  const { clips } = useAccount().mediaFiles;
  const [elapsedSec, setElapsedSec] = useState(0);
  const maxDurationSec = MAX_DURATION_SEC_BY_KIND[kind];

  const { mutate, isPending, submittedAt, error } = useMutation({
    async mutationFn(): Promise<Clip> {
      const freeBytes = await files.getFreeBytes();
      if (freeBytes < REQUIRED_FREE_BYTES_BY_KIND[kind]) {
        throw new StorageWriteError(`${freeBytes} free bytes are too few to record ${kind}`);
      }
      if (!recorderRef.current) throw new Error(`The ${kind} recorder is not mounted`);
      const startTimeMs = Date.now();
      const uri = await recorderRef.current.recordClip(maxDurationSec);
      // An estimate, which the server replaces with the file's duration.
      const durationSec = Math.min(maxDurationSec, Math.ceil((Date.now() - startTimeMs) / 1000));
      const mediaId = randomUUID();
      const { sizeBytes } = await clips.getState().importFile(buildClipName(mediaId, uri), uri);
      return { kind, mediaId, durationSec, localFile: { sizeBytes } };
    },
    onSuccess: (clip) => onRecorded(clip),
    onSettled: () => setElapsedSec(0),
  });

  useEffect(() => {
    if (!isPending) return undefined;
    const interval = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - submittedAt) / 1000)),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isPending, submittedAt]);

  const stopRecording = useCallback(() => recorderRef.current?.stopRecording(), [recorderRef]);
  useInterruption(stopRecording);

  return {
    isRecording: isPending,
    remainingSec: Math.max(0, maxDurationSec - elapsedSec),
    error,
    startRecording: mutate,
    stopRecording,
  };
}
