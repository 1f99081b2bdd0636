import { act, render, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { createRef } from 'react';

import { NativeMicrophone } from './NativeMicrophone';

const mockRecorder = {
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: () => emitFinishedStatus({ url: 'file:///cache/a.m4a' }),
  getStatus: () => ({ metering: -15 }),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-audio', () => ({
  RecordingPresets: jest.requireActual('expo-audio/src/RecordingConstants').RecordingPresets,
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
}));

const onLevelChange = jest.fn();
const onRecorded = jest.fn();
const onFailed = jest.fn();

function emitFinishedStatus(status) {
  const [, listener] = mockRecorder.addListener.mock.lastCall;
  listener({ isFinished: true, ...status });
}

async function startRecording() {
  const ref = createRef();
  render(<NativeMicrophone ref={ref} onLevelChange={onLevelChange} />);
  await act(async () => void ref.current.recordClip(180).then(onRecorded, onFailed));
  return ref.current;
}

it('records AAC to a new file, up to the duration limit', async () => {
  await startRecording();

  expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    android: { audioEncoder: 'aac' },
  });
  expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 180 });
});

it('resolves to the file when it is stopped', async () => {
  const recorder = await startRecording();

  await act(async () => recorder.stopRecording());

  expect(onRecorded).toHaveBeenCalledWith('file:///cache/a.m4a');
});

it('leaves recording mode after a failure', async () => {
  await startRecording();

  await act(async () => emitFinishedStatus({ url: null, error: 'Media services were reset' }));

  expect(onFailed).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

it('reports decibels as a level from 0 to 1', async () => {
  await startRecording();

  await waitFor(() => expect(onLevelChange).toHaveBeenCalledWith(0.75));
});
