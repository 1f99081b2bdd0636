import type { Ref } from 'react';

export type PermissionName = 'camera' | 'microphone';
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  /** `undetermined` means that the system will still show its dialog. */
  getState(name: PermissionName): Promise<PermissionState>;
  /** Resolves to true if the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Recorder {
  /** Resolves to the URI of a temporary file, after `stopRecording` or `maxDurationSec`. */
  recordClip(maxDurationSec: number): Promise<string>;
  stopRecording(): void;
}

export interface CameraProps {
  /** Usable once `onReady` has been called. */
  ref: Ref<Recorder>;
  facing: 'back' | 'front';
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface MicrophoneProps {
  ref: Ref<Recorder>;
  /** Called repeatedly during a recording, with a level from 0 to 1. */
  onLevelChange: (level: number) => void;
}
