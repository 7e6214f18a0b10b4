import { Platform } from 'react-native';

import { GB } from '@/constants/units';
import { Failure, isFailure, stopIfAborted } from '@/core/errors';
import type { VideoEngine } from '@/core/ports';
import { extensionOf } from '@/core/stored-uri';
import { bytesAt } from '@/core/video-plan';
import { extensionFor } from '@/utils/mime-types';

import { existingFileAt, failureFor, withBytes, writing } from '../store';
import { videoAbilities } from './abilities';
import { finishOutput, hasShapeOf } from './finish-output';
import { encodeNatively } from './native-encoder';
import { writeThumbnail } from './thumbnail';

const loadContainer = () => import('./container');

const IOS_READS = ['video/mp4', 'video/quicktime'];
/** The library's Android muxer writes 32-bit offsets, which end at 4.29 GB. */
const ANDROID_MAX_BYTES = 4 * GB;

function refuseIfTooLarge(bytes: number): void {
  if (Platform.OS !== 'android' || bytes <= ANDROID_MAX_BYTES) return;
  throw new Failure('Unsupported', 'This phone cannot write a video over 4 GB. Aim for less.');
}

export const videoEngine: VideoEngine = {
  videoAbilities,

  async probeVideo({ uri, reported }) {
    const { readFacts } = await loadContainer();
    const facts = await withBytes(existingFileAt(uri), (file) => readFacts(file, reported)).catch(
      (error) => Promise.reject(failureFor(error)),
    );
    if (Platform.OS === 'ios' && !IOS_READS.includes(facts.mimeType)) {
      throw new Failure(
        'Unsupported',
        'This phone reads only MP4 and MOV videos, not this format.',
      );
    }
    return facts;
  },

  compressVideo: (source, attempt, onProgress, signal) =>
    writing(attempt.outputUri, async (target) => {
      const input = existingFileAt(source.sourceUri);
      refuseIfTooLarge(bytesAt(attempt.videoKbps + attempt.audioKbps, source.durationMs));
      await encodeNatively({ source: input, target, attempt, onProgress, signal }).catch(
        async (error) => {
          if (!isFailure(error, 'Unsupported')) throw error;
          const { undecodable } = await loadContainer();
          throw await withBytes(input, (file) => undecodable(file, error.cause));
        },
      );
      refuseIfTooLarge(target.size);
      const made = await withBytes(target, (file) => finishOutput(file, source, signal));
      const sides = hasShapeOf(made, attempt)
        ? made
        : await (await loadContainer()).restateShape(target, source, signal);
      stopIfAborted(signal);
      // The library reports no end.
      onProgress(1);
      return { uri: attempt.outputUri, bytes: target.size, ...sides };
    }),

  cleanVideo: (
    { sourceUri, mimeType, audio, hasLocation, capturedAt, width, height },
    uri,
    signal,
  ) =>
    writing(uri, async (target) => {
      const { mayHaveSound, remux } = await loadContainer();
      const input = existingFileAt(sourceUri);
      const extension = extensionOf(uri);
      await remux(input, target, { extension, capturedAt, silent: !audio, signal }).catch(
        async (error) => {
          // A phone takes old formats, such as 3GP, that mediabunny cannot copy.
          const leaksSound = !audio && (await withBytes(input, mayHaveSound));
          const isFineAsItIs = !leaksSound && !hasLocation && extensionFor(mimeType) === extension;
          if (!isFineAsItIs || !isFailure(error, 'Unsupported')) throw error;
          return input.copy(target, { overwrite: true });
        },
      );
      return { uri, bytes: target.size, width, height };
    }),

  writeVideoThumbnail: (uri, outputUri) =>
    writing(outputUri, (target) => writeThumbnail(existingFileAt(uri), target)),
};
