import { Failure, stopIfAborted } from '@/core/errors';
import type { Compressor } from '@/core/ports';
import type { VideoFacts } from '@/core/video-facts';
import { bytesAt, kbpsOf } from '@/core/video-plan';

export type Disk = {
  sizeOf(uri: string): Promise<number | null>;
  write(uri: string, bytes: number): void;
  remove(uri: string): Promise<void>;
};

const STEPS = 10;
const SOURCE_AUDIO_KBPS = 128;

const freshControls = () => ({
  /** Multiplies the size of every video: 1.3 overshoots by 30%. */
  overshoot: 1,
  /** Overrides what the probe says of a picked video. */
  facts: {} as Partial<VideoFacts>,
  /** Awaited after each step of progress, so that a test can hold a job there. */
  onStep: async (_fraction: number) => {},
  /** Every video attempt so far. */
  attempts: [] as object[],
});

/**
 * The compressor of the tests that need no codec. It writes `source × factor` bytes, where the
 * factor follows from the attempt's numbers.
 */
export function createStandIn(disk: Disk) {
  const controls = freshControls();
  const written = new Map<string, VideoFacts>();

  async function write(uri, bytes, signal, onProgress = (_fraction: number) => {}) {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    try {
      for (let step = 1; step <= STEPS; step++) {
        stopIfAborted(signal);
        disk.write(uri, step === STEPS ? bytes : step);
        onProgress(step / STEPS);
        await Promise.race([controls.onStep(step / STEPS), aborted]);
      }
    } catch (error) {
      await disk.remove(uri);
      throw error;
    }
    return { uri, bytes };
  }

  async function describe({ uri, reported }) {
    const bytes = await disk.sizeOf(uri);
    if (!bytes || !(reported?.width > 0)) throw new Failure('Unsupported');
    const { width, height } = reported;
    return { bytes, facts: { width, height, hdr: false, hasLocation: true, capturedAt: null } };
  }

  async function copy(source, outputUri, signal) {
    const { width, height } = source;
    return { ...(await write(outputUri, source.sourceBytes, signal)), width, height };
  }

  const compressor: Compressor = {
    videoAbilities: {
      minBitsPerPixel: 0.05,
      fpsFor: (fps) => fps,
      lowersFrameRate: false,
      audioKbpsFor: ({ codec }) => (codec === 'mp4a.40.2' ? 96 : null),
      workingCopies: 1,
    },
    photoAbilities: { formats: ['jpeg', 'png'], fillsWhite: true, parallel: 1 },

    async probeVideo(file) {
      const own = written.get(file.uri);
      if (own) return own;
      const { bytes, facts } = await describe(file);
      const durationMs = file.reported!.durationMs!;
      return {
        ...facts,
        kind: 'video',
        mimeType: 'video/mp4',
        durationMs,
        sourceBitrateKbps: kbpsOf(bytes, durationMs) - SOURCE_AUDIO_KBPS,
        fps: 30,
        unevenFrames: false,
        audio: { codec: 'mp4a.40.2', kbps: SOURCE_AUDIO_KBPS, channels: 2, sampleRateHz: 48000 },
        ...controls.facts,
      };
    },

    async compressVideo(source, attempt, onProgress, signal) {
      if ((await disk.sizeOf(source.sourceUri)) === null) throw new Failure('Unsupported');
      controls.attempts.push(attempt);
      const { outputUri, width, height, videoKbps, audioKbps } = attempt;
      const bytes = bytesAt(videoKbps * controls.overshoot + audioKbps, source.durationMs);
      const file = await write(outputUri, bytes, signal, onProgress);
      const audio = audioKbps > 0 ? source.audio : null;
      written.set(outputUri, { ...source, width, height, audio, hasLocation: false });
      return { ...file, width, height };
    },

    cleanVideo(source, outputUri, signal) {
      written.set(outputUri, { ...source, hasLocation: false });
      return copy(source, outputUri, signal);
    },

    writeVideoThumbnail: async (_uri, outputUri) => disk.write(outputUri, 100),

    probePhoto: async (file) => ({
      ...(await describe(file)).facts,
      kind: 'photo',
      mimeType: 'image/jpeg',
      orientation: 1,
      hasAlpha: false,
      animated: false,
      hasMotion: false,
    }),

    async compressPhoto(source, { outputUri, width, height, quality }, signal) {
      const factor = ((width * height) / (source.width * source.height)) * (quality / 100) ** 2;
      const file = await write(outputUri, Math.ceil(source.sourceBytes * factor), signal);
      return { ...file, width, height };
    },

    cleanPhoto: copy,
    releasePhoto() {},
    openPhoto: async ({ sourceUri }) => ({ url: sourceUri, close() {} }),
  };

  return { compressor, controls, reset: () => void Object.assign(controls, freshControls()) };
}
