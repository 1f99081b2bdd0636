import { useEffect, useImperativeHandle, useRef } from 'react';

function useFakeRecorder(ref, uri) {
  const resolveRef = useRef(null);
  useImperativeHandle(ref, () => ({
    recordClip: () => new Promise((resolve) => (resolveRef.current = resolve)),
    stopRecording: () => resolveRef.current?.(uri),
  }));
}

export function FakeCamera({ ref, onReady }) {
  useFakeRecorder(ref, 'file:///cache/recording.mov');
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function FakeMicrophone({ ref }) {
  useFakeRecorder(ref, 'file:///cache/recording.m4a');
  return null;
}

/** A request grants an undetermined permission. A test may change `states`. */
export function createFakePermissions(initialStates = {}) {
  const states = { camera: 'granted', microphone: 'granted', ...initialStates };
  return {
    states,
    getState: async (name) => states[name],
    async requestPermission(name) {
      if (states[name] === 'undetermined') states[name] = 'granted';
      return states[name] === 'granted';
    },
    openSettings: jest.fn(async () => undefined),
  };
}
