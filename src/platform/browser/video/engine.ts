import type { VideoEngine } from '@/core/ports';
import { extensionOf, idOf, type StoredUri } from '@/core/stored-uri';

import { fileAt, files } from '../files';
import { asFailure, createStoredFile, writeWhole } from '../opfs';
import { bridgeTo } from '../worker-bridge';
import type { VideoWorker } from './video.worker';

const AUDIO_KBPS = 96;
/** 60, with room for error. Chromium's encoder budgets for no more, and overshoots past it. */
const TOP_FPS = 63;
const THUMBNAIL = { seconds: 0, longEdgePx: 480, quality: 0.8 };
const FULL_FRAME = { longEdgePx: Infinity, quality: 0.97 };
const REMOVE_RETRY_MS = 10;
const REMOVE_TRIES = 300;

const startWorker = () => new Worker(new URL('./video.worker', window.location.href));
// Cancel ends a worker outright, so what can be cancelled has a worker of its own.
const reader = bridgeTo<VideoWorker>(startWorker);
const writer = bridgeTo<VideoWorker>(startWorker);

/** Starts the worker that probes, so that it has loaded by the time a picker returns. */
export function prepareForVideo(): void {
  reader.warm();
}

/** A worker that was just ended keeps its lock on the file for a moment. */
async function removePartial(uri: StoredUri): Promise<void> {
  for (let tries = 0; tries < REMOVE_TRIES; tries++) {
    try {
      return await files.remove(idOf(uri));
    } catch {
      await new Promise((resolve) => setTimeout(resolve, REMOVE_RETRY_MS));
    }
  }
}

async function writing<Result>(uri: StoredUri, work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    await removePartial(uri);
    // After Cancel, the user is likely to try again.
    writer.warm();
    throw asFailure(error);
  }
}

export const videoEngine: VideoEngine = {
  videoAbilities: {
    minBitsPerPixel: 0.07,
    fpsFor: (sourceFps) => sourceFps / Math.ceil(sourceFps / TOP_FPS),
    lowersFrameRate: true,
    steersBitrate: true,
    audioKbpsFor: ({ undecodable }) => (undecodable ? null : AUDIO_KBPS),
    workingCopies: 1,
  },

  async probeVideo({ uri }, options) {
    const facts = await reader.call('probe', { file: await fileAt(uri), ...options });
    writer.warm();
    return facts;
  },

  async compressVideo(source, attempt, onProgress, signal) {
    const { outputUri: uri, width, height } = attempt;
    const input = { file: await fileAt(source.sourceUri), source, attempt, uri };
    const bytes = await writing(uri, writer.call('compress', input, { signal, onProgress }));
    return { uri, bytes, width, height };
  },

  async cleanVideo({ sourceUri, capturedAt, audio, width, height }, uri, signal) {
    const options = { extension: extensionOf(uri), capturedAt, silent: !audio };
    const input = { file: await fileAt(sourceUri), uri, ...options };
    const bytes = await writing(uri, writer.call('clean', input, { signal }));
    return { uri, bytes, width, height };
  },

  async writeVideoThumbnail(sourceUri, uri) {
    const jpeg = await reader.call('still', { file: await fileAt(sourceUri), ...THUMBNAIL });
    await writing(
      uri,
      createStoredFile(uri).then((stored) => writeWhole(stored, jpeg)),
    );
  },

  async openVideoFrame({ sourceUri }, seconds) {
    const input = { file: await fileAt(sourceUri), seconds, ...FULL_FRAME };
    const url = URL.createObjectURL(await reader.call('still', input));
    return { url, close: () => URL.revokeObjectURL(url) };
  },
};
