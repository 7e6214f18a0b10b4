import * as fc from 'fast-check';

import { defaultLimits } from '@/constants/limits';
import { MB } from '@/constants/units';
import { abilitiesWith, atLevel, toTarget, videoSource } from '@/testing/video-sources';

import { Failure } from './errors';
import { shrinkVideo } from './shrink-video';
import { bytesAt } from './video-plan';

const obedient = ({ videoKbps }) => videoKbps;
const overshooting = (factor) => (attempt) => attempt.videoKbps * factor;
/** No bitrate takes this encoder under a floor, which falls with the picture's size. */
const floored =
  (kbpsAt240p, exponent = 0.78) =>
  ({ videoKbps, width, height }) =>
    Math.max(videoKbps, kbpsAt240p * ((width * height) / (426 * 240)) ** exponent);

/** Runs a job on an encoder that makes `kbpsFor(attempt)`, and whose outputs read as `readBack`. */
async function shrink(facts, choices, kbpsFor = obedient, readBack = {}, abilities = {}) {
  const source = videoSource(facts);
  const attempts = [];
  const kept = new Set();
  let count = 0;
  const write = (uri, bytes, { width, height }) => (kept.add(uri), { uri, bytes, width, height });
  const compressor = {
    videoAbilities: { ...abilitiesWith(), ...abilities },
    probeVideo: async () => ({ ...source, hasLocation: false, ...readBack }),
    cleanVideo: async (from, uri) =>
      write(`${uri}#${from.audio ? 'clean' : 'silent'}`, from.sourceBytes, from),
    async compressVideo(_, attempt) {
      const bytes = bytesAt(kbpsFor(attempt) + attempt.audioKbps, source.durationMs);
      attempts.push(attempt);
      return write(attempt.outputUri, bytes, attempt);
    },
  };
  const context = {
    compressor,
    limits: defaultLimits,
    signal: new AbortController().signal,
    newOutputUri: () => `${++count}/out.mp4`,
    discard: async (uri) => void kept.delete(uri),
  };
  const result = await shrinkVideo(source, choices, context, () => {});
  return { ...result, tried: attempts, kept: [...kept] };
}

describe('a target', () => {
  test('takes one encode when the encoder obeys', async () => {
    expect(await shrink({}, toTarget(14 * MB))).toMatchObject({ attempts: 1, targetMet: true });
  });

  test('just missed is retried at 0.85 of the bitrate, and the loser deleted', async () => {
    const { tried, targetMet, kept, file } = await shrink(
      {},
      toTarget(14 * MB),
      overshooting(1.08),
    );
    expect(tried[1]).toMatchObject({ height: 720, videoKbps: tried[0].videoKbps * 0.85 });
    expect([targetMet, kept]).toEqual([true, [file.uri]]);
  });

  test.each([
    [360, 480],
    [600, 360],
  ])(
    'missed by an engine that steers, at a floor of %d kbps, takes one retry, at %dp',
    async (kbpsAt240p, notch) => {
      const steers = { steersBitrate: true };
      const made = await shrink({}, toTarget(14 * MB), floored(kbpsAt240p), {}, steers);
      expect(made.tried.map(({ height }) => height)).toEqual([720, notch]);
      expect(made.tried[1].videoKbps).toBe(made.tried[0].videoKbps * 0.85);
      expect(made.targetMet).toBe(true);
    },
  );

  test('out of reach is not retried when nothing could change', async () => {
    const result = await shrink({ durationMs: 600_000 }, toTarget(1 * MB));
    expect(result).toMatchObject({ outcome: 'smaller', attempts: 1, targetMet: false });
  });

  test('is met within two retries wherever the encoder can reach it', async () => {
    const encoder = fc.oneof(
      fc.constantFrom(1.06, 1.3, 1.5, 2).map((factor) => [overshooting(factor), {}]),
      fc
        .tuple(fc.integer({ min: 20, max: 900 }), fc.constantFrom(0.6, 0.78, 1), fc.boolean())
        .map(([kbps, exponent, steersBitrate]) => [floored(kbps, exponent), { steersBitrate }]),
    );
    const facts = fc.record({
      durationMs: fc.integer({ min: 5000, max: 600_000 }),
      fps: fc.constantFrom(30, 60),
      mostlyStill: fc.boolean(),
      sourceBitrateKbps: fc.constant(12_000),
    });
    const kbps = fc.integer({ min: 100, max: 6000 });
    await fc.assert(
      fc.asyncProperty(facts, kbps, encoder, async (source, targetKbps, [kbpsFor, abilities]) => {
        const targetBytes = bytesAt(targetKbps, source.durationMs);
        const { attempts, targetMet, file } = await shrink(
          source,
          toTarget(targetBytes),
          kbpsFor,
          {},
          abilities,
        );
        const least = kbpsFor({ videoKbps: 150, width: 426, height: 240 }) + 96;
        expect(attempts).toBeLessThanOrEqual(3);
        expect(targetMet).toBe(file.bytes <= targetBytes);
        if (least < targetKbps) expect(targetMet).toBe(true);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('a level', () => {
  test('far over its estimate gets one more encode', async () => {
    const { attempts, file, estimatedBytes } = await shrink({}, atLevel('strong'), floored(600));
    expect(attempts).toBe(2);
    expect(file.bytes).toBeLessThanOrEqual(estimatedBytes);
  });

  test('near its estimate, or on a screen recording, gets none', async () => {
    expect((await shrink({}, atLevel('strong'), overshooting(1.15))).attempts).toBe(1);
    expect((await shrink({ mostlyStill: true }, atLevel('strong'), floored(600))).attempts).toBe(1);
  });
});

test('a source that cannot be beaten is copied clean, without an encode', async () => {
  const result = await shrink({ sourceBitrateKbps: 100 }, atLevel('strong'));
  expect(result).toMatchObject({ outcome: 'no-gain', attempts: 0, kept: ['1/out.mp4#clean'] });
});

test('HDR gets a note only from an engine that may leave it pale', async () => {
  const noteFor = async (hdr, mayLeaveHdrPale) =>
    (await shrink({ hdr }, atLevel('strong'), obedient, {}, { mayLeaveHdrPale })).note;
  expect(await noteFor(true, true)).toMatch(/^Some phones make HDR look paler/);
  expect([await noteFor(true, false), await noteFor(false, true)]).toEqual([null, null]);
});

test('with sound turned off, that copy has none', async () => {
  const result = await shrink({ sourceBitrateKbps: 10 }, atLevel('strong', { keepAudio: false }));
  expect(result.kept).toEqual(['1/out.mp4#silent']);
});

test('without its sound, a video may end with its picture', async () => {
  const silent = atLevel('strong', { keepAudio: false });
  const result = await shrink({ pictureMs: 40_000 }, silent, obedient, { durationMs: 40_000 });
  expect(result.outcome).toBe('smaller');
});

test('4K that the encoder refuses is written at 1080p, with a note', async () => {
  const upTo1080p = (attempt) => {
    if (attempt.height > 1080) throw new Failure('Unsupported');
    return attempt.videoKbps;
  };
  const facts = { width: 3840, height: 2160, sourceBitrateKbps: 50_000 };
  const { file, note } = await shrink(facts, atLevel('light'), upTo1080p);
  expect([file.height, note]).toEqual([1080, expect.stringContaining('1080p')]);
});

test('an output that still has a location is copied clean', async () => {
  const { file, kept } = await shrink({}, atLevel('strong'), obedient, { hasLocation: true });
  expect([file.uri, kept]).toEqual(['2/out.mp4#clean', [file.uri]]);
});

test.each([
  ['without its sound', { audio: null }],
  ['with the wrong length', { durationMs: 30_000 }],
])('an output %s is refused', async (fault, readBack) => {
  await expect(shrink({}, atLevel('strong'), obedient, readBack)).rejects.toThrow(fault);
});
