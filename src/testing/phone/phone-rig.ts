import type { Rig, Sample } from '../compressor-checks';
import type { LoadedPhone } from './load-phone';

/** Sets a loaded phone up for the shared `Compressor` checks. */
export const phoneRig = (
  { phone, services }: LoadedPhone,
  samples: Record<Sample, Uint8Array>,
): Rig => ({
  compressor: services.compressor,
  files: services.files,
  async pick(sample) {
    const isPhoto = sample === 'photo';
    phone.willPick({ name: isPhoto ? 'a.jpg' : 'a.mp4', content: samples[sample] });
    const options = { limit: 1, needAssetIds: false };
    return (await services.picker.pick(isPhoto ? 'photo' : 'video', options))[0]!;
  },
  strays: () => phone.cachedFiles().filter((file) => !file.startsWith('cache/snug/')),
});
