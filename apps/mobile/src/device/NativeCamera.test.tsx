import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';

import { NativeCamera } from './NativeCamera';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync');

function renderCamera() {
  const ref = createRef();
  render(<NativeCamera ref={ref} facing="back" isMuted={false} />);
  return ref.current;
}

it('configures 720p video at 2 Mbit/s', () => {
  renderCamera();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    mode: 'video',
    videoQuality: '720p',
    videoBitrate: 2_000_000,
  });
});

it('follows the physical orientation under a rotation lock', () => {
  renderCamera();

  const { props } = screen.UNSAFE_getByType(CameraView);
  expect(props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

it('records H.264 up to the duration limit', async () => {
  recordAsync.mockResolvedValue({ uri: 'file:///cache/a.mov' });

  expect(await renderCamera().recordClip(60)).toBe('file:///cache/a.mov');
  expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
});

it('rejects when the camera returns no video', async () => {
  recordAsync.mockResolvedValue(undefined);

  await expect(renderCamera().recordClip(60)).rejects.toThrow('no video');
});

it('keeps the screen awake', () => {
  renderCamera();

  expect(useKeepAwake).toHaveBeenCalled();
});
