import * as fc from 'fast-check';

import { createPlayback } from './playback';
import { timelineOf } from './timeline';

const minute = timelineOf({ fps: 30, durationMs: 60_000 });

/** A player whose clock runs at `pace`, and takes `startMs` to get going after each play. */
function fakePlayer({ pace = 1, startMs = 0 } = {}) {
  const player = {
    seconds: 0,
    rate: 1,
    playing: false,
    stalledMs: 0,
    pauses: 0,
    time: () => player.seconds,
    seek: (seconds) => (player.seconds = seconds),
    setRate(rate) {
      // On iOS this would start it.
      expect(player.playing).toBe(true);
      player.rate = rate;
    },
    play: () => Object.assign(player, { playing: true, stalledMs: startMs }),
    pause: () => Object.assign(player, { playing: false, pauses: player.pauses + 1 }),
    isStopped: () => !player.playing,
    advance(ms) {
      if (player.stalledMs > 0) player.stalledMs -= ms;
      else if (player.playing) player.seconds += (ms / 1000) * player.rate * pace;
    },
  };
  return player;
}

function setUp(beforeTraits?, afterTraits?) {
  const [before, after] = [fakePlayer(beforeTraits), fakePlayer(afterTraits)];
  const playback = createPlayback(minute);
  playback.attach('before', before);
  playback.attach('after', after);
  /** Returns the widest gap between the two, in milliseconds. */
  function run(totalMs) {
    let widest = 0;
    for (let ms = 0; ms < totalMs; ms += 5) {
      before.advance(5);
      after.advance(5);
      jest.advanceTimersByTime(5);
      widest = Math.max(widest, Math.abs(before.seconds - after.seconds) * 1000);
    }
    return widest;
  }
  return { before, after, playback, run, isPlaying: () => playback.store.getState().playing };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a frame is the same a little later in a trimmed video, but not in an uneven one', () => {
  const uneven = timelineOf({ fps: 30, durationMs: 60_000, unevenFrames: true });
  expect([5, 5.02].map((afterS) => minute.matchAt(5, afterS))).toEqual([null, null]);
  expect(minute.matchAt(5, 4.99)).toBeCloseTo(5.032, 3);
  expect([5, 5.02].map((afterS) => uneven.matchAt(5, afterS))).toEqual([null, 5.001]);
});

test('a video with dropped frames opens on its first', () => {
  expect(timelineOf({ fps: 28.7, durationMs: 60_000 }).matchAt(0, 0)).toBeLessThan(1 / 30);
});

describe('playback', () => {
  test('the two stay within 100 ms, whatever their clocks and start-up times', () => {
    const traits = fc.record({
      pace: fc.double({ min: 0.5, max: 1.05, noNaN: true }),
      startMs: fc.integer({ min: 0, max: 300 }),
    });
    const staysInStep = fc.property(traits, traits, (beforeTraits, afterTraits) => {
      const { after, playback, run } = setUp(beforeTraits, afterTraits);
      playback.play();
      expect(run(5000)).toBeLessThan(100);
      expect(after.seconds).toBeGreaterThan(0.5);
      playback.pause();
    });
    fc.assert(staysInStep, { seed: 7, numRuns: 50 });
  });

  test('an original that stops a frame short is followed, once for each frame, until play resumes', () => {
    const { before, after, playback } = setUp();
    before.frameTime = () => null;
    after.frameTime = () => 9;
    playback.scrub(9.02);
    playback.matchFrames();
    expect(after.seconds).toBe(before.seconds);

    before.frameTime = () => 8.8;
    playback.matchFrames();
    expect(after.seconds).toBeCloseTo(8.83);
    after.seek = jest.fn(after.seek);
    playback.matchFrames();
    expect(after.seek).not.toHaveBeenCalled();
    // The frame before was a late report from before the seek.
    before.frameTime = () => 8.5;
    playback.matchFrames();
    expect(after.seconds).toBeCloseTo(8.53);

    playback.play();
    expect(after.seconds).toBe(before.seconds);
  });

  test('a small drift is mended without breaking the sound', () => {
    const { after, playback, run } = setUp({ pace: 0.97, startMs: 40 });
    playback.play();
    run(1000);
    expect(run(20_000)).toBeLessThan(20);
    expect([after.pauses, after.rate]).toEqual([0, 1]);
  });

  test.each(['before', 'after'])('when the %s player waits for data, so does the other', (side) => {
    const rig = setUp();
    rig.playback.play();
    rig[side].stalledMs = 2000;
    expect(rig.run(4000)).toBeLessThan(100);
    expect([rig.before.playing, rig.after.playing]).toEqual([true, true]);
  });

  test('a pause leaves both on one frame', () => {
    const { before, after, playback, run } = setUp({ startMs: 50 });
    playback.play();
    run(210);
    playback.pause();
    run(500);
    expect([before.seconds, after.seconds]).toEqual([6.5 / 30, 6.5 / 30]);
  });

  test('a scrub resumes only what was playing', () => {
    const { before, playback, isPlaying } = setUp();
    playback.scrub(10);
    playback.endScrub();
    expect(isPlaying()).toBe(false);
    playback.play();
    playback.scrub(20);
    playback.scrub(30);
    expect([before.playing, before.seconds]).toEqual([false, minute.snap(30)]);
    playback.endScrub();
    expect(isPlaying()).toBe(true);
  });

  test('after the end, Play starts over', () => {
    const { before, after, playback } = setUp();
    playback.play();
    playback.end();
    expect(after.seconds).toBeCloseTo(60, 1);
    playback.play();
    expect([before.seconds, after.seconds]).toEqual([minute.snap(0), minute.snap(0)]);
  });

  test('when the system pauses one player, both stop', () => {
    const { before, after, playback, run, isPlaying } = setUp();
    playback.play();
    run(1000);
    after.playing = false;
    run(1000);
    expect([isPlaying(), before.playing, before.seconds]).toEqual([false, false, after.seconds]);
  });

  test('the output plays on when the original fails while being waited for', () => {
    const { before, after, playback, run } = setUp();
    playback.play();
    before.stalledMs = Infinity;
    run(500);
    playback.attach('before', null);
    run(1000);
    expect(after.seconds).toBeGreaterThan(1);
  });

  test('no timer outlives the players', () => {
    const { playback } = setUp();
    playback.play();
    playback.attach('after', null);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('timeline', () => {
  test('at 60 fps it stops only on frames that a 30 fps output has too', () => {
    const { snap } = timelineOf({ fps: 60, durationMs: 1000 });
    const frames = [0, 0.02, 0.04, 0.51, 9].map((seconds) => Math.floor(snap(seconds) * 60));
    expect(frames).toEqual([0, 0, 2, 30, 58]);
  });

  test('every step of the seek bar is a moment of its own, inside the video', () => {
    const facts = fc.record({
      fps: fc.double({ min: 2, max: 240, noNaN: true }),
      durationMs: fc.integer({ min: 1000, max: 3_600_000 }),
    });
    const holds = fc.property(facts, fc.nat(), (video, any) => {
      const { steps, snap, stepAt, timeAtStep } = timelineOf(video);
      const step = any % (steps + 1);
      expect(stepAt(snap(timeAtStep(step)))).toBe(step);
      expect(timeAtStep(step) * 1000).toBeLessThanOrEqual(video.durationMs + 1e-6);
    });
    fc.assert(holds, { seed: 7 });
  });
});
