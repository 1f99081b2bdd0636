import { FakeVideoPlayer } from '../../testing/mockExpoVideo';

import { createLinkedPlayback } from './linkedPlayback';

/** Two videos of 4 s, aligned at 3 s of the attempt and 1 s of the reference. */
function createAlignedVideos() {
  const linkedPlayback = createLinkedPlayback();
  const controls = linkedPlayback.getState();
  const players = [new FakeVideoPlayer('attempt.mp4'), new FakeVideoPlayer('model.mp4')];
  controls.attempt.getState().attachPlayer(players[0]);
  controls.reference.getState().attachPlayer(players[1]);
  controls.alignVideo(controls.attempt, 3);
  controls.alignVideo(controls.reference, 1);
  return { controls, players };
}

it('steps both videos by the same amount', () => {
  const { controls, players } = createAlignedVideos();

  controls.stepFrames(15);

  expect(players).toMatchObject([{ currentTime: 3.5 }, { currentTime: 1.5 }]);
});

it('keeps the offset when one video reaches its start', () => {
  const { controls, players } = createAlignedVideos();

  controls.stepFrames(-60);

  expect(players).toMatchObject([{ currentTime: 2 }, { currentTime: 0 }]);
});

it('plays both videos at the selected rate', () => {
  const { controls, players } = createAlignedVideos();

  controls.setRate(0.25);
  controls.play();

  expect(players).toMatchObject(Array(2).fill({ playing: true, playbackRate: 0.25 }));
});

it('restarts both videos at the offset when one ends', () => {
  const { controls, players } = createAlignedVideos();
  controls.play();

  players[0].advanceTo(4);

  expect(players).toMatchObject([
    { currentTime: 2, playing: true },
    { currentTime: 0, playing: true },
  ]);
});

it('pauses both videos when one ends and the loop is off', () => {
  const { controls, players } = createAlignedVideos();
  controls.setLooping(false);
  controls.play();

  players[0].advanceTo(4);

  expect(players).toMatchObject([
    { currentTime: 4, playing: false },
    { currentTime: 2, playing: false },
  ]);
});

it('removes drift on pause', () => {
  const { controls, players } = createAlignedVideos();
  controls.play();
  players[0].advanceTo(3.5);
  players[1].advanceTo(1.3);

  controls.pause();

  expect(players[1].currentTime).toBe(1.5);
});

it('stays paused when the videos have no frame in common', () => {
  const { controls, players } = createAlignedVideos();
  controls.alignVideo(controls.attempt, 4);
  controls.alignVideo(controls.reference, 0);

  controls.play();

  expect(players).toMatchObject([{ playing: false }, { playing: false }]);
});

it('steps the attempt while the reference has not loaded', () => {
  const controls = createLinkedPlayback().getState();
  const player = new FakeVideoPlayer('attempt.mp4');
  controls.attempt.getState().attachPlayer(player);

  controls.stepFrames(30);

  expect(player.currentTime).toBe(1);
});
