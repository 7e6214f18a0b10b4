import * as fc from 'fast-check';

import { defaultLimits } from '@/constants/limits';
import { MB } from '@/constants/units';
import {
  abilitiesWith,
  anyVideoSource,
  atLevel,
  toTarget,
  videoSource,
} from '@/testing/video-sources';

import { shortSide } from './video-picture';
import { planVideo } from './video-plan';

const plan = (facts, choices, abilities = {}) =>
  planVideo(videoSource(facts), choices, abilitiesWith(abilities), defaultLimits);

describe('levels', () => {
  test.each([
    ['light', 42_720_000],
    ['balanced', 27_720_000],
    ['strong', 15_720_000],
  ])('%s on a minute at 8,000 kbps comes to %d bytes', (level, bytes) => {
    expect(plan({}, atLevel(level)).estimatedBytes).toBe(bytes);
  });

  test('sound costs nothing when it is off or absent, and its own rate where it is copied', () => {
    expect(plan({}, atLevel('balanced', { keepAudio: false })).estimatedBytes).toBe(27 * MB);
    expect(plan({ audio: null }, atLevel('balanced')).estimatedBytes).toBe(27 * MB);
    const copies = { audioKbpsFor: ({ kbps }) => kbps };
    expect(plan({}, atLevel('balanced'), copies).attempt.audioKbps).toBe(128);
  });

  test('sound that the engine cannot keep has to be turned off', () => {
    const drops = { audioKbpsFor: () => null };
    expect(plan({}, atLevel('light'), drops).cannotKeepAudio).toBe(true);
    expect(plan({}, atLevel('light', { keepAudio: false }), drops).cannotKeepAudio).toBe(false);
  });

  test('only a cap that shrinks the picture limits the bitrate', () => {
    const fast = { sourceBitrateKbps: 50_000 };
    expect(plan(fast, atLevel('light', { maxHeightP: 1080 })).attempt.videoKbps).toBe(35_000);
    expect(plan(fast, atLevel('light', { maxHeightP: 720 })).attempt.videoKbps).toBeCloseTo(5529.6);
  });

  test('a source under the bitrate floor has nothing to gain', () => {
    const { attempt, noGain } = plan({ sourceBitrateKbps: 100 }, atLevel('strong'));
    expect([attempt.videoKbps, noGain]).toEqual([150, true]);
  });
});

describe('targets', () => {
  test('95% of the target is spent', () => {
    const { estimatedBytes, unreachable } = plan({ durationMs: 120_000 }, toTarget(25 * MB));
    expect([estimatedBytes, unreachable]).toEqual([23.75 * MB, null]);
  });

  test('an unreachable target gives the size that can be reached', () => {
    expect(plan({ durationMs: 600_000 }, toTarget(1 * MB))).toMatchObject({
      estimatedBytes: 18_450_000,
      unreachable: { reachableWithoutAudio: false },
    });
    expect(plan({ durationMs: 600_000 }, toTarget(14 * MB)).unreachable).toEqual({
      reachableWithoutAudio: true,
    });
  });
});

describe('the picture', () => {
  const picture = (facts, megabytes, abilities = {}) => {
    const { width, height, fps } = plan(facts, toTarget(megabytes * MB), abilities).attempt;
    return `${width}x${height}@${fps}`;
  };

  test('steps down with the bitrate, by its short side', () => {
    expect([40, 14, 7, 2].map((size) => picture({ width: 1080, height: 1920 }, size))).toEqual([
      '1080x1920@30',
      '720x1280@30',
      '480x854@30',
      '360x640@30',
    ]);
  });

  test('gives up smoothness before going under 720p, where the engine can', () => {
    const smooth = { fps: 60, sourceBitrateKbps: 16_000 };
    expect(picture(smooth, 25)).toBe('1280x720@60');
    expect(picture(smooth, 14)).toBe('1280x720@30');
    expect(picture(smooth, 14, { lowersFrameRate: false })).toBe('854x480@60');
  });

  test('of a steady scene stays larger than that of a moving one', () => {
    expect(picture({ keyFrameRatio: 15 }, 7)).toBe('1280x720@30');
    expect(picture({ keyFrameRatio: 3 }, 7)).toBe('854x480@30');
  });

  test('of sharp footage stays larger than that of soft, and of calm than of busy', () => {
    const [sharp, soft] = [
      [300, 1000, 1500, 2000],
      [4, 15, 75, 300],
    ];
    const pictureOf = (detail, motion) => picture({ content: { detail, motion } }, 14);
    expect(pictureOf(sharp, 3)).toBe('1920x1080@30');
    expect(pictureOf(sharp, 15)).toBe('1280x720@30');
    expect(pictureOf(soft, 15)).toBe('854x480@30');
  });

  test('of a screen recording gives up smoothness first, and filler does not hide it', () => {
    const padded = { fps: 60, sourceBitrateKbps: 20_000, paddingShare: 0.8 };
    expect(picture(padded, 3)).toBe('1920x1080@30');
    expect(picture({ ...padded, paddingShare: 0.1 }, 3)).toBe('640x360@30');
  });

  test('of a screen recording keeps its size, so that text stays readable', () => {
    expect(picture({ sourceBitrateKbps: 3000, unevenFrames: true }, 4)).toBe('1920x1080@30');
    expect(picture({ sourceBitrateKbps: 3000, mostlyStill: true }, 4)).toBe('1920x1080@30');
  });

  test('of a camera that dropped frames does not', () => {
    expect(picture({ unevenFrames: true }, 7)).toBe('854x480@30');
  });
});

describe('for any video', () => {
  const options = fc.record({
    maxHeightP: fc.constantFrom(null, 1080, 720, 480),
    keepAudio: fc.boolean(),
  });
  const target = fc.integer({ min: 1, max: 4000 * MB });
  const choices = fc.oneof(
    fc.tuple(fc.constantFrom('light', 'balanced', 'strong'), options).map((c) => atLevel(...c)),
    fc.tuple(target, options).map((c) => toTarget(...c)),
  );
  const seeded = { seed: 1, numRuns: 1000 };

  test('every figure is sound, and the picture is even, in shape and never enlarged', () => {
    fc.assert(
      fc.property(anyVideoSource, choices, (source, chosen) => {
        const { attempt, estimatedBytes } = plan(source, chosen);
        const { width, height, fps, videoKbps } = attempt;
        expect([width, height, fps, estimatedBytes].every((n) => n > 0 && n < Infinity)).toBe(true);
        expect(videoKbps).toBeGreaterThanOrEqual(defaultLimits.minVideoKbps);
        expect([width % 2, height % 2]).toEqual([0, 0]);
        expect(width <= source.width && height <= source.height && fps <= source.fps).toBe(true);
        expect(shortSide(attempt)).toBeLessThanOrEqual(chosen.maxHeightP ?? Infinity);
        const skew = Math.abs(width * source.height - height * source.width);
        expect(skew).toBeLessThanOrEqual(source.width + source.height);
      }),
      seeded,
    );
  });

  test('a smaller target never gives a larger estimate or picture', () => {
    fc.assert(
      fc.property(anyVideoSource, target, target, options, (source, a, b, more) => {
        const small = plan(source, toTarget(Math.min(a, b), more));
        const large = plan(source, toTarget(Math.max(a, b), more));
        expect(small.estimatedBytes).toBeLessThanOrEqual(large.estimatedBytes);
        expect(small.attempt.width).toBeLessThanOrEqual(large.attempt.width);
        if (!small.unreachable) expect(small.estimatedBytes).toBeLessThanOrEqual(Math.min(a, b));
      }),
      seeded,
    );
  });
});
