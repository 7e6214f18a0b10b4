import { Platform } from 'react-native';

import type { VideoAbilities } from '@/core/ports';

const MIN_BITS_PER_PIXEL = 0.05;

const ios: VideoAbilities = {
  minBitsPerPixel: MIN_BITS_PER_PIXEL,
  // The library composes every video at this rate.
  fpsFor: () => 30,
  lowersFrameRate: false,
  // Set by the patch to react-native-compressor.
  audioKbpsFor: () => 96,
  workingCopies: 1,
};

const AAC_LC = /^mp4a\.(40\.0?2|67)$/;
const COPIED_RATES_HZ = [8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000, 64000];
/** Past this, AAC's number for a layout is no longer its channel count, which the library writes. */
const MAX_COPIED_CHANNELS = 6;

const android: VideoAbilities = {
  minBitsPerPixel: MIN_BITS_PER_PIXEL,
  fpsFor: (sourceFps) => Math.min(sourceFps, 60),
  lowersFrameRate: false,
  // The library copies the sound and labels it AAC-LC whatever it is. At other rates it drops it.
  audioKbpsFor: ({ codec, sampleRateHz, channels, kbps }) =>
    AAC_LC.test(codec) && COPIED_RATES_HZ.includes(sampleRateHz) && channels <= MAX_COPIED_CHANNELS
      ? Math.max(1, kbps)
      : null,
  // Only some decoders tone-map, and none before Android 12.
  mayLeaveHdrPale: true,
  // It makes a second copy to put the index first.
  workingCopies: 2,
};

export const videoAbilities = Platform.OS === 'ios' ? ios : android;
