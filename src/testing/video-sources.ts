import * as fc from 'fast-check';

import { neutralChoices, type Choices, type VideoSource } from '@/core/model';
import type { VideoAbilities } from '@/core/ports';
import { bytesAt } from '@/core/video-plan';

/** A minute from a phone's camera, unless told otherwise. Its size follows from its rates. */
export function videoSource(facts: Partial<VideoSource> = {}): VideoSource {
  const { durationMs = 60_000, sourceBitrateKbps = 8000 } = facts;
  return {
    kind: 'video',
    sourceUri: 'source/source.mp4',
    sourceAssetId: null,
    fileName: 'clip.mp4',
    sourceBytes: bytesAt(sourceBitrateKbps + 128, durationMs),
    mimeType: 'video/mp4',
    width: 1920,
    height: 1080,
    durationMs,
    sourceBitrateKbps,
    fps: 30,
    unevenFrames: false,
    audio: { codec: 'mp4a.40.2', kbps: 128, channels: 2, sampleRateHz: 48000 },
    hdr: false,
    hasLocation: false,
    capturedAt: null,
    ...facts,
  };
}

export const abilitiesWith = (abilities: Partial<VideoAbilities> = {}): VideoAbilities => ({
  minBitsPerPixel: 0.05,
  fpsFor: (fps) => fps,
  lowersFrameRate: true,
  audioKbpsFor: () => 96,
  workingCopies: 1,
  ...abilities,
});

export const atLevel = (level, more = {}): Choices => ({
  ...neutralChoices,
  mode: 'level',
  level,
  ...more,
});

export const toTarget = (targetBytes, more = {}): Choices => ({
  ...neutralChoices,
  mode: 'target',
  targetBytes,
  ...more,
});

export const anyVideoSource = fc
  .record({
    width: fc.integer({ min: 2, max: 7680 }),
    height: fc.integer({ min: 2, max: 4320 }),
    durationMs: fc.integer({ min: 30, max: 3_600_000 }),
    sourceBitrateKbps: fc.integer({ min: 1, max: 200_000 }),
    fps: fc.constantFrom(0.5, 12.2, 24, 29.97, 50, 59.94, 120, 240),
    unevenFrames: fc.boolean(),
    keyFrameRatio: fc.option(fc.integer({ min: 0, max: 500 }), { nil: undefined }),
    mostlyStill: fc.boolean(),
    paddingShare: fc.constantFrom(undefined, 0, 0.5, 0.999),
    content: fc.option(
      fc.record({
        detail: fc.array(fc.nat(20_000), { minLength: 4, maxLength: 4 }),
        motion: fc.nat(255),
      }),
      { nil: undefined },
    ),
  })
  .map(videoSource);
